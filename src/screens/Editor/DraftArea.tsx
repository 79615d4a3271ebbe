import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import IndicatorRow from '../../components/mahjong/IndicatorRow/IndicatorRow';
import Card from '../../components/ui/Card/Card';
import ScreenScrollView from '../../components/ui/ScreenScrollView/ScreenScrollView';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useDraftStore } from '../../store/StoresContext';
import styles from './DraftArea.style';
import HandCard, { type HandCardProps } from './HandCard/HandCard';
import { useEditorLayout } from './useEditorLayout';

/** The hand and its indicators. Where both do not fit, it scrolls to the one being edited. */
export default function DraftArea(props: HandCardProps): ReactElement {
  const { draft, activeSlot, problems } = props;
  const { isCompactHeight } = useScreenLayout();
  const { cardContentWidth } = useEditorLayout();
  const isMotionReduced = useReducedMotion();
  const pressSlot = useDraftStore(state => state.pressSlot);
  const scrollViewRef = useRef<ScrollView>(null);

  const isIndicatorActive =
    activeSlot?.area === 'doraIndicators' || activeSlot?.area === 'uraIndicators';
  const isHandActive = activeSlot !== null || problems.length > 0;
  const scrollToActiveSlot = useCallback(() => {
    if (isIndicatorActive) {
      scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
    } else if (isHandActive) {
      scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    }
  }, [isIndicatorActive, isHandActive, isMotionReduced]);
  useEffect(scrollToActiveSlot, [scrollToActiveSlot]);

  return (
    <ScreenScrollView
      ref={scrollViewRef}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, isCompactHeight && styles.compactContent]}
      onLayout={() => isIndicatorActive && scrollToActiveSlot()}
      onContentSizeChange={scrollToActiveSlot}
    >
      <HandCard {...props} />
      <Card style={isCompactHeight ? styles.compactIndicators : styles.indicators}>
        <IndicatorRow
          draft={draft}
          area="doraIndicators"
          width={cardContentWidth}
          activeSlot={activeSlot}
          invalidIndexes={problems.flatMap(problem => problem.doraIndicatorIdx)}
          onPressSlot={pressSlot}
        />
        {draft.uraIndicators.length > 0 && (
          <IndicatorRow
            draft={draft}
            area="uraIndicators"
            width={cardContentWidth}
            activeSlot={activeSlot}
            invalidIndexes={problems.flatMap(problem => problem.uraIndicatorIdx)}
            onPressSlot={pressSlot}
          />
        )}
      </Card>
    </ScreenScrollView>
  );
}
