import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLegalPages } from '../../hooks/useLegalPages';
import { Icon } from '../ui/Icon';
import { MenuRow } from '../ui/MenuRow';
import { SettingsSection } from './SettingsSection';

const LEGAL_PAGE_ICONS = { terms: 'reader-outline', privacy: 'shield-checkmark-outline' };

export function HelpSection() {
  const { t } = useTranslation('settings');
  const openLegalPage = useLegalPages();
  return (
    <SettingsSection title={t('sections.help')}>
      <MenuRow
        icon="information-circle-outline"
        label={t('about.title')}
        onPress={() => router.push('/settings/about')}
      />
      {Object.entries(LEGAL_PAGE_ICONS).map(([pageName, icon]) => (
        <MenuRow
          key={pageName}
          role="link"
          icon={icon}
          label={t(`legal.${pageName}`)}
          trailing={<Icon name="open-outline" size={18} />}
          onPress={() => openLegalPage(pageName)}
        />
      ))}
    </SettingsSection>
  );
}
