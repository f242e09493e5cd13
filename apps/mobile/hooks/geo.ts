import type { ReplyOf } from '@city-market/core/api/contract';
import type { Point } from '@city-market/core/distance';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { request } from '@/services/api';

/** Describes a pin. Of several calls, only the last one's own callbacks run. */
export function usePlaceName(): UseMutationResult<ReplyOf<'GET /geo/reverse'>, Error, Point> {
  return useMutation({
    mutationFn: ({ lat, lng }) => request('GET /geo/reverse', { query: { lat, lng } }),
  });
}
