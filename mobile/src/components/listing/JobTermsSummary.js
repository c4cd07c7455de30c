import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Text } from '../ui/Text';

const MAX_TERM_COUNT = 2;

/** Shows the first terms that `listing` states, or nothing if it states none. */
export function JobTermsSummary({ listing }) {
  const { t } = useTranslation('listing');
  const { formatMoney, formatNumber } = useFormatters();
  const { guaranteedWeeklyPay, workerClassification, productChargePercent, benefits, currency } = listing;
  const terms = [
    guaranteedWeeklyPay && t('terms.guarantee', { amount: formatMoney(guaranteedWeeklyPay, currency) }),
    workerClassification && t(`trade:workerClassification.${workerClassification}`),
    productChargePercent && t('terms.productCharge', { percent: formatNumber(productChargePercent) }),
    ...benefits.map((benefit) => t(`trade:benefit.${benefit}`)),
  ].filter(Boolean);
  if (terms.length === 0) {
    return null;
  }
  return (
    <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
      {terms.slice(0, MAX_TERM_COUNT).join(' · ')}
    </Text>
  );
}
