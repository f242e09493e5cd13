import type { ReactElement } from 'react';
import { SignInPrompt } from '@/components/auth/sign-in-prompt';
import { OrderList } from '@/components/orders/order-list';
import { Screen } from '@/components/ui/screen';
import { orderMessages } from '@/i18n/messages/orders';
import { useMessages } from '@/i18n/use-messages';
import { useSignedIn } from '@/stores/session';

export default function OrdersScreen(): ReactElement {
  const t = useMessages(orderMessages);
  const signedIn = useSignedIn();
  return (
    <Screen tab title={t('title')} scroll={!signedIn}>
      {signedIn ? (
        <OrderList />
      ) : (
        <SignInPrompt icon="receipt-outline" title={t('guestTitle')} hint={t('guestHint')} />
      )}
    </Screen>
  );
}
