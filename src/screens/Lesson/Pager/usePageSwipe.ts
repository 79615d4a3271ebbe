import { useCallback, useEffect, useMemo, useState } from 'react';
import { Animated, useAnimatedValue } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { getDragPosition, getSwipeTargetIndex, type Paging } from './paging';

const ACTIVATION_DISTANCE = 12;
const SPRING = { friction: 12, tension: 90, overshootClamping: true, useNativeDriver: true };

interface PageSwipe {
  /** In pages: 1.5 is halfway between the second page and the third. */
  position: Animated.Value;
  gesture: PanGesture;
  isSwiping: boolean;
}

export function usePageSwipe(
  { pageIndex, pageCount, onChangePage }: Paging,
  pageWidth: number,
): PageSwipe {
  const isMotionReduced = useReducedMotion();
  const position = useAnimatedValue(pageIndex);
  const [isSwiping, setIsSwiping] = useState(false);

  const snapToPage = useCallback(
    (index: number) => {
      if (isMotionReduced) {
        position.setValue(index);
      } else {
        Animated.spring(position, { ...SPRING, toValue: index }).start();
      }
    },
    [position, isMotionReduced],
  );

  useEffect(() => snapToPage(pageIndex), [snapToPage, pageIndex]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => setIsSwiping(true))
        .onUpdate(({ translationX }) =>
          position.setValue(getDragPosition({ pageIndex, pageCount }, translationX / pageWidth)),
        )
        .onEnd((swipe, isCompleted) => {
          const targetIndex = isCompleted
            ? getSwipeTargetIndex({ pageIndex, pageCount }, swipe)
            : pageIndex;
          snapToPage(targetIndex);
          onChangePage(targetIndex);
          // One frame later, so that the release itself cannot count as a press on the page.
          requestAnimationFrame(() => setIsSwiping(false));
        }),
    [pageIndex, pageCount, pageWidth, position, snapToPage, onChangePage],
  );

  return { position, gesture, isSwiping };
}
