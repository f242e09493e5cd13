import type { Address, NewAddress } from '@city-market/core/api/accounts';
import { cities, cityName, findCity } from '@city-market/core/cities';
import type { Point } from '@city-market/core/distance';
import { limits } from '@city-market/core/limits';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { CardSection } from '@/components/ui/card-section';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FormPhone, FormSelect, FormText } from '@/components/ui/form/fields';
import { Form, FormError, SubmitButton } from '@/components/ui/form/form';
import { useRules } from '@/components/ui/form/rules';
import { useForm } from '@/components/ui/form/use-form';
import { goBack } from '@/components/ui/go-back';
import { Screen } from '@/components/ui/screen';
import {
  chooseAddress,
  useAddAddress,
  useChangeAddress,
  useDeliveryAddresses,
} from '@/hooks/addresses';
import { useMe } from '@/hooks/me';
import { addressMessages } from '@/i18n/messages/addresses';
import { useMessages } from '@/i18n/use-messages';
import { useCountry, useLanguage, usePreferences } from '@/stores/preferences';
import { AddressPin, type AddressValues } from './address-pin';

interface AddressFormProps {
  /** Left out for a new one. */
  address?: Address;
  /** The order being placed goes to the new address. */
  forCheckout?: boolean;
}

const suggestedLabels = ['home', 'work', 'family'] as const;

function useInitialValues(address: Address | undefined): AddressValues {
  const t = useMessages(addressMessages);
  const city = usePreferences((preferences) => preferences.city);
  const { options, chosen } = useDeliveryAddresses();
  const ownPhone = useMe().data?.phone;
  if (address) {
    const { label, line, phone, lat, lng } = address;
    return { label, line, city: address.city, phone, pin: address.pinned ? { lat, lng } : null };
  }
  const unused = suggestedLabels
    .map((key) => t(key))
    .find((label) => options.every((saved) => saved.label !== label));
  const phone = chosen?.phone ?? ownPhone ?? '';
  return { label: unused ?? '', line: '', city: city ?? '', phone, pin: null };
}

function bodyOf({ pin, ...typed }: AddressValues): NewAddress {
  return { ...typed, ...pin };
}

export function AddressForm({ address, forCheckout }: AddressFormProps): ReactElement {
  const t = useMessages(addressMessages);
  const language = useLanguage();
  const ownCountry = useCountry();
  const country = address?.country ?? ownCountry;
  const rules = useRules();
  const add = useAddAddress();
  const change = useChangeAddress();
  const form = useForm({
    initialValues: useInitialValues(address),
    schema: object({
      line: rules.text({ max: limits.addressLength }),
      city: rules.choice(),
      phone: rules.phone({ country }),
      label: rules.text({ max: limits.nameLength }),
    }),
    onSubmit: (values) =>
      address
        ? change.mutateAsync({ id: address.id, ...bodyOf(values) })
        : add.mutateAsync(bodyOf(values)),
    onDone: (saved) => {
      if (forCheckout) chooseAddress(saved.id);
      goBack(forCheckout ? '/checkout' : '/addresses');
    },
  });

  const { city, label } = form.values;
  // A pin can land in a town that is not on the list.
  const cityNames = new Set([city, ...cities[country].map(({ name }) => name.en)].filter(Boolean));
  const near: Point = findCity(city) ?? cities[country][0];

  return (
    <Form form={form} guard>
      <Screen form title={t(address ? 'edit' : 'add')} footer={<SubmitButton label={t('save')} />}>
        <AddressPin near={near} country={country} />
        <CardSection icon="create" title={t('details')}>
          <FormSelect
            name="city"
            label={t('city')}
            options={[...cityNames].map((value) => ({ value, label: cityName(value, language) }))}
          />
          <FormText
            name="line"
            label={t('line')}
            hint={t('lineHint')}
            autoComplete="street-address"
          />
          <FormPhone name="phone" label={t('phone')} country={country} />
          <FormText name="label" label={t('label')} />
          <ChipRow wrap>
            {suggestedLabels.map((key) => (
              <Chip
                key={key}
                label={t(key)}
                selected={label === t(key)}
                onPress={() => void form.setFieldValue('label', t(key))}
              />
            ))}
          </ChipRow>
        </CardSection>
        <FormError />
      </Screen>
    </Form>
  );
}
