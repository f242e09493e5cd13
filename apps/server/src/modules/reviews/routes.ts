import { eq } from 'drizzle-orm';
import { transact } from '../../platform/database/transaction';
import { route, type Route } from '../../platform/http/route';
import { listInvites, listOwnReviews, listPublicReviews } from './lists';
import { reviews } from './tables';
import { deleteReview, editReview, writeReview } from './writing';

export const reviewRoutes: Route[] = [
  route('POST /reviews', ({ context, viewer, body }) =>
    transact(context, (work) => writeReview(work, viewer.id, body)),
  ),
  route('PATCH /reviews/:id', ({ context, viewer, params, body }) =>
    transact(context, (work) => editReview(work, viewer.id, params.id, body)),
  ),
  route('DELETE /reviews/:id', ({ context, viewer, params }) =>
    transact(context, (work) => deleteReview(work, viewer.id, params.id)),
  ),
  route('GET /reviews', ({ context, viewer, query }) =>
    listOwnReviews(context.db, viewer.id, query),
  ),
  route('GET /reviews/invites', ({ context, viewer, query }) =>
    listInvites(context.db, { userId: viewer.id, country: viewer.country }, query),
  ),
  route('GET /products/:id/reviews', ({ context, params, query }) =>
    listPublicReviews(context.db, eq(reviews.productId, params.id), query),
  ),
  route('GET /sellers/:id/reviews', ({ context, params, query }) =>
    listPublicReviews(context.db, eq(reviews.sellerId, params.id), query),
  ),
];
