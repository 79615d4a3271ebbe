import type { HistoryEntry } from '../../store/history/historyEntry';
import { getDayStart, type DateLabels } from './dateLabels';

export type HistoryItem =
  { type: 'day'; key: string; title: string } | { type: 'entry'; key: string; entry: HistoryEntry };

/** Inserts a header before the first entry of each local day. `entries` is newest first. */
export function createHistoryItems(
  entries: readonly HistoryEntry[],
  { formatDay }: DateLabels,
): HistoryItem[] {
  const items: HistoryItem[] = [];
  let dayStart = Infinity;
  for (const entry of entries) {
    if (Date.parse(entry.createdAt) < dayStart) {
      dayStart = getDayStart(entry.createdAt);
      items.push({ type: 'day', key: String(dayStart), title: formatDay(entry.createdAt) });
    }
    items.push({ type: 'entry', key: entry.id, entry });
  }
  return items;
}
