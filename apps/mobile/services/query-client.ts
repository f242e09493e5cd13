import { QueryClient, type Query } from '@tanstack/react-query';

export const cacheLifetimeMs = 7 * 24 * 60 * 60 * 1000;

/** Pages that anyone may see. Every other root belongs to the person who is signed in. */
const publicRoots: readonly unknown[] = [
  'settings',
  'home',
  'categories',
  'products',
  'product',
  'sellers',
  'services',
  'events',
];

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 2 * 60 * 1000,
      gcTime: cacheLifetimeMs,
      // A failure shows at once with Retry, and what was on the screen stays there.
      retry: false,
      networkMode: 'always',
      refetchOnReconnect: true,
    },
    // Nothing that spends money waits in a queue for the network to return.
    mutations: { networkMode: 'always' },
  },
});

/** Marks everything under these roots as stale, and refetches what is on the screen. */
export async function refresh(...roots: string[]): Promise<void> {
  await Promise.all(roots.map((root) => queryClient.invalidateQueries({ queryKey: [root] })));
}

export function isPrivatePage(query: Pick<Query, 'queryKey'>): boolean {
  return !publicRoots.includes(query.queryKey[0]);
}

export function orderKey(orderId: string): string[] {
  return ['orders', 'detail', orderId];
}
