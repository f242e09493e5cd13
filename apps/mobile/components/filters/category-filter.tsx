import type { Facets } from '@city-market/core/api/catalogue';
import {
  categoryIds,
  shelfName,
  subcategoriesOf,
  type CategoryId,
} from '@city-market/core/taxonomy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CheckRow } from '@/components/ui/choice-row';
import { Chip, ChipRow } from '@/components/ui/chip';
import { withCount } from '@/components/ui/option';
import { useLanguage } from '@/stores/preferences';
import { countIn } from './counts';
import { toggleCategory, toggled } from './filters';
import type { Draft } from './use-draft';

interface ShelfFilterProps {
  draft: Draft;
  facets: Facets | undefined;
}

export function SubcategoryFilter({
  category,
  draft: { filters, change },
  facets,
}: ShelfFilterProps & { category: CategoryId }): ReactNode {
  const language = useLanguage();
  return (
    <ChipRow wrap>
      {subcategoriesOf(category).map((id) => {
        const count = countIn(facets?.subcategory, id);
        const selected = filters.subcategory.includes(id);
        return (
          <Chip
            key={id}
            role="checkbox"
            label={shelfName(id)[language]}
            count={count}
            selected={selected}
            disabled={count === 0 && !selected}
            onPress={() => change({ subcategory: toggled(filters.subcategory, id) })}
          />
        );
      })}
    </ChipRow>
  );
}

/** A ticked category opens to its subcategories, which narrow that category alone. */
export function CategoryFilter({ draft, facets }: ShelfFilterProps): ReactNode {
  const language = useLanguage();
  return categoryIds.map((id) => {
    const count = countIn(facets?.category, id);
    const checked = draft.filters.category.includes(id);
    return (
      <View key={id}>
        <CheckRow
          label={withCount(shelfName(id)[language], count)}
          checked={checked}
          disabled={count === 0 && !checked}
          onChange={() => draft.change(toggleCategory(draft.filters, id))}
        />
        {checked && <SubcategoryFilter category={id} draft={draft} facets={facets} />}
      </View>
    );
  });
}
