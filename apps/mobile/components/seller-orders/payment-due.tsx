import type { Order } from '@city-market/core/api/order-shapes';
import { activeStatuses, awaitsTransfer } from '@city-market/core/orders';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { sellerOrderMessages } from '@/i18n/messages/seller-orders';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

/** What the seller has to do about the money, while the order is open. */
export function PaymentDue({ order }: { order: Order }): ReactNode {
  const t = useMessages(sellerOrderMessages);
  const format = useFormat();
  if (!activeStatuses.some((status) => status === order.status)) return null;
  if (awaitsTransfer(order)) {
    const amount = format.money(order.totalMinor, order.currency);
    return (
      <Notice icon="swap-horizontal">
        {t(order.transferSentAt ? 'transferSent' : 'transferDue', { amount })}
      </Notice>
    );
  }
  if (order.toCollectMinor > 0) {
    const amount = format.money(order.toCollectMinor, order.currency);
    return (
      <Notice tint="info" icon="cash">
        {t('collect', { amount })}
      </Notice>
    );
  }
  return order.paidMinor > 0 ? <Notice tint="brand">{t('prepaid')}</Notice> : null;
}
