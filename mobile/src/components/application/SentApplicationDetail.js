import { useTranslation } from 'react-i18next';
import { InterviewCard } from '../interview/InterviewCard';
import { IconCaption } from '../listing/IconCaption';
import { Card } from '../ui/Card';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import { JobEndedNotice } from './JobEndedNotice';
import { JobSummary } from './JobSummary';
import { SentApplicationActions } from './SentApplicationActions';
import { StatusTimeline } from './StatusTimeline';

export function SentApplicationDetail({ application }) {
  const { t } = useTranslation('applications');
  const { interview, note, resumeMediaId, status, statusEvents } = application;
  return (
    <ScrollContent>
      <Card>
        <JobSummary application={application} />
        <Text color="onSurfaceVariant">{t(`statusExplanation.${status}`)}</Text>
        <JobEndedNotice application={application} />
        <SentApplicationActions application={application} />
      </Card>
      {interview && <InterviewCard application={application} role="pro" />}
      <StatusTimeline statusEvents={statusEvents} />
      {Boolean(note || resumeMediaId) && (
        <Card title={t('sent.content')}>
          {note !== '' && <Text selectable>{note}</Text>}
          {resumeMediaId && <IconCaption icon="document-attach-outline" text={t('sent.resumeAttached')} />}
        </Card>
      )}
    </ScrollContent>
  );
}
