import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PostingSummary } from './PostingSummary';

/** Opens a job's applicants, or the messages for a rental. */
function ResponsesLink({ listing }) {
  const { t } = useTranslation('posting');
  const { icon, label, path } =
    listing.kind === 'job'
      ? {
          icon: 'people-outline',
          label: t('card.applicantCount', { count: listing.applicantCount }),
          path: `/listings/${listing.id}/applicants`,
        }
      : {
          icon: 'chatbubbles-outline',
          label: t('card.inquiryCount', { count: listing.inquiryCount }),
          path: '/(owner)/messages',
        };
  return (
    <Touchable onPress={() => router.navigate(path)}>
      <Row style={styles.link}>
        <Icon name={icon} size={18} />
        <Text variant="label" style={styles.linkLabel}>
          {label}
        </Text>
        {listing.newApplicantCount > 0 && (
          <Badge
            tone="info"
            label={t('card.newCount', { count: listing.newApplicantCount })}
            style={styles.badge}
          />
        )}
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Touchable>
  );
}

export function PostingCard({ listing, onPress }) {
  const SummaryContainer = onPress ? Touchable : View;
  return (
    <Card style={styles.card}>
      <SummaryContainer onPress={onPress} style={styles.summary}>
        <PostingSummary listing={listing} />
      </SummaryContainer>
      {listing.status !== 'draft' && (
        <>
          <Divider />
          <ResponsesLink listing={listing} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { padding: spacing.md },
  link: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  linkLabel: { flex: 1 },
  badge: { alignSelf: 'center' },
});
