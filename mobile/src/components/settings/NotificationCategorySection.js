import { isChannelEnabled } from '@chairwell/common/notificationTypes.js';
import { useTranslation } from 'react-i18next';
import { usePreferenceChange } from '../../hooks/useAccount';
import { useSession } from '../../hooks/useSession';
import { SwitchRow } from '../ui/SwitchRow';
import { SettingsSection } from './SettingsSection';

const CHANNEL_ICONS = { device: 'phone-portrait-outline', email: 'mail-outline' };

export function NotificationCategorySection({ category }) {
  const { t } = useTranslation('settings');
  const { notificationSettings } = useSession().user;
  const changePreferences = usePreferenceChange();
  const title = t(`notifications.${category}.title`);
  const channels = {
    device: isChannelEnabled(notificationSettings, category, 'device'),
    email: isChannelEnabled(notificationSettings, category, 'email'),
  };

  function handleChange(channel, isEnabled) {
    changePreferences({ notificationSettings: { [category]: { ...channels, [channel]: isEnabled } } });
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
