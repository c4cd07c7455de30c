import { focusManager } from '@tanstack/react-query';
import { invalidateResources } from './queryCache';

const LIVE_RESOURCES = ['applications', 'conversations', 'listings', 'notifications'];
const CATCH_UP_INTERVAL_MS = 60_000;

/** Refetches the data that another user can change. Returns a function that stops. */
export function startLiveUpdates({ queryClient, socketClient }) {
  function refetchLiveResources() {
    invalidateResources(queryClient, LIVE_RESOURCES);
  }

  const removeNotificationListener = socketClient.addListener('notification.new', refetchLiveResources);
  const removeConnectListener = socketClient.addListener('connect', refetchLiveResources);
  // An event published while a server reconnects to PostgreSQL is lost, although the socket stays connected.
  const catchUpTimer = setInterval(() => {
    if (focusManager.isFocused()) {
      refetchLiveResources();
    }
  }, CATCH_UP_INTERVAL_MS);

  return () => {
    removeNotificationListener();
    removeConnectListener();
    clearInterval(catchUpTimer);
  };
}
