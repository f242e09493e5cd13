import { fireEvent, screen } from '@testing-library/react-native';
import { appliedFilters } from '@/components/filters/applied';
import {
  filterParams,
  noFilters,
  productQuery,
  readFilters,
  type Filters,
} from '@/components/filters/filters';
import { movedTo, stopOf } from '@/components/filters/price-scale';
import { PriceSlider } from '@/components/filters/price-slider';
import { filterMessages } from '@/i18n/messages/filters';
import { translator } from '@/i18n/translator';
import { renderInApp } from './support/render';

const chosen: Filters = {
  q: 'شاحن 33W',
  category: ['electronics', 'fashion'],
  subcategory: ['phones'],
  condition: ['new', 'used'],
  min: 0,
  max: 12_500,
  onSale: true,
  includeSoldOut: true,
  city: 'Irbid',
  sort: 'price_desc',
};

describe('filters in a link', () => {
  test('come back as they were written', () => {
    expect(readFilters(filterParams(chosen), {})).toEqual(chosen);
  });

  test('leave the link bare while none is set', () => {
    expect(filterParams(noFilters)).toEqual({});
  });

  test('ignore values that mean nothing', () => {
    const params = { category: 'boats', condition: 'used,mint', min: '-4', max: '1e9', sort: 'x' };
    expect(readFilters(params, {})).toEqual({ ...noFilters, condition: ['used'] });
  });

  test('tick the category of a subcategory', () => {
    expect(readFilters({ subcategory: 'shoes' }, {}).category).toEqual(['fashion']);
  });

  test('cannot lead a category page into another category', () => {
    const scope = { category: 'fashion' } as const;
    const filters = readFilters({ category: 'home', subcategory: 'phones,shoes' }, scope);
    expect(productQuery(filters, scope)).toEqual({ category: 'fashion', subcategory: 'shoes' });
  });

  test('never send a minimum above the maximum', () => {
    expect(productQuery({ ...noFilters, min: 30, max: 20 }, {})).toEqual({});
  });
});

test('each applied filter is worded, and removing it leaves the others', () => {
  const applied = appliedFilters(chosen, 'JO', 'en');
  expect(applied.map(({ label }) => label)).toEqual([
    'Fashion',
    'Phones',
    'New',
    'Used',
    'Up to 12.5 JOD',
    'On sale',
    'Irbid',
    'Include sold out',
  ]);
  expect(applied[0]?.removal).toEqual({ category: ['electronics'], subcategory: ['phones'] });
  expect(applied[2]?.removal).toEqual({ condition: ['used'] });
});

describe('the price slider', () => {
  const edges = [1_000, 2_000, 5_000, 10_000, 50_000];
  const histogram = edges.slice(1).map((max, bar) => ({ min: edges[bar] ?? 0, max, count: bar }));
  const open = { min: undefined, max: undefined };

  test('puts a typed price at the nearest stop', () => {
    expect(stopOf(edges, { ...open, max: 12_500 }, 'max')).toBe(3);
    expect(stopOf(edges, { ...open, min: 1 }, 'min')).toBe(0);
  });

  test('keeps its handles from crossing, and sets no bound at an end', () => {
    expect(movedTo(edges, { ...open, max: 5_000 }, 'min', 4)).toEqual({ min: 2_000, max: 5_000 });
    expect(movedTo(edges, { min: 2_000, max: 5_000 }, 'max', 9)).toEqual({ min: 2_000 });
  });

  test.each([
    ['en', 1],
    ['ar', -1],
  ] as const)('follows a finger and a screen reader in %s', async (language, forward) => {
    const t = translator(filterMessages, language);
    const onChange = jest.fn();
    await renderInApp(<PriceSlider histogram={histogram} range={open} onChange={onChange} />, {
      language,
    });
    const lowest = screen.getByRole('slider', { name: t('lowestPrice') });
    fireEvent(lowest, 'layout', { nativeEvent: { layout: { width: 444 } } });

    lowest.props.onResponderGrant({ nativeEvent: { pageX: 220 } });
    lowest.props.onResponderMove({ nativeEvent: { pageX: 220 + 200 * forward } });
    expect(onChange).toHaveBeenLastCalledWith({ min: 5_000 });

    const highest = screen.getByRole('slider', { name: t('highestPrice') });
    highest.props.onAccessibilityAction({ nativeEvent: { actionName: 'decrement' } });
    expect(onChange).toHaveBeenLastCalledWith({ max: 10_000 });
  });
});
