import { useCallback, useEffect, useRef, type ComponentProps, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

import type ScreenScrollView from '../../components/ui/ScreenScrollView/ScreenScrollView';
import type { Question } from '../../editor/scoringInput';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useScrollIntoView } from '../../hooks/useScrollIntoView';

interface QuestionScrolling {
  scrollViewProps: ComponentProps<typeof ScreenScrollView>;
  /** Its view scrolls into view whenever `unansweredQuestion` changes. */
  currentCardRef: RefObject<View | null>;
  /** Scrolls to the end after the next layout, when the size of the new content is known. */
  requestScrollToEnd(): void;
}

export function useQuestionScrolling(unansweredQuestion: Question | undefined): QuestionScrolling {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const currentCardRef = useRef<View>(null);
  const previousQuestionRef = useRef(unansweredQuestion);
  const isScrollPendingRef = useRef(false);
  const scrollIntoView = useScrollIntoView(scrollViewRef, scrollOffsetRef);

  useEffect(() => {
    if (previousQuestionRef.current !== unansweredQuestion) {
      previousQuestionRef.current = unansweredQuestion;
      scrollIntoView(currentCardRef.current);
    }
  }, [unansweredQuestion, scrollIntoView]);

  const requestScrollToEnd = useCallback(() => {
    isScrollPendingRef.current = true;
  }, []);

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }) {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      },
      onContentSizeChange() {
        if (isScrollPendingRef.current) {
          isScrollPendingRef.current = false;
          scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
        }
      },
    },
    currentCardRef,
    requestScrollToEnd,
  };
}
