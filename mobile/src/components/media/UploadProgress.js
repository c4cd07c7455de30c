import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius } from '../../theme';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

/** `progress` is a fraction from 0 to 1. */
export function UploadProgress({ fileName, progress, isQueued }) {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <Column
      gap="xs"
      accessible
      role="progressbar"
      aria-label={fileName}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={[styles.bar, { backgroundColor: colors.divider }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
      <Text variant="caption" color="onSurfaceVariant">
        {isQueued ? t('upload.queued') : t('upload.progress', { percent })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radius.full },
});
