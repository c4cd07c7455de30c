import { createStore } from 'zustand';

/** Only the session service writes to this store. */
export function createSessionStore() {
  return createStore(() => ({ isRestored: false, token: null, user: null }));
}
