import { useTranslation } from 'react-i18next';
import { formatToday } from '../utils/formatToday';
import { useFormatters } from './useFormatters';

export function useListingText() {
  const { t } = useTranslation('listing');
  const { formatDate } = useFormatters();

  /** Either date may be absent. Returns null if both are. */
  function formatDateRange(startDate, endDate) {
    if (startDate && endDate) {
      return startDate === endDate
        ? formatDate(startDate)
        : `${formatDate(startDate)} – ${formatDate(endDate)}`;
    }
    if (startDate) {
      return t('dates.from', { date: formatDate(startDate) });
    }
    return endDate ? t('dates.until', { date: formatDate(endDate) }) : null;
  }

  function formatAvailability({ availableFrom, availableUntil }) {
    const startDate = availableFrom > formatToday() ? availableFrom : null;
    return formatDateRange(startDate, availableUntil) ?? t('dates.now');
  }

  return { formatAvailability, formatDateRange };
}
