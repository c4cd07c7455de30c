import { useRef } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import { spacing } from '../theme';

/** Returns refs for a ScrollView and its content, and `scrollToView(view)` for a view in that content. */
export function useScrollController() {
  // A sortable grid scrolls an animated ref while an item is dragged.
  const scrollViewRef = useAnimatedRef();
  const contentRef = useRef(null);

  function scrollToView(view) {
    view.measureLayout(contentRef.current, (left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - spacing.xxxl }),
    );
  }

  return { scrollViewRef, contentRef, scrollToView };
}
