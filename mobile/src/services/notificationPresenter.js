import { isChannelEnabled } from '@chairwell/common/notificationTypes.js';
import { focusManager } from '@tanstack/react-query';
import { createNotificationStore } from '../stores/notificationStore';

/** Decides whether an event becomes a local notification. */
export function createNotificationPresenter({
  adapters: { localNotifications },
  sessionService,
  sessionStore,
}) {
  const store = sessionService.registerAccountStore(createNotificationStore());
  sessionService.registerAccountData({ clear: localNotifications.dismissAllNotifications });
  const { recordEventIds } = store.getState();
  let currentPathname = null;

  /**
   * `target` is `{ userId, path, notificationId? }`, which a tap passes back. `listPathname` is the list screen
   * that also shows the event.
   */
  async function presentEvent({ eventId, category, title, body, target, listPathname }) {
    const { user } = sessionStore.getState();
    if (user?.id !== target.userId || store.getState().handledEventIds.includes(eventId)) {
      return;
    }
    recordEventIds([eventId]);
    const [pathname] = target.path.split('?');
    const isOnScreen = focusManager.isFocused() && [pathname, listPathname].includes(currentPathname);
    if (!isOnScreen && isChannelEnabled(user.notificationSettings, category, 'device')) {
      // With the pathname as its identifier, a notification replaces an earlier one for the same screen.
      await localNotifications.presentNotification({
        identifier: pathname,
        channelId: category,
        title,
        body,
        target,
      });
    }
  }

  /** Records the open screen, and dismisses the local notification that leads to it. */
  function setCurrentPathname(pathname) {
    currentPathname = pathname;
    localNotifications.dismissNotification(pathname);
  }

  /** For an action that repeats often. Android shows its prompt again after a first refusal. */
  function requestPermissionOnce() {
    if (!store.getState().hasRequestedPermission) {
      store.setState({ hasRequestedPermission: true });
      localNotifications.requestPermission();
    }
  }

  return { presentEvent, recordEventIds, requestPermissionOnce, setCurrentPathname };
}
