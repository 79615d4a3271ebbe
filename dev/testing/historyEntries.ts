import type { WinContext } from '../../src/scoring/types';
import type { KeyValueStorage } from '../../src/services/deviceServices';
import {
  createEntry,
  type HistoryEntry,
  type ScoredDraft,
} from '../../src/store/history/historyEntry';
import { createHistoryRepository } from '../../src/store/history/historyRepository';
import { generateHands } from '../hands/generateHands';
import { createScoringInput, scoreInput, scoreWinningInput } from '../hands/scoreNotation';

const ENTRY_INTERVAL_MS = 317 * 60 * 1000;

/** Riichi and pinfu: 2,000 points without `contextOverrides`. */
export function createScoredDraft(contextOverrides: Partial<WinContext> = {}): ScoredDraft {
  const input = createScoringInput('123m 567m 345p 22s 67s +8s', {
    ...contextOverrides,
    riichi: 'riichi',
  });
  return { draftId: 'draft-1', source: 'manual', ...input, result: scoreWinningInput(input) };
}

/** Generates `count` entries, newest first, about five per day from the current time backwards. */
export function generateEntries(count: number): HistoryEntry[] {
  const currentTime = Date.now();
  const entries: HistoryEntry[] = [];
  for (let seed = 1; entries.length < count; seed++) {
    const [input] = generateHands(seed, 1);
    const result = scoreInput(input);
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
