import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';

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
