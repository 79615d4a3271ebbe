import { getEntryKey, type HistoryEntry } from './historyEntry';

/** The newest part of the stored history, and the keys of the remainder. */
export interface LoadedHistory {
  /** Newest first. */
  entries: HistoryEntry[];
  /** Newest first, and all older than `entries`. */
  unloadedKeys: string[];
  /** The corrupt or newer-format values found so far. They stay in storage. */
  unreadableCount: number;
}

export const PAGE_SIZE = 20;

export const EMPTY_HISTORY: LoadedHistory = { entries: [], unloadedKeys: [], unreadableCount: 0 };

export function sortKeysNewestFirst(keys: readonly string[]): string[] {
  return [...keys].sort().reverse();
}

export function trimToFirstPage(history: LoadedHistory): LoadedHistory {
  return {
    ...history,
    entries: history.entries.slice(0, PAGE_SIZE),
    unloadedKeys: history.entries.slice(PAGE_SIZE).map(getEntryKey).concat(history.unloadedKeys),
  };
}

export function excludeEntry(history: LoadedHistory, entry: HistoryEntry): LoadedHistory {
  const entryKey = getEntryKey(entry);
  return {
    ...history,
    entries: history.entries.filter(({ id }) => id !== entry.id),
    unloadedKeys: history.unloadedKeys.filter(key => key !== entryKey),
  };
}

/** Adds `entry` once, in time order. An undo or a clock change makes it older than others. */
export function includeEntry(history: LoadedHistory, entry: HistoryEntry): LoadedHistory {
  const entryKey = getEntryKey(entry);
  const { entries, unloadedKeys } = excludeEntry(history, entry);
  if (unloadedKeys.length > 0 && entryKey < unloadedKeys[0]) {
    return { ...history, unloadedKeys: sortKeysNewestFirst([...unloadedKeys, entryKey]) };
  }
  const newerEntries = entries.filter(other => getEntryKey(other) > entryKey);
  const olderEntries = entries.slice(newerEntries.length);
  return { ...history, unloadedKeys, entries: [...newerEntries, entry, ...olderEntries] };
}
