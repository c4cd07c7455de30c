import { isMinPayAllowed } from '@chairwell/common/searchCriteria.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '../form/FormAmountField';
import { EnumFilterField } from './EnumFilterField';

export function JobFilterFields({ control }) {
  const { t } = useTranslation('search');
  const payTypes = useWatch({ control, name: 'payType' });
  const hasMinPayField = isMinPayAllowed(payTypes);
  return (
    <>
      <EnumFilterField control={control} name="employmentType" />
      <EnumFilterField control={control} name="experienceLevel" />
      <EnumFilterField control={control} name="profession" />
      <EnumFilterField
        control={control}
        name="payType"
        hint={hasMinPayField ? null : t('filters.payTypeHint')}
      />
      {hasMinPayField && (
        <FormAmountField
          control={control}
          name="minPay"
          icon="cash-outline"
          label={t(`filters.minPay.${payTypes[0]}`)}
          isPercent={payTypes[0] === 'commission'}
        />
      )}
    </>
  );
}
