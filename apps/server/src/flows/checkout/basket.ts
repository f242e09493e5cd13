import type { BasketPreview, CartItem, PreviewGroup } from '@city-market/core/api/checkout';
import type { CountryCode } from '@city-market/core/countries';
import { sumOf, type Basket } from '@city-market/core/pricing';
import { pointsBalance } from '../../modules/points';
import type { SellerRow } from '../../modules/sellers';
import { walletBalance } from '../../modules/wallet';
import type { Context } from '../../platform/context';
import { statement } from '../../platform/database/statement';
import { readSelection, type Line, type Selection } from './selection';

export interface Buyer {
  /** Null for a guest, who has no balances. */
  userId: string | null;
  country: CountryCode;
}

type SellerTerms = PreviewGroup['seller'] &
  Pick<
    SellerRow,
    'ownerId' | 'deliveryFeeMinor' | 'freeDeliveryFromMinor' | 'paused' | 'transferAlias'
  >;

export interface Group extends PreviewGroup {
  seller: SellerTerms;
  lines: Line[];
}

export interface FullBasket extends Basket {
  groups: Group[];
  selection: Selection;
  /** What was asked for and is in no group. */
  gone: string[];
}

/** In the order of `ids`, which is the cart's. */
const sellersOnShow = statement<{ ids: string[]; country: CountryCode }, SellerTerms>(
  { ids: 'uuid[]', country: 'text' },
  `SELECT id, name, lat, lng, paused, owner_id AS "ownerId", transfer_alias AS "transferAlias",
     delivery_fee_minor::float8 AS "deliveryFeeMinor", delivery_minutes AS "deliveryMinutes",
     free_delivery_from_minor::float8 AS "freeDeliveryFromMinor",
     delivery_radius_km AS "deliveryRadiusKm"
   FROM sellers WHERE id = ANY ($ids) AND country = $country AND status = 'verified'
   ORDER BY array_position($ids, id)`,
);

function obstacleAt(seller: SellerTerms, buyer: Buyer): Group['obstacle'] {
  if (seller.ownerId === buyer.userId) return 'own_business';
  return seller.paused ? 'seller_paused' : null;
}

function groupOf(seller: SellerTerms, lines: Line[], delivered: boolean, buyer: Buyer): Group {
  return {
    seller,
    obstacle: obstacleAt(seller, buyer),
    lines,
    subtotalMinor: sumOf(lines, (line) => line.unitPriceMinor * line.qty),
    deliveryFeeMinor: delivered ? seller.deliveryFeeMinor : 0,
    freeDeliveryFromMinor: delivered ? seller.freeDeliveryFromMinor : null,
    acceptsTransfer: seller.transferAlias !== null,
  };
}

/** Reads a cart as it stands now, taking no locks. The wallet is read only when it may be used. */
export async function readBasket(
  { db, clock, cardProviders }: Context,
  buyer: Buyer,
  items: CartItem[],
  { withWallet }: { withWallet: boolean },
): Promise<FullBasket> {
  const { userId, country } = buyer;
  const selection = await readSelection(db, clock.now(), items);
  const onSale = selection.lines.filter((line) => line.active);
  const shown = await sellersOnShow(db, { ids: onSale.map((line) => line.sellerId), country });
  const groups = shown.map((seller) => {
    const lines = onSale.filter((line) => line.sellerId === seller.id);
    return groupOf(seller, lines, selection.kind === 'goods', buyer);
  });
  const offered = new Set(groups.flatMap((group) => group.lines.map((line) => line.refId)));
  return {
    country,
    kind: selection.kind,
    groups,
    selection,
    gone: [...new Set(items.map((item) => item.refId))].filter((id) => !offered.has(id)),
    pointsBalance: userId ? await pointsBalance(db, { userId, country }) : 0,
    walletBalanceMinor: userId && withWallet ? await walletBalance(db, { userId, country }) : 0,
    cardOffered: country in cardProviders,
  };
}

function previewGroup({ seller, lines, ...terms }: Group): PreviewGroup {
  const { id, name, lat, lng, deliveryRadiusKm, deliveryMinutes } = seller;
  return {
    ...terms,
    seller: { id, name, lat, lng, deliveryRadiusKm, deliveryMinutes },
    lines: lines.map(({ refId, title, photo, unitPriceMinor, qty, stock }) => ({
      refId,
      title,
      photo,
      unitPriceMinor,
      qty,
      stock,
    })),
  };
}

export function previewOf({ selection, groups, ...basket }: FullBasket): BasketPreview {
  return { ...basket, groups: groups.map(previewGroup), needsAddress: selection.needsAddress };
}
