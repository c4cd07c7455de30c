import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { radius, spacing } from '../../theme';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ReportedPhotos } from './ReportedPhotos';

export function ReportedContent({ report }) {
  const { t } = useTranslation('moderation');
  const { colors } = useTheme();
  const { formatDate, formatTime } = useFormatters();
  const { texts, photoMediaIds, sentAt, listingTitle } = report.content;
  return (
    <Card title={t('detail.content')}>
      {report.isContentRemoved && <Badge label={t('detail.removed')} />}
      {sentAt && (
        <Text variant="footnote" color="onSurfaceVariant">
          {t('detail.messageContext', {
            date: formatDate(sentAt),
            time: formatTime(sentAt),
            listingTitle: listingTitle ?? t('common:removedListing'),
          })}
        </Text>
      )}
      {texts.length > 0 && (
        <Column gap="sm" style={[styles.quotation, { backgroundColor: colors.surfaceVariant }]}>
          {texts.map((text, index) => (
            <Text key={index} selectable>
              {text}
            </Text>
          ))}
        </Column>
      )}
      {photoMediaIds.length > 0 && <ReportedPhotos report={report} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  quotation: { padding: spacing.md, borderRadius: radius.md },
});
