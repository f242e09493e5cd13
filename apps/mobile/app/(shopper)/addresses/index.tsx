import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AddressCard } from '@/components/addresses/address-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { useAddresses } from '@/hooks/addresses';
import { addressMessages } from '@/i18n/messages/addresses';
import { useMessages } from '@/i18n/use-messages';

export default function AddressesScreen(): ReactElement {
  const t = useMessages(addressMessages);
  const addresses = useAddresses();
  return (
    <Screen
      title={t('title')}
      onRefresh={addresses.refetch}
      footer={<Button icon="add" label={t('add')} onPress={() => router.push('/addresses/new')} />}
    >
      <QueryState query={addresses}>
        {(saved) =>
          saved.length === 0 ? (
            <EmptyState icon="location-outline" title={t('emptyTitle')} hint={t('emptyHint')} />
          ) : (
            saved.map((address) => <AddressCard key={address.id} address={address} />)
          )
        }
      </QueryState>
    </Screen>
  );
}
