import { cities, cityName } from '@city-market/core/cities';
import { countries } from '@city-market/core/countries';
import { useState, type ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { filterMessages } from '@/i18n/messages/filters';
import { homeMessages } from '@/i18n/messages/home';
import { useMessages } from '@/i18n/use-messages';
import { setCity, useCountry, useLanguage, usePreferences } from '@/stores/preferences';

/** The chosen city's name, or the country's while none is chosen. */
export function usePlaceLabel(): string {
  const language = useLanguage();
  const country = useCountry();
  const city = usePreferences((preferences) => preferences.city);
  return city ? cityName(city, language) : countries[country].name[language];
}

export function CityPicker(): ReactNode {
  const t = useMessages(homeMessages);
  const filterText = useMessages(filterMessages);
  const language = useLanguage();
  const country = useCountry();
  const city = usePreferences((preferences) => preferences.city);
  const place = usePlaceLabel();
  const [open, setOpen] = useState(false);
  const options = [
    {
      value: null,
      label: filterText('wholeCountry', { country: countries[country].name[language] }),
    },
    ...cities[country].map(({ name }) => ({ value: name.en, label: name[language] })),
  ];
  return (
    <>
      <Tappable
        label={t('changeCity', { place })}
        onPress={() => setOpen(true)}
        className="m-1 min-h-11 max-w-[42%] flex-row items-center gap-1 rounded-2xl bg-brand-tint px-2.5"
      >
        <Icon name="location" size={15} tone="brand" />
        <Text variant="caption" bold tone="brand" numberOfLines={1} className="shrink">
          {place}
        </Text>
        <Icon name="chevron-down" size={13} tone="brand" />
      </Tappable>
      <OptionSheet<string | null>
        open={open}
        onClose={() => setOpen(false)}
        title={t('chooseCity')}
        options={options}
        value={city}
        onChange={setCity}
      />
    </>
  );
}
