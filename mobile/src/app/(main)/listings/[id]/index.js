import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListingDetail } from '../../../../components/listing/ListingDetail';
import { ReportMenuButton } from '../../../../components/moderation/ReportMenuButton';
import { ShareButton } from '../../../../components/posting/ShareButton';
import { Header } from '../../../../components/ui/Header';
import { QueryView } from '../../../../components/ui/QueryView';
import { Screen } from '../../../../components/ui/Screen';
import { useListing } from '../../../../hooks/useListing';
import { useSession } from '../../../../hooks/useSession';
import { getListingPermissions } from '../../../../utils/listingPermissions';

export default function ListingScreen() {
  const { t } = useTranslation('trade');
  const { id } = useLocalSearchParams();
  const { user } = useSession();
  const query = useListing(id);
  const listing = query.data;
  const permissions = listing && getListingPermissions(listing, user);
  const actions = listing && (
    <>
      <ShareButton listing={listing} />
      {permissions.canReport && (
        <ReportMenuButton targetType="listing" targetId={id} userId={listing.ownerId} />
      )}
    </>
  );
  return (
    <Screen
      header={<Header title={listing && t(`kind.${listing.kind}`)} actions={actions} actionCount={2} />}
    >
      <QueryView query={query}>
        {() => <ListingDetail listing={listing} permissions={permissions} />}
      </QueryView>
    </Screen>
  );
}
