import type { BasketLine, BasketPreview, PreviewGroup } from '@city-market/core/api/checkout';
import { sumOf } from '@city-market/core/pricing';
import type { CartLine } from '@/stores/cart';

export type LineProblem = 'gone' | 'soldOut' | 'short';

export interface ReviewedLine extends CartLine {
  /** What the server says of it now, once it has answered. */
  fresh: BasketLine | undefined;
  unitPriceMinor: number;
  problem: LineProblem | null;
}

export interface ReviewedGroup {
  sellerId: string;
  sellerName: string;
  lines: ReviewedLine[];
  /** The seller's terms, with the cart's own quantities. */
  terms: PreviewGroup | undefined;
}

export interface ReviewedCart {
  groups: ReviewedGroup[];
  subtotalMinor: number;
  /** Ready for pricing, once the server has answered for every line. */
  basket: BasketPreview | undefined;
  /** Something has to be changed or removed before checkout. */
  blocked: boolean;
}

function problemOf(line: CartLine, stock: number | null | undefined): LineProblem | null {
  if (stock === 0) return 'soldOut';
  return line.qty > (stock ?? Infinity) ? 'short' : null;
}

function subtotalOf(lines: readonly ReviewedLine[]): number {
  const available = lines.filter(({ problem }) => problem !== 'gone' && problem !== 'soldOut');
  return sumOf(available, (line) => line.unitPriceMinor * line.qty);
}

function reviewGroup(first: CartLine, cart: CartLine[], preview?: BasketPreview): ReviewedGroup {
  const { sellerId } = first;
  const offered = preview?.groups.find(({ seller }) => seller.id === sellerId);
  const lines = cart
    .filter((line) => line.sellerId === sellerId)
    .map((line): ReviewedLine => {
      const fresh = offered?.lines.find(({ refId }) => refId === line.productId);
      const gone = preview?.gone.includes(line.productId);
      return {
        ...line,
        title: fresh?.title ?? line.title,
        photo: fresh ? fresh.photo : line.photo,
        fresh,
        unitPriceMinor: fresh?.unitPriceMinor ?? line.priceMinor,
        problem: gone ? 'gone' : problemOf(line, fresh?.stock),
      };
    });
  const terms = offered && {
    ...offered,
    lines: lines.flatMap(({ fresh, qty }) => (fresh ? [{ ...fresh, qty }] : [])),
    subtotalMinor: subtotalOf(lines),
  };
  return { sellerId, sellerName: offered?.seller.name ?? first.sellerName, lines, terms };
}

/** Groups the cart by seller, in the order it was filled, and holds it against the server's facts. */
export function reviewCart(cart: CartLine[], preview: BasketPreview | undefined): ReviewedCart {
  const groups = cart
    .filter((line, index) => cart.findIndex(({ sellerId }) => sellerId === line.sellerId) === index)
    .map((first) => reviewGroup(first, cart, preview));
  const lines = groups.flatMap((group) => group.lines);
  const answered = lines.every(({ fresh, problem }) => fresh !== undefined || problem === 'gone');
  const priced = groups.flatMap(({ terms }) => (terms && terms.subtotalMinor > 0 ? [terms] : []));
  return {
    groups,
    subtotalMinor: subtotalOf(lines),
    basket: preview && answered ? { ...preview, groups: priced } : undefined,
    blocked: lines.some((line) => line.problem) || groups.some((group) => group.terms?.obstacle),
  };
}
