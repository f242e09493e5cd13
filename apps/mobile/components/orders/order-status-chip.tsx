import type { OrderKind, OrderStatus } from '@city-market/core/orders';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import type { Tint } from '@/components/ui/tones';
import { statusKey, statusMessages } from '@/i18n/messages/order-status';
import { useMessages } from '@/i18n/use-messages';

export const statusLooks: Record<OrderStatus, { tint: Tint; icon: IconName }> = {
  pending_payment: { tint: 'warning', icon: 'card' },
  placed: { tint: 'info', icon: 'receipt' },
  accepted: { tint: 'info', icon: 'thumbs-up' },
  ready: { tint: 'accent', icon: 'cube' },
  out_for_delivery: { tint: 'brand', icon: 'bicycle' },
  delivered: { tint: 'brand', icon: 'checkmark-circle' },
  completed: { tint: 'neutral', icon: 'checkmark-done' },
  cancelled: { tint: 'danger', icon: 'close-circle' },
  rejected: { tint: 'danger', icon: 'close-circle' },
};

interface OrderStatusChipProps {
  order: { kind: OrderKind; status: OrderStatus };
}

export function OrderStatusChip({ order }: OrderStatusChipProps): ReactElement {
  const t = useMessages(statusMessages);
  return <Badge label={t(statusKey(order))} tint={statusLooks[order.status].tint} />;
}
