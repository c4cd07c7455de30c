import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SettingsSection } from '../../../components/settings/SettingsSection';
import { SupportContactCard } from '../../../components/settings/SupportContactCard';
import { Header } from '../../../components/ui/Header';
import { Column } from '../../../components/ui/Layout';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Text } from '../../../components/ui/Text';
import { radius, spacing } from '../../../theme';

const APP_ICON = require('../../../../assets/icon.png');
const CREDIT_ICONS = { places: 'location-outline', map: 'map-outline', design: 'color-palette-outline' };

export default function AboutScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<Header title={t('about.title')} />}>
      <ScrollContent>
        <Column gap="xs" style={styles.identity}>
          <Image source={APP_ICON} accessibilityLabel={t('common:appName')} style={styles.appIcon} />
          <Text variant="display">{t('common:appName')}</Text>
          <Text color="onSurfaceVariant" align="center">
            {t('about.summary')}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </Column>
        <SupportContactCard />
        <SettingsSection title={t('about.credits')}>
          {Object.entries(CREDIT_ICONS).map(([credit, icon]) => (
            <MenuRow
              key={credit}
              icon={icon}
              label={t(`about.${credit}.title`)}
              description={t(`about.${credit}.sources`)}
            />
          ))}
        </SettingsSection>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.sm },
  appIcon: { width: 80, height: 80, borderRadius: radius.lg },
});
