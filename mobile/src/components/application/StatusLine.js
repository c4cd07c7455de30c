import { getParticipantRole } from '@chairwell/common/applicationStatus.js';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { STATUS_APPEARANCE } from './statusAppearance';

/** The application's status and date. To its owner, a submitted application reads "New". */
export function StatusLine({ application }) {
  const { t } = useTranslation('applications');
  const { user } = useSession();
  const { formatDate } = useFormatters();
  const { status, createdAt } = application;
  const label = t(`status.${status}`, { context: getParticipantRole(application, user.id) });
  return (
    <Row canWrap>
      <Badge label={label} tone={STATUS_APPEARANCE[status].tone} />
      <Text variant="caption" color="onSurfaceVariant">
        {t('appliedOn', { date: formatDate(createdAt) })}
      </Text>
    </Row>
  );
}
