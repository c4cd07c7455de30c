import { SPOKEN_LANGUAGES } from '@chairwell/common/enums/profileEnums.js';
import { MAX_BIO_LENGTH } from '@chairwell/common/limits.js';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../form/FormTextField';
import { Card } from '../ui/Card';
import { MultiSelectField } from './MultiSelectField';

export function AboutCard({ control }) {
  const { t } = useTranslation('profile');
  return (
    <Card title={t('sections.about')}>
      <FormTextField
        control={control}
        name="yearsExperience"
        label={t('fields.yearsExperience')}
        hint={t('fields.yearsExperienceHint')}
        icon="time-outline"
        inputMode="numeric"
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="bio"
        label={t('fields.bio')}
        placeholder={t('fields.bioExample')}
        characterLimit={MAX_BIO_LENGTH}
        multiline
      />
      <MultiSelectField
        control={control}
        name="spokenLanguages"
        label={t('fields.spokenLanguages')}
        actionLabel={t('fields.chooseLanguages')}
        options={SPOKEN_LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="instagramHandle"
        label={t('fields.instagramHandle')}
        hint={t('fields.instagramHint')}
        icon="logo-instagram"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Card>
  );
}
