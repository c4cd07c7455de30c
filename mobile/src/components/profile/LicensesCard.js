import { MAX_LICENSE_COUNT } from '@chairwell/common/schemas/profileSchemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../form/FormField';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { LicenseRow } from './LicenseRow';
import { LicenseSheet } from './LicenseSheet';

function LicensesInput({ value: licenses, onChange }) {
  const { t } = useTranslation('profile');
  // `licenses.length` is the index of a new license.
  const [editedIndex, setEditedIndex] = useState(null);

  function replaceEditedLicense(replacements) {
    onChange([...licenses.slice(0, editedIndex), ...replacements, ...licenses.slice(editedIndex + 1)]);
    setEditedIndex(null);
  }

  return (
    <>
      {licenses.map((license, index) => (
        <LicenseRow key={index} license={license} onPress={() => setEditedIndex(index)} />
      ))}
      {licenses.length < MAX_LICENSE_COUNT && (
        <Button
          variant="outline"
          icon="add"
          label={t('licenses.add')}
          onPress={() => setEditedIndex(licenses.length)}
        />
      )}
      {editedIndex !== null && (
        <LicenseSheet
          license={licenses[editedIndex]}
          onSubmit={(license) => replaceEditedLicense([license])}
          onRemove={() => replaceEditedLicense([])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

export function LicensesCard({ control }) {
  const { t } = useTranslation('profile');
  return (
    <Card title={t('licenses.title')}>
      <Text variant="footnote" color="onSurfaceVariant">
        {t('licenses.hint')}
      </Text>
      <FormField control={control} name="licenses">
        {(inputProps) => <LicensesInput {...inputProps} />}
      </FormField>
    </Card>
  );
}
