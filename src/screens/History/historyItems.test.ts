import { createDateLabels } from './dateLabels';
import { createHistoryItems } from './historyItems';

const dateLabels = createDateLabels({
  language: 'en',
  deviceLocale: 'en-GB',
  currentTime: Date.parse('2027-01-09T12:00'),
});

function createEntryAt(id, localTime) {
  return { id, createdAt: new Date(localTime).toISOString() };
}

it('starts a new day at local midnight', () => {
  const entries = [
    createEntryAt('a', '2027-01-08T23:59:59.999'),
    createEntryAt('b', '2027-01-08T00:00:00.000'),
    createEntryAt('c', '2027-01-07T23:59:59.999'),
  ];

  const labels = createHistoryItems(entries, dateLabels).map(item => item.title ?? item.entry.id);

  expect(labels).toEqual(['Yesterday', 'a', 'b', '7 January', 'c']);
});
