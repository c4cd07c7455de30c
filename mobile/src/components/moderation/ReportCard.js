import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ReportBadges } from './ReportBadges';

export function ReportCard({ report }) {
  const { t } = useTranslation('moderation');
  const { authorName, texts } = report.content;
  return (
    <Card onPress={() => router.push(`/reports/${report.id}`)}>
      <ReportBadges report={report} />
      <Column gap="xxs">
        <Text variant="bodyStrong" numberOfLines={1}>
          {authorName ?? t('common:deletedAccount')}
        </Text>
        <Text color="onSurfaceVariant" numberOfLines={2}>
          {texts.join(' · ') || t('queue.photoOnly')}
        </Text>
      </Column>
    </Card>
  );
}
