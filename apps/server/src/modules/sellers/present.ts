import type { Seller } from '@city-market/core/api/sellers';
import { countries } from '@city-market/core/countries';
import type { SellerRow } from './tables';

type Business = Seller &
  Pick<SellerRow, 'ownerId' | 'docPaths' | 'transferAlias' | 'reason' | 'appliedAt'>;

/** What anyone may see. Fields are named one by one, so that a new column stays private. */
export function presentSeller(row: SellerRow): Seller {
  return {
    id: row.id,
    name: row.name,
    kind: row.kind,
    category: row.category,
    description: row.description,
    logoPath: row.logoPath,
    country: row.country,
    currency: countries[row.country].currency,
    city: row.city,
    lat: row.lat,
    lng: row.lng,
    phone: row.phone,
    status: row.status,
    tier: row.tier,
    rating: row.rating,
    ratingCount: row.ratingCount,
    deliveryFeeMinor: row.deliveryFeeMinor,
    freeDeliveryFromMinor: row.freeDeliveryFromMinor,
    deliveryRadiusKm: row.deliveryRadiusKm,
    deliveryMinutes: row.deliveryMinutes,
    paused: row.paused,
    acceptsTransfer: row.transferAlias !== null,
  };
}

/** What the owner and operators see. */
export function presentBusiness(row: SellerRow): Business {
  const { ownerId, docPaths, transferAlias, reason, appliedAt } = row;
  return { ...presentSeller(row), ownerId, docPaths, transferAlias, reason, appliedAt };
}
