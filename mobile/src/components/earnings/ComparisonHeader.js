import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { LISTING_KIND_ICONS } from '../../utils/listingKindIcons';
import { MediaImage } from '../media/MediaImage';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function ComparisonHeader({ listings }) {
  return (
    <Row style={styles.header}>
      {listings.map((listing) => (
        <Touchable
          key={listing.id}
          onPress={() => router.push(`/listings/${listing.id}`)}
          style={styles.column}
        >
          <MediaImage
            mediaId={listing.coverMediaId}
            size="thumbnail"
            fallbackIcon={LISTING_KIND_ICONS[listing.kind]}
            style={styles.photo}
          />
          <Text variant="label" numberOfLines={3} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {listing.title}
          </Text>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {listing.business.name}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
  column: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, gap: spacing.xxs },
  photo: { width: '100%', height: 64, marginBottom: spacing.xs, borderRadius: radius.md },
});
