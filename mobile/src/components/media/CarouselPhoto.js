import { useRef } from 'react';
import { Pressable } from 'react-native';
import { ProgressiveImage } from './ProgressiveImage';

/** The horizontal distance, in points, beyond which a touch is a swipe. */
export const SWIPE_THRESHOLD = 10;

export function CarouselPhoto({ mediaId, label, size, onPress }) {
  const pressStartXRef = useRef(0);

  function handlePressIn({ nativeEvent }) {
    pressStartXRef.current = nativeEvent.pageX;
  }

  // The photo follows the pointer, so a swipe never leaves its bounds and can end as a press.
  function handlePress({ nativeEvent }) {
    const isSwipe = Math.abs(nativeEvent.pageX - pressStartXRef.current) > SWIPE_THRESHOLD;
    if (!isSwipe) {
      onPress();
    }
  }

  return (
    <Pressable role="button" aria-label={label} onPressIn={handlePressIn} onPress={handlePress}>
      <ProgressiveImage mediaId={mediaId} style={size} />
    </Pressable>
  );
}
