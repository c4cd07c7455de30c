import { useTranslation } from 'react-i18next';
import { useListingText } from '../../hooks/useListingText';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';

export function ListingBadges({ listing }) {
  const { t } = useTranslation('trade');
  const { formatAvailability } = useListingText();
  if (!listing.isVisible) {
    return <Badge tone="error" label={t(listing.status === 'paused' ? 'listing:paused' : 'listing:ended')} />;
  }
  if (listing.kind === 'rental') {
    return (
      <Row canWrap gap="xs">
        <Badge label={t(`spaceType.${listing.spaceType}`)} />
        <Badge label={formatAvailability(listing)} tone={listing.availableUntil ? 'info' : 'neutral'} />
      </Row>
    );
  }
  return (
    <Row canWrap gap="xs">
      <Badge label={t(`employmentType.${listing.employmentType}`)} />
      <Badge label={t(`experienceLevel.${listing.experienceLevel}`)} />
    </Row>
  );
}
