import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSection } from '../../../components/settings/AccountSection';
import { HelpSection } from '../../../components/settings/HelpSection';
import { PreferencesSection } from '../../../components/settings/PreferencesSection';
import { SettingsSection } from '../../../components/settings/SettingsSection';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { Header } from '../../../components/ui/Header';
import { MenuCard } from '../../../components/ui/MenuCard';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { useSignOut } from '../../../hooks/useAuth';
import { useSession } from '../../../hooks/useSession';

export default function SettingsMenuScreen() {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const signOut = useSignOut();
  const [isSignOutDialogOpen, setIsSignOutDialogOpen] = useState(false);

  return (
    <Screen header={<Header title={t('title')} />}>
      <ScrollContent>
        {user.isModerator && (
          <SettingsSection title={t('sections.moderation')}>
            <MenuRow
              icon="flag-outline"
              tone="info"
              label={t('moderation:queue.title')}
              onPress={() => router.push('/reports')}
            />
            <MenuRow
              icon="person-remove-outline"
              tone="info"
              label={t('moderation:suspensions.title')}
              onPress={() => router.push('/suspended-users')}
            />
          </SettingsSection>
        )}
        <PreferencesSection />
        <AccountSection />
        <HelpSection />
        <MenuCard>
          <MenuRow
            icon="log-out-outline"
            label={t('auth:signOut')}
            onPress={() => setIsSignOutDialogOpen(true)}
          />
          <MenuRow
            icon="trash-outline"
            tone="error"
            label={t('deletion.title')}
            onPress={() => router.push('/settings/delete-account')}
          />
        </MenuCard>
      </ScrollContent>
      {isSignOutDialogOpen && (
        <ConfirmDialog
          title={t('signOut.title')}
          message={t('signOut.message')}
          confirmLabel={t('auth:signOut')}
          onConfirm={signOut}
          onCancel={() => setIsSignOutDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
