const light = {
  page: '#F6F8F7',
  card: '#FFFFFF',
  raised: '#EEF1F0',
  line: '#E5E7EB',
  outline: '#868E9B',
  ink: '#1F2937',
  muted: '#5B6472',
  brand: '#047857',
  onBrand: '#FFFFFF',
  brandTint: '#D1FAE5',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  accent: '#6D28D9',
  accentTint: '#EDE9FE',
  gold: '#854D0E',
  goldTint: '#FDEFB2',
  star: '#D97706',
  sale: '#DC2626',
  header: '#065F46',
  headerEnd: '#05825D',
};

export type ColorName = keyof typeof light;
export type Palette = Readonly<Record<ColorName, string>>;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  page: '#111827',
  card: '#1F2937',
  raised: '#2B3646',
  line: '#374151',
  outline: '#7C8696',
  ink: '#F9FAFB',
  muted: '#B4BCC8',
  brand: '#34D399',
  onBrand: '#022C22',
  brandTint: '#064E3B',
  danger: '#FCA5A5',
  dangerTint: '#4C1D22',
  warning: '#FBBF24',
  warningTint: '#45300F',
  info: '#93C5FD',
  infoTint: '#1E3560',
  accent: '#C4B5FD',
  accentTint: '#382A66',
  gold: '#FCD34D',
  goldTint: '#443512',
  star: '#FBBF24',
  sale: '#DC2626',
  header: '#053B2D',
  headerEnd: '#066148',
};

/** Every colour in the app, by what it is for. */
export const palettes: Readonly<Record<Scheme, Palette>> = { light, dark };
