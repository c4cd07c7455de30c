import { isFuture } from 'date-fns/isFuture';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInterviewTimeSelection } from '../../hooks/useInterviews';
import { useInterviewTimeText } from '../../hooks/useInterviewTimeText';
import { useToast } from '../../hooks/useToast';
import { OnlineButton } from '../ui/OnlineButton';
import { RadioList } from '../ui/RadioList';

export function InterviewTimePicker({ application: { id, interview, listing } }) {
  const { t } = useTranslation('interviews');
  const { showError, showSuccess } = useToast();
  const describeTime = useInterviewTimeText(listing.timeZone);
  const timeSelection = useInterviewTimeSelection(id);
  const [selectedTime, setSelectedTime] = useState(null);
  const options = interview.proposedTimes
    .filter(isFuture)
    .map((time) => ({ value: time, ...describeTime(time) }));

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
