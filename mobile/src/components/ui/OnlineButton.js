import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

/** A Button for an action that needs the server. Offline, it is disabled and says why. */
export function OnlineButton({ disabled, style, ...buttonProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Column gap="xs" style={style}>
      <Button disabled={disabled || !isOnline} {...buttonProps} />
      {!isOnline && (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('offline.actionUnavailable')}
        </Text>
      )}
    </Column>
  );
}
