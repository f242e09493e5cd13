import { countries, type CountryCode } from '@city-market/core/countries';
import { parseAmount } from '@city-market/core/money';
import {
  categoryIds,
  conditionIds,
  conditions,
  shelfName,
  subcategoriesOf,
} from '@city-market/core/taxonomy';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { CardSection } from '@/components/ui/card-section';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { FormAmount, FormSelect, FormText, FormWhole } from '@/components/ui/form/fields';
import { Segmented } from '@/components/ui/segmented';
import { sellerProductMessages } from '@/i18n/messages/seller-products';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';
import type { ProductValues } from './product-values';

export function DetailsSection(): ReactNode {
  const t = useMessages(sellerProductMessages);
  const language = useLanguage();
  const { values, setFieldValue } = useFormikContext<ProductValues>();
  return (
    <CardSection icon="document-text" title={t('details')}>
      <FormText name="title" label={t('title')} />
      <FormText name="description" label={t('description')} optional multiline />
      <Field label={t('condition')} hint={conditions[values.condition].meaning[language]}>
        <Segmented
          label={t('condition')}
          value={values.condition}
          onChange={(condition) => void setFieldValue('condition', condition)}
          options={conditionIds.map((value) => ({
            value,
            label: conditions[value].name[language],
          }))}
        />
      </Field>
    </CardSection>
  );
}

export function ShelfSection(): ReactNode {
  const t = useMessages(sellerProductMessages);
  const language = useLanguage();
  const { values, setValues, setFieldValue } = useFormikContext<ProductValues>();
  return (
    <CardSection icon="grid" title={t('shelf')}>
      <FormSelect
        name="category"
        label={t('category')}
        options={categoryIds.map((value) => ({ value, label: shelfName(value)[language] }))}
        onChange={(category) => {
          if (category !== values.category)
            void setValues({ ...values, category, subcategory: null });
        }}
      />
      <Field label={t('subcategory')} optional>
        <ChipRow wrap>
          {subcategoriesOf(values.category).map((id) => (
            <Chip
              key={id}
              label={shelfName(id)[language]}
              selected={id === values.subcategory}
              onPress={() =>
                void setFieldValue('subcategory', id === values.subcategory ? null : id)
              }
            />
          ))}
        </ChipRow>
      </Field>
    </CardSection>
  );
}

export function PriceSection({ country }: { country: CountryCode }): ReactNode {
  const t = useMessages(sellerProductMessages);
  const format = useFormat();
  const { values } = useFormikContext<ProductValues>();
  // Reading the amount back catches a misplaced decimal mark before a shopper does.
  const readBack = (typed: string): string | undefined => {
    const amount = parseAmount(typed, country);
    return amount.ok
      ? t('shoppersPay', { price: format.money(amount.value, countries[country].currency) })
      : undefined;
  };
  const saleHint = readBack(values.salePriceMinor);
  return (
    <CardSection icon="pricetag" title={t('priceAndStock')}>
      <FormAmount
        name="priceMinor"
        label={t('price')}
        country={country}
        hint={saleHint ? undefined : readBack(values.priceMinor)}
      />
      <FormAmount
        name="salePriceMinor"
        label={t('salePrice')}
        country={country}
        optional
        hint={saleHint ?? t('saleHint')}
      />
      <FormWhole name="stock" label={t('stock')} />
    </CardSection>
  );
}
