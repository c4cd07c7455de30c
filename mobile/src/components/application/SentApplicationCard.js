import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { InterviewNotice } from '../interview/InterviewNotice';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { JobEndedNotice } from './JobEndedNotice';
import { JobSummary } from './JobSummary';
import { SentApplicationActions } from './SentApplicationActions';

export function SentApplicationCard({ application }) {
  return (
    <Card>
      <Touchable onPress={() => router.push(`/applications/${application.id}`)} style={styles.summary}>
        <JobSummary application={application} />
        <InterviewNotice application={application} role="pro" />
        <JobEndedNotice application={application} />
      </Touchable>
      <SentApplicationActions application={application} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
