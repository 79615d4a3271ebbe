import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';

import type { HistoryEntry } from '../../../store/history/historyEntry';
import { useHistoryStore } from '../../../store/StoresContext';

const DOUBLE_TAP_INTERVAL_MS = 400;

interface EntryActions {
  openEntry(entry: HistoryEntry): void;
  deleteEntry(entry: HistoryEntry): void;
}

/** The second tap of a double tap on Delete hits the next row, so `openEntry` ignores it. */
export function useEntryActions(): EntryActions {
  const navigation = useNavigation();
  const deleteStoredEntry = useHistoryStore(state => state.deleteEntry);
  const deleteTimeRef = useRef(0);

  return useMemo(
    () => ({
      openEntry({ hand, context, rules, result, source }) {
        // The difference is negative after the clock is set back.
        if (Math.abs(Date.now() - deleteTimeRef.current) > DOUBLE_TAP_INTERVAL_MS) {
          navigation.navigate('Result', {
            origin: 'history',
            hand,
            context,
            rules,
            result,
            source,
          });
        }
      },
      deleteEntry(entry) {
        deleteTimeRef.current = Date.now();
        deleteStoredEntry(entry);
      },
    }),
    [navigation, deleteStoredEntry],
  );
}
