import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const registeredStores = [];

/**
 * Creates a zustand store that is saved to AsyncStorage; `await store.setState(...)` resolves once
 * the write is done. When the shape of the state changes, raise `version` and add `migrate`.
 * Sign-out resets a store that has `isPrivate`.
 */
export function createPersistedStore({ name, initialState, isPrivate = false, ...persistOptions }) {
  const store = create(
    persist(() => initialState, {
      name: `respruce.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (savedState) => ({ ...initialState, ...savedState }),
      ...persistOptions,
    }),
  );
  registeredStores.push({ name, store, initialState, isPrivate });
  return store;
}

/** Rejects if a store cannot be read, since a later write would replace its saved state. */
export async function loadPersistedStores() {
  await Promise.all(
    registeredStores.map(async ({ name, store }) => {
      await store.persist.rehydrate();
      if (!store.persist.hasHydrated()) throw new Error(`store "${name}" could not be loaded`);
    }),
  );
}

export async function resetPrivateStores() {
  await Promise.all(
    registeredStores
      .filter(({ isPrivate }) => isPrivate)
      .map(({ store, initialState }) => store.setState(initialState, true)),
  );
}
