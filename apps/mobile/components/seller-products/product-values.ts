import type { Product } from '@city-market/core/api/catalogue';
import type { CountryCode } from '@city-market/core/countries';
import { limits } from '@city-market/core/limits';
import { parseAmount } from '@city-market/core/money';
import { isValidSale } from '@city-market/core/products';
import {
  isCategory,
  type CategoryId,
  type ConditionId,
  type SubcategoryId,
} from '@city-market/core/taxonomy';
import { object, type AnyObjectSchema } from 'yup';
import type { Rules } from '@/components/ui/form/rules';
import { amountOf, amountText, optionalAmountOf, wholeOf } from '@/components/ui/form/values';
import type { ProductFields } from '@/hooks/seller-products';

export interface ProductValues {
  photos: string[];
  title: string;
  description: string;
  category: CategoryId;
  subcategory: SubcategoryId | null;
  condition: ConditionId;
  priceMinor: string;
  salePriceMinor: string;
  stock: string;
}

/** A new product starts in its store's own category. */
export function blankProduct(storeCategory: string): ProductValues {
  return {
    photos: [],
    title: '',
    description: '',
    category: isCategory(storeCategory) ? storeCategory : 'other',
    subcategory: null,
    condition: 'new',
    priceMinor: '',
    salePriceMinor: '',
    stock: '1',
  };
}

export function valuesOf(product: Product): ProductValues {
  const { photos, title, description, category, subcategory, condition, currency } = product;
  return {
    photos,
    title,
    description,
    category,
    subcategory,
    condition,
    priceMinor: amountText(product.priceMinor, currency),
    salePriceMinor: amountText(product.salePriceMinor, currency),
    stock: String(product.stock),
  };
}

export function fieldsOf(values: ProductValues, country: CountryCode): ProductFields {
  return {
    ...values,
    priceMinor: amountOf(values.priceMinor, country),
    salePriceMinor: optionalAmountOf(values.salePriceMinor, country),
    stock: wholeOf(values.stock),
  };
}

export function productSchema(rules: Rules, country: CountryCode): AnyObjectSchema {
  return object({
    title: rules.text({ max: limits.titleLength }),
    description: rules.text({ max: limits.descriptionLength, optional: true }),
    priceMinor: rules.amount({ country }),
    salePriceMinor: rules
      .amount({ country, optional: true })
      .test('below-price', rules.problem('sale_not_below_price'), (text = '', { parent }) => {
        const price = parseAmount((parent as Partial<ProductValues>).priceMinor ?? '', country);
        const sale = parseAmount(text, country);
        return (
          !price.ok ||
          !sale.ok ||
          isValidSale({ priceMinor: price.value, salePriceMinor: sale.value })
        );
      }),
    stock: rules.whole({ max: limits.stock }),
  });
}
