import type { Language } from '@city-market/core/language';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { savePreferences } from '@/stores/preferences';

const restartedForKey = 'city-market.restarted-for';

/** A phone lays the app out in one direction from its start, so a change needs a restart. */
export async function applyDirection(language: Language): Promise<void> {
  const rtl = language === 'ar';
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
  if (I18nManager.isRTL === rtl) return AsyncStorage.removeItem(restartedForKey);

  // If one restart did not turn the layout, more would only lock the user out.
  if ((await AsyncStorage.getItem(restartedForKey)) === language) return;
  await Promise.all([savePreferences(), AsyncStorage.setItem(restartedForKey, language)]);
  await reloadAppAsync('The language changed direction');
}
