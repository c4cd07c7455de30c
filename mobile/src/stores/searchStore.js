import { createPersistedStore } from './createPersistedStore';

export function createSearchStore() {
  return createPersistedStore('search', () => ({}));
}
