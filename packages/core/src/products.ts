export interface Priced {
  priceMinor: number;
  salePriceMinor?: number | null;
}

/** Whether a sale price may be saved with a price. Having none always may. */
export function isValidSale({ priceMinor, salePriceMinor }: Priced): boolean {
  const sale = salePriceMinor ?? null;
  return sale === null || (sale > 0 && sale < priceMinor);
}

/** What the shopper pays, and what price filters and sorting go by. */
export function effectivePrice({ priceMinor, salePriceMinor }: Priced): number {
  return Math.min(salePriceMinor ?? priceMinor, priceMinor);
}

/** Rounded down, so a badge never promises more than the saving. 0 means there is no badge. */
export function percentOff(product: Priced): number {
  const saving = product.priceMinor - effectivePrice(product);
  return Math.floor((saving * 100) / product.priceMinor);
}

/** At or below this, a card says how many are left. */
export const lowStock = 5;

export function stockLevel(stock: number): 'sold_out' | 'low' | 'plenty' {
  if (stock <= 0) return 'sold_out';
  return stock <= lowStock ? 'low' : 'plenty';
}

export const productSorts = ['relevance', 'price_asc', 'price_desc', 'rating'] as const;
export type ProductSort = (typeof productSorts)[number];
