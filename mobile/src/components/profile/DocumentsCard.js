import { useTranslation } from 'react-i18next';
import { useOwnMedia } from '../../hooks/useMedia';
import { FormField } from '../form/FormField';
import { ResumeUpload } from '../media/ResumeUpload';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { EditableDocumentRow } from './EditableDocumentRow';
import { UploadsField } from './UploadsField';

export function DocumentsCard({ control }) {
  const { t } = useTranslation('profile');
  const resume = useOwnMedia('resume').data?.[0];
  const certificationsQuery = useOwnMedia('certification');
  return (
    <Card title={t('documents.title')}>
      <Text variant="footnote" color="onSurfaceVariant">
        {t('documents.hint')}
      </Text>
      {resume && <EditableDocumentRow key={resume.id} document={resume} />}
      <FormField control={control} name="resumeUploads">
        {({ value: [upload], onChange }) => (
          <ResumeUpload
            upload={upload}
            hasResume={Boolean(resume)}
            onPick={(newUpload) => onChange([newUpload])}
            onUploaded={() => onChange([])}
            onRemove={() => onChange([])}
          />
        )}
      </FormField>
      {certificationsQuery.data?.map((certification) => (
        <EditableDocumentRow key={certification.id} document={certification} />
      ))}
      <UploadsField
        control={control}
        kind="certification"
        query={certificationsQuery}
        addLabel={t('documents.addCertification')}
      />
    </Card>
  );
}
