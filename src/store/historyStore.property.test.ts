import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createRandom } from '../../dev/hands/random';
import { createScoredDraft, generateEntries, storeEntries } from '../../dev/testing/historyEntries';
import { getDraftFingerprint, getEntryKey, parseEntry } from './history/historyEntry';
import { createHistoryStore, selectSaveStatus } from './historyStore';

const SEEDS = Array.from({ length: 100 }, (_, index) => index + 1);
const ACTION_COUNT = 40;
const FAILURE_PROBABILITY = 0.2;
const CLEAR_PROBABILITY = 0.03;
const MAX_DELAY_TICKS = 4;
/** No generated entry has this many honba, so the count identifies a draft's entry. */
const FIRST_DRAFT_HONBA = 100;

const initialEntries = generateEntries(45);
const drafts = [0, 1, 2].map(index => createScoredDraft({ honba: FIRST_DRAFT_HONBA + index }));

async function delayRandomly(random) {
  for (let tickCount = random.nextInteger(MAX_DELAY_TICKS); tickCount > 0; tickCount--) {
    await new Promise(setImmediate);
  }
}

function createUnreliableStorage(storage, random) {
  const wrapMethod =
    method =>
    async (...parameters) => {
      await delayRandomly(random);
      if (random.nextBoolean(FAILURE_PROBABILITY)) {
        throw new Error('database is locked');
      }
      return method(...parameters);
    };
  return Object.fromEntries(
    Object.entries(storage).map(([name, method]) => [name, wrapMethod(method)]),
  );
}

/** Starts overlapping random actions, and returns the state and storage once all have settled. */
async function runRandomActions(seed) {
  const random = createRandom(seed);
  const storage = createMemoryStorage();
  await storeEntries(storage, initialEntries);
  const untouchedKeys = new Set(initialEntries.map(getEntryKey));
  let toast;
  const store = createHistoryStore({
    services: { storage: createUnreliableStorage(storage, random) },
    showToast: value => (toast = value),
  });
  const { loadNextPage, unloadLaterPages, saveDraft, deleteEntry, clearHistory } = store.getState();

  function deleteRandomEntry() {
    const entry = random.pickItem(store.getState().history?.entries ?? []);
    if (entry) {
      untouchedKeys.delete(getEntryKey(entry));
      deleteEntry(entry);
    }
  }
  const saveRandomDraft = () => saveDraft(random.pickItem(drafts));
  const pressUndo = () => toast?.action?.onPress();

  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex++) {
    if (random.nextBoolean(CLEAR_PROBABILITY)) {
      untouchedKeys.clear();
      clearHistory();
    }
    random.pickItem([
      loadNextPage,
      unloadLaterPages,
      saveRandomDraft,
      deleteRandomEntry,
      pressUndo,
    ])();
    await delayRandomly(random);
  }
  do {
    await loadNextPage();
  } while (store.getState().hasReadError);

  const storedKeys = (await storage.getAllKeys()).sort().reverse();
  const storedEntries = Object.values(await storage.getMany(storedKeys)).map(parseEntry);
  return { state: store.getState(), storedKeys, storedEntries, untouchedKeys };
}

function countDraftEntries({ storedEntries }, draft) {
  return storedEntries.filter(({ context }) => context.honba === draft.context.honba).length;
}

describe('after random overlapping actions on slow, failing storage', () => {
  let runs;

  beforeAll(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    runs = await Promise.all(SEEDS.map(runRandomActions));
  });

  it('keeps every entry that was not deleted', () => {
    for (const { storedKeys, untouchedKeys } of runs) {
      expect(storedKeys).toEqual(expect.arrayContaining([...untouchedKeys]));
    }
  });

  it('lists exactly the stored entries, newest first', () => {
    for (const { state, storedKeys } of runs) {
      const { entries, unloadedKeys } = state.history;
      expect([...entries.map(getEntryKey), ...unloadedKeys]).toEqual(storedKeys);
    }
  });

  it('stores each draft at most once', () => {
    const entryCounts = runs.flatMap(run => drafts.map(draft => countDraftEntries(run, draft)));

    expect(Math.max(...entryCounts)).toBe(1);
  });

  it('reports "saved" only for a stored draft', () => {
    const entryCounts = runs.flatMap(run =>
      drafts
        .filter(draft => selectSaveStatus(run.state, getDraftFingerprint(draft)) === 'saved')
        .map(draft => countDraftEntries(run, draft)),
    );

    expect(Math.min(...entryCounts)).toBe(1);
  });
});
