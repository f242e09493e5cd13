import type { CategoryCount, CategoryOverview } from '@city-market/core/api/catalogue';
import type { CategoryId } from '@city-market/core/taxonomy';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '@/services/api';
import { useCountry } from '@/stores/preferences';

export function useCategories(): UseQueryResult<CategoryCount[]> {
  const country = useCountry();
  return useQuery({
    queryKey: ['categories', country],
    queryFn: async ({ signal }) =>
      (await request('GET /categories', { query: { country }, signal })).items,
  });
}

export function useCategoryOverview(
  id: CategoryId,
  city: string | undefined,
): UseQueryResult<CategoryOverview> {
  const country = useCountry();
  return useQuery({
    queryKey: ['categories', country, id, { city }],
    queryFn: ({ signal }) =>
      request('GET /categories/:id', { params: { id }, query: { country, city }, signal }),
  });
}
