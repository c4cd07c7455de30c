import { createPayFormatters } from '@chairwell/common/payFormatters.js';
import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

/** Returns `formatPay(listing)`, and `formatShortPay(listing)` for map pins. */
export function usePayText() {
  const { t } = useTranslation('trade');
  const { formatMoney, formatNumber } = useFormatters();
  return createPayFormatters({ t, formatMoney, formatNumber });
}
