import { useTranslation } from 'react-i18next';
import { createPayFormatters } from '../utils/payFormatters';
import { useFormatters } from './useFormatters';

/** Returns `formatPay(listing)`, and `formatShortPay(listing)` for map pins. */
export function usePayText() {
  const { t } = useTranslation('listing');
  const { formatMoney, formatNumber } = useFormatters();
  return createPayFormatters({ t, formatMoney, formatNumber });
}
