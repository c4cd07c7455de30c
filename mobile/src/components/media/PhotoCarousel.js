import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { spacing } from '../../theme';
import { Badge } from '../ui/Badge';
import { MediaImage } from './MediaImage';
import { PhotoGallery } from './PhotoGallery';

const ASPECT_RATIO = 16 / 10;
const SWIPE_THRESHOLD = 10;
const SNAP_MOMENTUM_SECONDS = 0.2;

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
  // The photo follows the pointer, so a swipe can also end as a press on it.
  const [isSwiping, setIsSwiping] = useState(false);
  const total = mediaIds.length;
  const size = { width, height: width / ASPECT_RATIO };

  function handleSnap(index) {
    setActiveIndex(index);
    setIsSwiping(false);
  }

  if (total === 0) {
    return null;
  }
  return (
    <View style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}>
      <Carousel
        data={mediaIds}
        loop={false}
        // The default mode returns to the same photo after a long drag that ends without velocity.
        snapMode="nearest"
        snapMomentum={SNAP_MOMENTUM_SECONDS}
        scrollEnabled={total > 1}
        renderWindowSize={3}
        keyExtractor={(mediaId) => mediaId}
        onConfigurePanGesture={configurePanGesture}
        onScrollStart={() => setIsSwiping(true)}
        onSnapToItem={handleSnap}
        style={size}
        renderItem={({ item: mediaId, index }) => (
          <Pressable
            role="button"
            aria-label={t('photoPosition', { position: index + 1, total })}
            disabled={isSwiping}
            onPress={() => setGalleryIndex(index)}
          >
            <MediaImage mediaId={mediaId} style={size} />
          </Pressable>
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
