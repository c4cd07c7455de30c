import { estimateWeeklyEarnings, isEstimateUpperBound, roundToCents } from '@chairwell/common/earnings.js';
import { useTranslation } from 'react-i18next';
import { useEarningsText } from '../../hooks/useEarningsText';
import { Card } from '../ui/Card';
import { ComparisonHeader } from './ComparisonHeader';
import { ComparisonRow } from './ComparisonRow';

const LINE_TYPES_BY_ROW = {
  pay: ['sales', 'commission', 'wages', 'salary'],
  rent: ['rent'],
  supplies: ['supplies'],
  productCharge: ['productCharge'],
  guarantee: ['guarantee'],
  tips: ['tips'],
};

function findLine({ estimate }, rowName) {
  return estimate?.low.lines.find((line) => LINE_TYPES_BY_ROW[rowName].includes(line.type));
}

export function ComparisonTable({ listings, inputs, currency }) {
  const { t } = useTranslation('earnings');
  const { formatAmount, formatEstimate, formatFormula } = useEarningsText(currency);
  const columns = listings.map((listing) => ({
    listing,
    estimate: listing.currency === currency ? estimateWeeklyEarnings(listing, inputs) : null,
  }));
  const rowNames = Object.keys(LINE_TYPES_BY_ROW).filter((rowName) =>
    columns.some((column) => findLine(column, rowName)),
  );

  function getTotalCell({ listing, estimate }) {
    if (!estimate) {
      const caption =
        listing.currency === currency ? t('comparison.noStatedPay') : t('comparison.otherCurrency');
      return { text: '—', caption, color: 'onSurfaceVariant' };
    }
    const text = formatEstimate(listing, estimate);
    const otherColumns = columns.filter((column) => column.estimate && column.listing !== listing);
    const isHighest =
      otherColumns.length > 0 &&
      !isEstimateUpperBound(listing) &&
      otherColumns.every((column) => column.estimate.high.total < estimate.low.total);
    return isHighest ? { text, caption: t('comparison.highest'), color: 'success' } : { text };
  }

  function getHourlyCell({ estimate }) {
    return estimate && { text: formatAmount(roundToCents(estimate.low.total / inputs.weeklyHours)) };
  }

  function getLineCell(column, rowName) {
    const line = findLine(column, rowName);
    return line && { text: formatAmount(line.amount), caption: formatFormula(line) };
  }

  return (
    <Card>
      <ComparisonHeader listings={listings} />
      <ComparisonRow
        label={t('comparison.total')}
        columns={columns}
        getCell={getTotalCell}
        variant="bodyStrong"
      />
      <ComparisonRow label={t('comparison.hourly')} columns={columns} getCell={getHourlyCell} />
      {rowNames.map((rowName) => (
        <ComparisonRow
          key={rowName}
          label={t(`lines.${rowName}`)}
          columns={columns}
          getCell={(column) => getLineCell(column, rowName)}
        />
      ))}
    </Card>
  );
}
