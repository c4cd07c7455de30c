import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ResponseStats } from '../application/ResponseStats';
import { BusinessCard } from '../business/BusinessCard';
import { EarningsCard } from '../earnings/EarningsCard';
import { MiniMap } from '../map/MiniMap';
import { PhotoCarousel } from '../media/PhotoCarousel';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import { FeatureList } from './FeatureList';
import { ListingActionBar } from './ListingActionBar';
import { ListingFacts } from './ListingFacts';
import { ListingTitleCard } from './ListingTitleCard';

export function ListingDetail({ listing, permissions }) {
  const { t } = useTranslation('listing');
  const { business } = listing;
  const photoMediaIds = listing.photoMediaIds.length > 0 ? listing.photoMediaIds : business.photoMediaIds;
  return (
    <>
      <ScrollContent>
        {photoMediaIds.length > 0 && (
          <View style={styles.carousel}>
            <PhotoCarousel mediaIds={photoMediaIds} />
          </View>
        )}
        {!listing.isVisible && (
          <Notice tone="warning" message={t(permissions.canManage ? 'hiddenNotice' : 'endedNotice')} />
        )}
        <ListingTitleCard listing={listing} isCandidate={permissions.isCandidate} />
        <ListingFacts listing={listing} />
        {listing.description !== '' && (
          <Card title={t(`about.${listing.kind}`)}>
            <Text selectable>{listing.description}</Text>
          </Card>
        )}
        <FeatureList title={t('benefits')} enumName="benefit" codes={listing.benefits} />
        <FeatureList title={t('amenities')} enumName="amenity" codes={listing.amenities} />
        {permissions.isCandidate && <EarningsCard listing={listing} />}
        <Card title={t('location')}>
          <MiniMap lat={listing.lat} lng={listing.lng} />
          <Text selectable>{business.addressLabel}</Text>
        </Card>
        <BusinessCard business={business} />
        <ResponseStats responseStats={business.responseStats} />
      </ScrollContent>
      <ListingActionBar listing={listing} permissions={permissions} />
    </>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
});
