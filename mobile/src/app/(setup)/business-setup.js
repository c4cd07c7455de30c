import { useTranslation } from 'react-i18next';
import { SetupExitButtons } from '../../components/auth/SetupExitButtons';
import { BusinessForm } from '../../components/business/BusinessForm';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';

export default function BusinessSetupScreen() {
  const { t } = useTranslation('business');
  return (
    <Screen header={<Header title={t('setup.title')} hasBackButton={false} />}>
      <BusinessForm
        header={<Text color="onSurfaceVariant">{t('setup.message')}</Text>}
        footer={<SetupExitButtons />}
      />
    </Screen>
  );
}
