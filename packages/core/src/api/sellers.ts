import { z } from 'zod';
import { limits } from '../limits';
import { sellerKinds, sellerLimits, sellerStatuses, sellerTiers } from '../sellers';
import { typedPhone } from './accounts';
import {
  amountMinor,
  country,
  countryQuery,
  currency,
  id,
  idParams,
  instant,
  latitude,
  longitude,
  optionalText,
  pageOf,
  pageQuery,
  priceMinor,
  text,
} from './fields';
import type { Contract, Held, Wire } from './route';
import { uploadPath } from './uploads';

/** A business as shoppers see it. */
export const seller = z.object({
  id,
  name: z.string(),
  kind: z.enum(sellerKinds),
  category: z.string(),
  description: z.string(),
  logoPath: z.string().nullable(),
  country,
  currency,
  city: z.string(),
  lat: latitude,
  lng: longitude,
  phone: z.string().nullable(),
  status: z.enum(sellerStatuses),
  tier: z.enum(sellerTiers),
  /** 0 until the first review. */
  rating: z.number(),
  ratingCount: z.int(),
  deliveryFeeMinor: z.int(),
  freeDeliveryFromMinor: z.int().nullable(),
  deliveryRadiusKm: z.number().nullable(),
  deliveryMinutes: z.int(),
  paused: z.boolean(),
  acceptsTransfer: z.boolean(),
});
export type Seller = Wire<typeof seller>;

/** A business as its owner and operators see it. */
const business = seller.extend({
  ownerId: id,
  docPaths: z.array(z.string()),
  transferAlias: z.string().nullable(),
  /** Why it was rejected or suspended. */
  reason: z.string().nullable(),
  appliedAt: instant,
});
export type Business = Wire<typeof business>;

const applicant = business.extend({
  owner: z.object({ name: z.string(), phone: z.string().nullable(), email: z.string().nullable() }),
});
export type Applicant = Wire<typeof applicant>;

const settings = z
  .object({
    description: optionalText(sellerLimits.descriptionLength),
    logoPath: uploadPath.nullable(),
    phone: typedPhone.nullable(),
    deliveryFeeMinor: amountMinor,
    freeDeliveryFromMinor: priceMinor.nullable(),
    deliveryRadiusKm: z.number().min(0.1).max(sellerLimits.deliveryRadiusKm).nullable(),
    deliveryMinutes: z
      .int()
      .min(sellerLimits.shortestDeliveryMinutes)
      .max(sellerLimits.longestDeliveryMinutes),
    paused: z.boolean(),
    transferAlias: optionalText(limits.nameLength).nullable(),
  })
  .partial();
export type SellerSettings = Held<typeof settings>;

const application = settings.extend({
  name: text(limits.nameLength),
  kind: z.enum(sellerKinds),
  category: text(limits.nameLength).toLowerCase(),
  country,
  city: text(limits.nameLength),
  lat: latitude,
  lng: longitude,
  docPaths: z.array(uploadPath).max(sellerLimits.documents),
});
export type SellerApplication = Held<typeof application>;

const decision = z.object({
  status: z.enum(sellerStatuses).exclude(['pending']),
  tier: z.enum(sellerTiers).optional(),
  reason: optionalText(limits.noteLength).optional(),
});
export type SellerDecision = Held<typeof decision>;

export const sellersContract = {
  'GET /sellers': {
    access: 'public',
    summary: "A country's verified sellers, Gold first and then by rating",
    query: z.object({
      ...countryQuery.shape,
      ...pageQuery.shape,
      kind: z.enum(sellerKinds).optional(),
      category: optionalText(limits.nameLength).toLowerCase().optional(),
      city: optionalText(limits.nameLength).optional(),
    }),
    reply: pageOf(seller),
  },
  'GET /sellers/:id': {
    access: 'public',
    summary: 'A verified seller',
    params: idParams,
    query: countryQuery,
    reply: seller,
  },
  'POST /sellers': {
    access: 'user',
    summary: 'Applies to sell, or applies again after a rejection',
    body: application,
    reply: business,
  },
  'GET /seller': {
    access: 'seller',
    summary: "The caller's own business, with its status",
    reply: business,
  },
  'PATCH /seller': {
    access: 'seller',
    summary: 'Changes the settings that are sent; null clears one',
    body: settings,
    reply: business,
  },
  'GET /operator/sellers': {
    access: 'operator',
    summary: 'Sellers with one status, in every country, longest waiting first',
    query: pageQuery.extend({
      status: z.enum(sellerStatuses).default('pending'),
      q: optionalText(limits.searchLength).optional(),
    }),
    reply: pageOf(applicant),
  },
  'POST /operator/sellers/:id/decision': {
    access: 'operator',
    summary: 'Verifies, rejects or suspends a seller, and sets the tier',
    params: idParams,
    body: decision,
    reply: business,
  },
} satisfies Contract;
