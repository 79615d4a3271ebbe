import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countDoraSlots, type Draft } from '../../../editor/draft';
import { isSameSlot, type IndicatorArea, type Slot } from '../../../editor/slots';
import { MAX_INDICATOR_COUNT } from '../../../scoring/validation/handProblems';
import AppPressable from '../../ui/AppPressable/AppPressable';
import EmptySlot from '../EmptySlot/EmptySlot';
import IndicatorHeading from './IndicatorHeading';
import styles from './IndicatorRow.style';
import IndicatorTile from './IndicatorTile';

const TILE_WIDTH = 30;
/** With more slots than this, they move below the title. */
const MAX_INLINE_SLOT_COUNT = 2;
/** The width of an indicator with its arrow, its dora and the gap after it, in tile widths. */
const SLOT_WIDTH_RATIO = 2.58;
const SLOT_GAP_RATIO = 0.45;

interface IndicatorRowProps {
  draft: Draft;
  area: IndicatorArea;
  width: number;
  activeSlot: Slot | null;
  invalidIndexes?: readonly number[];
  onPressSlot(slot: Slot<IndicatorArea>): void;
}

/** A full dora row keeps one empty slot for another player's kan. */
function countVisibleSlots(draft: Draft, area: IndicatorArea): number {
  const doraCount = draft.doraIndicators.length;
  return area === 'uraIndicators'
    ? doraCount
    : Math.min(Math.max(countDoraSlots(draft), doraCount + 1), MAX_INDICATOR_COUNT);
}

export default function IndicatorRow({
  draft,
  area,
  width,
  activeSlot,
  invalidIndexes = [],
  onPressSlot,
}: IndicatorRowProps): ReactElement {
  const { t } = useTranslation();
  const indicators = draft[area];
  const slotCount = countVisibleSlots(draft, area);
  const isStacked = slotCount > MAX_INLINE_SLOT_COUNT;
  const tileWidth = Math.min(TILE_WIDTH, Math.floor(width / slotCount / SLOT_WIDTH_RATIO));
  const firstEmptySlot = { area, index: indicators.length };

  function renderSlot(index: number): ReactElement {
    const isActive = isSameSlot(activeSlot, { area, index });
    return index < indicators.length ? (
      <IndicatorTile
        key={index}
        slot={{ area, index }}
        indicator={indicators[index]}
        tileWidth={tileWidth}
        isSelected={isActive}
        isInvalid={invalidIndexes.includes(index)}
        onPress={onPressSlot}
      />
    ) : (
      <AppPressable
        key={index}
        aria-label={t(`editor.${area}.add`)}
        aria-selected={isActive}
        style={styles.slot}
        onPress={() => onPressSlot(firstEmptySlot)}
      >
        <EmptySlot width={tileWidth} variant={isActive ? 'active' : 'inactive'} />
      </AppPressable>
    );
  }

  return (
    <View style={!isStacked && styles.inlineRow}>
      <IndicatorHeading area={area} indicatorCount={indicators.length} isStacked={isStacked} />
      <View style={[styles.slots, isStacked && { gap: tileWidth * SLOT_GAP_RATIO }]}>
        {Array.from({ length: slotCount }, (_, index) => renderSlot(index))}
      </View>
    </View>
  );
}
