import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createScoredDraft, generateEntries, storeEntries } from '../../dev/testing/historyEntries';
import { getDraftFingerprint, getEntryKey } from './history/historyEntry';
import { createHistoryStore, selectSaveStatus } from './historyStore';

const draft = createScoredDraft();
const entries = generateEntries(25);
const entryKeys = entries.map(getEntryKey);

let storage;
let store;
let actions;
let toast;

function rejectNextCall(methodName) {
  jest.spyOn(storage, methodName).mockRejectedValueOnce(new Error(`${methodName} failed`));
}

function getSaveStatus() {
  return selectSaveStatus(store.getState(), getDraftFingerprint(draft));
}

function getListedKeys() {
  const { history } = store.getState();
  return [...history.entries.map(getEntryKey), ...history.unloadedKeys];
}

async function getStoredKeys() {
  return (await storage.getAllKeys()).sort().reverse();
}

async function expectListedAndStored(expectedKeys) {
  expect(getListedKeys()).toEqual(expectedKeys);
  expect(await getStoredKeys()).toEqual(expectedKeys);
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  storage = createMemoryStorage();
  await storeEntries(storage, entries);
  toast = null;
  store = createHistoryStore({ services: { storage }, showToast: value => (toast = value) });
  actions = store.getState();
});

afterEach(() => jest.useRealTimers());

