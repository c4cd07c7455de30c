import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { MenuRow } from '../ui/MenuRow';
import { RoleSwitchDialog } from './RoleSwitchDialog';

export function RoleSwitchRow() {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const isOnline = useIsOnline();
  const [requestedRole, setRequestedRole] = useState(null);
  const description = t('role.current', { role: t(`common:roles.${user.role}`) });
  return (
    <>
      <MenuRow
        icon="swap-horizontal-outline"
        label={t('role.title')}
        description={isOnline ? description : t('common:offline.actionUnavailable')}
        disabled={!isOnline}
        onPress={() => setRequestedRole(user.role === 'pro' ? 'owner' : 'pro')}
      />
      {requestedRole && <RoleSwitchDialog role={requestedRole} onClose={() => setRequestedRole(null)} />}
    </>
  );
}
