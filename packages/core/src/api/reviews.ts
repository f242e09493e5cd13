import { z } from 'zod';
import { limits } from '../limits';
import {
  country,
  countryQuery,
  id,
  idParams,
  instant,
  optionalText,
  pageOf,
  pageQuery,
} from './fields';
import type { Contract, Held, Wire } from './route';

const rating = z.int().min(1).max(5);

const reviewContent = z.object({
  id,
  rating,
  text: z.string(),
  createdAt: instant,
  editedAt: instant.nullable(),
});

export const ownReview = reviewContent.extend({
  userId: id,
  orderId: id,
  orderItemId: id,
  sellerId: id,
  productId: id.nullable(),
  country,
  /** What it paid. Only an item's first review pays. */
  points: z.int(),
});
export type OwnReview = Wire<typeof ownReview>;

const boughtItem = z.object({
  title: z.string(),
  photo: z.string().nullable(),
  sellerName: z.string(),
});

const listedReview = ownReview.extend(boughtItem.shape);
export type ListedReview = Wire<typeof listedReview>;

const reviewInvite = boughtItem.extend({
  orderItemId: id,
  orderId: id,
});
export type ReviewInvite = Wire<typeof reviewInvite>;

const publicReview = reviewContent.extend({
  /** A first name, or empty for an account that has none. */
  authorName: z.string(),
  itemTitle: z.string(),
});
export type PublicReview = Wire<typeof publicReview>;

const publicReviews = pageOf(publicReview).extend({
  /** How many reviews gave one star, two stars and so on. On the first page only. */
  distribution: z.array(z.int()).length(5).optional(),
});
export type PublicReviews = Wire<typeof publicReviews>;

const publicReviewsQuery = pageQuery.extend({
  ...countryQuery.shape,
  rating: z.coerce.number<number>().pipe(rating).optional(),
});

const newReview = z.object({
  orderItemId: id,
  rating,
  text: optionalText(limits.reviewLength).default(''),
});
export type NewReview = Held<typeof newReview>;

const reviewEdit = z.object({ rating, text: optionalText(limits.reviewLength) }).partial();
export type ReviewEdit = Held<typeof reviewEdit>;

export const reviewsContract = {
  'POST /reviews': {
    access: 'user',
    summary: 'Reviews an item of a delivered order',
    body: newReview,
    reply: ownReview,
  },
  'PATCH /reviews/:id': {
    access: 'user',
    summary: 'Edits your review. Editing pays no points',
    params: idParams,
    body: reviewEdit,
    reply: ownReview,
  },
  'DELETE /reviews/:id': {
    access: 'user',
    summary: 'Deletes your review, taking back its points if it is recent',
    params: idParams,
    reply: ownReview.extend({ pointsReversed: z.int() }),
  },
  'GET /reviews': {
    access: 'user',
    summary: 'Your reviews, newest first, or only the one with this `id`',
    query: pageQuery.extend({ id: id.optional() }),
    reply: pageOf(listedReview),
  },
  'GET /reviews/invites': {
    access: 'user',
    summary:
      'Delivered items whose review would pay points: of one order, or of your current country',
    query: pageQuery.extend({ orderId: id.optional() }),
    reply: pageOf(reviewInvite),
  },
  'GET /products/:id/reviews': {
    access: 'public',
    summary: 'A product’s reviews, newest first, with the distribution of stars',
    params: idParams,
    query: publicReviewsQuery,
    reply: publicReviews,
  },
  'GET /sellers/:id/reviews': {
    access: 'public',
    summary: 'Reviews of everything a seller has sold, newest first',
    params: idParams,
    query: publicReviewsQuery,
    reply: publicReviews,
  },
} satisfies Contract;
