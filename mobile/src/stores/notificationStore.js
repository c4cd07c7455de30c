import { createPersistedStore } from './createPersistedStore';

const MAX_HANDLED_EVENT_IDS = 500;

/** `handledEventIds` has the ids of recently presented or displayed notifications and messages. */
export function createNotificationStore() {
  return createPersistedStore('notifications', (set) => ({
    handledEventIds: [],
    hasRequestedPermission: false,
    recordEventIds: (eventIds) =>
      set(({ handledEventIds }) => ({
        handledEventIds: [...new Set([...eventIds, ...handledEventIds])].slice(0, MAX_HANDLED_EVENT_IDS),
      })),
  }));
}
