import { useTranslation } from 'react-i18next';
import { useListingText } from '../../hooks/useListingText';
import { useSearchState } from '../../hooks/useSearch';
import { formatToday } from '../../utils/formatToday';
import { MessageButton } from '../chat/MessageButton';

/** Opens the conversation with a question filled in, including the dates of the Rentals filter. */
export function RequestInfoButton({ listing }) {
  const { t } = useTranslation('listing');
  const { formatDateRange } = useListingText();
  const { startDate, endDate } = useSearchState().filtersByKind.rental;
  // The filter is stored, so it can outlast the trip.
  const dates = endDate && endDate < formatToday() ? null : formatDateRange(startDate, endDate);
  return (
    <MessageButton
      listingId={listing.id}
      label={t('requestInfo.label')}
      variant="primary"
      draft={dates ? t('requestInfo.draftWithDates', { dates }) : t('requestInfo.draft')}
    />
  );
}
