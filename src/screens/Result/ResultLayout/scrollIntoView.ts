import { createContext, useCallback, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { spacing } from '../../../styles/theme';

type ScrollIntoView = (view: View | null) => void;

/** ResultLayout provides it to its children. */
export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);
ScrollIntoViewContext.displayName = 'ScrollIntoViewContext';

/** Returns a function that scrolls down until the bottom edge of `view` is visible. */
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
          const overflow = viewY + viewHeight + spacing.md - (viewportY + viewportHeight);
          if (overflow > 0) {
            scrollView.scrollTo({
              y: scrollOffsetRef.current + overflow,
              animated: !isMotionReduced,
            });
          }
        });
      });
    },
    [scrollViewRef, scrollOffsetRef, isMotionReduced],
  );
}
