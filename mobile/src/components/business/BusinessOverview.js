import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ResponseStats } from '../application/ResponseStats';
import { IconCaption } from '../listing/IconCaption';
import { PhotoCarousel } from '../media/PhotoCarousel';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { BusinessSummary } from './BusinessSummary';

/** The part of the business page above its listings. */
export function BusinessOverview({ business }) {
  const { t } = useTranslation('business');
  return (
    <Column gap="lg">
      {business.photoMediaIds.length > 0 && (
        <View style={styles.carousel}>
          <PhotoCarousel mediaIds={business.photoMediaIds} />
        </View>
      )}
      <Card>
        <BusinessSummary business={business} />
        <IconCaption icon="location-outline" text={business.addressLabel} />
        {business.description !== '' && <Text selectable>{business.description}</Text>}
      </Card>
      <ResponseStats responseStats={business.responseStats} />
      <Text variant="heading" role="heading">
        {t('page.listings')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
});
