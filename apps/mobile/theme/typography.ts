import type { Language } from '@city-market/core/language';
import { Platform } from 'react-native';

export const typeScale = {
  display: { size: 28, bold: true },
  title: { size: 22, bold: true },
  heading: { size: 18, bold: true },
  subheading: { size: 16, bold: true },
  body: { size: 15, bold: false },
  label: { size: 14, bold: false },
  caption: { size: 13, bold: false },
  micro: { size: 11, bold: false },
} as const;

export type TextVariant = keyof typeof typeScale;

/** Arabic letters reach further above and below the line, so they get more leading. */
const faces = { en: { name: 'Quicksand', leading: 1.35 }, ar: { name: 'Baloo', leading: 1.6 } };

export function fontFamily(script: Language, bold: boolean): string {
  const family = `${faces[script].name}-${bold ? 'Bold' : 'Medium'}`;
  return Platform.OS === 'web' ? `${family}, system-ui, sans-serif` : family;
}

export function lineHeight(script: Language, size: number): number {
  return Math.round(size * faces[script].leading);
}
