import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { StatusLine } from './StatusLine';

export function JobSummary({ application }) {
  const { t } = useTranslation();
  const { title, business, coverMediaId } = application.listing;
  return (
    <Row gap="md">
      <MediaImage
        mediaId={coverMediaId}
        size="thumbnail"
        fallbackIcon="briefcase-outline"
        style={styles.photo}
      />
      <Column isFlexible gap="xs">
        <Column>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title ?? t('removedListing')}
          </Text>
          <Text variant="footnote" color="onSurfaceVariant" numberOfLines={1}>
            {business.name ?? t('deletedAccount')}
          </Text>
        </Column>
        <StatusLine application={application} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 68, height: 68, borderRadius: radius.md },
});
