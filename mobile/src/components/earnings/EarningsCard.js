import { listStatedRates } from '@chairwell/common/earnings.js';
import { useTranslation } from 'react-i18next';
import { useEarningsInputs } from '../../hooks/useEarnings';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { EarningsBreakdown } from './EarningsBreakdown';
import { EarningsInputsButton } from './EarningsInputsButton';

/** Renders nothing for a listing that states no pay. */
export function EarningsCard({ listing }) {
  const { t } = useTranslation('earnings');
  const { inputs } = useEarningsInputs(listing.currency);
  if (listStatedRates(listing).length === 0) {
    return null;
  }
  return (
    <Card title={t('card.title')}>
      {inputs ? (
        <EarningsBreakdown listing={listing} inputs={inputs} />
      ) : (
        <Text color="onSurfaceVariant">{t('card.prompt')}</Text>
      )}
      <EarningsInputsButton currency={listing.currency} />
    </Card>
  );
}
