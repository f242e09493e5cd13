import type { Home } from '@city-market/core/api/catalogue';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '@/services/api';
import { useCountry } from '@/stores/preferences';

export function useHome(city: string | undefined): UseQueryResult<Home> {
  const country = useCountry();
  return useQuery({
    queryKey: ['home', country, { city }],
    queryFn: ({ signal }) => request('GET /home', { query: { country, city }, signal }),
    placeholderData: keepPreviousData,
  });
}
