import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ApplicantList } from '../../../../components/application/ApplicantList';
import { Header } from '../../../../components/ui/Header';
import { Screen } from '../../../../components/ui/Screen';
import { useListing } from '../../../../hooks/useListing';

export default function JobApplicantsScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { data: listing } = useListing(id);
  return (
    <Screen header={<Header title={listing?.title ?? t('tabs.applicants')} />}>
      <ApplicantList listingId={id} onOpenPostings={() => router.dismissTo('/postings')} />
    </Screen>
  );
}
