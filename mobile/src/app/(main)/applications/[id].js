import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ApplicantDetail } from '../../../components/application/ApplicantDetail';
import { SentApplicationDetail } from '../../../components/application/SentApplicationDetail';
import { ReportMenuButton } from '../../../components/moderation/ReportMenuButton';
import { Header } from '../../../components/ui/Header';
import { QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { useApplication } from '../../../hooks/useApplications';
import { useSession } from '../../../hooks/useSession';

function ApplicationHeader({ application, isOwner }) {
  const { t } = useTranslation('applications');
  const { applicant, listing, ownerId, proId } = application;
  const counterpart = isOwner
    ? { id: proId, name: applicant?.displayName }
    : { id: ownerId, name: listing.business.name };
  return (
    <Header
      title={isOwner ? (counterpart.name ?? t('received.unavailableAccount')) : t('sent.detailTitle')}
      actions={
        counterpart.name && (
          <ReportMenuButton targetType="user" targetId={counterpart.id} userId={counterpart.id} />
        )
      }
    />
  );
}

export default function ApplicationScreen() {
  const { id } = useLocalSearchParams();
  const { user } = useSession();
  const query = useApplication(id);
  const isOwner = query.data?.ownerId === user.id;
  const Detail = isOwner ? ApplicantDetail : SentApplicationDetail;
  return (
    <Screen
      header={query.data ? <ApplicationHeader application={query.data} isOwner={isOwner} /> : <Header />}
    >
      <QueryView query={query}>{(application) => <Detail key={id} application={application} />}</QueryView>
    </Screen>
  );
}
