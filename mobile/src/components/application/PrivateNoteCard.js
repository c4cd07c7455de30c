import { MAX_PRIVATE_NOTE_LENGTH } from '@chairwell/common/applicationLimits.js';
import { privateNoteSchema } from '@chairwell/common/schemas/applicationSchemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrivateNoteSave } from '../../hooks/useApplications';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { FormSheet } from '../form/FormSheet';
import { FormTextField } from '../form/FormTextField';
import { IconCaption } from '../listing/IconCaption';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

function PrivateNoteSheet({ application, onClose }) {
  const { t } = useTranslation('applications');
  const noteSave = usePrivateNoteSave(application.id);
  const form = useValidatedForm({
    schema: privateNoteSchema,
    defaultValues: { privateNote: application.privateNote },
    onSubmit: async (values) => {
      await noteSave.mutateAsync(values);
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('privateNote.title')}
      form={form}
      submitLabel={t('common:actions.save')}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="privateNote"
        label={t('privateNote.label')}
        hint={t('privateNote.hint')}
        characterLimit={MAX_PRIVATE_NOTE_LENGTH}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

export function PrivateNoteCard({ application }) {
  const { t } = useTranslation('applications');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasNote = application.privateNote !== '';
  return (
    <Card title={t('privateNote.title')}>
      {hasNote && <Text selectable>{application.privateNote}</Text>}
      <IconCaption icon="lock-closed-outline" text={t('privateNote.hint')} />
      <Button
        variant="outline"
        icon="create-outline"
        label={t(hasNote ? 'privateNote.edit' : 'privateNote.add')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PrivateNoteSheet application={application} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
