import type { Order, OrderDetail } from '@city-market/core/api/order-shapes';
import { actionsFor, type OrderAction, type OrderRole } from '@city-market/core/order-transitions';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { useOrderAction } from '@/hooks/orders';
import { useServerNow } from '@/hooks/server-now';
import { orderMessages } from '@/i18n/messages/orders';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { CallOffSheet } from './call-off-sheet';

interface OrderActionsProps {
  order: Order;
  role: OrderRole;
  size?: 'md' | 'sm';
  onDone?: (order: OrderDetail, action: OrderAction) => void;
}

const endings: readonly OrderAction[] = ['reject', 'fail', 'cancel'];

function labelKey(order: Order, action: OrderAction): `action_${OrderAction | 'done' | 'noShow'}` {
  if (order.kind === 'booking' && action === 'deliver') return 'action_done';
  if (order.kind === 'booking' && action === 'fail') return 'action_noShow';
  return `action_${action}`;
}

/** The buttons that the table of transitions gives this role for this order, now. */
export function OrderActions({
  order,
  role,
  size,
  onDone,
}: OrderActionsProps): ReactElement | null {
  const t = useMessages(orderMessages);
  const format = useFormat();
  const now = useServerNow(5_000);
  const [ending, setEnding] = useState<{ action: OrderAction; open: boolean }>();
  const closeSheet = (): void => setEnding((was) => was && { ...was, open: false });
  const act = useOrderAction(order.id, (changed, action) => {
    closeSheet();
    onDone?.(changed, action);
  });
  // "I have sent it" sits with the transfer's details.
  const actions = actionsFor(order, role, new Date(now)).filter((one) => one !== 'transfer-sent');

  function confirmTransfer(): Promise<boolean> {
    return confirm({
      title: t('paidTitle', { amount: format.money(order.totalMinor, order.currency) }),
      message: t('paidHint', { reference: order.reference }),
      action: t('action_mark-paid'),
      icon: 'swap-horizontal',
    });
  }

  async function start(action: OrderAction): Promise<void> {
    act.reset();
    if (endings.includes(action)) return setEnding({ action, open: true });
    if (action === 'mark-paid' && !(await confirmTransfer())) return;
    act.mutate({ action }, { onError: toast.failure });
  }

  if (actions.length === 0 && !ending?.open) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map((action, index) => {
        const forward = index === 0 ? 'primary' : 'secondary';
        return (
          <Button
            key={action}
            className="grow"
            size={size}
            variant={endings.includes(action) ? 'dangerOutline' : forward}
            label={t(labelKey(order, action))}
            loading={act.isPending && act.variables.action === action}
            disabled={act.isPending}
            onPress={() => void start(action)}
          />
        );
      })}
      {ending && (
        <CallOffSheet
          order={order}
          open={ending.open}
          label={t(labelKey(order, ending.action))}
          busy={act.isPending}
          error={act.error}
          onConfirm={(reason) => act.mutate({ action: ending.action, reason })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
