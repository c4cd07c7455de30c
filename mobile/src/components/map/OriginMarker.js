import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, shadows } from '../../theme';

export function OriginMarker() {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('origin')}
      style={[styles.dot, { backgroundColor: colors.info, borderColor: colors.surface }]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 18, height: 18, borderRadius: radius.full, borderWidth: 3, boxShadow: shadows.lg },
});
