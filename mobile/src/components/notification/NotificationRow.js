import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useNotificationOpener } from '../../hooks/useNotifications';
import { radius } from '../../theme';
import { describeNotification, getNotificationPath } from '../../utils/notificationContent';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const ICONS_BY_TYPE = {
  application_submitted: { icon: 'person-add-outline', tone: 'info' },
  application_status_changed: { icon: 'document-text-outline', tone: 'info' },
  interview_proposed: { icon: 'calendar-outline', tone: 'warning' },
  interview_scheduled: { icon: 'calendar-outline', tone: 'success' },
  interview_cancelled: { icon: 'calendar-clear-outline', tone: 'error' },
  applicants_waiting: { icon: 'people-outline', tone: 'warning' },
  listing_ended: { icon: 'flag-outline', tone: 'neutral' },
  listing_expiring: { icon: 'hourglass-outline', tone: 'warning' },
  listing_expired: { icon: 'time-outline', tone: 'error' },
  saved_search_match: { icon: 'search-outline', tone: 'accent' },
};

export function NotificationRow({ notification }) {
  const { t } = useTranslation('notifications');
  const { colors } = useTheme();
  const formatters = useFormatters();
  const openNotification = useNotificationOpener();
  const { id, type, createdAt, readAt } = notification;
  const { title, body } = describeNotification(notification, t, formatters);
  const time = isToday(createdAt) ? formatters.formatTime(createdAt) : formatters.formatAge(createdAt);
  const label = `${title}, ${body} ${time}`;

  return (
    <Card
      aria-label={readAt ? label : `${t('unread')}, ${label}`}
      onPress={() => openNotification({ path: getNotificationPath(notification), notificationId: id })}
      style={styles.card}
    >
      <IconTile {...ICONS_BY_TYPE[type]} size={40} />
      <Column gap="xxs" isFlexible>
        <Row>
          <Text variant={readAt ? 'body' : 'bodyStrong'} style={styles.title}>
            {title}
          </Text>
          {!readAt && <View style={[styles.unreadDot, { backgroundColor: colors.accent }]} />}
        </Row>
        <Text variant="footnote" color="onSurfaceVariant">
          {body}
        </Text>
        <Text variant="caption" color={readAt ? 'onSurfaceVariant' : 'accent'}>
          {time}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  title: { flex: 1 },
  unreadDot: { width: 10, height: 10, borderRadius: radius.full },
});
