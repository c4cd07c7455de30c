import { isApplicationActive } from '@chairwell/common/applicationStatus.js';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useInterviewTimeText } from '../../hooks/useInterviewTimeText';
import { IconCaption } from '../listing/IconCaption';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { MenuRow } from '../ui/MenuRow';
import { Text } from '../ui/Text';
import { CancelInterviewButton } from './CancelInterviewButton';
import { getInterviewState } from './interviewState';
import { InterviewTimePicker } from './InterviewTimePicker';
import { ProposeTimesButton } from './ProposeTimesButton';

function InterviewTimes({ application: { interview, listing } }) {
  const describeTime = useInterviewTimeText(listing.timeZone);
  const times = interview.startsAt ? [interview.startsAt] : interview.proposedTimes;
  const tone = interview.startsAt ? 'success' : 'neutral';
  return (
    <Column>
      {times.map((time) => (
        <MenuRow key={time} icon="calendar-outline" tone={tone} {...describeTime(time)} />
      ))}
    </Column>
  );
}

export function InterviewCard({ application, role }) {
  const { t } = useTranslation('interviews');
  const { interview, status } = application;
  const currentTime = useCurrentTime();
  const state = getInterviewState(interview, currentTime);
  return (
    <Card title={t(`${state}.title`)}>
      {state !== 'past' && <Text color="onSurfaceVariant">{t(`${state}.message`, { context: role })}</Text>}
      <Column gap="xs">
        {interview.location !== '' && <Text selectable>{interview.location}</Text>}
        <IconCaption icon="time-outline" text={t('minutes', { minutes: interview.durationMinutes })} />
      </Column>
      {role === 'pro' && state === 'proposed' ? (
        <InterviewTimePicker key={interview.id} application={application} />
      ) : (
        <InterviewTimes application={application} />
      )}
      {role === 'owner' && isApplicationActive(status) && <ProposeTimesButton application={application} />}
      {state !== 'past' && <CancelInterviewButton applicationId={application.id} />}
    </Card>
  );
}
