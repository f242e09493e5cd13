import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { personalStore } from './personal';

const keptSearches = 8;
const keptProducts = 12;

export const useListLayout = create<{ layout: 'grid' | 'list' }>()(
  persist((): { layout: 'grid' | 'list' } => ({ layout: 'grid' }), {
    name: 'city-market.list-layout',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function switchListLayout(): void {
  useListLayout.setState(({ layout }) => ({ layout: layout === 'grid' ? 'list' : 'grid' }));
}

export const useHistory = personalStore<{ searches: string[]; viewedIds: string[] }>('history', {
  searches: [],
  viewedIds: [],
});

function withNewest(values: string[], newest: string, kept: number): string[] {
  return [newest, ...values.filter((value) => value !== newest)].slice(0, kept);
}

export function rememberSearch(q: string): void {
  useHistory.setState(({ searches }) => ({ searches: withNewest(searches, q, keptSearches) }));
}

export function forgetSearches(): void {
  useHistory.setState({ searches: [] });
}

export function rememberViewed(id: string): void {
  useHistory.setState(({ viewedIds }) => ({ viewedIds: withNewest(viewedIds, id, keptProducts) }));
}
