import { createPersistedStore } from './createPersistedStore';

export function createEarningsStore() {
  return createPersistedStore('earnings', () => ({}));
}
