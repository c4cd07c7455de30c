import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ApplicantList } from '../../../components/application/ApplicantList';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';

export default function AllApplicantsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('tabs.applicants')} hasBackButton={false} />}>
      <ApplicantList onOpenPostings={() => router.navigate('/postings')} />
    </Screen>
  );
}
