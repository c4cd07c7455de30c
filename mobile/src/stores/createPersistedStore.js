import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Returns a zustand store that is saved to AsyncStorage, and loaded by `store.persist.rehydrate()`. */
export function createPersistedStore(name, createState) {
  return createStore(
    persist(createState, {
      name: `chairwell.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}
