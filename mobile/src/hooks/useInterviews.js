import { useTranslation } from 'react-i18next';
import { useApiMutation } from './useApi';
import { useFormatters } from './useFormatters';

const TIME_FORMAT = {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
};

export function useInterviewProposal(applicationId) {
  return useApiMutation(
    (api, proposal) => api.put(`/applications/${applicationId}/interview`, proposal),
    ['applications'],
  );
}

export function useInterviewTimeSelection(applicationId) {
  return useApiMutation(
    (api, startsAt) => api.put(`/applications/${applicationId}/interview/time`, { startsAt }),
    ['applications'],
  );
}

export function useInterviewCancellation(applicationId) {
  return useApiMutation((api) => api.delete(`/applications/${applicationId}/interview`), ['applications']);
}

/**
 * Returns `(timestamp) => { label, description? }`. `label` is the time on this phone, and `description` is the
 * time in `businessTimeZone` if that differs.
 */
export function useInterviewTimeText(businessTimeZone) {
  const { t } = useTranslation('interviews');
  const { languageTag } = useFormatters();

  function formatTimestamp(timestamp, options) {
    return new Intl.DateTimeFormat(languageTag, { ...TIME_FORMAT, ...options }).format(new Date(timestamp));
  }

  return (timestamp) => {
    const label = formatTimestamp(timestamp);
    const businessTime = formatTimestamp(timestamp, { timeZone: businessTimeZone });
    return businessTime === label ? { label } : { label, description: t('businessTime', { businessTime }) };
  };
}
