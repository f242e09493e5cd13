import { productSorts } from '@city-market/core/products';
import { conditionIds, conditions } from '@city-market/core/taxonomy';
import { useState, type ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import { OptionSheet } from '@/components/ui/option-sheet';
import { filterMessages } from '@/i18n/messages/filters';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';
import { countIn } from './counts';
import { FilterSheet, type FilterSection } from './filter-sheet';
import { hasPrice, toggled } from './filters';
import type { Browsing } from './use-browsing';

interface QuickFiltersProps {
  browsing: Browsing;
  className?: string;
}

/** The most-used filters, one tap each, and the way into all the others. */
export function QuickFilters({ browsing, className }: QuickFiltersProps): ReactNode {
  const t = useMessages(filterMessages);
  const language = useLanguage();
  const [sheet, setSheet] = useState<FilterSection | 'all' | 'sort'>();
  const { filters, applied, scope, change } = browsing;
  const facets = browsing.list.firstPage?.facets;
  const sorted = filters.sort !== 'relevance';
  const close = (): void => setSheet(undefined);

  const toggle = (
    label: string,
    count: number | undefined,
    on: boolean,
    onPress: () => void,
  ): ReactNode => (
    <Chip
      key={label}
      role="checkbox"
      label={label}
      count={count}
      selected={on}
      disabled={count === 0 && !on}
      onPress={onPress}
    />
  );

  return (
    <>
      <ChipRow className={className}>
        <Chip
          icon="options-outline"
          label={t('filters')}
          count={applied.length || undefined}
          selected={applied.length > 0}
          onPress={() => setSheet('all')}
        />
        <Chip
          icon="swap-vertical"
          label={t(sorted ? `sort_${filters.sort}` : 'sort')}
          accessibilityLabel={t('sortedBy', { order: t(`sort_${filters.sort}`) })}
          selected={sorted}
          onPress={() => setSheet('sort')}
        />
        {!scope.onSale &&
          toggle(t('onSale'), facets?.onSale, filters.onSale, () =>
            change({ onSale: !filters.onSale }),
          )}
        <Chip
          icon="chevron-down"
          label={t('price')}
          selected={hasPrice(filters)}
          onPress={() => setSheet('price')}
        />
        {!scope.category && (
          <Chip
            icon="chevron-down"
            label={t('category')}
            selected={filters.category.length > 0}
            onPress={() => setSheet('category')}
          />
        )}
        {conditionIds.map((id) =>
          toggle(
            conditions[id].name[language],
            countIn(facets?.condition, id),
            filters.condition.includes(id),
            () => change({ condition: toggled(filters.condition, id) }),
          ),
        )}
      </ChipRow>
      <OptionSheet
        open={sheet === 'sort'}
        onClose={close}
        title={t('sortBy')}
        options={productSorts.map((value) => ({ value, label: t(`sort_${value}`) }))}
        value={filters.sort}
        onChange={(sort) => change({ sort })}
      />
      {sheet && sheet !== 'sort' && (
        <FilterSheet
          browsing={browsing}
          only={sheet === 'all' ? undefined : sheet}
          onClose={close}
        />
      )}
    </>
  );
}
