import { isEstimateUpperBound } from '@chairwell/common/earnings.js';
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
      return t('range', {
        low: formatAmount(Math.round(low.total)),
        high: formatAmount(Math.round(high.total)),
      });
    }
    const amount = formatAmount(low.total);
    return isEstimateUpperBound(listing) ? t('upTo', { amount }) : amount;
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
