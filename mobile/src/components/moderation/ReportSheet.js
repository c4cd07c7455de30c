import { REPORT_REASONS } from '@chairwell/common/enums/moderationEnums.js';
import { MAX_REPORT_TEXT_LENGTH, reportSchema } from '@chairwell/common/schemas/reportSchemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportSubmission } from '../../hooks/useModeration';
import { useToast } from '../../hooks/useToast';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { DiscardDialog } from '../form/DiscardDialog';
import { FormChipGroup } from '../form/FormChipGroup';
import { FormTextField } from '../form/FormTextField';
import { OnlineButton } from '../ui/OnlineButton';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function ReportSheet({ targetType, targetId, onClose }) {
  const { t } = useTranslation('moderation');
  const { showSuccess } = useToast();
  const reportSubmission = useReportSubmission();
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const { control, getValues, submitForm, isSubmitting } = useValidatedForm({
    schema: reportSchema,
    defaultValues: { reason: null, details: '' },
    buildInput: (values) => ({ ...values, targetType, targetId }),
    onSubmit: async (report) => {
      await reportSubmission.mutateAsync(report);
      onClose();
      showSuccess(t('report.sent'));
    },
  });

  return (
    <Sheet
      title={t(`report.title.${targetType}`)}
      onClose={() => (getValues('details') ? setIsDiscardDialogOpen(true) : onClose())}
      actions={<OnlineButton label={t('report.submit')} isPending={isSubmitting} onPress={submitForm} />}
    >
      <Text color="onSurfaceVariant">{t('report.explanation')}</Text>
      <FormChipGroup
        control={control}
        name="reason"
        label={t('report.reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="details"
        label={t('report.details')}
        characterLimit={MAX_REPORT_TEXT_LENGTH}
        multiline
      />
      {isDiscardDialogOpen && (
        <DiscardDialog onConfirm={onClose} onCancel={() => setIsDiscardDialogOpen(false)} />
      )}
    </Sheet>
  );
}
