import { computeBreakEvenSales } from '@chairwell/common/breakEven.js';
import { useTranslation } from 'react-i18next';
import { useEarningsText } from '../../hooks/useEarningsText';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { BreakEvenChart } from './BreakEvenChart';

/** `pair` is `{ commissionListing, rentListing }`. */
export function BreakEvenCard({ pair, inputs }) {
  const { t } = useTranslation('earnings');
  const { formatAmount } = useEarningsText(pair.rentListing.currency);
  const breakEvenSales = computeBreakEvenSales(pair, inputs);
  const titles = { commissionTitle: pair.commissionListing.title, rentTitle: pair.rentListing.title };

  if (breakEvenSales === null) {
    return (
      <Card title={t('breakEven.noneTitle')}>
        <Text color="onSurfaceVariant">{t('breakEven.noneMessage', titles)}</Text>
      </Card>
    );
  }
  return (
    <Card title={t('breakEven.title', { amount: formatAmount(breakEvenSales) })}>
      <Text color="onSurfaceVariant">{t('breakEven.message', titles)}</Text>
      <BreakEvenChart pair={pair} inputs={inputs} breakEvenSales={breakEvenSales} />
    </Card>
  );
}
