import { REPORT_REASONS } from '@chairwell/common/enums/moderationEnums.js';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function ReportBadges({ report }) {
  const { t } = useTranslation('moderation');
  const { formatAge } = useFormatters();
  const reasonCode = REPORT_REASONS.includes(report.reason) ? report.reason : 'other';
  return (
    <Row canWrap>
      <Badge tone={report.resolvedAt ? 'neutral' : 'error'} label={t(`reasons.${reasonCode}`)} />
      {report.resolvedAt && <Badge tone="success" label={t('resolved')} />}
      <Text variant="caption" color="onSurfaceVariant">
        {t(`targetTypes.${report.targetType}`)} · {formatAge(report.createdAt)}
      </Text>
    </Row>
  );
}
