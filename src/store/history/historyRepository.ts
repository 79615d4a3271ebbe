import type { KeyValueStorage } from '../../services/deviceServices';
import { PERSISTED_KEYS } from '../persistedKeys';
import { getEntryKey, parseEntry, serializeEntry, type HistoryEntry } from './historyEntry';
import { EMPTY_HISTORY, PAGE_SIZE, sortKeysNewestFirst, type LoadedHistory } from './loadedHistory';

/** Stores one entry per key. Each method rejects if the storage fails. */
interface HistoryRepository {
  readFirstPage(): Promise<LoadedHistory>;
  /** Returns `history` with at least one more entry, unless no readable entry remains. */
  readNextPage(history: LoadedHistory): Promise<LoadedHistory>;
  writeEntry(entry: HistoryEntry): Promise<void>;
  removeEntry(entry: HistoryEntry): Promise<void>;
  removeAllEntries(): Promise<void>;
}

function tryParseEntry(key: string, json: string): HistoryEntry | null {
  try {
    const entry = parseEntry(json);
    // An entry under another key could be listed but never deleted.
    return getEntryKey(entry) === key ? entry : null;
  } catch (error) {
    console.warn(`Could not parse storage key "${key}"; skipping the entry`, error);
    return null;
  }
}

export function createHistoryRepository(storage: KeyValueStorage): HistoryRepository {
  async function listKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter(key => key.startsWith(PERSISTED_KEYS.historyEntryPrefix));
  }

  async function readNextPage(history: LoadedHistory): Promise<LoadedHistory> {
    if (history.unloadedKeys.length === 0) {
      return history;
    }
    const pageKeys = history.unloadedKeys.slice(0, PAGE_SIZE);
    const values = await storage.getMany(pageKeys);
    const parseResults = pageKeys.flatMap(key => {
      const json = values[key];
      return json === null ? [] : [tryParseEntry(key, json)];
    });
    const pageEntries = parseResults.filter(entry => entry !== null);
    const extendedHistory = {
      entries: [...history.entries, ...pageEntries],
      unloadedKeys: history.unloadedKeys.slice(PAGE_SIZE),
      unreadableCount: history.unreadableCount + parseResults.length - pageEntries.length,
    };
    return pageEntries.length > 0 ? extendedHistory : readNextPage(extendedHistory);
  }

  return {
    readFirstPage: async () =>
      readNextPage({ ...EMPTY_HISTORY, unloadedKeys: sortKeysNewestFirst(await listKeys()) }),
    readNextPage,
    writeEntry: async entry => storage.setItem(getEntryKey(entry), serializeEntry(entry)),
    removeEntry: entry => storage.removeItem(getEntryKey(entry)),
    removeAllEntries: async () => storage.removeMany(await listKeys()),
  };
}
