import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MESSAGES_PATH = '/(owner)/messages';

// From a screen above the tabs, `navigate` would push a second set of tabs.
function openMessages() {
  if (router.canDismiss()) {
    router.dismissTo(MESSAGES_PATH);
  } else {
    router.navigate(MESSAGES_PATH);
  }
}

const RESPONSES_BY_KIND = {
  job: {
    icon: 'people-outline',
    countName: 'applicantCount',
    openList: (listingId) => router.push(`/listings/${listingId}/applicants`),
  },
  rental: { icon: 'chatbubbles-outline', countName: 'inquiryCount', openList: openMessages },
};

/** Counts a job's applicants or a rental's inquiries, and opens them if there are any. */
export function ResponseCountRow({ listing }) {
  const { t } = useTranslation('posting', { keyPrefix: 'card' });
  const { icon, countName, openList } = RESPONSES_BY_KIND[listing.kind];
  const count = listing[countName];
  const handlePress = count > 0 ? () => openList(listing.id) : undefined;
  const Container = handlePress ? Touchable : View;
  return (
    <Container onPress={handlePress}>
      <Row style={styles.row}>
        <Icon name={icon} size={18} />
        <Text variant="label" color={handlePress ? 'onSurface' : 'onSurfaceVariant'} style={styles.label}>
          {t(countName, { count })}
        </Text>
        {listing.newApplicantCount > 0 && (
          <Badge
            tone="info"
            label={t('newCount', { count: listing.newApplicantCount })}
            style={styles.badge}
          />
        )}
        {handlePress && <Icon name="chevron-forward" size={18} />}
      </Row>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  label: { flex: 1 },
  badge: { alignSelf: 'center' },
});
