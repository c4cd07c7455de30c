import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useInterviewTimeText } from '../../hooks/useInterviewTimeText';
import { Notice } from '../ui/Notice';
import { getInterviewState } from './interviewState';

/** Summarizes an interview that has not taken place. */
export function InterviewNotice({ application: { interview, listing }, role }) {
  const { t } = useTranslation('interviews');
  const describeTime = useInterviewTimeText(listing.timeZone);
  const currentTime = useCurrentTime();
  const state = interview && getInterviewState(interview, currentTime);

  if (state === 'scheduled') {
    const message = t('notice.scheduled', { time: describeTime(interview.startsAt).label });
    return <Notice icon="calendar-outline" tone="success" message={message} />;
  }
  if (state === 'proposed') {
    return <Notice icon="calendar-outline" tone="accent" message={t(`notice.proposed.${role}`)} />;
  }
  if (state === 'expired') {
    return <Notice icon="calendar-outline" tone="warning" message={t('notice.expired')} />;
  }
  return null;
}
