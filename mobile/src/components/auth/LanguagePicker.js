import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../hooks/useSettings';
import { LANGUAGE_NAMES } from '../../i18n/createI18n';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { OptionSheet } from '../ui/OptionSheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export function LanguagePicker() {
  const { t } = useTranslation('auth');
  const { settingsStore } = useServices();
  const { locale } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('welcome.currentLanguage', { language: LANGUAGE_NAMES[locale] })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="globe-outline" size={18} color="onNavyVariant" />
        <Text variant="label" color="onNavyVariant">
          {LANGUAGE_NAMES[locale]}
        </Text>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('welcome.language')}
          options={LANGUAGE_OPTIONS}
          value={locale}
          onChange={(selectedLocale) => settingsStore.setState({ locale: selectedLocale })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.xs,
  },
});
