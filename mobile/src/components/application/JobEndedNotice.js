import { isApplicationActive } from '@chairwell/common/applicationStatus.js';
import { OPEN_LISTING_STATUSES } from '@chairwell/common/listingStatus.js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';

export function JobEndedNotice({ application: { status, listing } }) {
  const { t } = useTranslation('applications');
  if (!isApplicationActive(status) || OPEN_LISTING_STATUSES.includes(listing.status)) {
    return null;
  }
  return <Notice icon="hourglass-outline" message={t('jobEnded')} />;
}
