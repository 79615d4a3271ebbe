import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import IndicatorRow from '../../../components/mahjong/IndicatorRow/IndicatorRow';
import {
  findEmptyDoraSlot,
  findEmptyIndicatorSlot,
  type IndicatorArea,
  type Slot,
} from '../../../editor/slots';
import { useDraftEditing } from '../../../hooks/useDraftEditing';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import QuestionCard from '../QuestionCard/QuestionCard';
import YesNoControl from '../YesNoControl';
import IndicatorSheet from './IndicatorSheet';

export default function RiichiCard(): ReactElement {
  const { t } = useTranslation();
  const { cardContentWidth } = useScreenLayout();
  const { draft, updateAnswers } = useDraftEditing();
  // The dora row stays after it is filled here, so that a wrong tap can be corrected.
  const [wasDoraSkipped] = useState(findEmptyDoraSlot(draft) !== null);
  const [sheetSlot, setSheetSlot] = useState<Slot<IndicatorArea> | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(slot: Slot<IndicatorArea>): void {
    setSheetSlot(slot);
    setIsSheetVisible(true);
  }

  function renderIndicators(area: IndicatorArea): ReactElement {
    return (
      <IndicatorRow
        draft={draft}
        area={area}
        width={cardContentWidth}
        activeSlot={findEmptyIndicatorSlot(draft)}
        onPressSlot={openSheet}
      />
    );
  }

  return (
    <QuestionCard question={t('questions.riichi.question')} staggerIndex={3}>
      <YesNoControl
        label={t('questions.riichi.label')}
        value={draft.answers.hasRiichi}
        onChange={hasRiichi => updateAnswers({ hasRiichi })}
      />
      {draft.answers.hasRiichi && (
        <>
          {wasDoraSkipped && renderIndicators('doraIndicators')}
          {draft.doraIndicators.length > 0 && renderIndicators('uraIndicators')}
        </>
      )}
      {sheetSlot && (
        <IndicatorSheet
          slot={sheetSlot}
          isVisible={isSheetVisible}
          onAdvance={setSheetSlot}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </QuestionCard>
  );
}
