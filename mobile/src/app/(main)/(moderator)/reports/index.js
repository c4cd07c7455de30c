import { REPORT_STATUSES } from '@chairwell/common/enums/moderationEnums.js';
import { REPORT_RETENTION_DAYS } from '@chairwell/common/reportActions.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportCard } from '../../../../components/moderation/ReportCard';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { Header } from '../../../../components/ui/Header';
import { PagedList } from '../../../../components/ui/PagedList';
import { Screen } from '../../../../components/ui/Screen';
import { SegmentedControl } from '../../../../components/ui/SegmentedControl';
import { useReportQueue } from '../../../../hooks/useModeration';

export default function ReportQueueScreen() {
  const { t } = useTranslation('moderation');
  const [status, setStatus] = useState('open');
  const reportsQuery = useReportQueue(status);
  return (
    <Screen header={<Header title={t('queue.title')} />}>
      <PagedList
        query={reportsQuery}
        header={
          <SegmentedControl
            label={t('queue.statusFilter')}
            options={REPORT_STATUSES.map((value) => ({ value, label: t(`queue.${value}.label`) }))}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={(report) => <ReportCard report={report} />}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t(`queue.${status}.emptyTitle`)}
            message={t(`queue.${status}.emptyMessage`, { dayCount: REPORT_RETENTION_DAYS })}
          />
        }
      />
    </Screen>
  );
}
