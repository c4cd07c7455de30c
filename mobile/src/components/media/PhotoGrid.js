import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../theme';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { MediaImage } from './MediaImage';
import { PhotoGallery } from './PhotoGallery';

/** Three columns of thumbnails, each of which opens the gallery. */
export function PhotoGrid({ photos }) {
  const { t } = useTranslation('media');
  const [galleryIndex, setGalleryIndex] = useState(null);
  return (
    <Row canWrap style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={photo.caption ?? t('photoPosition', { position: index + 1, total: photos.length })}
          onPress={() => setGalleryIndex(index)}
          style={styles.cell}
        >
          <MediaImage mediaId={photo.id} size="thumbnail" style={styles.thumbnail} />
        </Touchable>
      ))}
      {galleryIndex !== null && (
        <PhotoGallery photos={photos} initialIndex={galleryIndex} onClose={() => setGalleryIndex(null)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 0, margin: -spacing.xxs },
  cell: { width: '33.33%', padding: spacing.xxs },
  thumbnail: { aspectRatio: 1, borderRadius: radius.sm },
});
