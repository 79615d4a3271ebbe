import { createHistoryItems } from './historyItems';

function createEntryAt(id, localTime) {
  return { id, createdAt: new Date(localTime).toISOString() };
}

it('starts a new day at local midnight', () => {
  const items = createHistoryItems([
    createEntryAt('a', '2027-01-08T23:59:59.999'),
    createEntryAt('b', '2027-01-08T00:00:00.000'),
    createEntryAt('c', '2027-01-07T23:59:59.999'),
  ]);

  const labels = items.map(item => item.entry?.id ?? new Date(item.dayStart).getDate());
  expect(labels).toEqual([8, 'a', 'b', 7, 'c']);
});
