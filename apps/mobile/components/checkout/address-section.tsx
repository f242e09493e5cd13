import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AddressText } from '@/components/addresses/address-text';
import { Button } from '@/components/ui/button';
import { CardSection } from '@/components/ui/card-section';
import { RadioGroup, RadioRow } from '@/components/ui/choice-row';
import { QueryState } from '@/components/ui/query-state';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { chooseAddress, useAddresses, useDeliveryAddresses } from '@/hooks/addresses';
import { addressMessages } from '@/i18n/messages/addresses';
import { checkoutMessages } from '@/i18n/messages/checkout';
import { useMessages } from '@/i18n/use-messages';

export function addAddressForCheckout(): void {
  router.push('/addresses/new?from=checkout');
}

function AddressSheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactElement {
  const t = useMessages(addressMessages);
  const { options, chosen } = useDeliveryAddresses();
  const closeAnd = (action: () => void) => (): void => {
    onClose();
    action();
  };
  const footer = (
    <Button
      variant="secondary"
      icon="add"
      label={t('add')}
      onPress={closeAnd(addAddressForCheckout)}
    />
  );
  return (
    <Sheet open={open} onClose={onClose} title={t('title')} footer={footer}>
      <RadioGroup label={t('title')}>
        {options.map(({ id, label, line }) => (
          <RadioRow
            key={id}
            icon="location-outline"
            label={label}
            hint={line}
            checked={id === chosen?.id}
            onChange={closeAnd(() => chooseAddress(id))}
          />
        ))}
      </RadioGroup>
    </Sheet>
  );
}

export function AddressSection({ forService }: { forService: boolean }): ReactElement {
  const t = useMessages(checkoutMessages);
  const addresses = useAddresses();
  const { chosen } = useDeliveryAddresses();
  const [choosing, setChoosing] = useState(false);
  const change = chosen && (
    <Button
      size="sm"
      variant="secondary"
      label={t('change')}
      accessibilityLabel={t('changeAddress')}
      onPress={() => setChoosing(true)}
    />
  );
  return (
    <CardSection icon="location" title={t(forService ? 'serviceAt' : 'deliverTo')} action={change}>
      <QueryState query={addresses} skeleton={<Skeleton className="h-16 rounded-xl" />}>
        {() =>
          chosen ? <AddressText address={chosen} /> : <Text tone="muted">{t('noAddress')}</Text>
        }
      </QueryState>
      <AddressSheet open={choosing} onClose={() => setChoosing(false)} />
    </CardSection>
  );
}
