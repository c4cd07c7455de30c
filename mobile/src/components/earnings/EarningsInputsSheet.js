import { parseAmount } from '@chairwell/common/amounts.js';
import { RENT_PERIODS_PER_WEEK } from '@chairwell/common/rent.js';
import { earningsInputsSchema } from '@chairwell/common/schemas/earningsSchemas.js';
import { useTranslation } from 'react-i18next';
import { useEarningsInputs } from '../../hooks/useEarnings';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { FormAmountField } from '../form/FormAmountField';
import { FormSheet } from '../form/FormSheet';
import { FormTextField } from '../form/FormTextField';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const DEFAULT_INPUTS = { weeklyHours: 40, weeklyDays: RENT_PERIODS_PER_WEEK.day };

function mapFields(values, convertValue) {
  const fieldNames = Object.keys(earningsInputsSchema.shape);
  return Object.fromEntries(fieldNames.map((name) => [name, convertValue(values[name])]));
}

export function EarningsInputsSheet({ currency, onClose }) {
  const { t } = useTranslation('earnings');
  const { inputs, saveInputs } = useEarningsInputs(currency);
  const form = useValidatedForm({
    schema: earningsInputsSchema,
    defaultValues: mapFields(inputs ?? DEFAULT_INPUTS, (value) => String(value ?? '')),
    buildInput: (values) => mapFields(values, (text) => parseAmount(text) ?? undefined),
    onSubmit: (values) => {
      saveInputs(values);
      onClose();
    },
  });
  const { control } = form;

  return (
    <FormSheet
      title={t('inputs.title')}
      form={form}
      submitLabel={t('common:actions.save')}
      SubmitButton={Button}
      onClose={onClose}
    >
      <Notice icon="lock-closed-outline" message={t('inputs.privacy')} />
      <FormAmountField
        control={control}
        name="weeklySales"
        label={t('inputs.weeklySales')}
        hint={t('inputs.weeklySalesHint')}
        currency={currency}
      />
      <FormAmountField
        control={control}
        name="weeklyTips"
        label={t('inputs.weeklyTips')}
        currency={currency}
      />
      <FormAmountField
        control={control}
        name="supplyCostPercent"
        label={t('inputs.supplyCost')}
        hint={t('inputs.supplyCostHint')}
        isPercent
      />
      <FormTextField
        control={control}
        name="weeklyHours"
        label={t('inputs.weeklyHours')}
        inputMode="decimal"
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="weeklyDays"
        label={t('inputs.weeklyDays')}
        hint={t('inputs.weeklyDaysHint')}
        inputMode="numeric"
        returnKeyType="done"
      />
    </FormSheet>
  );
}
