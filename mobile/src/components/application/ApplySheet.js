import { MAX_APPLICATION_NOTE_LENGTH } from '@chairwell/common/limits.js';
import { getApplicationSchema } from '@chairwell/common/schemas/applicationSchemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useApplicationSubmission } from '../../hooks/useApplications';
import { useOwnProfile } from '../../hooks/useProfile';
import { useToast } from '../../hooks/useToast';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { FormField } from '../form/FormField';
import { FormSheet } from '../form/FormSheet';
import { FormTextField } from '../form/FormTextField';
import { ResumeAttachment } from '../media/ResumeAttachment';
import { Text } from '../ui/Text';
import { ApplicantSummary } from './ApplicantSummary';

export function ApplySheet({ listing, onClose }) {
  const { t } = useTranslation('applications');
  const { notificationService } = useServices();
  const { showSuccess } = useToast();
  const { data: profile } = useOwnProfile();
  const submission = useApplicationSubmission(listing.id);
  const [isResumeAttached, setIsResumeAttached] = useState(true);
  const form = useValidatedForm({
    schema: getApplicationSchema(listing),
    defaultValues: { resumeMediaId: null, note: '' },
    onSubmit: async (values) => {
      await submission.mutateAsync(values);
      onClose();
      showSuccess(t('apply.success'));
      notificationService.requestPermission();
    },
  });

  return (
    <FormSheet
      title={t('apply.title', { businessName: listing.business.name })}
      form={form}
      submitLabel={t('apply.submit')}
      guardedFieldName="note"
      onClose={onClose}
    >
      {profile && <ApplicantSummary applicant={profile} />}
      <Text variant="footnote" color="onSurfaceVariant">
        {t('apply.privacy')}
      </Text>
      <FormField control={form.control} name="resumeMediaId">
        {(inputProps) => (
          <ResumeAttachment
            isRequired={listing.resumeRequired}
            isAttached={isResumeAttached}
            onAttachedChange={setIsResumeAttached}
            {...inputProps}
          />
        )}
      </FormField>
      <FormTextField
        control={form.control}
        name="note"
        label={t('apply.note')}
        placeholder={t('apply.notePlaceholder')}
        characterLimit={MAX_APPLICATION_NOTE_LENGTH}
        multiline
      />
    </FormSheet>
  );
}
