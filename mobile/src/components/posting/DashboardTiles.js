import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnreadMessageCount } from '../../hooks/useConversations';
import { useDashboardCounts } from '../../hooks/usePostings';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const UNKNOWN_COUNT_TEXT = '–';

function StatTile({ icon, tone, label, count = UNKNOWN_COUNT_TEXT, onPress }) {
  return (
    <Card aria-label={`${label}: ${count}`} onPress={onPress} style={styles.tile}>
      <Row canWrap>
        <IconTile icon={icon} tone={tone} size={32} />
        <Text variant="title">{count}</Text>
      </Row>
      <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Card>
  );
}

export function DashboardTiles({ onShowActive }) {
  const { t } = useTranslation('posting', { keyPrefix: 'dashboard' });
  const { data: counts } = useDashboardCounts();
  const unreadMessageCount = useUnreadMessageCount();
  return (
    <Row style={styles.row}>
      <StatTile
        icon="megaphone-outline"
        tone="success"
        label={t('activePostings')}
        count={counts?.activeListingCount}
        onPress={onShowActive}
      />
      <StatTile
        icon="people-outline"
        tone="info"
        label={t('newApplicants')}
        count={counts?.newApplicantCount}
        onPress={() => router.navigate('/applicants?status=submitted')}
      />
      <StatTile
        icon="chatbubbles-outline"
        tone="accent"
        label={t('unreadMessages')}
        count={unreadMessageCount}
        onPress={() => router.navigate('/(owner)/messages')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flex: 1, gap: spacing.sm, padding: spacing.md },
});
