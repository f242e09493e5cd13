import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { cartMessages } from '@/i18n/messages/cart';
import { useMessages } from '@/i18n/use-messages';
import { goToTab } from '@/services/go-to-tab';

export function EmptyCart(): ReactElement {
  const t = useMessages(cartMessages);
  return (
    <EmptyState
      icon="cart-outline"
      title={t('emptyTitle')}
      hint={t('emptyHint')}
      action={{ label: t('browse'), onPress: () => goToTab('/') }}
    />
  );
}
