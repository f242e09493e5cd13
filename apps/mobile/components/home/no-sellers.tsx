import { cityName } from '@city-market/core/cities';
import { countries } from '@city-market/core/countries';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { homeMessages } from '@/i18n/messages/home';
import { useMessages } from '@/i18n/use-messages';
import { setCity, useCountry, useLanguage } from '@/stores/preferences';

/** `emptyCity` is given when the rest of the country does have sellers to offer. */
export function NoSellers({ emptyCity }: { emptyCity?: string }): ReactNode {
  const t = useMessages(homeMessages);
  const language = useLanguage();
  const country = countries[useCountry()].name[language];
  const next = emptyCity
    ? {
        hint: t('emptyCityHint', { city: cityName(emptyCity, language) }),
        action: { label: t('showCountry', { country }), onPress: () => setCity(null) },
      }
    : {
        hint: t('emptyCountryHint'),
        action: { label: t('startSelling'), onPress: () => router.push('/seller') },
      };
  return <EmptyState icon="storefront-outline" tint="brand" title={t('noSellers')} {...next} />;
}
