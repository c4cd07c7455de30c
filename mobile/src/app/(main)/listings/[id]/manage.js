import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OwnListingView } from '../../../../components/posting/OwnListingView';
import { PostingOverview } from '../../../../components/posting/PostingOverview';
import { ShareButton } from '../../../../components/posting/ShareButton';
import { Header } from '../../../../components/ui/Header';
import { Screen } from '../../../../components/ui/Screen';
import { useListing } from '../../../../hooks/useListing';

export default function ManagePostingScreen() {
  const { t } = useTranslation('posting');
  const { id, action } = useLocalSearchParams();
  const listingQuery = useListing(id);
  const shareButton = listingQuery.data && <ShareButton listing={listingQuery.data} />;
  return (
    <Screen header={<Header title={t('manage.title')} actions={shareButton} />}>
      <OwnListingView query={listingQuery}>
        {(listing) => <PostingOverview key={action} listing={listing} initialActionName={action} />}
      </OwnListingView>
    </Screen>
  );
}
