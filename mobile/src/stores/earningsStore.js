import { createPersistedStore } from './createPersistedStore';

/** The inputs never leave the phone. They are kept per currency, so that no estimate mixes two. */
export function createEarningsStore() {
  return createPersistedStore('earnings', () => ({ inputsByCurrency: {} }));
}
