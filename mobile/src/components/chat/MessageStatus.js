import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const STATUS_INDICATORS = {
  pending: { icon: 'time-outline', color: 'onSurfaceVariant' },
  sent: { icon: 'checkmark', color: 'onSurfaceVariant' },
  read: { icon: 'checkmark-done', color: 'info' },
  failed: { icon: 'alert-circle', color: 'error' },
};

export function MessageStatus({ status, timestamp }) {
  const { t } = useTranslation('chat');
  const { formatTime } = useFormatters();
  const indicator = STATUS_INDICATORS[status];
  return (
    <Row gap="xs" style={styles.row}>
      <Text variant="caption" color="onSurfaceVariant">
        {formatTime(timestamp)}
      </Text>
      {indicator && (
        <>
          <Icon name={indicator.icon} size={14} color={indicator.color} />
          <Text variant="caption" color={indicator.color} style={styles.label}>
            {t(`status.${status}`)}
          </Text>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  label: { flexShrink: 1 },
});
