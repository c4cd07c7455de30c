import { isApplicationActive } from '@chairwell/common/applicationStatus.js';
import { useTranslation } from 'react-i18next';
import { useApplicationViewReceipt } from '../../hooks/useApplications';
import { InterviewCard } from '../interview/InterviewCard';
import { ProposeTimesButton } from '../interview/ProposeTimesButton';
import { ProfileOverview } from '../profile/ProfileOverview';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import { ApplicantActionBar } from './ApplicantActionBar';
import { JobSummary } from './JobSummary';
import { PrivateNoteCard } from './PrivateNoteCard';
import { StatusTimeline } from './StatusTimeline';

export function ApplicantDetail({ application }) {
  const { t } = useTranslation('applications');
  const { applicant, interview, note, proId, resumeMediaId, status, statusEvents } = application;
  useApplicationViewReceipt(application);

  return (
    <>
      <ScrollContent>
        <Card>
          <JobSummary application={application} />
          {note !== '' && (
            <Field label={t('received.note')}>
              <Text selectable>{note}</Text>
            </Field>
          )}
          {status === 'interview' && !interview && <ProposeTimesButton application={application} />}
        </Card>
        {interview && <InterviewCard application={application} role="owner" />}
        {applicant && <ProfileOverview userId={proId} resumeMediaId={resumeMediaId} />}
        <PrivateNoteCard application={application} />
        <StatusTimeline statusEvents={statusEvents} />
      </ScrollContent>
      {(applicant || isApplicationActive(status)) && <ApplicantActionBar application={application} />}
    </>
  );
}
