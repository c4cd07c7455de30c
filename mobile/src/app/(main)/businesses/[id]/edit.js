import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BusinessForm } from '../../../../components/business/BusinessForm';
import { Header } from '../../../../components/ui/Header';
import { QueryView } from '../../../../components/ui/QueryView';
import { Screen } from '../../../../components/ui/Screen';
import { useBusiness } from '../../../../hooks/useBusinesses';
import { navigateBack } from '../../../../utils/navigation';

export default function EditBusinessScreen() {
  const { t } = useTranslation('business');
  const { id } = useLocalSearchParams();
  const businessQuery = useBusiness(id);
  return (
    <Screen header={<Header title={t('edit')} />}>
      <QueryView query={businessQuery}>
        {(business) => <BusinessForm business={business} onSaved={navigateBack} />}
      </QueryView>
    </Screen>
  );
}
