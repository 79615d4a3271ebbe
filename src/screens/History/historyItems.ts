import type { HistoryEntry } from '../../store/history/historyEntry';

export type HistoryItem =
  | { type: 'day'; key: string; dayStart: number }
  | { type: 'entry'; key: string; entry: HistoryEntry };

/** Returns the timestamp of local midnight, `dayOffset` calendar days after the day of `time`. */
export function getDayStart(time: number | string, dayOffset: number = 0): number {
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}

/** Inserts a header before the first entry of each local day. `entries` is newest first. */
export function createHistoryItems(entries: readonly HistoryEntry[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let dayStart = Infinity;
  for (const entry of entries) {
    if (Date.parse(entry.createdAt) < dayStart) {
      dayStart = getDayStart(entry.createdAt);
      items.push({ type: 'day', key: String(dayStart), dayStart });
    }
    items.push({ type: 'entry', key: entry.id, entry });
  }
  return items;
}
