import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import TileFan from '../../components/mahjong/TileFan/TileFan';
import Button from '../../components/ui/Button/Button';
import EmptyState from '../../components/ui/EmptyState/EmptyState';
import Screen from '../../components/ui/Screen/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader/ScreenHeader';
import ScreenScrollView from '../../components/ui/ScreenScrollView/ScreenScrollView';
import {
  getScoringInput,
  getValidHand,
  isAnswered,
  listRequiredQuestions,
} from '../../editor/scoringInput';
import { findEmptyIndicatorSlot } from '../../editor/slots';
import { useDraftEditing } from '../../hooks/useDraftEditing';
import type { RouteProps } from '../../navigation/routes';
import { useDraftStore } from '../../store/StoresContext';
import QuestionList from './QuestionList';

const ILLUSTRATION_TILE_WIDTH = 34;

export default function Questions({ navigation }: RouteProps<'Questions'>): ReactElement {
  const { t } = useTranslation();
  const { draft, rules } = useDraftEditing();
  const draftId = useDraftStore(state => state.draftId);
  const markScored = useDraftStore(state => state.markScored);
  const hand = getValidHand(draft, rules);

  // A new hand or a change of settings can invalidate the draft while this screen is in the stack.
  if (!hand) {
    return (
      <Screen>
        <ScreenHeader title={t('questions.title')} />
        <ScreenScrollView>
          <EmptyState
            illustration={<TileFan notation="1m 5p 9s" tileWidth={ILLUSTRATION_TILE_WIDTH} />}
            title={t('questions.invalidHand.title')}
            message={t('questions.invalidHand.message')}
            action={
              <Button
                label={t('questions.invalidHand.edit')}
                onPress={() => navigation.popTo('Editor')}
              />
            }
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  const requiredQuestions = listRequiredQuestions(draft, hand, rules);
  const unansweredQuestion = requiredQuestions.find(question => !isAnswered(draft, question));
  const lacksUra = draft.answers.hasRiichi && findEmptyIndicatorSlot(draft) !== null;
  const submitLabel = t(lacksUra ? 'questions.submitWithoutUra' : 'questions.submit');

  function showScore(): void {
    const input = getScoringInput(draft, rules);
    if (input) {
      markScored();
      navigation.navigate('Result', { origin: 'draft', draftId, source: draft.source, ...input });
    }
  }

  return (
    <Screen
      footer={
        <Button
          label={unansweredQuestion ? t(`questions.unanswered.${unansweredQuestion}`) : submitLabel}
          disabled={unansweredQuestion !== undefined}
          haptic="confirmation"
          onPress={showScore}
        />
      }
    >
      <ScreenHeader title={t('questions.title')} />
      <QuestionList
        winTile={hand.winTile}
        requiredQuestions={requiredQuestions}
        unansweredQuestion={unansweredQuestion}
      />
    </Screen>
  );
}
