import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { generateEntries, storeEntries } from '../../../dev/testing/historyEntries';
import { getEntryKey, serializeEntry } from './historyEntry';
import { createHistoryRepository } from './historyRepository';

let storage;
let repository;

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  storage = createMemoryStorage({ settings: '{}' });
  repository = createHistoryRepository(storage);
});

describe('with 5,000 entries', () => {
  const entries = generateEntries(5000);

  beforeEach(() => storeEntries(storage, [...entries].reverse()));

  it('reads only 20 values for the first page', async () => {
    const getMany = jest.spyOn(storage, 'getMany');

    await repository.readFirstPage();

    expect(getMany.mock.calls.flat(2)).toHaveLength(20);
  });

  it('pages through all of them, newest first', async () => {
    let history = await repository.readFirstPage();
    while (history.unloadedKeys.length > 0) {
      history = await repository.readNextPage(history);
    }

    expect(history.entries.map(({ id }) => id)).toEqual(entries.map(({ id }) => id));
  });

  it('keeps every value under 5 kB', async () => {
    const values = Object.values(await storage.getMany(await storage.getAllKeys()));

    expect(Math.max(...values.map(value => value.length))).toBeLessThan(5000);
  });
});

describe.each([
  ['truncated JSON', json => json.slice(0, 100)],
  ['an empty value', () => ''],
  ['a newer format', json => json.replace('"version":1', '"version":2')],
  ['an unknown tile code', json => json.replace(/"code":"\w+"/, '"code":"0z"')],
  ['a tile index out of range', json => json.replace('"tileIdx":[', '"tileIdx":[99,')],
  ['a set index out of range', json => json.replace('"winSetIndex":', '"winSetIndex":9')],
  ['an id that differs from its key', json => json.replace('"id":"', '"id":"0')],
])('an entry with %s', (_description, corruptJson) => {
  const entries = generateEntries(3);
  const key = getEntryKey(entries[1]);
  const value = corruptJson(serializeEntry(entries[1]));

  beforeEach(async () => {
    await storeEntries(storage, entries);
    await storage.setItem(key, value);
  });

  it('is counted and hides no other entry', async () => {
    expect(await repository.readFirstPage()).toEqual({
      entries: [entries[0], entries[2]],
      unloadedKeys: [],
      unreadableCount: 1,
    });
  });

  it('stays in storage unchanged', async () => {
    await repository.readFirstPage();
    await repository.removeEntry(entries[0]);
    await repository.writeEntry(entries[0]);

    expect(await storage.getItem(key)).toBe(value);
  });
});

it('reads past a whole page of unreadable entries', async () => {
  const entries = generateEntries(21);
  await storeEntries(storage, entries);
  await Promise.all(entries.slice(0, 20).map(entry => storage.setItem(getEntryKey(entry), '{')));

  expect(await repository.readFirstPage()).toMatchObject({
    entries: [entries[20]],
    unreadableCount: 20,
  });
});

it('refuses to write an entry that it could not read back', async () => {
  const [entry] = generateEntries(1);

  await expect(repository.writeEntry({ ...entry, source: 'import' })).rejects.toThrow('source');
});

it('leaves other keys when it removes all entries', async () => {
  await storeEntries(storage, generateEntries(3));

  await repository.removeAllEntries();

  expect(await storage.getAllKeys()).toEqual(['settings']);
});
