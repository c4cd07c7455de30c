import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../context/ServicesContext';
import {
  useNotificationOpener,
  useNotificationsRead,
  useUnreadNotificationCount,
} from '../../hooks/useNotifications';
import { useIsForeground } from '../../hooks/useVisibility';

const APPLICATION_PATHNAME_PATTERN = /^\/applications\/([^/]+)$/;

/** Connects notifications to navigation. It renders nothing, and is mounted while a user is signed in. */
export function NotificationObserver() {
  const { adapters, notificationService, sessionStore } = useServices();
  const pathname = usePathname();
  const isForeground = useIsForeground();
  const unreadCount = useUnreadNotificationCount();
  const { mutate: setNotificationsRead } = useNotificationsRead();
  const openNotification = useNotificationOpener();

  const handleTap = useEffectEvent((target) => {
    if (target?.userId === sessionStore.getState().user?.id) {
      openNotification(target);
    }
  });

  useEffect(() => adapters.localNotifications.addTapListener((target) => handleTap(target)), [adapters]);

  useEffect(() => {
    if (isForeground) {
      notificationService.setCurrentPathname(pathname);
    }
  }, [isForeground, notificationService, pathname]);

  // An open application shows what its notifications announce, so they must not be emailed as unread.
  useEffect(() => {
    const applicationId = pathname.match(APPLICATION_PATHNAME_PATTERN)?.[1];
    if (applicationId && isForeground && unreadCount > 0) {
      setNotificationsRead({ applicationId });
    }
  }, [isForeground, pathname, setNotificationsRead, unreadCount]);

  return null;
}
