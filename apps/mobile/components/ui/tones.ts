import type { ColorName } from '@/theme/palette';
import { useColors } from '@/theme/use-theme';

export type Tint = 'neutral' | 'brand' | 'danger' | 'warning' | 'info' | 'accent' | 'gold';
export type Tone =
  | Exclude<Tint, 'neutral'>
  | Extract<ColorName, 'ink' | 'muted' | 'onBrand' | 'star' | 'card'>
  | 'white';

/** A soft ground, its solid form, and the colour that reads on the soft one. */
export const tints: Record<Tint, { soft: string; solid: string; tone: Tone }> = {
  neutral: { soft: 'bg-raised', solid: 'bg-muted', tone: 'muted' },
  brand: { soft: 'bg-brand-tint', solid: 'bg-brand', tone: 'brand' },
  danger: { soft: 'bg-danger-tint', solid: 'bg-danger', tone: 'danger' },
  warning: { soft: 'bg-warning-tint', solid: 'bg-warning', tone: 'warning' },
  info: { soft: 'bg-info-tint', solid: 'bg-info', tone: 'info' },
  accent: { soft: 'bg-accent-tint', solid: 'bg-accent', tone: 'accent' },
  gold: { soft: 'bg-gold-tint', solid: 'bg-gold', tone: 'gold' },
};

export function useToneColor(tone: Tone): string {
  const colors = useColors();
  return tone === 'white' ? 'white' : colors[tone];
}
