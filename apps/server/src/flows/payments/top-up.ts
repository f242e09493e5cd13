import { countries, minorPerUnit, type CountryCode } from '@city-market/core/countries';
import { formatAmount } from '@city-market/core/money';
import { orderRules } from '@city-market/core/orders';
import { claimCheckout, type CheckoutRow } from '../../modules/orders';
import { providerFor } from '../../modules/payments';
import type { Context } from '../../platform/context';
import { newId } from '../../platform/database/columns';
import { transact } from '../../platform/database/transaction';
import { found, invalidFields } from '../../platform/http/api-error';
import type { Viewer } from '../../platform/http/route';
import { payableUrl } from './bill';
import { ensurePage, type Visit } from './card-page';

function checkAmount(amountMinor: number, country: CountryCode): void {
  const { minimumMinor, stepMinor } = countries[country].card;
  const maximumMinor = orderRules.topUpUnits * minorPerUnit(country);
  const outside = (problem: 'too_small' | 'too_big', bound: number): Error =>
    invalidFields({ amountMinor: { problem, limit: formatAmount(bound, country) } });
  if (amountMinor < minimumMinor) throw outside('too_small', minimumMinor);
  if (amountMinor > maximumMinor) throw outside('too_big', maximumMinor);
  if (amountMinor % stepMinor !== 0) throw invalidFields({ amountMinor: 'not_whole' });
}

/** A top-up is a checkout with no orders. The wallet is credited when its card payment settles. */
export async function startTopUp(
  context: Context,
  { id: shopperId, country }: Viewer,
  amountMinor: number,
  visit: Visit,
): Promise<{ checkoutId: string; paymentUrl: string }> {
  providerFor(context, country);
  checkAmount(amountMinor, country);
  const checkout: CheckoutRow = {
    id: newId(),
    shopperId,
    country,
    idempotencyKey: null,
    requestHash: null,
    topUpMinor: amountMinor,
    createdAt: context.clock.now(),
  };
  await transact(context, (work) => claimCheckout(work, checkout));
  const bill = await ensurePage(context, { checkout, orders: [], payments: [] }, visit);
  return { checkoutId: checkout.id, paymentUrl: found(payableUrl(bill, checkout.createdAt)) };
}
