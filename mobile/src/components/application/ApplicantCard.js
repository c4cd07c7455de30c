import { PORTFOLIO_PREVIEW_COUNT } from '@chairwell/common/applicationLimits.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme';
import { InterviewNotice } from '../interview/InterviewNotice';
import { MediaImage } from '../media/MediaImage';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { ApplicantSummary } from './ApplicantSummary';
import { JobCaption } from './JobCaption';
import { StatusLine } from './StatusLine';

function PortfolioPreview({ mediaIds }) {
  const { t } = useTranslation('applications');
  return (
    <Row gap="xs" role="img" aria-label={t('received.portfolioPreview')}>
      {Array.from({ length: PORTFOLIO_PREVIEW_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          {mediaIds[index] && (
            <MediaImage mediaId={mediaIds[index]} size="thumbnail" style={styles.thumbnail} />
          )}
        </View>
      ))}
    </Row>
  );
}

export function ApplicantCard({ application, isJobShown }) {
  const { applicant, listing } = application;
  return (
    <Card onPress={() => router.push(`/applications/${application.id}`)}>
      <ApplicantSummary applicant={applicant} />
      {applicant?.portfolioMediaIds.length > 0 && <PortfolioPreview mediaIds={applicant.portfolioMediaIds} />}
      {isJobShown && <JobCaption listing={listing} />}
      <StatusLine application={application} />
      <InterviewNotice application={application} role="owner" />
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  thumbnail: { aspectRatio: 1, borderRadius: radius.sm },
});
