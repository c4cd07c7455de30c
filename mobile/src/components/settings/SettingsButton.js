import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';

export function SettingsButton() {
  const { t } = useTranslation('settings');
  return <IconButton icon="settings-outline" label={t('title')} onPress={() => router.push('/settings')} />;
}
