import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Guidance } from '../../../editor/guidance';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import CorrectionNotice from './CorrectionNotice';
import styles from './GuidanceBar.style';
import Hint from './Hint';
import { KanQuestion, PairOffer, QuadOffer } from './KanNotices';
import { RedFiveQuestion, SelectedMeldActions } from './MeldActions';
import PendingTileNotice from './PendingTileNotice';
import ProblemNotice from './ProblemNotice';
import SelectedTileActions from './SelectedTileActions';

interface GuidanceBarProps {
  guidance: Guidance;
  onChooseWinTile(): void;
}

function GuidanceContent({ guidance, onChooseWinTile }: GuidanceBarProps): ReactElement {
  switch (guidance.kind) {
    case 'hint':
      return <Hint id={guidance.id} />;
    case 'kanQuestion':
      return <KanQuestion tile={guidance.tile} />;
    case 'pendingTile':
      return <PendingTileNotice tile={guidance.tile} />;
    case 'quadOffer':
      return <QuadOffer copies={guidance.copies} />;
    case 'pairOffer':
      return <PairOffer pairs={guidance.pairs} />;
    case 'selectedTile':
      return <SelectedTileActions key={guidance.index} concealedIndex={guidance.index} />;
    case 'selectedMeld':
      return <SelectedMeldActions meldIndex={guidance.index} />;
    case 'redFiveQuestion':
      return <RedFiveQuestion meldIndex={guidance.index} />;
    case 'corrections':
      return <CorrectionNotice corrections={guidance.corrections} />;
    case 'problem':
      return <ProblemNotice problem={guidance.problem} onChooseWinTile={onChooseWinTile} />;
  }
}

export default function GuidanceBar(props: GuidanceBarProps): ReactElement {
  const { isCompactHeight } = useScreenLayout();

  return (
    // Android would otherwise flatten this layout-only view and lose its live region.
    <View
      collapsable={false}
      aria-live="polite"
      style={[styles.bar, isCompactHeight && styles.compactBar]}
    >
      <GuidanceContent {...props} />
    </View>
  );
}
