import { countries, countryCodes, type CountryCode } from '@city-market/core/countries';
import type { Language } from '@city-market/core/language';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars, getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'light' | 'dark';

interface Preferences {
  language: Language;
  country: CountryCode;
  /** Null shows the whole country. */
  city: string | null;
  appearance: Appearance;
  welcomed: boolean;
}

function guessFromDevice(): Preferences {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  const byZone = countryCodes.find((code) => countries[code].timeZone === calendar.timeZone);
  const byRegion = countryCodes.find((code) => code === locale.regionCode);
  return {
    language: locale.languageCode === 'en' ? 'en' : 'ar',
    country: byZone ?? byRegion ?? countryCodes[0],
    city: null,
    appearance: 'system',
    welcomed: false,
  };
}

export const usePreferences = create<Preferences>()(
  persist(guessFromDevice, {
    name: 'city-market.preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Resolves once every choice is on disk. */
export async function savePreferences(): Promise<void> {
  await usePreferences.setState({});
}

export function setLanguage(language: Language): void {
  usePreferences.setState({ language });
}

export function setCountry(country: CountryCode): void {
  if (country !== usePreferences.getState().country)
    usePreferences.setState({ country, city: null });
}

export function setCity(city: string | null): void {
  usePreferences.setState({ city });
}

export function setAppearance(appearance: Appearance): void {
  usePreferences.setState({ appearance });
}

export function markWelcomed(): void {
  usePreferences.setState({ welcomed: true });
}

export function useLanguage(): Language {
  return usePreferences((preferences) => preferences.language);
}

export function useCountry(): CountryCode {
  return usePreferences((preferences) => preferences.country);
}

export function useIsRtl(): boolean {
  return useLanguage() === 'ar';
}
