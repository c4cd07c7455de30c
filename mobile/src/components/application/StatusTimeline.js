import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { radius, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

function TimelineStep({ statusEvent, isCurrent }) {
  const { t } = useTranslation('applications');
  const { colors } = useTheme();
  const { formatDate, formatTime } = useFormatters();
  return (
    <View accessible role="listitem" style={styles.step}>
      {isCurrent ? (
        <View style={[styles.dot, styles.ring, { borderColor: colors.accent }]} />
      ) : (
        <View>
          <View style={[styles.dot, { backgroundColor: colors.success }]}>
            <Icon name="checkmark" size={14} color="surface" />
          </View>
          <View style={[styles.connector, { backgroundColor: colors.success }]} />
        </View>
      )}
      <Column isFlexible style={!isCurrent && styles.pastText}>
        <Text variant={isCurrent ? 'bodyStrong' : 'body'}>{t(`status.${statusEvent.to}`)}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {`${formatDate(statusEvent.at)} · ${formatTime(statusEvent.at)}`}
        </Text>
      </Column>
    </View>
  );
}

export function StatusTimeline({ statusEvents }) {
  const { t } = useTranslation('applications');
  return (
    <Card title={t('timeline')}>
      <View role="list">
        {statusEvents.map((statusEvent, index) => (
          <TimelineStep
            key={statusEvent.id}
            statusEvent={statusEvent}
            isCurrent={index === statusEvents.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  dot: { width: 20, height: 20, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  ring: { borderWidth: 5 },
  connector: { flex: 1, width: 2, alignSelf: 'center' },
  pastText: { paddingBottom: spacing.lg },
});
