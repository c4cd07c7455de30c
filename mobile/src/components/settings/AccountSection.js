import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDataExport } from '../../hooks/useAccount';
import { useSession } from '../../hooks/useSession';
import { MenuRow } from '../ui/MenuRow';
import { DataExportRow } from './DataExportRow';
import { RoleSwitchRow } from './RoleSwitchRow';
import { SettingsSection } from './SettingsSection';

export function AccountSection() {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const dataExport = useDataExport();
  return (
    <SettingsSection title={t('sections.account')} description={user.email}>
      <RoleSwitchRow />
      <MenuRow
        icon="key-outline"
        label={t(user.hasPassword ? 'password.change' : 'password.create')}
        onPress={() => router.push('/settings/password')}
      />
      <MenuRow icon="ban-outline" label={t('blockedUsers')} onPress={() => router.push('/blocked-users')} />
      <DataExportRow dataExport={dataExport} />
    </SettingsSection>
  );
}
