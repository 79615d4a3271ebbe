import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import ScreenScrollView from '../../components/ui/ScreenScrollView/ScreenScrollView';
import type { Question } from '../../editor/scoreInput';
import { useDraftEditing } from '../../hooks/useDraftEditing';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { isOpenHand } from '../../scoring/melds';
import type { Tile } from '../../scoring/types';
import CallsCard from './CallsCard/CallsCard';
import NorthCard from './NorthCard';
import QuestionCard from './QuestionCard/QuestionCard';
import styles from './QuestionList.style';
import RiichiCard from './RiichiCard/RiichiCard';
import SituationsCard from './SituationsCard/SituationsCard';
import WindsCard from './WindsCard/WindsCard';
import WinTypeCard from './WinTypeCard/WinTypeCard';
import YesNoControl from './YesNoControl';

interface QuestionListProps {
  winTile: Tile;
  requiredQuestions: readonly Question[];
}

export default function QuestionList({
  winTile,
  requiredQuestions,
}: QuestionListProps): ReactElement {
  const { t } = useTranslation();
  const { draft, updateAnswers } = useDraftEditing();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const isScrollPendingRef = useRef(false);

  /** The last cards reveal content below the fold, whose size is known only after the next layout. */
  function requestScrollToEnd(): void {
    isScrollPendingRef.current = true;
  }

  function performPendingScroll(): void {
    if (isScrollPendingRef.current) {
      isScrollPendingRef.current = false;
      scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }
  }

  return (
    <ScreenScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.content}
      onContentSizeChange={performPendingScroll}
    >
      <WinTypeCard winTile={winTile} />
      <QuestionCard question={t('questions.dealer.question')} staggerIndex={1}>
        <YesNoControl
          label={t('questions.dealer.label')}
          value={draft.answers.isDealer}
          onChange={isDealer => updateAnswers({ isDealer })}
        />
      </QuestionCard>
      <WindsCard
        needsRound={requiredQuestions.includes('roundWind')}
        needsSeat={requiredQuestions.includes('seatWind')}
      />
      {requiredQuestions.includes('hasRiichi') && <RiichiCard onFirstAnswer={requestScrollToEnd} />}
      {(requiredQuestions.includes('areCallsConfirmed') || isOpenHand(draft)) && (
        <CallsCard needsAnswer={requiredQuestions.includes('areCallsConfirmed')} />
      )}
      {requiredQuestions.includes('northCount') && <NorthCard />}
      <SituationsCard onExpand={requestScrollToEnd} />
    </ScreenScrollView>
  );
}
