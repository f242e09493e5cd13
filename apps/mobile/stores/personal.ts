import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type PersonalStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

const prefix = 'personal:';
const ownerKey = `${prefix}owner`;
const resets = new Set<() => void>();

/** A saved store that belongs to whoever last signed in. It outlives an expired session. */
export function personalStore<State>(name: string, initial: State): PersonalStore<State> {
  const store = create<State>()(
    persist(() => initial, { name: prefix + name, storage: createJSONStorage(() => AsyncStorage) }),
  );
  resets.add(() => store.setState(initial, true));
  return store;
}

export function useHydrated<State>(store: PersonalStore<State>): boolean {
  return useSyncExternalStore(store.persist.onFinishHydration, store.persist.hasHydrated);
}

export async function erasePersonalStores(): Promise<void> {
  for (const reset of resets) reset();
  // Stores of screens that have not been opened yet exist only on disk.
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}

/** Hands the stores to a user. A guest's cart carries over; another person's does not. */
export async function claimPersonalStores(userId: string): Promise<void> {
  const owner = await AsyncStorage.getItem(ownerKey);
  if (owner !== null && owner !== userId) await erasePersonalStores();
  await AsyncStorage.setItem(ownerKey, userId);
}
