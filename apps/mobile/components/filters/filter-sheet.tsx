import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useProducts } from '@/hooks/products';
import { useSettled } from '@/hooks/settled';
import { filterMessages } from '@/i18n/messages/filters';
import { useMessages } from '@/i18n/use-messages';
import { CategoryFilter, SubcategoryFilter } from './category-filter';
import { CityFilter, ConditionFilter, OfferFilter } from './choice-filters';
import { cleared, productQuery } from './filters';
import { PriceFilter } from './price-filter';
import type { Browsing } from './use-browsing';
import { useDraft } from './use-draft';

const sections = ['price', 'condition', 'category', 'offers', 'city'] as const;
export type FilterSection = (typeof sections)[number];

const settleMs = 120;

interface FilterSheetProps {
  browsing: Browsing;
  /** Shows this section alone. */
  only?: FilterSection;
  onClose: () => void;
}

export function FilterSheet({ browsing, only, onClose }: FilterSheetProps): ReactNode {
  const t = useMessages(filterMessages);
  const { scope } = browsing;
  const draft = useDraft(browsing.filters);
  // The same query as the list's, so the results are there the moment the sheet closes.
  const counted = useSettled(draft.filters, settleMs);
  const preview = useProducts(productQuery(counted, scope));
  const facets = preview.firstPage?.facets;
  const total = preview.firstPage?.total;
  const isCurrent = draft.valid && counted === draft.filters && !preview.isPlaceholderData;

  const controls: Record<FilterSection, ReactNode> = {
    price: <PriceFilter draft={draft} prices={facets?.price} />,
    condition: <ConditionFilter draft={draft} facets={facets} />,
    category: scope.category ? (
      <SubcategoryFilter category={scope.category} draft={draft} facets={facets} />
    ) : (
      <CategoryFilter draft={draft} facets={facets} />
    ),
    offers: <OfferFilter draft={draft} facets={facets} scope={scope} />,
    city: !scope.sellerId && <CityFilter draft={draft} facets={facets} />,
  };

  const footer = (
    <View className="flex-row gap-2">
      {!only && (
        <Button label={t('clearAll')} variant="ghost" onPress={() => draft.change(cleared)} />
      )}
      <Button
        label={
          total === undefined || !draft.valid
            ? t('showUncounted')
            : t('showResults', { count: total })
        }
        disabled={!draft.valid || (isCurrent && total === 0)}
        onPress={() => {
          onClose();
          browsing.change(draft.filters);
        }}
        className="flex-1"
      />
    </View>
  );

  return (
    <Sheet open onClose={onClose} title={t(only ?? 'filters')} footer={footer}>
      {preview.error && !facets ? (
        <Text variant="caption" tone="warning" role="alert">
          {t('countsFailed')}
        </Text>
      ) : null}
      {only ? (
        <View>{controls[only]}</View>
      ) : (
        sections
          .filter((section) => controls[section])
          .map((section) => (
            <View key={section} className="gap-1 border-t border-line pt-4">
              <Text heading variant="subheading">
                {t(section)}
              </Text>
              {controls[section]}
            </View>
          ))
      )}
    </Sheet>
  );
}
