import type { Quote, QuoteRequest } from '@city-market/core/api/checkout';
import { countries } from '@city-market/core/countries';
import { deliversTo } from '@city-market/core/distance';
import type { ErrorCode } from '@city-market/core/errors';
import { limits } from '@city-market/core/limits';
import { obstacleTo, type MethodObstacle } from '@city-market/core/payment-methods';
import { allowanceOf, priceBasket, sumOf, type Pricing } from '@city-market/core/pricing';
import { findOwnAddress, type AddressRow } from '../../modules/accounts';
import type { Context } from '../../platform/context';
import { ApiError, found, invalidFields } from '../../platform/http/api-error';
import type { Viewer } from '../../platform/http/route';
import { readBasket, type FullBasket } from './basket';

/** A checkout that has passed every check that needs no lock. */
export interface Offer {
  basket: FullBasket;
  address: AddressRow | null;
  pricing: Pricing;
}

const refusals: Record<MethodObstacle, ErrorCode> = {
  pay_ahead: 'cash_not_allowed',
  cash_limit: 'cash_not_allowed',
  wallet_balance: 'insufficient_wallet',
  no_alias: 'transfer_not_offered',
  no_card: 'card_not_offered',
  card_minimum: 'card_below_minimum',
};

export function refuseObstacle(obstacle: MethodObstacle | null): void {
  if (obstacle) throw new ApiError(refusals[obstacle], { obstacle });
}

function checkAvailable({ gone, groups, selection }: FullBasket): void {
  const [refId] = gone;
  if (refId) {
    const withdrawn = selection.lines.some((line) => line.refId === refId && !line.active);
    throw new ApiError(withdrawn ? 'out_of_stock' : 'not_found', { refId, available: 0 });
  }
  for (const { obstacle, seller, lines } of groups) {
    if (obstacle) throw new ApiError(obstacle, { sellerId: seller.id });
    const short = lines.find(({ stock, qty }) => stock !== null && stock < qty);
    if (short) throw new ApiError('out_of_stock', { refId: short.refId, available: short.stock });
  }
  // Keeps every later sum a whole number that JavaScript holds exactly.
  if (sumOf(groups, (group) => group.subtotalMinor) > limits.priceMinor * limits.quantity) {
    throw invalidFields({ items: 'invalid' });
  }
}

function checkDelivery({ groups, country }: FullBasket, address: AddressRow): void {
  const tooFar = groups.find(
    ({ seller }) => address.country !== country || !deliversTo(seller, address),
  );
  if (tooFar) throw new ApiError('outside_delivery_area', { sellerId: tooFar.seller.id });
}

export function quoteOf({ basket, pricing }: Omit<Offer, 'address'>): Quote {
  const { currency } = countries[basket.country];
  const orders = basket.groups.map(({ seller }, position) => ({
    ...found(pricing.orders[position]),
    sellerId: seller.id,
    sellerName: seller.name,
    currency,
  }));
  return { ...pricing, orders, currency, maxPoints: allowanceOf(basket).max };
}

function price(basket: FullBasket, request: QuoteRequest): Pricing {
  const { paymentMethod = null, points, expectedTotalMinor } = request;
  const maxPoints = allowanceOf(basket).max;
  if (points > maxPoints) throw new ApiError('points_unavailable', { maxPoints });

  const pricing = priceBasket(basket, { paymentMethod, points });
  if ((expectedTotalMinor ?? pricing.totalMinor) !== pricing.totalMinor) {
    throw new ApiError('price_changed', { quote: quoteOf({ basket, pricing }) });
  }
  if (paymentMethod) refuseObstacle(obstacleTo(paymentMethod, basket, pricing.orders));
  return pricing;
}

/** Reads, checks and prices a checkout. A quote may come before an address is chosen. */
export async function makeOffer(
  context: Context,
  { id: userId, country }: Viewer,
  request: QuoteRequest,
): Promise<Offer> {
  const withWallet = request.paymentMethod === 'wallet';
  const basket = await readBasket(context, { userId, country }, request.items, { withWallet });
  checkAvailable(basket);

  const addressId = basket.selection.needsAddress ? request.addressId : null;
  const address = addressId ? found(await findOwnAddress(context.db, userId, addressId)) : null;
  if (address) checkDelivery(basket, address);

  return { basket, address, pricing: price(basket, request) };
}
