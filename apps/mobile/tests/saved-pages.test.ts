import { dehydrate } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { queryClient } from '@/services/query-client';
import { savedPagesOptions, serializePages } from '@/services/saved-pages';
import { sessionRestored, setSessionToken } from '@/stores/session';

function saved() {
  const clientState = dehydrate(queryClient, savedPagesOptions.dehydrateOptions);
  const text = serializePages({ timestamp: 0, buster: '', clientState });
  const { queries } = (JSON.parse(text) as PersistedClient).clientState;
  return {
    text,
    pages: new Map(queries.map((query) => [query.queryKey.join('/'), query.state.data])),
  };
}

beforeEach(async () => {
  await sessionRestored;
  await setSessionToken('token');
});
afterAll(() => queryClient.clear());

test('the saved cache keeps the newest pages that fit, and always the user', () => {
  queryClient.setQueryData(['me'], 'م'.repeat(50_000), { updatedAt: 1 });
  for (let page = 0; page < 30; page++) {
    queryClient.setQueryData(['product', page], 'س'.repeat(100_000), { updatedAt: 10 + page });
  }
  const { text, pages } = saved();
  expect(new TextEncoder().encode(text).length).toBeLessThan(2_000_000);
  expect([...pages.keys()]).toEqual([
    'me',
    ...[29, 28, 27, 26, 25, 24, 23, 22].map((n) => `product/${n}`),
  ]);
});

test('a long list is saved as its first pages', () => {
  queryClient.setQueryData(['products'], {
    pages: [1, 2, 3, 4, 5],
    pageParams: [null, 'b', 'c', 'd', 'e'],
  });
  expect(saved().pages.get('products')).toEqual({ pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });
});

test.each([null, 'another'])('private pages go when the session becomes %s', async (token) => {
  queryClient.setQueryData(['home'], 'deals');
  queryClient.setQueryData(['orders'], 'mine');
  await setSessionToken(token);
  expect(queryClient.getQueryData(['orders'])).toBeUndefined();
  expect([...saved().pages.keys()]).toEqual(['home']);
});
