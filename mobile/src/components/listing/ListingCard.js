import { hasStatedPay } from '@chairwell/common/payFormatters.js';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { usePayText } from '../../hooks/usePayText';
import { useSession } from '../../hooks/useSession';
import { radius, spacing } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { JobTermsSummary } from './JobTermsSummary';
import { ListingBadges } from './ListingBadges';
import { getListingIcon } from './listingIcons';
import { SaveListingButton } from './SaveListingButton';

export function ListingCard({ listing }) {
  const { user } = useSession();
  const { formatAge, formatDistance } = useFormatters();
  const { formatPay } = usePayText();
  const { distanceKm, publishedAt, isReadable = true } = listing;
  const age = formatAge(publishedAt);

  return (
    <View>
      <Card
        onPress={isReadable ? () => router.navigate(`/listings/${listing.id}`) : undefined}
        style={styles.card}
      >
        <MediaImage
          mediaId={listing.coverMediaId}
          size="thumbnail"
          fallbackIcon={getListingIcon(listing)}
          style={[styles.photo, !listing.isVisible && styles.endedPhoto]}
        />
        <Column isFlexible gap="xs">
          <View style={styles.heading}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {listing.title}
            </Text>
            <Text variant="footnote" color="onSurfaceVariant" numberOfLines={1}>
              {listing.business.name}
            </Text>
          </View>
          <View>
            <Text variant="bodyStrong" color={hasStatedPay(listing) ? 'accent' : 'onSurfaceVariant'}>
              {formatPay(listing)}
            </Text>
            <JobTermsSummary listing={listing} />
          </View>
          <ListingBadges listing={listing} />
          <Text variant="caption" color="onSurfaceVariant">
            {distanceKm === undefined ? age : `${formatDistance(distanceKm)} · ${age}`}
          </Text>
        </Column>
      </Card>
      {user.role === 'pro' && <SaveListingButton listing={listing} fill="transparent" style={styles.heart} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: spacing.sm },
  photo: { width: '29%', maxWidth: 160, borderRadius: radius.md },
  endedPhoto: { opacity: 0.4 },
  heading: { paddingRight: spacing.xxxl },
  heart: { position: 'absolute', top: 0, right: 0 },
});
