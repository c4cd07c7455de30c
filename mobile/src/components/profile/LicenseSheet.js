import { licenseSchema } from '@chairwell/common/schemas/profileSchemas.js';
import { useTranslation } from 'react-i18next';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { FormDateField } from '../form/FormDateField';
import { FormSheet } from '../form/FormSheet';
import { FormTextField } from '../form/FormTextField';
import { Button } from '../ui/Button';

const EMPTY_LICENSE = { type: '', issuingRegion: '', number: '', expiresOn: null };

/** Edits `license`, or a new one if it is absent. The result is saved with the profile. */
export function LicenseSheet({ license, onSubmit, onRemove, onClose }) {
  const { t } = useTranslation('profile');
  const form = useValidatedForm({ schema: licenseSchema, defaultValues: license ?? EMPTY_LICENSE, onSubmit });
  const { control, setFocus } = form;
  return (
    <FormSheet
      title={t(license ? 'licenses.edit' : 'licenses.add')}
      form={form}
      submitLabel={t('common:actions.done')}
      SubmitButton={Button}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="type"
        label={t('licenses.type')}
        placeholder={t('licenses.typeExample')}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('issuingRegion')}
      />
      <FormTextField
        control={control}
        name="issuingRegion"
        label={t('licenses.issuingRegion')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('number')}
      />
      <FormTextField
        control={control}
        name="number"
        label={t('licenses.number')}
        hint={t('licenses.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormDateField
        control={control}
        name="expiresOn"
        label={t('licenses.expiresOn')}
        hint={t('licenses.optional')}
        isOptional
      />
      {license && <Button variant="danger" label={t('licenses.remove')} onPress={onRemove} />}
    </FormSheet>
  );
}
