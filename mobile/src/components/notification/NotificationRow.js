import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useNotificationOpener } from '../../hooks/useNotifications';
import { useRelativeDates } from '../../hooks/useRelativeDates';
import { radius } from '../../theme';
import { describeNotification, getNotificationPath } from '../../utils/notificationContent';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { NotificationIcon } from './NotificationIcon';

export function NotificationRow({ notification }) {
  const { t } = useTranslation('notifications');
  const { colors } = useTheme();
  const formatters = useFormatters();
  const { formatTimeOrDay } = useRelativeDates();
  const openNotification = useNotificationOpener();
  const { id, createdAt, readAt } = notification;
  const { title, body } = describeNotification(notification, t, formatters);
  const time = formatTimeOrDay(createdAt);
  const label = `${title}, ${body} ${time}`;

  return (
    <Card
      aria-label={readAt ? label : `${t('unread')}, ${label}`}
      onPress={() => openNotification({ path: getNotificationPath(notification), notificationId: id })}
      style={styles.card}
    >
      <NotificationIcon notification={notification} />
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
