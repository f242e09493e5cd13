import { palettes, type ColorName } from '@/theme/palette';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair: string[]) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const hues = ['brand', 'danger', 'warning', 'info', 'accent', 'gold'] as const;
const grounds = ['page', 'card', 'raised'] as const;
const plainText = ['ink', 'muted'] as const;

const textOnGround: (ColorName | 'white')[][] = [
  ...[...plainText, ...hues].flatMap((text) => grounds.map((ground) => [text, ground])),
  ...hues.flatMap((hue) => [...plainText, hue].map((text) => [text, `${hue}Tint` as const])),
  ...[...hues, 'muted' as const].map((solid) => ['card' as const, solid]),
  ['onBrand', 'brand'],
  ['white', 'header'],
  ['white', 'headerEnd'],
  ['white', 'sale'],
];

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#059669')).toBeCloseTo(3.77, 2);
});

describe.each(['light', 'dark'] as const)('%s', (scheme) => {
  const colors = { ...palettes[scheme], white: '#FFFFFF' };

  test('all text has a contrast of 4.5', () => {
    expect(
      textOnGround.filter(([text, ground]) => contrast(colors[text], colors[ground]) < 4.5),
    ).toEqual([]);
  });

  test("a field's border and a star have a contrast of 3", () => {
    expect(contrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
    expect(contrast(colors.star, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
