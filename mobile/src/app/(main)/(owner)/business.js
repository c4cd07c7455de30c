import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OwnBusinessCard } from '../../../components/business/OwnBusinessCard';
import { SettingsButton } from '../../../components/settings/SettingsButton';
import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { useOwnBusinesses } from '../../../hooks/useBusinesses';

export default function OwnBusinessesScreen() {
  const { t } = useTranslation('business');
  const businessesQuery = useOwnBusinesses();
  return (
    <Screen header={<Header title={t('title')} hasBackButton={false} actions={<SettingsButton />} />}>
      <PagedList
        query={businessesQuery}
        renderItem={(business) => <OwnBusinessCard business={business} />}
        ListFooterComponent={
          <Button
            variant="ghost"
            icon="add"
            label={t('addLocation')}
            onPress={() => router.push('/businesses/new')}
          />
        }
      />
    </Screen>
  );
}
