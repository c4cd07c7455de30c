import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useReportPhotoSources } from '../../hooks/useModeration';
import { radius, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

export function ReportedContent({ report }) {
  const { t } = useTranslation('moderation');
  const { colors } = useTheme();
  const { formatDate, formatTime } = useFormatters();
  const photoSources = useReportPhotoSources(report);
  const { texts, sentAt, listingTitle } = report.content;
  return (
    <Card title={t('detail.content')}>
      {sentAt && (
        <Text variant="footnote" color="onSurfaceVariant">
          {t('detail.messageContext', {
            date: formatDate(sentAt),
            time: formatTime(sentAt),
            listingTitle: listingTitle ?? t('common:removedListing'),
          })}
        </Text>
      )}
      <Column gap="sm" style={[styles.quotation, { backgroundColor: colors.surfaceVariant }]}>
        {texts.map((text, index) => (
          <Text key={index} selectable>
            {text}
          </Text>
        ))}
        {photoSources.map((source, index) => (
          <Image
            key={source.uri}
            source={source}
            cachePolicy="none"
            contentFit="contain"
            accessible
            accessibilityLabel={t('detail.photo', { number: index + 1 })}
            style={styles.photo}
          />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  quotation: { padding: spacing.md, borderRadius: radius.md },
  photo: { width: '100%', aspectRatio: 1 },
});
