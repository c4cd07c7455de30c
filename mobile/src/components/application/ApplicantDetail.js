import { isApplicationActive } from '@chairwell/common/applicationStatus.js';
import { useTranslation } from 'react-i18next';
import { useApplicationViewReceipt } from '../../hooks/useApplications';
import { InterviewCard } from '../interview/InterviewCard';
import { InterviewNotice } from '../interview/InterviewNotice';
import { ProposeTimesButton } from '../interview/ProposeTimesButton';
import { ProfileOverview } from '../profile/ProfileOverview';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import { ApplicantActionBar } from './ApplicantActionBar';
import { JobCaption } from './JobCaption';
import { PrivateNoteCard } from './PrivateNoteCard';
import { StatusLine } from './StatusLine';
import { StatusTimeline } from './StatusTimeline';

export function ApplicantDetail({ application }) {
  const { t } = useTranslation('applications');
  const { applicant, interview, listing, note, proId, resumeMediaId, status, statusEvents } = application;
  useApplicationViewReceipt(application);

  return (
    <>
      <ScrollContent>
        <Card>
          <StatusLine application={application} />
          <JobCaption listing={listing} />
          {note !== '' && (
            <Field label={t('received.note')}>
              <Text selectable>{note}</Text>
            </Field>
          )}
          <InterviewNotice application={application} role="owner" />
          {applicant && status === 'interview' && !interview && (
            <ProposeTimesButton application={application} />
          )}
        </Card>
        {applicant && <ProfileOverview userId={proId} resumeMediaId={resumeMediaId} />}
        {interview && <InterviewCard application={application} role="owner" />}
        <PrivateNoteCard application={application} />
        <StatusTimeline statusEvents={statusEvents} />
      </ScrollContent>
      {(applicant || isApplicationActive(status)) && <ApplicantActionBar application={application} />}
    </>
  );
}
