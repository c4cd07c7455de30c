import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProfileForm } from '../../components/profile/ProfileForm';
import { Header } from '../../components/ui/Header';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useOwnProfile } from '../../hooks/useProfile';
import { useToast } from '../../hooks/useToast';

export default function EditProfileScreen() {
  const { t } = useTranslation('profile');
  const { showSuccess } = useToast();
  const query = useOwnProfile();

  function handleSaved() {
    showSuccess(t('edit.saved'));
    router.dismissTo('/home');
  }

  return (
    <Screen header={<Header title={t('edit.title')} />}>
      <QueryView query={query}>
        {(profile) => (
          <ProfileForm profile={profile} submitLabel={t('common:actions.save')} onSaved={handleSaved} />
        )}
      </QueryView>
    </Screen>
  );
}
