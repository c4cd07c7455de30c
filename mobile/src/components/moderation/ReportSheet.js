import { REPORT_REASONS } from '@chairwell/common/enums/moderationEnums.js';
import { MAX_REPORT_TEXT_LENGTH, reportSchema } from '@chairwell/common/schemas/reportSchemas.js';
import { useTranslation } from 'react-i18next';
import { useReportSubmission } from '../../hooks/useModeration';
import { useToast } from '../../hooks/useToast';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { FormChipGroup } from '../form/FormChipGroup';
import { FormSheet } from '../form/FormSheet';
import { FormTextField } from '../form/FormTextField';
import { Text } from '../ui/Text';

export function ReportSheet({ targetType, targetId, onClose }) {
  const { t } = useTranslation('moderation');
  const { showSuccess } = useToast();
  const reportSubmission = useReportSubmission();
  const form = useValidatedForm({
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
    <FormSheet
      title={t(`report.title.${targetType}`)}
      form={form}
      submitLabel={t('report.submit')}
      guardedFieldName="details"
      onClose={onClose}
    >
      <Text color="onSurfaceVariant">{t('report.explanation')}</Text>
      <FormChipGroup
        control={form.control}
        name="reason"
        label={t('report.reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
      />
      <FormTextField
        control={form.control}
        name="details"
        label={t('report.details')}
        characterLimit={MAX_REPORT_TEXT_LENGTH}
        multiline
      />
    </FormSheet>
  );
}
