import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useReinstatement } from '../../hooks/useModeration';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ModerationActionButton } from './ModerationActionButton';

export function SuspendedUserCard({ user }) {
  const { t } = useTranslation('moderation');
  const { formatDate } = useFormatters();
  const reinstatement = useReinstatement(user.id);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="person-remove-outline" tone="error" isRound />
        <Column isFlexible>
          <Text variant="bodyStrong">{user.name ?? t('common:deletedAccount')}</Text>
          <Text variant="footnote" color="onSurfaceVariant">
            {t('suspensions.since', { date: formatDate(user.suspendedAt) })}
          </Text>
        </Column>
      </Row>
      <ModerationActionButton action="reinstate_user" mutation={reinstatement} />
    </Card>
  );
}
