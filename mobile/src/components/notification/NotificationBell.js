import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUnreadNotificationCount } from '../../hooks/useNotifications';
import { IconButton } from '../ui/IconButton';

export function NotificationBell({ fill }) {
  const { t } = useTranslation('notifications');
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? t('bellWithUnread', { unreadCount }) : t('title')}
      count={unreadCount}
      fill={fill}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
