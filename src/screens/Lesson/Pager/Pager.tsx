import { useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { Animated, View, type ScrollView } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import FadeIn from '../../../components/ui/FadeIn/FadeIn';
import ScreenScrollView from '../../../components/ui/ScreenScrollView/ScreenScrollView';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { sizes } from '../../../styles/theme';
import styles from './Pager.style';
import type { Paging } from './paging';
import { usePageSwipe } from './usePageSwipe';

interface PagerProps extends Paging {
  /** Scrolls to the end of the page whenever its height changes. */
  isAnchoredToEnd: boolean;
  /** `isActive` is false for an adjacent page, and for every page during a swipe. */
  renderPage(pageIndex: number, isActive: boolean): ReactElement;
}

export default function Pager({
  isAnchoredToEnd,
  renderPage,
  ...paging
}: PagerProps): ReactElement {
  const { pageIndex, pageCount } = paging;
  const isMotionReduced = useReducedMotion();
  const pageWidth = useScreenLayout().contentWidth + 2 * sizes.screenPadding;
  const { position, gesture, isSwiping } = usePageSwipe(paging, pageWidth);
  const scrollViewRef = useRef<ScrollView>(null);
  // The adjacent pages mount in a later render, so they do not delay the visible page.
  const preloadIndex = useDeferredValue<number | null>(pageIndex, null);
  const mountedIndexes = [...Array(pageCount).keys()].filter(
    index => index === pageIndex || (preloadIndex !== null && Math.abs(index - preloadIndex) <= 1),
  );
  const translateX = position.interpolate({ inputRange: [0, 1], outputRange: [0, -pageWidth] });

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [pageIndex]);

  function scrollToAnchor(): void {
    if (isAnchoredToEnd) {
      scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }
  }

  return (
    <FadeIn style={styles.pager}>
      <ScreenScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.scrollContent}
        onContentSizeChange={scrollToAnchor}
      >
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View style={styles.viewport} collapsable={false}>
            <Animated.View
              style={[styles.track, { width: pageCount * pageWidth, transform: [{ translateX }] }]}
            >
              {mountedIndexes.map(index => (
                <View
                  key={index}
                  aria-hidden={index !== pageIndex}
                  style={[
                    styles.page,
                    index !== pageIndex && styles.adjacentPage,
                    { width: pageWidth, left: index * pageWidth },
                  ]}
                >
                  {renderPage(index, index === pageIndex && !isSwiping)}
                </View>
              ))}
            </Animated.View>
          </View>
        </GestureDetector>
      </ScreenScrollView>
    </FadeIn>
  );
}
