import { useTranslation } from 'react-i18next';
import { ENUM_FILTERS } from '../utils/searchFilters';
import { useFormatters } from './useFormatters';
import { useListingText } from './useListingText';

/** Returns a short label for each filter value in `criteria`. */
export function useFilterLabels(criteria) {
  const { t } = useTranslation('saved');
  const { formatDate, formatNumber } = useFormatters();
  const { formatDateRange } = useListingText();
  const { minPay, maxWeeklyRent, availableBy, startDate, endDate, postedWithinDays } = criteria;
  const enumLabels = Object.entries(ENUM_FILTERS).flatMap(([name, { enumName }]) =>
    (criteria[name] ?? []).map((value) => t(`trade:${enumName}.${value}`)),
  );
  return [
    ...enumLabels,
    minPay && t(`searches.minPay.${criteria.payType[0]}`, { amount: formatNumber(minPay) }),
    maxWeeklyRent && t('searches.maxWeeklyRent', { amount: formatNumber(maxWeeklyRent) }),
    availableBy && t('searches.availableBy', { date: formatDate(availableBy) }),
    formatDateRange(startDate, endDate),
    postedWithinDays && t('search:filters.days', { count: postedWithinDays }),
  ].filter(Boolean);
}
