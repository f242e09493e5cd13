import type { ReactElement } from 'react';
import { Outcome } from '@/components/orders/outcome';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { PlaceOrder } from '@/hooks/checkout';
import { checkoutMessages } from '@/i18n/messages/checkout';
import { useMessages } from '@/i18n/use-messages';
import { describeFailure } from '@/services/api-failure';

/** Stands in for the form until the server has said what became of the last checkout. */
export function UnresolvedCheckout({ order }: { order: PlaceOrder }): ReactElement {
  const t = useMessages(checkoutMessages);
  return (
    <>
      <Outcome
        icon="hourglass"
        tint="warning"
        title={t('unresolvedTitle')}
        hint={t('unresolvedHint')}
      />
      {order.error && <Notice>{describeFailure(order.error)}</Notice>}
      <Button label={t('checkAgain')} loading={order.isPending} onPress={() => order.replay?.()} />
    </>
  );
}
