import {
  EMPLOYMENT_TYPES,
  EXPERIENCE_LEVELS,
  PROFESSIONS,
  SPACE_TYPES,
} from '@chairwell/common/enums/listingEnums.js';
import { MAX_TITLE_LENGTH } from '@chairwell/common/limits.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormEnumChips } from '../form/FormEnumChips';
import { FormTextField } from '../form/FormTextField';
import { Card } from '../ui/Card';

export function BasicsCard({ control, kind }) {
  const { t } = useTranslation('posting', { keyPrefix: 'editor' });
  const profession = useWatch({ control, name: 'profession' });
  const isRental = kind === 'rental';
  return (
    <Card title={t(`${kind}.section`)}>
      <FormTextField
        control={control}
        name="title"
        label={t('title')}
        placeholder={t(`${kind}.titleExample`)}
        characterLimit={MAX_TITLE_LENGTH}
        returnKeyType="done"
      />
      {isRental && (
        <FormEnumChips control={control} name="spaceType" label={t('spaceType')} values={SPACE_TYPES} />
      )}
      <FormEnumChips
        control={control}
        name="profession"
        label={isRental ? t('rentalProfession') : t('profession')}
        hint={isRental ? t('rentalProfessionHint') : undefined}
        values={PROFESSIONS}
        isOptional={isRental}
      />
      {profession === 'other' && (
        <FormTextField
          control={control}
          name="customProfessionLabel"
          label={t('customProfession')}
          returnKeyType="done"
        />
      )}
      {!isRental && (
        <>
          <FormEnumChips
            control={control}
            name="employmentType"
            label={t('employmentType')}
            values={EMPLOYMENT_TYPES}
          />
          <FormEnumChips
            control={control}
            name="experienceLevel"
            label={t('experienceLevel')}
            values={EXPERIENCE_LEVELS}
          />
        </>
      )}
    </Card>
  );
}
