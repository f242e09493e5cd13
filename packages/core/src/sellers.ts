export const sellerKinds = ['store', 'service', 'events'] as const;
export type SellerKind = (typeof sellerKinds)[number];

export const sellerStatuses = ['pending', 'verified', 'rejected', 'suspended'] as const;
export type SellerStatus = (typeof sellerStatuses)[number];

export const sellerTiers = ['standard', 'gold'] as const;
export type SellerTier = (typeof sellerTiers)[number];

export const sellerLimits = {
  documents: 6,
  descriptionLength: 1_000,
  deliveryRadiusKm: 2_000,
  shortestDeliveryMinutes: 5,
  longestDeliveryMinutes: 14 * 24 * 60,
} as const;

export const defaultDeliveryMinutes = 60;
