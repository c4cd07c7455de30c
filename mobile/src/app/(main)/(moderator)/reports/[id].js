import { REPORT_REASONS } from '@chairwell/common/enums/moderationEnums.js';
import { listAllowedActions } from '@chairwell/common/reportActions.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ModerationActionButton } from '../../../../components/moderation/ModerationActionButton';
import { ReportBadges } from '../../../../components/moderation/ReportBadges';
import { ReportedAuthorCard } from '../../../../components/moderation/ReportedAuthorCard';
import { ReportedContent } from '../../../../components/moderation/ReportedContent';
import { Card } from '../../../../components/ui/Card';
import { Header } from '../../../../components/ui/Header';
import { Column } from '../../../../components/ui/Layout';
import { QueryView } from '../../../../components/ui/QueryView';
import { Screen } from '../../../../components/ui/Screen';
import { ScrollContent } from '../../../../components/ui/ScrollContent';
import { Text } from '../../../../components/ui/Text';
import { useReport, useReportAction } from '../../../../hooks/useModeration';

export default function ReportReviewScreen() {
  const { t } = useTranslation('moderation');
  const { id } = useLocalSearchParams();
  const reportQuery = useReport(id);
  const actionMutation = useReportAction(id);
  return (
    <Screen header={<Header title={t('detail.title')} />}>
      <QueryView query={reportQuery}>
        {(report) => (
          <ScrollContent>
            <Card>
              <ReportBadges report={report} />
              {!REPORT_REASONS.includes(report.reason) && <Text>{report.reason}</Text>}
              {report.details !== '' && <Text>{report.details}</Text>}
            </Card>
            <ReportedContent report={report} />
            {report.authorId && <ReportedAuthorCard report={report} />}
            <Column gap="sm">
              {listAllowedActions(report).map((action) => (
                <ModerationActionButton key={action} action={action} mutation={actionMutation} />
              ))}
            </Column>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
