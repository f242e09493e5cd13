import type { Facets } from '@city-market/core/api/catalogue';
import { describeProblem } from '@city-market/core/field-problems';
import { amountAsTyped, currencySymbol } from '@city-market/core/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { filterMessages } from '@/i18n/messages/filters';
import { useMessages } from '@/i18n/use-messages';
import { useCountry, useLanguage } from '@/stores/preferences';
import { priceRangeLabel } from './applied';
import { isPriceReversed } from './filters';
import type { Handle, PriceRange } from './price-scale';
import { PriceSlider } from './price-slider';
import type { Draft } from './use-draft';

const barsWorthDrawing = 3;
const anyPrice: PriceRange = { min: undefined, max: undefined };

export function ReversedPriceNotice({
  filters,
  change,
}: Pick<Draft, 'filters' | 'change'>): ReactNode {
  const t = useMessages(filterMessages);
  const language = useLanguage();
  if (!isPriceReversed(filters)) return null;
  const swap = (): void => change({ min: filters.max, max: filters.min });
  return (
    <Notice tint="danger" action={{ label: t('swapBounds'), onPress: swap }}>
      {describeProblem('min_above_max', language)}
    </Notice>
  );
}

interface PriceFilterProps {
  draft: Draft;
  prices: Facets['price'] | undefined;
}

export function PriceFilter({ draft, prices }: PriceFilterProps): ReactNode {
  const t = useMessages(filterMessages);
  const country = useCountry();
  const language = useLanguage();
  const { filters, change } = draft;

  const field = (handle: Handle, label: string): ReactNode => {
    const extreme = prices?.[handle];
    return (
      <TextField
        ltr
        label={label}
        value={draft.boundText(handle)}
        onChangeText={(text) => draft.typeBound(handle, text)}
        error={draft.boundErrors[handle]}
        placeholder={extreme ? amountAsTyped(extreme, country) : undefined}
        suffix={currencySymbol(country, language)}
        inputMode="decimal"
        className="flex-1"
      />
    );
  };

  return (
    <View className="gap-2">
      {prices && prices.histogram.length >= barsWorthDrawing && (
        <PriceSlider histogram={prices.histogram} range={filters} onChange={change} />
      )}
      <View className="flex-row gap-3">
        {field('min', t('minimum'))}
        {field('max', t('maximum'))}
      </View>
      <ReversedPriceNotice filters={filters} change={change} />
      <ChipRow wrap>
        {prices?.bands.map((band) => {
          const range = { min: band.min ?? undefined, max: band.max ?? undefined };
          const selected = range.min === filters.min && range.max === filters.max;
          return (
            <Chip
              key={`${band.min}-${band.max}`}
              label={priceRangeLabel(range, country, language)}
              count={band.count}
              selected={selected}
              onPress={() => change(selected ? anyPrice : range)}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}
