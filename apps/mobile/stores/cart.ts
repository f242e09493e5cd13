import type { Product } from '@city-market/core/api/catalogue';
import { limits } from '@city-market/core/limits';
import { personalStore } from './personal';

/** A product in the cart, with enough of a snapshot to be shown offline. */
export interface CartLine {
  productId: string;
  qty: number;
  title: string;
  photo: string | null;
  /** The price the shopper last saw, which a fresh one is compared with. */
  priceMinor: number;
  sellerId: string;
  sellerName: string;
}

export const useCart = personalStore<{ lines: CartLine[] }>('cart', { lines: [] });

function changeLines(change: (lines: CartLine[]) => CartLine[]): void {
  useCart.setState(({ lines }) => ({ lines: change(lines).filter((line) => line.qty > 0) }));
}

/** Puts a line in the cart, in place of any for the same product. False when the cart is full. */
export function putCartLine(line: CartLine): boolean {
  const { lines } = useCart.getState();
  const index = lines.findIndex(({ productId }) => productId === line.productId);
  if (index === -1 && lines.length >= limits.cartLines) return false;
  const bounded = { ...line, qty: Math.min(line.qty, limits.quantity) };
  changeLines(() =>
    index === -1 ? [...lines, bounded] : lines.map((old, at) => (at === index ? bounded : old)),
  );
  return true;
}

function quantityOf(lines: CartLine[], productId: string): number {
  return lines.find((line) => line.productId === productId)?.qty ?? 0;
}

export function cartQuantity(productId: string): number {
  return quantityOf(useCart.getState().lines, productId);
}

/** False when the cart is full. */
export function addToCart(product: Product, qty = 1): boolean {
  return putCartLine({
    productId: product.id,
    qty: cartQuantity(product.id) + qty,
    title: product.title,
    photo: product.photos[0] ?? null,
    priceMinor: product.effectivePriceMinor,
    sellerId: product.sellerId,
    sellerName: product.seller.name,
  });
}

/** Zero removes the line. */
export function setCartQuantity(productId: string, qty: number): void {
  changeLines((lines) =>
    lines.map((line) => (line.productId === productId ? { ...line, qty } : line)),
  );
}

/** Takes out what was bought, and leaves whatever has been added since. */
export function takeFromCart(bought: readonly { refId: string; qty: number }[]): void {
  changeLines((lines) =>
    lines.map((line) => {
      const item = bought.find(({ refId }) => refId === line.productId);
      return item ? { ...line, qty: line.qty - item.qty } : line;
    }),
  );
}

/** Records that the shopper has seen these prices, so that only a later change is pointed out. */
export function acceptPrices(current: readonly { refId: string; unitPriceMinor: number }[]): void {
  changeLines((lines) =>
    lines.map((line) => {
      const fresh = current.find(({ refId }) => refId === line.productId);
      return fresh ? { ...line, priceMinor: fresh.unitPriceMinor } : line;
    }),
  );
}

export function clearCart(): void {
  changeLines(() => []);
}

export function useCartQuantity(productId: string): number {
  return useCart(({ lines }) => quantityOf(lines, productId));
}

export function useCartCount(): number {
  return useCart(({ lines }) => lines.reduce((count, line) => count + line.qty, 0));
}
