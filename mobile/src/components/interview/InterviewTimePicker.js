import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useInterviewTimeSelection } from '../../hooks/useInterviews';
import { useInterviewTimeText } from '../../hooks/useInterviewTimeText';
import { useToast } from '../../hooks/useToast';
import { OnlineButton } from '../ui/OnlineButton';
import { RadioList } from '../ui/RadioList';
import { listSelectableTimes } from './interviewState';

export function InterviewTimePicker({ application: { id, interview, listing } }) {
  const { t } = useTranslation('interviews');
  const { showError, showSuccess } = useToast();
  const describeTime = useInterviewTimeText(listing.timeZone);
  const currentTime = useCurrentTime();
  const timeSelection = useInterviewTimeSelection(id);
  const [selectedTime, setSelectedTime] = useState(null);
  const options = listSelectableTimes(interview, currentTime).map((time) => ({
    value: time,
    ...describeTime(time),
  }));

  function handleConfirm() {
    timeSelection.mutateAsync(selectedTime).then(() => showSuccess(t('select.success')), showError);
  }

  return (
    <>
      <RadioList
        label={t('proposed.title')}
        options={options}
        value={selectedTime}
        onChange={setSelectedTime}
      />
      <OnlineButton
        label={t('select.confirm')}
        disabled={selectedTime === null}
        isPending={timeSelection.isPending}
        onPress={handleConfirm}
      />
    </>
  );
}
