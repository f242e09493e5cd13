import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AddressForm } from '@/components/addresses/address-form';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { useAddresses } from '@/hooks/addresses';
import { addressMessages } from '@/i18n/messages/addresses';
import { useMessages } from '@/i18n/use-messages';

export default function AddressScreen(): ReactElement {
  const t = useMessages(addressMessages);
  const { id, from } = useLocalSearchParams<{ id: string; from?: string }>();
  const addresses = useAddresses();
  if (id === 'new') return <AddressForm forCheckout={from === 'checkout'} />;
  const address = addresses.data?.find((saved) => saved.id === id);
  if (address) return <AddressForm address={address} />;
  return (
    <Screen title={t('edit')}>
      <QueryState query={addresses}>{() => <Redirect href="/addresses" />}</QueryState>
    </Screen>
  );
}
