import type { ReplyOf, RequestOf } from '@city-market/core/api/contract';
import type { OwnReview, PublicReviews } from '@city-market/core/api/reviews';
import { limits } from '@city-market/core/limits';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { request } from '@/services/api';
import { refresh } from '@/services/query-client';
import { useCountry } from '@/stores/preferences';
import { useSignedIn } from '@/stores/session';
import { usePaged, type Paged } from './paged';

export interface ReviewSubject {
  kind: 'product' | 'sellers';
  id: string;
}

type ReviewDraft = RequestOf<'POST /reviews'>['body'] & { reviewId?: string };

// Also after a failure: a request that timed out may have been carried out.
function refreshWhatReviewsTouch(): void {
  void refresh('reviews', 'orders', 'points', 'me', 'product', 'products', 'sellers');
}

export function useOwnReviews(id?: string): Paged<ReplyOf<'GET /reviews'>> {
  return usePaged({
    queryKey: ['reviews', 'own', id],
    fetchPage: (cursor, signal) => request('GET /reviews', { query: { cursor, id }, signal }),
  });
}

export function useReviewInvites(orderId?: string): Paged<ReplyOf<'GET /reviews/invites'>> {
  const country = useCountry();
  const limit = orderId ? limits.cartLines : undefined;
  return usePaged({
    // Under `orders`, since it is an order's arrival that brings new invites.
    queryKey: ['orders', 'review-invites', orderId ?? country],
    fetchPage: (cursor, signal) =>
      request('GET /reviews/invites', { query: { cursor, orderId, limit }, signal }),
    enabled: useSignedIn(),
  });
}

export function usePublicReviews(
  { kind, id }: ReviewSubject,
  rating?: number,
): Paged<PublicReviews> {
  const route = kind === 'product' ? 'GET /products/:id/reviews' : 'GET /sellers/:id/reviews';
  return usePaged({
    queryKey: [kind, 'reviews', id, rating],
    fetchPage: (cursor, signal) =>
      request(route, { params: { id }, query: { cursor, rating, limit: cursor ? 10 : 3 }, signal }),
  });
}

/** Writes a review, or with `reviewId` edits one. */
export function useSaveReview(): UseMutationResult<OwnReview, Error, ReviewDraft> {
  return useMutation({
    mutationFn: ({ reviewId, orderItemId, ...content }) =>
      reviewId
        ? request('PATCH /reviews/:id', { params: { id: reviewId }, body: content })
        : request('POST /reviews', { body: { orderItemId, ...content } }),
    onSettled: refreshWhatReviewsTouch,
  });
}

export function useDeleteReview(): UseMutationResult<OwnReview, Error, string> {
  return useMutation({
    mutationFn: (id) => request('DELETE /reviews/:id', { params: { id } }),
    onSettled: refreshWhatReviewsTouch,
  });
}
