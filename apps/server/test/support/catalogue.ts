import type { NewProduct } from '@city-market/core/api/catalogue';
import type { Client } from './client';

/** Lists a new phone at 10,000 minor units with 10 in stock, unless `fields` say otherwise. */
export function makeProduct(seller: Client, fields: Partial<NewProduct> = {}) {
  const defaults = {
    title: 'Test phone',
    description: '',
    category: 'electronics',
    condition: 'new',
    priceMinor: 10_000,
    stock: 10,
    photos: [],
  };
  return seller.call('POST /seller/products', { body: { ...defaults, ...fields } });
}
