import type { Facets } from '@city-market/core/api/catalogue';
import { cityName } from '@city-market/core/cities';
import { countries } from '@city-market/core/countries';
import { conditionIds, conditions } from '@city-market/core/taxonomy';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import { CheckRow, RadioGroup, SwitchRow } from '@/components/ui/choice-row';
import { withCount } from '@/components/ui/option';
import { filterMessages } from '@/i18n/messages/filters';
import { useMessages } from '@/i18n/use-messages';
import { useCountry, useLanguage } from '@/stores/preferences';
import { countIn, totalOf } from './counts';
import { toggled, type Scope } from './filters';
import type { Draft } from './use-draft';

interface ChoiceFilterProps {
  draft: Draft;
  facets: Facets | undefined;
}

export function ConditionFilter({
  draft: { filters, change },
  facets,
}: ChoiceFilterProps): ReactNode {
  const language = useLanguage();
  return conditionIds.map((id) => {
    const count = countIn(facets?.condition, id);
    const checked = filters.condition.includes(id);
    return (
      <CheckRow
        key={id}
        label={withCount(conditions[id].name[language], count)}
        hint={conditions[id].meaning[language]}
        checked={checked}
        disabled={count === 0 && !checked}
        onChange={() => change({ condition: toggled(filters.condition, id) })}
      />
    );
  });
}

export function OfferFilter({
  draft: { filters, change },
  facets,
  scope,
}: ChoiceFilterProps & { scope: Scope }): ReactNode {
  const t = useMessages(filterMessages);
  return (
    <>
      {!scope.onSale && (
        <SwitchRow
          label={withCount(t('onSale'), facets?.onSale)}
          checked={filters.onSale}
          disabled={facets?.onSale === 0 && !filters.onSale}
          onChange={(onSale) => change({ onSale })}
        />
      )}
      <SwitchRow
        label={withCount(t('soldOutToo'), facets?.includeSoldOut)}
        checked={filters.includeSoldOut}
        onChange={(includeSoldOut) => change({ includeSoldOut })}
      />
    </>
  );
}

export function CityFilter({ draft: { filters, change }, facets }: ChoiceFilterProps): ReactNode {
  const t = useMessages(filterMessages);
  const language = useLanguage();
  const country = countries[useCountry()].name[language];
  const counts = { ...(filters.city ? { [filters.city]: 0 } : {}), ...facets?.city };
  const fullestFirst = Object.entries(counts).sort(([, first], [, second]) => second - first);
  return (
    <RadioGroup label={t('city')}>
      <ChipRow wrap>
        <Chip
          role="radio"
          label={t('wholeCountry', { country })}
          count={facets && totalOf(facets.city)}
          selected={!filters.city}
          onPress={() => change({ city: undefined })}
        />
        {fullestFirst.map(([city]) => (
          <Chip
            key={city}
            role="radio"
            label={cityName(city, language)}
            count={countIn(facets?.city, city)}
            selected={filters.city === city}
            onPress={() => change({ city })}
          />
        ))}
      </ChipRow>
    </RadioGroup>
  );
}
