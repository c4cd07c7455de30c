import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useRadiusOptions } from '../../hooks/useRadiusOptions';
import { FormChipGroup } from '../form/FormChipGroup';
import { FormLocationField } from '../location/FormLocationField';
import { Card } from '../ui/Card';

/** A radius that was saved in the other distance unit is not among `options`, but stays selected. */
function includeSelectedOption(options, selectedOption) {
  const otherOptions = options.filter((option) => option.label !== selectedOption.label);
  return [...otherOptions, selectedOption].sort((first, second) => first.value - second.value);
}

export function LocationCard({ control }) {
  const { t } = useTranslation('profile');
  const { formatDistance } = useFormatters();
  const radiusOptions = useRadiusOptions();
  const radiusKm = useWatch({ control, name: 'radiusKm' });
  return (
    <Card title={t('sections.location')}>
      <FormLocationField
        control={control}
        name="location"
        label={t('fields.location')}
        hint={t('fields.locationHint')}
      />
      <FormChipGroup
        control={control}
        name="radiusKm"
        label={t('fields.radius')}
        options={includeSelectedOption(radiusOptions, { value: radiusKm, label: formatDistance(radiusKm) })}
      />
    </Card>
  );
}
