import type { QueuedRefund } from '@city-market/core/api/refunds';
import type { CountryCode } from '@city-market/core/countries';
import { parseAmount } from '@city-market/core/money';
import { isCalledOff } from '@city-market/core/orders';
import { pointsKept, pointsMovedByRefund } from '@city-market/core/points';
import { refundChannel, type RefundDestination } from '@city-market/core/refunds';
import type { ReactNode } from 'react';
import { usePointsText } from '@/components/points/use-points-text';
import { RadioGroup, RadioRow } from '@/components/ui/choice-row';
import { FormAmount } from '@/components/ui/form/fields';
import { useFormField } from '@/components/ui/form/use-form-field';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { refundMessages } from '@/i18n/messages/refunds';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

interface RefundTermsProps {
  order: QueuedRefund['order'] & { country: CountryCode };
}

/** An order is paid in full or not at all, so this also holds for a transfer still in dispute. */
export function refundableOf(order: QueuedRefund['order']): number {
  return order.totalMinor - order.refundedMinor;
}

function Destination({ order }: RefundTermsProps): ReactNode {
  const t = useMessages(refundMessages);
  const field = useFormField<RefundDestination>('to');
  if (refundChannel(order, 'original') === 'wallet') {
    return (
      <Text variant="label" tone="muted">
        {t('walletOnly')}
      </Text>
    );
  }
  return (
    <RadioGroup label={t('destination')}>
      <Text variant="label" bold>
        {t('destination')}
      </Text>
      {(['wallet', 'original'] as const).map((to) => (
        <RadioRow
          key={to}
          label={t(`to_${refundChannel(order, to)}`)}
          hint={t(`to_${refundChannel(order, to)}_hint`)}
          checked={field.value === to}
          onChange={() => field.setValue(to)}
        />
      ))}
    </RadioGroup>
  );
}

/** What the typed amount would do besides moving money, by the rules that the server applies. */
function Consequences({ order }: RefundTermsProps): ReactNode {
  const t = useMessages(refundMessages);
  const pointsText = usePointsText();
  const amount = parseAmount(useFormField<string>('amountMinor').value, order.country);
  if (!amount.ok || amount.value > refundableOf(order)) return null;

  const { returned, reversed } = pointsMovedByRefund(order, amount.value);
  const after = { ...order, refundedMinor: order.refundedMinor + amount.value };
  const stillEarning = order.status !== 'completed' && !isCalledOff(order.status);
  const forgone = stillEarning ? pointsKept(order) - pointsKept(after) : 0;
  const cancels = stillEarning && order.kind !== 'goods' && amount.value === refundableOf(order);
  const lines = [
    cancels && t('cancelsOrder'),
    returned > 0 && t('willReturn', { points: pointsText(returned) }),
    reversed > 0 && t('willReverse', { points: pointsText(reversed) }),
    forgone > 0 && t('pointsForgone', { points: pointsText(forgone) }),
  ].filter(Boolean);
  if (lines.length === 0) return null;
  return (
    <Notice tint="gold" icon="sparkles" title={t('ifApproved')}>
      {lines.join('\n')}
    </Notice>
  );
}

/** The `amountMinor` and `to` fields that a request and its approval share. */
export function RefundTerms({ order }: RefundTermsProps): ReactNode {
  const t = useMessages(refundMessages);
  const amount = useFormat().money(refundableOf(order), order.country);
  return (
    <>
      <FormAmount
        name="amountMinor"
        country={order.country}
        label={t('amount')}
        hint={t('upTo', { amount })}
      />
      <Destination order={order} />
      <Consequences order={order} />
    </>
  );
}
