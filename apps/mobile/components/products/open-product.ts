import type { Product } from '@city-market/core/api/catalogue';
import { router } from 'expo-router';
import { previewProduct } from '@/hooks/products';

export function openProduct(product: Product): void {
  previewProduct(product);
  router.push(`/product/${product.id}`);
}
