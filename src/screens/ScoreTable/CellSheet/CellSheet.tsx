import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TermSheetProvider from '../../../components/mahjong/TermSheetProvider/TermSheetProvider';
import TermText from '../../../components/mahjong/TermText/TermText';
import AppText from '../../../components/ui/AppText/AppText';
import Button from '../../../components/ui/Button/Button';
import IconButton from '../../../components/ui/IconButton/IconButton';
import Pill from '../../../components/ui/Pill/Pill';
import SegmentedControl from '../../../components/ui/SegmentedControl/SegmentedControl';
import Sheet from '../../../components/ui/Sheet/Sheet';
import VerdictCard from '../../../components/ui/VerdictCard/VerdictCard';
import type { Example } from '../../../data/example';
import { calculateCellScore, getCellExample, type ScoreTableCell } from '../../../data/scoreTable';
import type { WinType } from '../../../scoring/types';
import { formatCellName, type TableSettings } from '../cellLabels';
import CellExample from './CellExample';
import styles from './CellSheet.style';

const WIN_TYPES: readonly WinType[] = ['ron', 'tsumo'];

interface CellSheetProps extends TableSettings {
  cell: ScoreTableCell;
  onDismissed(): void;
  /** Called once the sheet is gone, so that the next screen does not open under it. */
  onScoreExample(example: Example): void;
}

function findInitialWinType(cell: ScoreTableCell, { isDealer, rules }: TableSettings): WinType {
  return (
    WIN_TYPES.find(winType => calculateCellScore(cell, { isDealer, winType }, rules).isPossible) ??
    'ron'
  );
}

/** Opens when it mounts. */
export default function CellSheet({
  cell,
  isDealer,
  rules,
  onDismissed,
  onScoreExample,
}: CellSheetProps): ReactElement {
  const { t } = useTranslation();
  const [closeReason, setCloseReason] = useState<'cancel' | 'score' | null>(null);
  const [winType, setWinType] = useState(() => findInitialWinType(cell, { isDealer, rules }));
  const score = calculateCellScore(cell, { isDealer, winType }, rules);
  const getExample = (): Example => getCellExample(cell, { isDealer, winType }, rules);
  const reachesManganByFu = 'fu' in cell && score.isPossible && score.limit === 'mangan';

  function finishClosing(): void {
    onDismissed();
    if (closeReason === 'score') {
      onScoreExample(getExample());
    }
  }

  return (
    <Sheet
      isVisible={closeReason === null}
      onClose={() => setCloseReason('cancel')}
      onDismissed={finishClosing}
    >
      <TermSheetProvider>
        <View style={styles.header}>
          <View style={styles.title}>
            <AppText role="heading" variant="title">
              {formatCellName(cell, t)}
            </AppText>
            <View style={styles.pills}>
              <Pill
                label={t(isDealer ? 'learn.scoreTable.dealer' : 'learn.scoreTable.nonDealer')}
              />
              {reachesManganByFu && (
                <Pill
                  tone="accent"
                  label={t(score.isKiriage ? 'learn.scoreTable.roundedUp' : 'common.limits.mangan')}
                />
              )}
            </View>
          </View>
          <IconButton icon={X} label={t('common.close')} onPress={() => setCloseReason('cancel')} />
        </View>
        <SegmentedControl
          label={t('learn.scoreTable.winType')}
          options={WIN_TYPES.map(value => ({
            value,
            label: t(`learn.scoreTable.winTypes.${value}`),
          }))}
          value={winType}
          onChange={setWinType}
        />
        {score.isPossible ? (
          <>
            <CellExample example={getExample()} />
            <Button label={t('learn.example.score')} onPress={() => setCloseReason('score')} />
          </>
        ) : (
          <VerdictCard verdict="invalid" title={t('learn.scoreTable.impossible')}>
            <TermText>{t(`learn.scoreTable.impossibleReasons.${score.reason}`)}</TermText>
          </VerdictCard>
        )}
      </TermSheetProvider>
    </Sheet>
  );
}
