import { memo, type ReactElement, type RefObject } from 'react';
import { View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';

import type { HistoryEntry } from '../../../store/history/historyEntry';
import type { DateLabels } from '../dateLabels';
import DeleteButton from './DeleteButton';
import EntryCard from './EntryCard';
import styles from './EntryRow.style';
import { useSwipeState } from './useSwipeState';

/** A closed row leaves a drag to the right to iOS's back gesture. */
const UNREACHABLE_DRAG_OFFSET = 10_000;

interface EntryRowProps {
  entry: HistoryEntry;
  dateLabels: DateLabels;
  openRowRef: RefObject<Swipeable | null>;
  onOpen(entry: HistoryEntry): void;
  onDelete(entry: HistoryEntry): void;
}

function EntryRow({
  entry,
  dateLabels,
  openRowRef,
  onOpen,
  onDelete,
}: EntryRowProps): ReactElement {
  const { swipeableRef, isSwiped, markRowSwiped, markRowClosed } = useSwipeState(
    entry.id,
    openRowRef,
  );

  function openEntry(): void {
    // Releasing a swipe can also count as a press.
    if (!isSwiped) {
      openRowRef.current?.close();
      onOpen(entry);
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.row}
      overshootRight={false}
      dragOffsetFromLeftEdge={isSwiped ? undefined : UNREACHABLE_DRAG_OFFSET}
      onSwipeableOpenStartDrag={markRowSwiped}
      onSwipeableWillOpen={markRowSwiped}
      onSwipeableClose={markRowClosed}
      renderRightActions={progress => (
        <View style={styles.deleteAction}>
          {isSwiped && <DeleteButton progress={progress} onPress={() => onDelete(entry)} />}
        </View>
      )}
    >
      <EntryCard
        entry={entry}
        time={dateLabels.formatTime(entry.createdAt)}
        onPress={openEntry}
        onDelete={() => onDelete(entry)}
      />
    </Swipeable>
  );
}

export default memo(EntryRow);
