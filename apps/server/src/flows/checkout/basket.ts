import type { BasketPreview, CartItem, PreviewGroup } from '@city-market/core/api/checkout';
import type { CountryCode } from '@city-market/core/countries';
import { sumOf, type Basket } from '@city-market/core/pricing';
import { and, eq, inArray } from 'drizzle-orm';
import { pointsBalance } from '../../modules/points';
import { sellers } from '../../modules/sellers';
import { walletBalance } from '../../modules/wallet';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { readSelection, type Line, type Selection } from './selection';

export interface Buyer {
  /** Null for a guest, who has no balances. */
  userId: string | null;
  country: CountryCode;
}

const termColumns = {
  id: sellers.id,
  ownerId: sellers.ownerId,
  name: sellers.name,
  lat: sellers.lat,
  lng: sellers.lng,
  deliveryFeeMinor: sellers.deliveryFeeMinor,
  freeDeliveryFromMinor: sellers.freeDeliveryFromMinor,
  deliveryRadiusKm: sellers.deliveryRadiusKm,
  deliveryMinutes: sellers.deliveryMinutes,
  paused: sellers.paused,
  transferAlias: sellers.transferAlias,
};

type SellerTerms = Pick<typeof sellers.$inferSelect, keyof typeof termColumns>;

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

async function sellersOnShow(
  db: Database,
  country: CountryCode,
  ids: string[],
): Promise<SellerTerms[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .select(termColumns)
    .from(sellers)
    .where(
      and(inArray(sellers.id, ids), eq(sellers.country, country), eq(sellers.status, 'verified')),
    );
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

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
  const shown = await sellersOnShow(db, country, [...new Set(onSale.map((line) => line.sellerId))]);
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
