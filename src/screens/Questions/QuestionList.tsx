import type { ReactElement } from 'react';
import { View } from 'react-native';

import ScreenScrollView from '../../components/ui/ScreenScrollView/ScreenScrollView';
import type { Question } from '../../editor/scoringInput';
import { isOpenHand } from '../../scoring/melds';
import type { Tile } from '../../scoring/types';
import { useDraftStore } from '../../store/StoresContext';
import CallsCard from './CallsCard/CallsCard';
import DealerCard from './DealerCard';
import NorthCard from './NorthCard';
import styles from './QuestionList.style';
import RiichiCard from './RiichiCard/RiichiCard';
import SituationsCard from './SituationsCard/SituationsCard';
import { useQuestionScrolling } from './useQuestionScrolling';
import WindsCard from './WindsCard/WindsCard';
import WinTypeCard from './WinTypeCard/WinTypeCard';

const CARD_IDS = {
  winType: 'winType',
  isDealer: 'dealer',
  roundWind: 'winds',
  seatWind: 'winds',
  hasRiichi: 'riichi',
  areCallsConfirmed: 'calls',
  northCount: 'north',
} as const satisfies Record<Question, string>;

interface QuestionListProps {
  winTile: Tile;
  requiredQuestions: readonly Question[];
  /** The first of `requiredQuestions` that has no answer. */
  unansweredQuestion: Question | undefined;
}

export default function QuestionList({
  winTile,
  requiredQuestions,
  unansweredQuestion,
}: QuestionListProps): ReactElement {
  const isHandOpen = useDraftStore(state => isOpenHand(state.draft));
  const { scrollViewProps, currentCardRef, requestScrollToEnd } =
    useQuestionScrolling(unansweredQuestion);
  const isRequired = (question: Question): boolean => requiredQuestions.includes(question);

  const cards = {
    winType: <WinTypeCard winTile={winTile} />,
    dealer: <DealerCard />,
    winds: <WindsCard needsRound={isRequired('roundWind')} needsSeat={isRequired('seatWind')} />,
    riichi: isRequired('hasRiichi') && <RiichiCard />,
    calls: (isRequired('areCallsConfirmed') || isHandOpen) && (
      <CallsCard needsAnswer={isRequired('areCallsConfirmed')} />
    ),
    north: isRequired('northCount') && <NorthCard />,
    situations: <SituationsCard onExpand={requestScrollToEnd} />,
  };
  const currentCardId: keyof typeof cards = unansweredQuestion
    ? CARD_IDS[unansweredQuestion]
    : 'situations';

  return (
    <ScreenScrollView contentContainerStyle={styles.content} {...scrollViewProps}>
      {Object.entries(cards)
        .filter(([, card]) => card !== false)
        .map(([cardId, card]) => (
          <View
            key={cardId}
            ref={cardId === currentCardId ? currentCardRef : null}
            collapsable={false}
          >
            {card}
          </View>
        ))}
    </ScreenScrollView>
  );
}
