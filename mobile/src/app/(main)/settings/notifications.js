import { isChannelEnabled, NOTIFICATION_CATEGORIES } from '@chairwell/common/notificationTypes.js';
import { useTranslation } from 'react-i18next';
import { SettingsSection } from '../../../components/settings/SettingsSection';
import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useServices } from '../../../context/ServicesContext';
import { usePreferenceChange } from '../../../hooks/useAccount';
import { useSession } from '../../../hooks/useSession';

const CHANNEL_ICONS = { device: 'phone-portrait-outline', email: 'mail-outline' };

function CategorySection({ category }) {
  const { t } = useTranslation('settings');
  const { notificationService } = useServices();
  const { notificationSettings } = useSession().user;
  const changePreferences = usePreferenceChange();
  const title = t(`notifications.${category}.title`);
  const channels = {
    device: isChannelEnabled(notificationSettings, category, 'device'),
    email: isChannelEnabled(notificationSettings, category, 'email'),
  };

  function handleChange(channel, isEnabled) {
    changePreferences({ notificationSettings: { [category]: { ...channels, [channel]: isEnabled } } });
    if (channel === 'device' && isEnabled) {
      notificationService.requestPermission();
    }
  }

  return (
    <SettingsSection title={title} description={t(`notifications.${category}.description`)}>
      {Object.entries(CHANNEL_ICONS).map(([channel, icon]) => (
        <SwitchRow
          key={channel}
          icon={icon}
          label={t(`notifications.channels.${channel}`)}
          switchLabel={`${title}, ${t(`notifications.channels.${channel}`)}`}
          value={channels[channel]}
          onChange={(isEnabled) => handleChange(channel, isEnabled)}
        />
      ))}
    </SettingsSection>
  );
}

export default function NotificationSettingsScreen() {
  const { t } = useTranslation('settings');
  const { adapters } = useServices();
  const { user } = useSession();
  const unusedCategory = user.role === 'pro' ? 'listings' : 'alerts';
  return (
    <Screen header={<Header title={t('notifications.title')} />}>
      <ScrollContent>
        {NOTIFICATION_CATEGORIES.filter((category) => category !== unusedCategory).map((category) => (
          <CategorySection key={category} category={category} />
        ))}
        <Notice message={t('notifications.explanation')} />
        <Button
          variant="outline"
          label={t('notifications.openPhoneSettings')}
          onPress={adapters.system.openSettings}
        />
      </ScrollContent>
    </Screen>
  );
}
