import { DEFAULT_EXPIRY_DAYS, MAX_EXPIRY_DAYS, MIN_EXPIRY_DAYS } from '@chairwell/common/limits.js';
import { getDateAfterDays } from '@chairwell/common/listingExpiry.js';
import { useTranslation } from 'react-i18next';
import { FormField } from '../form/FormField';
import { ChipGroup } from '../ui/ChipGroup';
import { DateField } from '../ui/DateField';

const PRESET_DAY_COUNTS = [MIN_EXPIRY_DAYS, DEFAULT_EXPIRY_DAYS, 60, MAX_EXPIRY_DAYS];

/**
 * Edits the form's `expiresOn`. Days are counted from today in the business's `timeZone`. No date before
 * `earliestDate` is offered.
 */
export function ExpiryField({ control, timeZone, earliestDate }) {
  const { t } = useTranslation('posting');
  const presets = PRESET_DAY_COUNTS.map((dayCount) => ({
    value: getDateAfterDays(dayCount, timeZone),
    label: t('expiry.days', { dayCount }),
  }));
  const minDate = earliestDate > presets[0].value ? earliestDate : presets[0].value;
  return (
    <FormField control={control} name="expiresOn" label={t('expiry.label')} hint={t('expiry.hint')}>
      {(inputProps) => (
        <>
          <ChipGroup
            label={t('expiry.duration')}
            options={presets.filter(({ value }) => value >= minDate)}
            {...inputProps}
          />
          <DateField
            label={t('expiry.label')}
            minDate={minDate}
            maxDate={presets.at(-1).value}
            {...inputProps}
          />
        </>
      )}
    </FormField>
  );
}
