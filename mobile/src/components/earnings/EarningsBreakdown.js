import { estimateWeeklyEarnings, getPayType } from '@chairwell/common/earnings.js';
import { useTranslation } from 'react-i18next';
import { useEarningsText } from '../../hooks/useEarningsText';
import { Divider } from '../ui/Divider';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

function BreakdownRow({ label, formula, amountText, variant = 'body' }) {
  return (
    <Row accessible>
      <Column isFlexible>
        <Text variant={variant}>{label}</Text>
        {formula && (
          <Text variant="caption" color="onSurfaceVariant">
            {formula}
          </Text>
        )}
      </Column>
      <Text variant={variant}>{amountText}</Text>
    </Row>
  );
}

export function EarningsBreakdown({ listing, inputs }) {
  const { t } = useTranslation('earnings');
  const { formatAmount, formatEstimate, formatFormula } = useEarningsText(listing.currency);
  const estimate = estimateWeeklyEarnings(listing, inputs);
  const { low, high } = estimate;
  return (
    <>
      <Column accessible>
        <Text variant="headline" color={low.total < 0 ? 'error' : 'accent'}>
          {formatEstimate(listing, estimate)}
        </Text>
        <Text variant="footnote" color="onSurfaceVariant">
          {t('card.period')}
        </Text>
      </Column>
      <Divider />
      {low.lines.map((line) => (
        <BreakdownRow
          key={line.type}
          label={t(`lines.${line.type}`)}
          formula={formatFormula(line)}
          amountText={formatAmount(line.amount)}
        />
      ))}
      <Divider />
      <BreakdownRow
        variant="bodyStrong"
        label={low.total === high.total ? t('card.total') : t('card.lowTotal')}
        amountText={formatAmount(low.total)}
      />
      {getPayType(listing) !== 'rent' && inputs.supplyCostPercent > 0 && (
        <Text variant="caption" color="onSurfaceVariant">
          {t('card.suppliesAssumption')}
        </Text>
      )}
    </>
  );
}
