import type { ServerSettings } from '@city-market/core/api/system';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '@/services/api';

/** What this server is set up to offer. */
export function useSettings(): UseQueryResult<ServerSettings> {
  return useQuery({
    queryKey: ['settings'],
    queryFn: ({ signal }) => request('GET /settings', { signal }),
    staleTime: 60 * 60 * 1000,
  });
}
