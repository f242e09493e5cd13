import { cities, cityName } from '@city-market/core/cities';
import { countries, countryCodes } from '@city-market/core/countries';
import type { Point } from '@city-market/core/distance';
import type { Language } from '@city-market/core/language';
import { sellerKinds, sellerLimits, type SellerKind } from '@city-market/core/sellers';
import { serviceTypeNames } from '@city-market/core/service-types';
import { categoryNames } from '@city-market/core/taxonomy';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { PinPicker } from '@/components/map/pin-picker';
import { RadioGroup, RadioRow } from '@/components/ui/choice-row';
import { Field } from '@/components/ui/field';
import { FormPhone, FormSelect, FormText } from '@/components/ui/form/fields';
import type { IconName } from '@/components/ui/icon';
import { FormPhotos } from '@/components/uploads/form-photos';
import { usePlaceName } from '@/hooks/geo';
import { businessMessages } from '@/i18n/messages/business';
import { businessFormMessages } from '@/i18n/messages/business-forms';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';
import { centreOf, type ApplicationValues } from './application-values';

const kindIcons: Record<SellerKind, IconName> = {
  store: 'storefront',
  service: 'cut',
  events: 'ticket',
};

/** Organisers are not divided further, so their kind is their category. */
const eventsCategory = 'events';

function categoryOptions(kind: SellerKind, language: Language): { value: string; label: string }[] {
  const names = kind === 'store' ? categoryNames : serviceTypeNames;
  return Object.entries(names).map(([value, name]) => ({ value, label: name[language] }));
}

export function BusinessStep(): ReactNode {
  const t = useMessages(businessFormMessages);
  const businessText = useMessages(businessMessages);
  const language = useLanguage();
  const { values, setValues } = useFormikContext<ApplicationValues>();
  function choose(kind: SellerKind): void {
    if (kind === values.kind) return;
    void setValues({ ...values, kind, category: kind === 'events' ? eventsCategory : '' });
  }
  return (
    <>
      <FormText name="name" label={t('name')} hint={t('nameHint')} autoComplete="organization" />
      <Field label={t('kind')}>
        <RadioGroup label={t('kind')}>
          {sellerKinds.map((kind) => (
            <RadioRow
              key={kind}
              icon={kindIcons[kind]}
              label={businessText(`kind_${kind}`)}
              hint={t(`kindHint_${kind}`)}
              checked={kind === values.kind}
              onChange={() => choose(kind)}
            />
          ))}
        </RadioGroup>
      </Field>
      {values.kind !== 'events' && (
        <FormSelect
          name="category"
          label={t('category')}
          options={categoryOptions(values.kind, language)}
        />
      )}
    </>
  );
}

export function PlaceStep({ countryFixed }: { countryFixed: boolean }): ReactNode {
  const t = useMessages(businessFormMessages);
  const language = useLanguage();
  const { values, errors, setValues, setFieldValue } = useFormikContext<ApplicationValues>();
  const placeName = usePlaceName();
  const offered = new Set([...cities[values.country].map((city) => city.name.en), values.city]);

  function place(pin: Point): void {
    void setFieldValue('pin', pin);
    placeName.mutate(pin, {
      onSuccess: ({ city, country }) => {
        void setValues((typed) =>
          typed.pin === pin && typed.country === country ? { ...typed, city } : typed,
        );
      },
    });
  }

  return (
    <>
      {!countryFixed && (
        <FormSelect
          name="country"
          label={t('country')}
          hint={t('countryHint')}
          options={countryCodes.map((value) => ({ value, label: countries[value].name[language] }))}
          onChange={(country) =>
            void setValues({ ...values, country, city: cities[country][0].name.en, pin: null })
          }
        />
      )}
      <FormSelect
        name="city"
        label={t('city')}
        options={[...offered].map((value) => ({ value, label: cityName(value, language) }))}
        onChange={(city) => void setValues({ ...values, city, pin: null })}
      />
      <Field label={t('pin')} hint={t('pinHint')} error={errors.pin}>
        <PinPicker value={values.pin} near={centreOf(values)} onChange={place} />
      </Field>
    </>
  );
}

export function DocumentsStep(): ReactNode {
  const t = useMessages(businessFormMessages);
  const { values } = useFormikContext<ApplicationValues>();
  return (
    <>
      <FormPhotos
        name="docPaths"
        purpose="document"
        max={sellerLimits.documents}
        hint={t('documentsHint')}
      />
      <FormPhone name="phone" label={t('phone')} hint={t('phoneHint')} country={values.country} />
    </>
  );
}
