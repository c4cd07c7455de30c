import { NOTIFICATION_CATEGORIES } from '@chairwell/common/notificationTypes.js';
import { useTranslation } from 'react-i18next';
import { NotificationCategorySection } from '../../../components/settings/NotificationCategorySection';
import { NotificationPermissionCard } from '../../../components/settings/NotificationPermissionCard';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { useSession } from '../../../hooks/useSession';

export default function NotificationSettingsScreen() {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const unusedCategory = user.role === 'pro' ? 'listings' : 'alerts';
  return (
    <Screen header={<Header title={t('notifications.title')} />}>
      <ScrollContent>
        <NotificationPermissionCard />
        {NOTIFICATION_CATEGORIES.filter((category) => category !== unusedCategory).map((category) => (
          <NotificationCategorySection key={category} category={category} />
        ))}
        <Notice message={t('notifications.explanation')} />
      </ScrollContent>
    </Screen>
  );
}
