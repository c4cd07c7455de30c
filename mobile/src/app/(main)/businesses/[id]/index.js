import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BusinessOverview } from '../../../../components/business/BusinessOverview';
import { ListingCard } from '../../../../components/listing/ListingCard';
import { ReportMenuButton } from '../../../../components/moderation/ReportMenuButton';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { Header } from '../../../../components/ui/Header';
import { PagedList } from '../../../../components/ui/PagedList';
import { QueryView } from '../../../../components/ui/QueryView';
import { Screen } from '../../../../components/ui/Screen';
import { useBusiness, useBusinessListings } from '../../../../hooks/useBusinesses';

export default function BusinessPageScreen() {
  const { t } = useTranslation('business');
  const { id } = useLocalSearchParams();
  const businessQuery = useBusiness(id);
  const listingsQuery = useBusinessListings(id);
  const ownerId = businessQuery.data?.ownerId;
  const reportButton = ownerId && <ReportMenuButton targetType="user" targetId={ownerId} userId={ownerId} />;
  return (
    <Screen header={<Header title={t('page.title')} actions={reportButton} />}>
      <QueryView query={businessQuery}>
        {(business) => (
          <PagedList
            query={listingsQuery}
            header={<BusinessOverview business={business} />}
            renderItem={(listing) => <ListingCard listing={listing} />}
            emptyState={
              <EmptyState
                icon="megaphone-outline"
                title={t('page.empty.title')}
                message={t('page.empty.message')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
