import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEarningsInputs } from '../../hooks/useEarnings';
import { Button } from '../ui/Button';
import { EarningsInputsSheet } from './EarningsInputsSheet';

export function EarningsInputsButton({ currency, variant = 'outline' }) {
  const { t } = useTranslation('earnings');
  const { inputs } = useEarningsInputs(currency);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        icon="calculator-outline"
        label={inputs ? t('inputs.edit') : t('inputs.enter')}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <EarningsInputsSheet currency={currency} onClose={() => setIsOpen(false)} />}
    </>
  );
}
