import { useTranslation } from 'react-i18next';
import { SetupExitButtons } from '../../components/auth/SetupExitButtons';
import { ProfileForm } from '../../components/profile/ProfileForm';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';

export default function ProfileSetupScreen() {
  const { t } = useTranslation('profile');
  return (
    <Screen header={<Header title={t('setup.title')} hasBackButton={false} />}>
      <ProfileForm
        submitLabel={t('setup.submit')}
        header={<Text color="onSurfaceVariant">{t('setup.message')}</Text>}
        footer={<SetupExitButtons />}
      />
    </Screen>
  );
}
