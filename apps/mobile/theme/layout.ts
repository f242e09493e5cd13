import { useWindowDimensions } from 'react-native';

/** On a tablet or in a wide browser window the app is a centred column of this width. */
export const maxColumnWidth = 520;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(17, 24, 39, 0.08)' },
  floating: { boxShadow: '0 10px 22px rgba(4, 120, 87, 0.18)' },
  dialog: { boxShadow: '0 8px 20px rgba(0, 0, 0, 0.18)' },
} as const;

export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, maxColumnWidth);
}
