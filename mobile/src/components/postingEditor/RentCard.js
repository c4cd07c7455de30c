import { AMENITIES, RENT_PERIODS } from '@chairwell/common/enums/listingEnums.js';
import { getDateAfterDays } from '@chairwell/common/listingExpiry.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '../form/FormAmountField';
import { FormDateField } from '../form/FormDateField';
import { FormEnumChips } from '../form/FormEnumChips';
import { Card } from '../ui/Card';

export function RentCard({ control, business }) {
  const { t } = useTranslation('posting', { keyPrefix: 'editor' });
  const availableFrom = useWatch({ control, name: 'availableFrom' });
  const today = getDateAfterDays(0, business.timeZone);
  return (
    <Card title={t('rent')}>
      <FormAmountField
        control={control}
        name="rentAmount"
        label={t('rentAmount')}
        currency={business.currency}
      />
      <FormEnumChips control={control} name="rentPeriod" label={t('rentPeriod')} values={RENT_PERIODS} />
      <FormEnumChips
        control={control}
        name="amenities"
        enumName="amenity"
        label={t('amenities')}
        values={AMENITIES}
        isMultiple
      />
      <FormDateField
        control={control}
        name="availableFrom"
        label={t('availableFrom')}
        hint={t('availableFromHint')}
        minDate={today}
        isOptional
      />
      <FormDateField
        control={control}
        name="availableUntil"
        label={t('availableUntil')}
        hint={t('availableUntilHint')}
        minDate={availableFrom > today ? availableFrom : today}
        isOptional
      />
    </Card>
  );
}
