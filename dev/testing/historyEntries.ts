import { scoreHand } from '../../src/scoring/scoreHand';
import type { KeyValueStorage } from '../../src/services/deviceServices';
import { createEntry, type HistoryEntry } from '../../src/store/history/historyEntry';
import { createHistoryRepository } from '../../src/store/history/historyRepository';
import { generateHands } from '../hands/generateHands';

const ENTRY_INTERVAL_MS = 317 * 60 * 1000;

/** Generates `count` entries, newest first, about five per day from the current time backwards. */
export function generateEntries(count: number): HistoryEntry[] {
  const currentTime = Date.now();
  const entries: HistoryEntry[] = [];
  for (let seed = 1; entries.length < count; seed++) {
    const [input] = generateHands(seed, 1);
    const result = scoreHand(input.hand, input.context, input.rules);
    if (result.valid) {
      const source = seed % 2 === 0 ? 'manual' : 'camera';
      const createdAt = new Date(currentTime - entries.length * ENTRY_INTERVAL_MS).toISOString();
      entries.push({ ...createEntry({ ...input, result, source }), createdAt });
    }
  }
  return entries;
}

/** Replaces the history in `storage` with `entries`. */
export async function storeEntries(
  storage: KeyValueStorage,
  entries: readonly HistoryEntry[],
): Promise<void> {
  const repository = createHistoryRepository(storage);
  await repository.removeAllEntries();
  await Promise.all(entries.map(repository.writeEntry));
}
