import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmptySlot from '../../../components/mahjong/EmptySlot/EmptySlot';
import AppPressable from '../../../components/ui/AppPressable/AppPressable';
import AppText from '../../../components/ui/AppText/AppText';
import Card from '../../../components/ui/Card/Card';
import { countKans, type Draft } from '../../../editor/draft';
import { getAppendSlot, isSameSlot, type Slot } from '../../../editor/slots';
import { listTileWarnings } from '../../../editor/tileWarnings';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { listMeldTileIndexes } from '../../../scoring/melds';
import type { HandProblem } from '../../../scoring/validation/problemTypes';
import { HAND_SIZE } from '../../../scoring/winShapes';
import { useDraftStore, useSettingsStore } from '../../../store/StoresContext';
import { colors } from '../../../styles/theme';
import { useEditorLayout } from '../useEditorLayout';
import styles from './HandCard.style';
import { calculateTileWidth, COMPACT_TILE_WIDTH, countEmptySlots } from './handCardLayout';
import HandMeld from './HandMeld';
import HandTile from './HandTile';
import PlaceholderSlot from './PlaceholderSlot';
import WinTileColumn from './WinTileColumn';

const MAX_TILE_WIDTH = 60;
const MIN_WIN_COLUMN_WIDTH = 58;
const WIN_COLUMN_RATIO = 0.17;
/** Keeps pixel rounding from wrapping a row that fits exactly. */
const ROUNDING_MARGIN = 2;

export interface HandCardProps {
  draft: Draft;
  activeSlot: Slot | null;
  problems: readonly HandProblem[];
  onChooseWinTile(): void;
}

export default function HandCard({
  draft,
  activeSlot,
  problems,
  onChooseWinTile,
}: HandCardProps): ReactElement {
  const { t } = useTranslation();
  const { isCompactHeight } = useScreenLayout();
  const { cardContentWidth } = useEditorLayout();
  const rules = useSettingsStore(state => state.rules);
  const pressSlot = useDraftStore(state => state.pressSlot);
  const rowWidth =
    cardContentWidth - Math.max(MIN_WIN_COLUMN_WIDTH, cardContentWidth * WIN_COLUMN_RATIO);
  const tileWidth = calculateTileWidth(
    draft,
    rowWidth - ROUNDING_MARGIN,
    isCompactHeight ? COMPACT_TILE_WIDTH : MAX_TILE_WIDTH,
  );
  const warnings = listTileWarnings(draft, problems, rules);
  const appendSlot = getAppendSlot(draft);
  const isAppending = isSameSlot(activeSlot, appendSlot);

  return (
    <Card style={isCompactHeight ? styles.compactCard : styles.card}>
      <View style={styles.header}>
        <AppText variant="label" color={colors.sectionLabel}>
          {t('editor.hand.title')}
        </AppText>
        <AppText
          variant={isCompactHeight ? 'captionStrong' : 'bodyStrong'}
          color={colors.accent}
          isLatin
        >
          {t('editor.hand.count', {
            tileCount: warnings.length,
            expectedCount: HAND_SIZE + countKans(draft),
          })}
        </AppText>
      </View>
      <View style={styles.body}>
        <View style={[styles.tiles, { width: rowWidth }]}>
          {draft.concealed.map((tile, index) => (
            <HandTile
              key={index}
              area="concealed"
              index={index}
              tile={tile}
              width={tileWidth}
              warning={warnings[index]}
              isSelected={isSameSlot(activeSlot, { area: 'concealed', index })}
            />
          ))}
          <AppPressable
            aria-label={t('editor.hand.add')}
            aria-selected={isAppending}
            style={styles.slot}
            onPress={() => pressSlot(appendSlot)}
          >
            <EmptySlot width={tileWidth} variant={isAppending ? 'active' : 'inactive'} />
          </AppPressable>
          {Array.from({ length: countEmptySlots(draft) - 1 }, (_, index) => (
            <PlaceholderSlot key={index} width={tileWidth} />
          ))}
          {listMeldTileIndexes(draft).map((tileIndexes, index) => (
            <HandMeld
              key={index}
              index={index}
              meld={draft.melds[index]}
              tileWidth={tileWidth}
              warnings={tileIndexes.map(tileIndex => warnings[tileIndex])}
              isSelected={isSameSlot(activeSlot, { area: 'melds', index })}
            />
          ))}
        </View>
        <WinTileColumn
          draft={draft}
          tileWidth={tileWidth}
          warning={warnings[warnings.length - 1]}
          activeSlot={activeSlot}
          onChooseWinTile={onChooseWinTile}
        />
      </View>
    </Card>
  );
}
