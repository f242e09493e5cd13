import { z } from 'zod';
import { limits } from '../limits';
import { country, currency, id, optionalText, text } from './fields';
import { seller } from './sellers';
import { uploadPath } from './uploads';

/** What a service and an event both tell a shopper. */
export const listing = z.object({
  id,
  sellerId: id,
  seller: seller.pick({
    id: true,
    name: true,
    logoPath: true,
    city: true,
    tier: true,
    rating: true,
    ratingCount: true,
    paused: true,
  }),
  title: z.string(),
  description: z.string(),
  photos: z.array(z.string()),
  country,
  currency,
  /** False once the seller has deleted it. */
  active: z.boolean(),
});

/** What a seller writes for both. */
export const listingFields = {
  title: text(limits.titleLength),
  description: optionalText(limits.descriptionLength),
  photos: z.array(uploadPath).max(limits.photos),
};
