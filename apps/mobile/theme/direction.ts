import { Platform } from 'react-native';

/** react-native-web mirrors what is under a `dir`. A phone mirrors the whole app at its start. */
export function directionProps(isRtl: boolean): object {
  return Platform.OS === 'web' ? { dir: isRtl ? 'rtl' : 'ltr' } : {};
}
