import { getPayType } from '@chairwell/common/earnings.js';
import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

/** Returns the formatters of an earnings estimate in `currency`. */
export function useEarningsText(currency) {
  const { t } = useTranslation('earnings');
  const { formatMoney, formatNumber } = useFormatters();

  function formatAmount(amount) {
    return formatMoney(amount, currency);
  }

  function formatEstimate(listing, { low, high }) {
    if (low.total !== high.total) {
      return t('range', { low: formatAmount(low.total), high: formatAmount(high.total) });
    }
    const isUpperBound = getPayType(listing) !== 'rent' && listing.payMin === null;
    return isUpperBound ? t('upTo', { amount: formatAmount(high.total) }) : formatAmount(low.total);
  }

  /** Returns the arithmetic behind a line's amount, or null if there is none. */
  function formatFormula({ type, rate, rentPeriod, quantity = 0, percent, baseAmount }) {
    if (percent) {
      return t('formulas.percentage', { percent: formatNumber(percent), amount: formatAmount(baseAmount) });
    }
    return rate
      ? t(`formulas.${type}`, {
          context: rentPeriod,
          rate: formatAmount(rate),
          quantity: formatNumber(quantity),
        })
      : null;
  }

  return { formatAmount, formatEstimate, formatFormula };
}
