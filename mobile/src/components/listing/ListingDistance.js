import { computeDistanceKm } from '@chairwell/common/distance.js';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useSearchOrigin } from '../../hooks/useSearch';
import { IconCaption } from './IconCaption';

export function ListingDistance({ listing }) {
  const { t } = useTranslation('listing');
  const { formatDistance } = useFormatters();
  const origin = useSearchOrigin();
  if (!origin) {
    return null;
  }
  const distance = formatDistance(computeDistanceKm(origin, listing));
  return (
    <IconCaption
      icon="location-outline"
      text={origin.label ? t('distanceFrom', { distance, location: origin.label }) : distance}
    />
  );
}
