import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useReportPhotoSources } from '../../hooks/useModeration';
import { radius, spacing } from '../../theme';
import { Row } from '../ui/Layout';

/** Shows each photo uncropped: one at full width, and several in two columns. */
export function ReportedPhotos({ report }) {
  const { t } = useTranslation('moderation');
  const { colors } = useTheme();
  const photoSources = useReportPhotoSources(report);
  const cellWidth = photoSources.length === 1 ? '100%' : '50%';
  return (
    <Row canWrap style={styles.grid}>
      {photoSources.map((source, index) => (
        <View key={source.uri} style={[styles.cell, { width: cellWidth }]}>
          <Image
            source={source}
            cachePolicy="none"
            contentFit="contain"
            accessible
            accessibilityLabel={t('detail.photo', { number: index + 1 })}
            style={[styles.photo, { backgroundColor: colors.surfaceVariant }]}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 0, margin: -spacing.xs },
  cell: { padding: spacing.xs },
  photo: { aspectRatio: 1, borderRadius: radius.md },
});
