import { RENT_PERIODS_PER_WEEK } from '@chairwell/common/rent.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatToday } from '../../utils/formatToday';
import { FormAmountField } from '../form/FormAmountField';
import { FormDateField } from '../form/FormDateField';
import { EnumFilterField } from './EnumFilterField';

function DateFilterField({ name, minDate, ...fieldProps }) {
  const { t } = useTranslation('search');
  return (
    <FormDateField
      isOptional
      name={name}
      label={t(`filters.${name}`)}
      minDate={minDate ?? formatToday()}
      {...fieldProps}
    />
  );
}

export function RentalFilterFields({ control }) {
  const { t } = useTranslation('search');
  const startDate = useWatch({ control, name: 'startDate' });
  return (
    <>
      <EnumFilterField control={control} name="spaceType" />
      <FormAmountField
        control={control}
        name="maxWeeklyRent"
        icon="cash-outline"
        label={t('filters.maxWeeklyRent')}
        placeholder={t('filters.noLimit')}
        hint={t('filters.maxWeeklyRentHint', { dayCount: RENT_PERIODS_PER_WEEK.day })}
      />
      <DateFilterField control={control} name="availableBy" />
      <DateFilterField control={control} name="startDate" />
      <DateFilterField
        control={control}
        name="endDate"
        minDate={startDate}
        hint={t('filters.dateRangeHint')}
      />
      <EnumFilterField control={control} name="profession" />
      <EnumFilterField control={control} name="amenities" />
    </>
  );
}
