import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OwnListingView } from '../../../../components/posting/OwnListingView';
import { PostingEditor } from '../../../../components/postingEditor/PostingEditor';
import { Header } from '../../../../components/ui/Header';
import { Screen } from '../../../../components/ui/Screen';
import { useListing } from '../../../../hooks/useListing';
import { navigateBack } from '../../../../utils/navigation';

export default function EditPostingScreen() {
  const { t } = useTranslation('posting');
  const { id } = useLocalSearchParams();
  const listingQuery = useListing(id);
  return (
    <Screen header={<Header title={t('manage.edit')} />}>
      <OwnListingView query={listingQuery}>
        {(listing) => <PostingEditor listing={listing} onSaved={navigateBack} />}
      </OwnListingView>
    </Screen>
  );
}
