import type { Order } from '@city-market/core/api/order-shapes';
import type { Refund } from '@city-market/core/api/refunds';
import type { ReactNode } from 'react';
import { CardSection } from '@/components/ui/card-section';
import { DetailRow } from '@/components/ui/detail-row';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { receiptMessages } from '@/i18n/messages/receipt';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { PointsArrival } from './points-arrival';

const pointsLines = [
  { figure: 'pointsUsed', sign: -1 },
  { figure: 'pointsEarned', sign: 1 },
  { figure: 'pointsReturned', sign: 1 },
  { figure: 'pointsReversed', sign: -1 },
] as const;

interface OrderReceiptProps {
  order: Order & { refunds?: Refund[] };
  audience?: 'shopper' | 'seller';
}

function ShopperPoints({ order }: OrderReceiptProps): ReactNode {
  const t = useMessages(receiptMessages);
  const format = useFormat();
  const lines = pointsLines.filter(({ figure }) => order[figure] > 0);
  const held = order.refunds?.some((refund) => refund.status === 'requested');
  return (
    <>
      {lines.length > 0 && <Divider />}
      {lines.map(({ figure, sign }) => (
        <DetailRow
          key={figure}
          label={t(figure)}
          value={format.signed(sign * order[figure])}
          tone={sign > 0 ? 'brand' : 'ink'}
        />
      ))}
      <PointsArrival orders={[order]} held={held} />
    </>
  );
}

function SellerDues({ order }: OrderReceiptProps): ReactNode {
  const t = useMessages(receiptMessages);
  const { money } = useFormat();
  const { toCollectMinor, pointsOwedMinor, currency } = order;
  if (toCollectMinor + pointsOwedMinor === 0) return null;
  return (
    <>
      <Divider />
      {toCollectMinor > 0 && (
        <DetailRow
          strong
          label={t('toCollect')}
          value={money(toCollectMinor, currency)}
          tone="brand"
        />
      )}
      {pointsOwedMinor > 0 && (
        <>
          <DetailRow label={t('pointsOwed')} value={money(pointsOwedMinor, currency)} tone="gold" />
          <Text variant="caption" tone="muted">
            {t('pointsOwedHint')}
          </Text>
        </>
      )}
    </>
  );
}

export function OrderReceipt({ order, audience = 'shopper' }: OrderReceiptProps): ReactNode {
  const t = useMessages(receiptMessages);
  const format = useFormat();
  const money = (minor: number): string => format.money(minor, order.currency);
  return (
    <CardSection icon="receipt-outline" title={t('title')}>
      <DetailRow label={t('subtotal')} value={money(order.subtotalMinor)} />
      {order.kind === 'goods' && (
        <DetailRow label={t('delivery')} value={money(order.deliveryFeeMinor)} />
      )}
      {order.discountMinor > 0 && (
        <DetailRow label={t('discount')} value={money(-order.discountMinor)} tone="brand" />
      )}
      {order.pointsUsed > 0 && (
        <DetailRow label={t('paidInPoints')} value={money(-order.pointsValueMinor)} tone="gold" />
      )}
      <DetailRow strong label={t('total')} value={money(order.totalMinor)} />
      {order.refundedMinor > 0 && (
        <DetailRow label={t('refunded')} value={money(order.refundedMinor)} tone="info" />
      )}
      {audience === 'seller' ? <SellerDues order={order} /> : <ShopperPoints order={order} />}
    </CardSection>
  );
}
