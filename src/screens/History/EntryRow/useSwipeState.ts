import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { Swipeable } from 'react-native-gesture-handler';

interface SwipeState {
  swipeableRef: RefObject<Swipeable | null>;
  /** True from the start of a swipe until the row has closed again. */
  isSwiped: boolean;
  markRowSwiped(): void;
  markRowClosed(): void;
}

/** `openRowRef` is shared by all rows, so that opening one closes the previous one. */
export function useSwipeState(
  entryId: string,
  openRowRef: RefObject<Swipeable | null>,
): SwipeState {
  const swipeableRef = useRef<Swipeable>(null);
  const [swipedEntryId, setSwipedEntryId] = useState<string | null>(null);

  // FlashList recycles the row for another entry, which must not inherit the open Delete button.
  useLayoutEffect(() => {
    if (swipedEntryId !== null && swipedEntryId !== entryId) {
      swipeableRef.current?.reset();
      setSwipedEntryId(null);
    }
  }, [swipedEntryId, entryId]);

  return {
    swipeableRef,
    isSwiped: swipedEntryId === entryId,
    markRowSwiped() {
      if (openRowRef.current !== swipeableRef.current) {
        openRowRef.current?.close();
        openRowRef.current = swipeableRef.current;
      }
      setSwipedEntryId(entryId);
    },
    markRowClosed: () => setSwipedEntryId(null),
  };
}
