import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';
import { useIsScreenVisible } from './useVisibility';

export function useNotifications() {
  return usePagedQuery('notifications', '/notifications');
}

export function useUnreadNotificationCount() {
  return useApiQuery('notifications', '/notifications/unread-count').data?.unreadCount ?? 0;
}

/** The mutation takes `{ notificationIds }`, `{ applicationId }`, or `{}` for every notification. */
export function useNotificationsRead() {
  return useApiMutation((api, selection) => api.post('/notifications/read', selection), ['notifications']);
}

/** Returns a function that opens `path`, and marks the inbox row `notificationId` as read if there is one. */
export function useNotificationOpener() {
  const { mutate: setNotificationsRead } = useNotificationsRead();
  return function openNotification({ path, notificationId }) {
    router.navigate(path);
    if (notificationId) {
      setNotificationsRead({ notificationIds: [notificationId] });
    }
  };
}

/** Records the notifications or messages that a list displays, so that the background fetch does not present them. */
export function useDisplayedEvents(eventIds) {
  const { notificationService } = useServices();
  const isScreenVisible = useIsScreenVisible();
  useEffect(() => {
    if (isScreenVisible && eventIds) {
      notificationService.recordEventIds(eventIds);
    }
  }, [eventIds, isScreenVisible, notificationService]);
}
