import { parseAmount } from '@chairwell/common/amounts.js';
import { useWatch } from 'react-hook-form';
import { useFormatters } from '../../hooks/useFormatters';
import { FormTextField } from './FormTextField';

/**
 * A field for an amount, which shows below it the value that it understood. The form value is the typed text,
 * which the form converts with `parseAmount`.
 */
export function FormAmountField({ control, name, currency, isPercent, hint, ...textFieldProps }) {
  const { formatMoney, formatNumber } = useFormatters();
  const amount = parseAmount(useWatch({ control, name }));

  function formatAmount() {
    if (isPercent) {
      return formatNumber(amount / 100, { style: 'percent', maximumFractionDigits: 2 });
    }
    return currency ? formatMoney(amount, currency) : formatNumber(amount);
  }

  return (
    <FormTextField
      control={control}
      name={name}
      inputMode="decimal"
      returnKeyType="done"
      autoComplete="off"
      hint={Number.isFinite(amount) ? formatAmount() : hint}
      {...textFieldProps}
    />
  );
}
