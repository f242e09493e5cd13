import type { ReactNode } from 'react';
import { Field } from '@/components/ui/field';
import { Segmented } from '@/components/ui/segmented';
import { useChangeCountry } from '@/hooks/locale';
import { localeMessages } from '@/i18n/messages/locale';
import { useMessages } from '@/i18n/use-messages';
import { useCountry, useLanguage } from '@/stores/preferences';
import { countryOptions } from './options';

export function CountryChoice(): ReactNode {
  const t = useMessages(localeMessages);
  const changeCountry = useChangeCountry();
  return (
    <Field label={t('country')}>
      <Segmented
        label={t('country')}
        value={useCountry()}
        options={countryOptions(useLanguage())}
        onChange={(country) => void changeCountry(country)}
      />
    </Field>
  );
}
