import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ReportMenuButton } from '../../../components/moderation/ReportMenuButton';
import { ProfileOverview } from '../../../components/profile/ProfileOverview';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';

export default function ProfessionalProfileScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams();
  const reportButton = <ReportMenuButton targetType="user" targetId={userId} userId={userId} />;
  return (
    <Screen header={<Header title={t('tabs.profile')} actions={reportButton} />}>
      <ScrollContent>
        <ProfileOverview userId={userId} />
      </ScrollContent>
    </Screen>
  );
}
