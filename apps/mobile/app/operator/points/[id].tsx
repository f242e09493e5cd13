import { countries, countryCodes } from '@city-market/core/countries';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PointsStatement } from '@/components/points/points-statement';
import { Screen } from '@/components/ui/screen';
import { Tabs } from '@/components/ui/tabs';
import { pointsProgrammeMessages } from '@/i18n/messages/points-programme';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';

export default function ShopperLedgerScreen(): ReactNode {
  const t = useMessages(pointsProgrammeMessages);
  const language = useLanguage();
  const params = useLocalSearchParams<{ id: string; country?: string; name?: string }>();
  const country = countryCodes.find((code) => code === params.country) ?? countryCodes[0];
  return (
    <Screen title={t('lookUp')} subtitle={params.name} scroll={false}>
      <Tabs
        value={country}
        onChange={(chosen) => router.setParams({ country: chosen })}
        options={countryCodes.map((value) => ({ value, label: countries[value].name[language] }))}
      />
      <PointsStatement shopper={{ id: params.id, country }} />
    </Screen>
  );
}
