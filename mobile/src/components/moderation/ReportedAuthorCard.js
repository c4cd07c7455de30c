import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

export function ReportedAuthorCard({ report }) {
  const { t } = useTranslation('moderation');
  const { formatDate } = useFormatters();
  return (
    <Card title={t('detail.author')}>
      <Column gap="xxs">
        <Text variant="bodyStrong">
          {report.isUserDeleted ? t('common:deletedAccount') : report.content.authorName}
        </Text>
        <Text variant="footnote" color="onSurfaceVariant">
          {t('detail.reportCount', { count: report.authorReportCount })}
        </Text>
      </Column>
      {report.isUserSuspended && <Badge tone="error" label={t('detail.suspended')} />}
      {report.authorActions.length > 0 && (
        <Column gap="sm">
          <Divider />
          <Text variant="label">{t('detail.history')}</Text>
          {report.authorActions.map(({ id, action, createdAt }) => (
            <Text key={id} variant="footnote" color="onSurfaceVariant">
              {formatDate(createdAt)} · {t(`actions.${action}.result`)}
            </Text>
          ))}
        </Column>
      )}
    </Card>
  );
}
