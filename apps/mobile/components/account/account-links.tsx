import type { User } from '@city-market/core/api/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { accountMessages } from '@/i18n/messages/account';
import { useMessages } from '@/i18n/use-messages';

const shoppingLinks = [
  { name: 'addresses', icon: 'location-outline', tint: 'brand' },
  { name: 'favourites', icon: 'heart-outline', tint: 'danger' },
  { name: 'tickets', icon: 'ticket-outline', tint: 'accent' },
  { name: 'reviews', icon: 'star-outline', tint: 'gold' },
  { name: 'refunds', icon: 'arrow-undo-outline', tint: 'info' },
] as const;

export function ShoppingLinks(): ReactNode {
  const t = useMessages(accountMessages);
  return (
    <ListGroup title={t('shopping')}>
      {shoppingLinks.map(({ name, ...look }) => (
        <ListRow key={name} {...look} title={t(name)} onPress={() => router.push(`/${name}`)} />
      ))}
    </ListGroup>
  );
}

export function WorkLinks({ user }: { user: User | undefined }): ReactNode {
  const t = useMessages(accountMessages);
  const sells = Boolean(user?.sellerId);
  return (
    <ListGroup title={t('work')}>
      {user?.role === 'operator' ? (
        <ListRow
          icon="shield-checkmark-outline"
          title={t('operations')}
          onPress={() => router.push('/operator')}
        />
      ) : (
        <ListRow
          icon="storefront-outline"
          title={t(sells ? 'business' : 'becomeSeller')}
          subtitle={sells ? undefined : t('becomeSellerHint')}
          onPress={() => router.push('/seller')}
        />
      )}
      <ListRow
        icon="chatbubbles-outline"
        tint="info"
        title={t('support')}
        onPress={() => router.push('/support')}
      />
    </ListGroup>
  );
}