describe('saving', () => {
  it('writes one key', async () => {
    const setItem = jest.spyOn(storage, 'setItem');

    await actions.saveDraft(draft);

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('is "saved" only once the write has finished', async () => {
    const pendingSave = actions.saveDraft(draft);
    const pendingStatus = getSaveStatus();
    await pendingSave;

    expect([pendingStatus, getSaveStatus()]).toEqual(['saving', 'saved']);
  });

  it('loses nothing before history has loaded', async () => {
    await Promise.all([actions.saveDraft(draft), actions.loadNextPage()]);

    expect(getListedKeys()).toEqual([expect.any(String), ...entryKeys]);
  });

  it('loses nothing while history is loading', async () => {
    await Promise.all([actions.loadNextPage(), actions.saveDraft(draft)]);

    expect(getListedKeys()).toEqual([expect.any(String), ...entryKeys]);
  });

  it('stores one entry for a double tap', async () => {
    await Promise.all([actions.saveDraft(draft), actions.saveDraft(draft)]);

    expect(await getStoredKeys()).toHaveLength(26);
  });

  it('stores one entry for the same input in another tile and property order', async () => {
    const hand = { ...draft.hand, concealed: [...draft.hand.concealed].reverse() };
    const context = Object.fromEntries(Object.entries(draft.context).reverse());

    await actions.saveDraft(draft);
    await actions.saveDraft({ ...draft, hand, context });

    expect(await getStoredKeys()).toHaveLength(26);
  });

  it.each([
    ['answer', createScoredDraft({ honba: 1 })],
    ['tile', { ...draft, hand: { ...draft.hand, winTile: { code: '5s', red: false } } }],
    ['draft', { ...draft, draftId: 'draft-2' }],
  ])('stores a new entry for another %s', async (_description, otherDraft) => {
    await actions.saveDraft(draft);
    await actions.saveDraft(otherDraft);

    expect(await getStoredKeys()).toHaveLength(27);
  });

  it('reports a failed write and stays unsaved', async () => {
    rejectNextCall('setItem');

    await actions.saveDraft(draft);

    expect(toast).toEqual({ kind: 'error', messageKey: 'history.saveFailed' });
    expect(getSaveStatus()).toBe('unsaved');
  });

  it('keeps time order after the clock is set back', async () => {
    await actions.loadNextPage();
    jest.useFakeTimers({ now: new Date('2020-01-01T00:00:00Z') });

    await actions.saveDraft(draft);

    await expectListedAndStored([...entryKeys, expect.stringContaining('2020-01-01')]);
  });

  it.each(['deleteEntry', 'clearHistory'])('is possible again after %s', async actionName => {
    await actions.saveDraft(draft);
    await actions.loadNextPage();

    await actions[actionName](store.getState().history.entries[0]);

    expect(getSaveStatus()).toBe('unsaved');
  });
});

describe('loading', () => {
  it.each(['getAllKeys', 'getMany'])('keeps stored history when %s fails', async methodName => {
    rejectNextCall(methodName);

    await actions.loadNextPage();
    await actions.saveDraft(draft);

    expect(store.getState()).toMatchObject({ history: null, hasReadError: true });
    expect(await getStoredKeys()).toEqual([expect.any(String), ...entryKeys]);
  });

  it('reads a failed page again on the next call', async () => {
    await actions.loadNextPage();
    rejectNextCall('getMany');
    await actions.loadNextPage();

    await actions.loadNextPage();

    expect(store.getState()).toMatchObject({ history: { entries }, hasReadError: false });
  });

  it('lists each entry once after concurrent calls', async () => {
    await Promise.all([actions.loadNextPage(), actions.loadNextPage(), actions.loadNextPage()]);

    expect(store.getState().history.entries).toEqual(entries);
  });

  it('keeps only the first page after unloading', async () => {
    await Promise.all([actions.loadNextPage(), actions.loadNextPage(), actions.unloadLaterPages()]);

    expect(store.getState().history.entries).toHaveLength(20);
  });

  it('loads an unloaded page again', async () => {
    await Promise.all([actions.loadNextPage(), actions.loadNextPage(), actions.unloadLaterPages()]);
    await actions.loadNextPage();

    expect(store.getState().history.entries).toEqual(entries.slice(0, 40));
  });

  it('loads the first page only once', async () => {
    await Promise.all([actions.loadFirstPage(), actions.loadFirstPage()]);

    expect(store.getState().history.entries).toHaveLength(20);
  });
});

describe('deleting', () => {
  const remainingKeys = entryKeys.filter((_key, index) => index !== 3);

  beforeEach(() => actions.loadNextPage());

  it('removes only that entry', async () => {
    await actions.deleteEntry(entries[3]);

    await expectListedAndStored(remainingKeys);
  });

  it('keeps the entry when the removal fails', async () => {
    rejectNextCall('removeItem');

    await actions.deleteEntry(entries[3]);

    expect(toast).toEqual({ kind: 'error', messageKey: 'history.deleteFailed' });
    await expectListedAndStored(entryKeys);
  });

  it('restores the entry at its index on undo', async () => {
    await actions.deleteEntry(entries[3]);

    await toast.action.onPress();

    await expectListedAndStored(entryKeys);
  });

  it('restores the entry once on a double undo', async () => {
    await actions.deleteEntry(entries[3]);

    await Promise.all([toast.action.onPress(), toast.action.onPress()]);

    await expectListedAndStored(entryKeys);
  });

  describe('after a failed undo', () => {
    beforeEach(async () => {
      await actions.deleteEntry(entries[3]);
      rejectNextCall('setItem');
      await toast.action.onPress();
    });

    it('does not list the entry', async () => {
      expect(toast).toMatchObject({ kind: 'error', messageKey: 'history.undoFailed' });
      await expectListedAndStored(remainingKeys);
    });

    it('restores the entry on retry', async () => {
      await toast.action.onPress();

      await expectListedAndStored(entryKeys);
    });
  });
});

describe('clearing', () => {
  beforeEach(() => actions.loadNextPage());

  it('also removes the entries that are not loaded', async () => {
    await actions.clearHistory();

    await expectListedAndStored([]);
  });

  it('lists what remains after a partial failure', async () => {
    const { removeMany } = storage;
    jest.spyOn(storage, 'removeMany').mockImplementationOnce(async () => {
      await removeMany(entryKeys.slice(0, 10));
      throw new Error('second batch failed');
    });

    await actions.clearHistory();

    expect(toast).toEqual({ kind: 'error', messageKey: 'history.clearFailed' });
    await expectListedAndStored(entryKeys.slice(10));
  });
});
