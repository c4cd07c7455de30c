import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { MessageButton } from '../chat/MessageButton';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { IconCaption } from './IconCaption';
import { ListingDistance } from './ListingDistance';
import { SaveListingButton } from './SaveListingButton';

export function ListingTitleCard({ listing, isCandidate }) {
  const { t } = useTranslation('listing');
  const { formatDate } = useFormatters();
  return (
    <Card>
      <Row style={styles.heading}>
        <Column isFlexible gap="xxs">
          <Text variant="title" role="heading">
            {listing.title}
          </Text>
          <Text variant="bodyStrong" color="onSurfaceVariant">
            {listing.business.name}
          </Text>
        </Column>
        {isCandidate && <SaveListingButton listing={listing} />}
      </Row>
      <Column gap="xs">
        {isCandidate && <ListingDistance listing={listing} />}
        {listing.publishedAt && (
          <IconCaption icon="time-outline" text={t('posted', { date: formatDate(listing.publishedAt) })} />
        )}
      </Column>
      {isCandidate && <MessageButton listingId={listing.id} label={t('messageOwner')} variant="outline" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
});
