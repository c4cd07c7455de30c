import { createPersistedStore } from './createPersistedStore';

/** `handledEventIds` has the ids of recent notifications and messages, so that none is presented twice. */
export function createNotificationStore() {
  return createPersistedStore('notifications', () => ({ handledEventIds: [] }));
}
