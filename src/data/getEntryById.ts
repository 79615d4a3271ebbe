export function getEntryById<Entry extends { id: string }>(
  entries: readonly Entry[],
  id: Entry['id'],
): Entry {
  const entry = entries.find(candidate => candidate.id === id);
  if (!entry) {
    throw new RangeError(`entries has no entry with id "${id}"`);
  }
  return entry;
}
