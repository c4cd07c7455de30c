import { createZonedFormatter } from '@chairwell/common/timeZones.js';
import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

const DATE_FORMAT = { weekday: 'short', month: 'short', day: 'numeric' };
const TIME_FORMAT = { hour: 'numeric', minute: '2-digit' };
const DATE_TIME_FORMAT = { ...DATE_FORMAT, ...TIME_FORMAT };

/**
 * Returns `(timestamp) => { label, description? }`. `label` is the time on this phone, and `description` is the
 * time in `businessTimeZone` if that differs.
 */
export function useInterviewTimeText(businessTimeZone) {
  const { t } = useTranslation('interviews');
  const { languageTag } = useFormatters();

  return (timestamp) => {
    function formatTimestamp(format, timeZone) {
      return createZonedFormatter(languageTag, { ...format, timeZone }).format(new Date(timestamp));
    }

    const label = formatTimestamp(DATE_TIME_FORMAT);
    if (label === formatTimestamp(DATE_TIME_FORMAT, businessTimeZone)) {
      return { label };
    }
    const isSameDate = formatTimestamp(DATE_FORMAT) === formatTimestamp(DATE_FORMAT, businessTimeZone);
    const businessTime = formatTimestamp(isSameDate ? TIME_FORMAT : DATE_TIME_FORMAT, businessTimeZone);
    return { label, description: t('businessTime', { businessTime }) };
  };
}
