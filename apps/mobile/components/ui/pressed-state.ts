import { Platform } from 'react-native';

/** A toggled button is "pressed" to a browser and "selected" to a phone's screen reader. */
export function pressedState(on: boolean | undefined): Record<string, boolean | undefined> {
  return Platform.OS === 'web' ? { 'aria-pressed': on } : { 'aria-selected': on };
}
