import { isInCountry } from '@city-market/core/borders';
import { canonicalCity } from '@city-market/core/cities';
import type { CountryCode } from '@city-market/core/countries';
import type { Point } from '@city-market/core/distance';
import { useFormikContext } from 'formik';
import { useRef, type ReactElement } from 'react';
import { PinPicker } from '@/components/map/pin-picker';
import { CardSection } from '@/components/ui/card-section';
import { useRules } from '@/components/ui/form/rules';
import { Notice } from '@/components/ui/notice';
import { usePlaceName } from '@/hooks/geo';
import { addressMessages } from '@/i18n/messages/addresses';
import { useMessages } from '@/i18n/use-messages';

export interface AddressValues {
  label: string;
  line: string;
  city: string;
  phone: string;
  /** Null for an address that is only typed. */
  pin: Point | null;
}

/** The address form's map. A pin fills in the city and the street, unless a street was typed. */
export function AddressPin({ near, country }: { near: Point; country: CountryCode }): ReactElement {
  const t = useMessages(addressMessages);
  const rules = useRules();
  const { values, setValues, setFieldValue } = useFormikContext<AddressValues>();
  const placeName = usePlaceName();
  const suggestedLine = useRef('');
  const abroad = values.pin !== null && !isInCountry(values.pin, country);

  function place(pin: Point): void {
    void setFieldValue('pin', pin);
    if (!isInCountry(pin, country)) return placeName.reset();
    placeName.mutate(pin, {
      onSuccess: ({ line, city }) => {
        const replaceable = ['', suggestedLine.current];
        suggestedLine.current = line;
        void setValues((typed) => ({
          ...typed,
          pin,
          city: canonicalCity(city),
          line: replaceable.includes(typed.line) ? line : typed.line,
        }));
      },
    });
  }

  return (
    <CardSection icon="map" title={t('place')}>
      <PinPicker value={values.pin} near={near} onChange={place} />
      {abroad && <Notice tint="danger">{rules.problem('outside_country')}</Notice>}
      {placeName.isError && <Notice>{t('unnamedPin')}</Notice>}
    </CardSection>
  );
}
