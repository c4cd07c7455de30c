import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { spacing } from '../../theme';
import { Badge } from '../ui/Badge';
import { CarouselPhoto, SWIPE_THRESHOLD } from './CarouselPhoto';
import { PhotoGallery } from './PhotoGallery';

const ASPECT_RATIO = 16 / 10;

/** Leaves vertical drags to the screen's scroll view. */
function configurePanGesture(gesture) {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

/** Fills its parent's width, and renders nothing without photos. Pressing a photo opens the gallery. */
export function PhotoCarousel({ mediaIds }) {
  const { t } = useTranslation('media');
  const { width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const [activeIndex, setActiveIndex] = useState(0);
  const [galleryIndex, setGalleryIndex] = useState(null);
  const total = mediaIds.length;
  const size = { width, height: width / ASPECT_RATIO };

  if (total === 0) {
    return null;
  }
  return (
    <View style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}>
      <Carousel
        data={mediaIds}
        scrollEnabled={total > 1}
        renderWindowSize={3}
        keyExtractor={(mediaId) => mediaId}
        onConfigurePanGesture={configurePanGesture}
        // Unlike `onSnapToItem`, this also runs when a touch interrupts the snap animation.
        onProgressChange={(progress) => setActiveIndex(Math.round(progress))}
        style={size}
        renderItem={({ item: mediaId, index }) => (
          <CarouselPhoto
            mediaId={mediaId}
            label={t('photoPosition', { position: index + 1, total })}
            size={size}
            onPress={() => setGalleryIndex(index)}
          />
        )}
      />
      {total > 1 && (
        <Badge
          label={t('counter', { value: Math.min(activeIndex + 1, total), total })}
          style={styles.counter}
        />
      )}
      {galleryIndex !== null && (
        <PhotoGallery
          photos={mediaIds.map((id) => ({ id }))}
          initialIndex={galleryIndex}
          onClose={() => setGalleryIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  counter: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
