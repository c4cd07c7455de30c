import { DISTANCE_UNITS, LOCALES, THEMES } from '@chairwell/common/enums/userEnums.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../i18n/createI18n';
import { MenuRow } from '../ui/MenuRow';
import { PreferenceRow } from './PreferenceRow';
import { SettingsSection } from './SettingsSection';

export function PreferencesSection() {
  const { t } = useTranslation('settings');
  return (
    <SettingsSection title={t('sections.preferences')}>
      <PreferenceRow
        name="theme"
        icon="contrast-outline"
        values={THEMES}
        getValueLabel={(theme) => t(`themes.${theme}`)}
      />
      <PreferenceRow
        name="locale"
        icon="globe-outline"
        values={LOCALES}
        getValueLabel={(locale) => LANGUAGE_NAMES[locale]}
      />
      <PreferenceRow
        name="unit"
        icon="navigate-outline"
        values={DISTANCE_UNITS}
        getValueLabel={(unit) => t(`units.${unit}`)}
      />
      <MenuRow
        icon="notifications-outline"
        tone="accent"
        label={t('notifications.title')}
        onPress={() => router.push('/settings/notifications')}
      />
    </SettingsSection>
  );
}
