import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { spacing } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { FullScreenModal } from './FullScreenModal';
import { ProgressiveImage } from './ProgressiveImage';

/** A full-screen viewer with swipe and zoom. Each of `photos` is `{ id, caption? }`. */
export function PhotoGallery({ photos, initialIndex = 0, title, onClose }) {
  const { t } = useTranslation('media');
  const galleryRef = useRef(null);
  const [index, setIndex] = useState(initialIndex);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const hasSeveralPhotos = photos.length > 1;
  const defaultTitle = hasSeveralPhotos
    ? t('photoPosition', { position: index + 1, total: photos.length })
    : t('photo');

  function showPhoto(nextIndex) {
    galleryRef.current.setIndex(nextIndex);
    setIndex(nextIndex);
  }

  function handleSwipe(direction) {
    const isZoomed = galleryRef.current.getState().scale > 1;
    if (direction === 'down' && !isZoomed) {
      onClose();
    }
  }

  return (
    <FullScreenModal title={title ?? defaultTitle} onClose={onClose}>
      <Column isFlexible onLayout={(event) => setSize(event.nativeEvent.layout)}>
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={index}
          gap={spacing.lg}
          windowSize={3}
          keyExtractor={(photo) => photo.id}
          renderItem={(photo) => (
            <ProgressiveImage
              mediaId={photo.id}
              contentFit="contain"
              // Zooming needs the pixels that downscaling to the view's size would discard.
              allowDownscaling={false}
              style={[styles.photo, { width, height }]}
            />
          )}
          onIndexChange={setIndex}
          onSwipe={handleSwipe}
        />
      </Column>
      <Column gap="sm" style={styles.footer}>
        <Text align="center" aria-live="polite" style={styles.caption}>
          {photos[index]?.caption}
        </Text>
        {hasSeveralPhotos && (
          <Row style={styles.buttons}>
            <IconButton
              icon="chevron-back"
              label={t('gallery.previous')}
              disabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
            <IconButton
              icon="chevron-forward"
              label={t('gallery.next')}
              disabled={index === photos.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </Row>
        )}
      </Column>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  photo: { backgroundColor: 'transparent' },
  footer: { padding: spacing.lg },
  // Reserves one line, so that the photo does not move between photos with and without a caption.
  caption: { minHeight: spacing.xxl },
  buttons: { justifyContent: 'space-between' },
});
