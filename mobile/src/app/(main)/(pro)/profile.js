import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProfileOverview } from '../../../components/profile/ProfileOverview';
import { SettingsButton } from '../../../components/settings/SettingsButton';
import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { useSession } from '../../../hooks/useSession';

export default function OwnProfileScreen() {
  const { t } = useTranslation('profile');
  const { user } = useSession();
  return (
    <Screen
      header={<Header title={t('common:tabs.profile')} hasBackButton={false} actions={<SettingsButton />} />}
    >
      <ScrollContent>
        <ProfileOverview
          userId={user.id}
          actions={
            <Button
              variant="outline"
              icon="create-outline"
              label={t('edit.title')}
              onPress={() => router.push('/edit-profile')}
            />
          }
          onEditPortfolio={() => router.push('/edit-portfolio')}
        />
        <Notice icon="lock-closed-outline" message={t('overview.privacy')} />
      </ScrollContent>
    </Screen>
  );
}
