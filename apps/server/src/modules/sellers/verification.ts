import type { SellerDecision } from '@city-market/core/api/sellers';
import type { DecisionAction } from '@city-market/core/decisions';
import type { Work } from '../../platform/database/transaction';
import { ApiError } from '../../platform/http/api-error';
import { recordDecision } from '../audit';
import { lockSeller, writeSeller } from './business';
import type { SellerRow } from './tables';

function actionsTaken(
  before: SellerRow,
  decision: SellerDecision,
  reason: string | null,
): DecisionAction[] {
  const actions: DecisionAction[] = [];
  if (decision.status !== before.status || reason !== before.reason) {
    actions.push(`seller_${decision.status}`);
  }
  if (decision.tier && decision.tier !== before.tier) actions.push(`seller_made_${decision.tier}`);
  return actions;
}

/** Repeating a decision changes nothing and records nothing. */
export async function decideSeller(
  work: Work,
  operatorId: string,
  sellerId: string,
  decision: SellerDecision,
): Promise<SellerRow> {
  const before = await lockSeller(work, sellerId);
  if (before.closedAt) throw new ApiError('not_found');
  const { status, tier } = decision;
  const note = decision.reason || null;
  const reason = status === 'verified' ? null : note;

  const seller = await writeSeller(work, sellerId, { status, tier, reason });
  for (const action of actionsTaken(before, decision, reason)) {
    await recordDecision(work, {
      operatorId,
      action,
      subjectId: sellerId,
      subjectLabel: seller.name,
      note,
    });
  }
  if (status !== before.status) {
    work.tell({ userId: seller.ownerId }, { type: 'seller', sellerId, status });
  }
  return seller;
}
