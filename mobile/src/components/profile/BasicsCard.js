import { PROFESSIONS } from '@chairwell/common/enums/listingEnums.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEnumOptions } from '../../hooks/useEnumOptions';
import { FormChipGroup } from '../form/FormChipGroup';
import { FormTextField } from '../form/FormTextField';
import { Card } from '../ui/Card';
import { AvatarField } from './AvatarField';
import { MultiSelectField } from './MultiSelectField';

export function BasicsCard({ control }) {
  const { t } = useTranslation('profile');
  const professionOptions = useEnumOptions('profession', PROFESSIONS);
  const [primaryProfession, professions] = useWatch({ control, name: ['primaryProfession', 'professions'] });
  return (
    <Card title={t('sections.basics')}>
      <AvatarField control={control} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('fields.displayName')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormChipGroup
        control={control}
        name="primaryProfession"
        label={t('fields.primaryProfession')}
        options={professionOptions}
      />
      <MultiSelectField
        control={control}
        name="professions"
        label={t('fields.professions')}
        actionLabel={t('fields.chooseProfessions')}
        options={professionOptions.filter((option) => option.value !== primaryProfession)}
      />
      {[primaryProfession, ...professions].includes('other') && (
        <FormTextField
          control={control}
          name="customProfessionLabel"
          label={t('fields.customProfessionLabel')}
          placeholder={t('fields.customProfessionExample')}
          returnKeyType="done"
        />
      )}
    </Card>
  );
}
