import { useTranslation } from 'react-i18next';
import { BusinessForm } from '../../../components/business/BusinessForm';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { navigateBack } from '../../../utils/navigation';

export default function NewBusinessScreen() {
  const { t } = useTranslation('business');
  return (
    <Screen header={<Header title={t('addLocation')} />}>
      <BusinessForm onSaved={navigateBack} />
    </Screen>
  );
}
