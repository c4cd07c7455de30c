import {
  DEFAULT_INTERVIEW_MINUTES,
  INTERVIEW_DURATIONS_MINUTES,
} from '@chairwell/common/applicationLimits.js';
import { interviewProposalSchema } from '@chairwell/common/schemas/applicationSchemas.js';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useInterviewProposal } from '../../hooks/useInterviews';
import { useToast } from '../../hooks/useToast';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { FormChipGroup } from '../form/FormChipGroup';
import { FormField } from '../form/FormField';
import { FormSheet } from '../form/FormSheet';
import { FormTextField } from '../form/FormTextField';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { getInterviewState } from './interviewState';
import { convertToTimestamp, suggestTimeSlot } from './timeSlots';
import { TimeSlotsInput } from './TimeSlotsInput';

export function ProposalSheet({ application: { id, interview, listing }, onClose }) {
  const { t } = useTranslation('interviews');
  const { showSuccess } = useToast();
  const currentTime = useCurrentTime();
  const proposal = useInterviewProposal(id);
  const form = useValidatedForm({
    schema: interviewProposalSchema,
    defaultValues: {
      proposedTimes: [suggestTimeSlot()],
      durationMinutes: interview?.durationMinutes ?? DEFAULT_INTERVIEW_MINUTES,
      location: interview?.location ?? listing.business.addressLabel,
    },
    buildInput: (values) => ({ ...values, proposedTimes: values.proposedTimes.map(convertToTimestamp) }),
    onSubmit: async (values) => {
      await proposal.mutateAsync(values);
      onClose();
      showSuccess(t('propose.success'));
    },
  });

  return (
    <FormSheet title={t('propose.title')} form={form} submitLabel={t('propose.submit')} onClose={onClose}>
      <Text color="onSurfaceVariant">{t('propose.explanation')}</Text>
      {interview && getInterviewState(interview, currentTime) === 'scheduled' && (
        <Notice tone="warning" message={t('propose.replacementWarning')} />
      )}
      <FormField control={form.control} name="proposedTimes">
        {(inputProps) => <TimeSlotsInput {...inputProps} />}
      </FormField>
      <FormChipGroup
        control={form.control}
        name="durationMinutes"
        label={t('propose.duration')}
        options={INTERVIEW_DURATIONS_MINUTES.map((minutes) => ({
          value: minutes,
          label: t('minutes', { minutes }),
        }))}
      />
      <FormTextField
        control={form.control}
        name="location"
        label={t('propose.location')}
        hint={t('propose.locationHint')}
        icon="location-outline"
        returnKeyType="done"
      />
    </FormSheet>
  );
}
