import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations } from '../theme';

const SLIDE_TIMING = { duration: durations.medium, easing: Easing.out(Easing.cubic) };
const MIN_CLOSING_DISTANCE = 96;
const MIN_CLOSING_VELOCITY = 800;

/** Returns the `motionStyle` that slides a sheet in, and a `dragGesture` that calls `onClose` on a downward swipe. */
export function useSheetMotion(onClose) {
  const { height } = useWindowDimensions();
  const translateY = useSharedValue(height);

  useEffect(() => {
    translateY.set(withTiming(0, SLIDE_TIMING));
  }, [translateY]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .onUpdate(({ translationY }) => translateY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      // `onClose` may ask for confirmation, so a sheet that is still open after the delay slides back.
      translateY.set(withDelay(durations.short, withTiming(0, SLIDE_TIMING)));
      if (translationY > MIN_CLOSING_DISTANCE || velocityY > MIN_CLOSING_VELOCITY) {
        scheduleOnRN(onClose);
      }
    });
  const motionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  return { dragGesture, motionStyle };
}
