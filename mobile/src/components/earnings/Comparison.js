import { listBreakEvenPairs } from '@chairwell/common/breakEven.js';
import { useTranslation } from 'react-i18next';
import { useEarningsInputs } from '../../hooks/useEarnings';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import { BreakEvenCard } from './BreakEvenCard';
import { ComparisonTable } from './ComparisonTable';
import { EarningsInputsButton } from './EarningsInputsButton';

/** Compares `listings` in the currency of the first. */
export function Comparison({ listings }) {
  const { t } = useTranslation('earnings');
  const [{ currency }] = listings;
  const { inputs } = useEarningsInputs(currency);
  if (!inputs) {
    return (
      <ScrollContent>
        <EmptyState icon="calculator-outline" title={t('card.title')} message={t('card.prompt')}>
          <EarningsInputsButton currency={currency} variant="primary" />
        </EmptyState>
      </ScrollContent>
    );
  }

  const pairs = listBreakEvenPairs(listings.filter((listing) => listing.currency === currency));
  return (
    <ScrollContent>
      <ComparisonTable listings={listings} inputs={inputs} currency={currency} />
      <EarningsInputsButton currency={currency} />
      {pairs.map((pair) => (
        <BreakEvenCard
          key={`${pair.commissionListing.id}:${pair.rentListing.id}`}
          pair={pair}
          inputs={inputs}
        />
      ))}
      <Text variant="caption" color="onSurfaceVariant">
        {t('comparison.assumptions')}
      </Text>
    </ScrollContent>
  );
}
