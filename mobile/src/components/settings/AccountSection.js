import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDataExport } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { MenuRow } from '../ui/MenuRow';
import { RoleSwitchDialog } from './RoleSwitchDialog';
import { SettingsSection } from './SettingsSection';

export function AccountSection() {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const dataExport = useDataExport();
  const [requestedRole, setRequestedRole] = useState(null);
  const otherRole = user.role === 'pro' ? 'owner' : 'pro';
  const offlineHint = isOnline ? null : t('common:offline.actionUnavailable');

  return (
    <>
      <SettingsSection title={t('sections.account')} description={user.email}>
        <MenuRow
          icon="swap-horizontal-outline"
          label={t('role.title')}
          description={offlineHint ?? t('role.current', { role: t(`common:roles.${user.role}`) })}
          disabled={!isOnline}
          onPress={() => setRequestedRole(otherRole)}
        />
        <MenuRow
          icon="key-outline"
          label={t(user.hasPassword ? 'password.change' : 'password.create')}
          onPress={() => router.push('/settings/password')}
        />
        <MenuRow icon="ban-outline" label={t('blockedUsers')} onPress={() => router.push('/blocked-users')} />
        <MenuRow
          icon="download-outline"
          label={t('dataExport.title')}
          description={dataExport.isPending ? t('dataExport.pending') : offlineHint}
          disabled={!isOnline || dataExport.isPending}
          onPress={() => dataExport.mutate(undefined, { onError: showError })}
        />
      </SettingsSection>
      {requestedRole && <RoleSwitchDialog role={requestedRole} onClose={() => setRequestedRole(null)} />}
    </>
  );
}
