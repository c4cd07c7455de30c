import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function BusinessSummary({ business, trailing }) {
  const { t } = useTranslation('trade');
  return (
    <Row gap="md">
      <MediaImage
        mediaId={business.photoMediaIds[0] ?? null}
        size="thumbnail"
        fallbackIcon="storefront-outline"
        style={styles.photo}
      />
      <Column isFlexible gap="xxs">
        <Text variant="heading">{business.name}</Text>
        {business.type !== 'other' && (
          <Text variant="footnote" color="onSurfaceVariant">
            {t(`businessType.${business.type}`)}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 56, height: 56, borderRadius: radius.md },
});
