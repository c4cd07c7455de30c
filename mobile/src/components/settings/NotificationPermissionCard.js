import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** Renders nothing while the phone allows notifications. */
export function NotificationPermissionCard() {
  const { t } = useTranslation('settings');
  const { isMissing, requestPermission } = useNotificationPermission();
  if (!isMissing) {
    return null;
  }
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="notifications-off-outline" tone="warning" />
        <Column isFlexible>
          <Text variant="bodyStrong">{t('notifications.permissionMissing')}</Text>
        </Column>
      </Row>
      <Button label={t('notifications.requestPermission')} onPress={requestPermission} />
    </Card>
  );
}
