import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** A large system text size counts as a narrower screen. */
export function useIsNarrowScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
