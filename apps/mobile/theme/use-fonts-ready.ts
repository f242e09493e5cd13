import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { fontFiles } from './fonts';

/** A font that fails to load leaves the system's in its place, which beats never starting. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({ ...fontFiles, ...Ionicons.font });
  return loaded || error !== null;
}
