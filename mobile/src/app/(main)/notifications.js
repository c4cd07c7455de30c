import { useTranslation } from 'react-i18next';
import { NotificationRow } from '../../components/notification/NotificationRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useDisplayedEvents,
  useNotifications,
  useNotificationsRead,
  useUnreadNotificationCount,
} from '../../hooks/useNotifications';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';

export default function InboxScreen() {
  const { t } = useTranslation('notifications');
  const { user } = useSession();
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const notificationsQuery = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const notificationsRead = useNotificationsRead();
  useDisplayedEvents(notificationsQuery.data?.map(({ id }) => id));

  const readAllButton = (
    <IconButton
      icon="checkmark-done"
      label={t('readAll')}
      disabled={!isOnline || notificationsRead.isPending}
      onPress={() => notificationsRead.mutate({}, { onError: showError })}
    />
  );

  return (
    <Screen header={<Header title={t('title')} actions={unreadCount > 0 && readAllButton} />}>
      <PagedList
        query={notificationsQuery}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('empty.title')}
            message={t(`empty.${user.role}`)}
          />
        }
      />
    </Screen>
  );
}
