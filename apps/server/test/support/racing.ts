import { checkoutInput } from './ordering';

export const times = <Item>(count: number, make: (index: number) => Promise<Item>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

export function tally(outcomes: { status: number; body: { code?: string } }[]) {
  const counts: Record<string, number> = {};
  for (const { status, body } of outcomes) {
    const name = status === 200 ? 'ok' : (body.code ?? 'unknown');
    counts[name] = (counts[name] ?? 0) + 1;
  }
  return counts;
}

/** Prepares every request first, so that the checkouts themselves start together. */
export async function race(carts: Parameters<typeof checkoutInput>[]) {
  const starts = await Promise.all(
    carts.map(async (cart) => {
      const input = await checkoutInput(...cart);
      return () => cart[0].attempt('POST /orders', input);
    }),
  );
  return Promise.all(starts.map((start) => start()));
}
