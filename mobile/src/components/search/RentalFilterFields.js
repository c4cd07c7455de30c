import { RENT_PERIODS_PER_WEEK } from '@chairwell/common/rent.js';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '../form/FormAmountField';
import { FormDateField } from '../form/FormDateField';
import { EnumFilterField } from './EnumFilterField';

export function RentalFilterFields({ control }) {
  const { t } = useTranslation('search');
  return (
    <>
      <EnumFilterField control={control} name="spaceType" />
      <FormAmountField
        control={control}
        name="maxWeeklyRent"
        label={t('filters.maxWeeklyRent')}
        hint={t('filters.maxWeeklyRentHint', { dayCount: RENT_PERIODS_PER_WEEK.day })}
      />
      <FormDateField isOptional control={control} name="availableBy" label={t('filters.availableBy')} />
      <FormDateField isOptional control={control} name="startDate" label={t('filters.startDate')} />
      <FormDateField
        isOptional
        control={control}
        name="endDate"
        label={t('filters.endDate')}
        hint={t('filters.dateRangeHint')}
      />
      <EnumFilterField control={control} name="profession" />
      <EnumFilterField control={control} name="amenities" />
    </>
  );
}
