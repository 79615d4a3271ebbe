import { useCallback, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

import { spacing } from '../styles/theme';
import { useReducedMotion } from './useReducedMotion';

export type ScrollIntoView = (view: View | null) => void;

/** Returns a function that scrolls until `view` is visible, or its top edge if it does not fit. */
export function useScrollIntoView(
  scrollViewRef: RefObject<ScrollView | null>,
  scrollOffsetRef: RefObject<number>,
): ScrollIntoView {
  const isMotionReduced = useReducedMotion();

  return useCallback(
    view => {
      const scrollView = scrollViewRef.current;
      scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
        view?.measureInWindow((_viewX, viewY, _viewWidth, viewHeight) => {
          const topDistance = viewY - viewportY;
          const bottomOverflow = topDistance + viewHeight + spacing.md - viewportHeight;
          const scrollDistance = Math.min(topDistance, Math.max(bottomOverflow, 0));
          if (scrollDistance !== 0) {
            scrollView.scrollTo({
              y: scrollOffsetRef.current + scrollDistance,
              animated: !isMotionReduced,
            });
          }
        });
      });
    },
    [scrollViewRef, scrollOffsetRef, isMotionReduced],
  );
}
