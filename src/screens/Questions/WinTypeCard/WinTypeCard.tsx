import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TileView from '../../../components/mahjong/TileView/TileView';
import WinTileSheet from '../../../components/mahjong/WinTileSheet/WinTileSheet';
import AppText from '../../../components/ui/AppText/AppText';
import Button from '../../../components/ui/Button/Button';
import SegmentedControl from '../../../components/ui/SegmentedControl/SegmentedControl';
import type { Tile, WinType } from '../../../scoring/types';
import { useDraftStore } from '../../../store/StoresContext';
import QuestionCard from '../QuestionCard/QuestionCard';
import styles from './WinTypeCard.style';

const WIN_TYPES: readonly WinType[] = ['tsumo', 'ron'];
const TILE_WIDTH = 27;

interface WinTypeCardProps {
  winTile: Tile;
}

function WinTypeCard({ winTile }: WinTypeCardProps): ReactElement {
  const { t } = useTranslation();
  const winType = useDraftStore(state => state.draft.answers.winType);
  const updateAnswers = useDraftStore(state => state.updateAnswers);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <QuestionCard question={t('questions.winType.question')}>
      <SegmentedControl
        label={t('questions.winType.label')}
        options={WIN_TYPES.map(value => ({ value, label: t(`questions.winType.${value}`) }))}
        value={winType}
        onChange={value => updateAnswers({ winType: value })}
      />
      <View style={styles.winTileRow}>
        <TileView tile={winTile} width={TILE_WIDTH} emphasis="highlighted" />
        <AppText variant="bodyStrong" style={styles.label}>
          {t('editor.hand.winTile')}
        </AppText>
        <Button
          label={t('questions.winType.change')}
          aria-label={t('questions.winType.changeLabel')}
          variant="text"
          isCompact
          style={styles.changeButton}
          onPress={() => setIsSheetVisible(true)}
        />
        <WinTileSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
      </View>
    </QuestionCard>
  );
}

export default memo(WinTypeCard);
