import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmptySlot from '../../../components/mahjong/EmptySlot/EmptySlot';
import AppPressable from '../../../components/ui/AppPressable/AppPressable';
import AppText from '../../../components/ui/AppText/AppText';
import Card from '../../../components/ui/Card/Card';
import { countKans, type Draft } from '../../../editor/draft';
import { isSameSlot, type Slot } from '../../../editor/slots';
import { listTileWarnings } from '../../../editor/tileWarnings';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { listMeldTileIndexes } from '../../../scoring/melds';
import type { HandProblem } from '../../../scoring/validation/problemTypes';
import { HAND_SIZE } from '../../../scoring/winShapes';
import { useDraftStore } from '../../../store/StoresContext';
import { colors } from '../../../styles/theme';
import styles, { WIN_COLUMN_WIDTH } from './HandCard.style';
import { calculateTileWidth, COMPACT_TILE_WIDTH, countEmptySlots } from './handCardLayout';
import HandMeld from './HandMeld';
import HandTile from './HandTile';
import WinTileColumn from './WinTileColumn';

const MAX_TILE_WIDTH = 60;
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
  const { cardContentWidth, isCompactHeight } = useScreenLayout();
  const toggleSelection = useDraftStore(state => state.toggleSelection);
  const tileWidth = calculateTileWidth(
    draft,
    cardContentWidth - WIN_COLUMN_WIDTH - ROUNDING_MARGIN,
    isCompactHeight ? COMPACT_TILE_WIDTH : MAX_TILE_WIDTH,
  );
  const warnings = listTileWarnings(draft, problems);
  const appendSlot: Slot = { area: 'concealed', index: draft.concealed.length };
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
        <View style={styles.tiles}>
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
            onPress={() => toggleSelection(appendSlot)}
          >
            <EmptySlot width={tileWidth} variant={isAppending ? 'active' : 'inactive'} />
          </AppPressable>
          {Array.from({ length: countEmptySlots(draft) - 1 }, (_, index) => (
            <View key={index} style={styles.slot}>
              <EmptySlot width={tileWidth} variant="placeholder" />
            </View>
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
          isActive={activeSlot?.area === 'winTile'}
          onChooseWinTile={onChooseWinTile}
        />
      </View>
    </Card>
  );
}
