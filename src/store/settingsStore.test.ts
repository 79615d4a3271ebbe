import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import fixture from './history/formatV1.fixture.json';
import { createSettingsStore, DEFAULT_SETTINGS } from './settingsStore';

const NEWER_VALUE = '{"version":2,"profiles":[]}';
const LOAD_ERROR = { kind: 'error', messageKey: 'settings.loadFailed' };
const WRITE_ERROR = { kind: 'error', messageKey: 'common.saveFailed' };

const showToast = jest.fn();

async function loadSettings(storage) {
  const store = createSettingsStore({ services: { storage }, showToast });
  await store.persist.rehydrate();
  return store.getState();
}

beforeEach(() => {
  showToast.mockClear();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

it('starts with the defaults and no message on a fresh install', async () => {
  expect(await loadSettings(createMemoryStorage())).toMatchObject(DEFAULT_SETTINGS);
  expect(showToast).not.toHaveBeenCalled();
});

it('keeps a changed rule after a relaunch', async () => {
  const storage = createMemoryStorage();

  await (await loadSettings(storage)).updateRules({ players: 3 });

  expect((await loadSettings(storage)).rules).toEqual({ ...DEFAULT_SETTINGS.rules, players: 3 });
});

it('stores the later of two quick changes when the first write is slow', async () => {
  const storage = createMemoryStorage();
  const setItem = jest.fn(storage.setItem).mockImplementationOnce(async (key, value) => {
    await new Promise(setImmediate);
    await storage.setItem(key, value);
  });
  const { updateSettings } = await loadSettings({ ...storage, setItem });

  await Promise.all([updateSettings({ language: 'ja' }), updateSettings({ language: 'en' })]);

  expect((await loadSettings(storage)).language).toBe('en');
});

it('reports a failed write', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));

  await (await loadSettings(storage)).updateRules({ players: 3 });

  expect(showToast).toHaveBeenCalledWith(WRITE_ERROR);
});

it.each([
  ['truncated JSON', '{"state":{'],
  ['an invalid rule', fixture.settings.replace('"players":3', '"players":5')],
  ['a newer format', NEWER_VALUE],
])('falls back to the defaults and says so for %s', async (_description, settings) => {
  expect(await loadSettings(createMemoryStorage({ settings }))).toMatchObject(DEFAULT_SETTINGS);
  expect(showToast).toHaveBeenCalledWith(LOAD_ERROR);
});

it('replaces a corrupt value on the next change', async () => {
  const storage = createMemoryStorage({ settings: '{"state":{' });

  await (await loadSettings(storage)).updateRules({ players: 3 });

  expect((await loadSettings(storage)).rules.players).toBe(3);
});

it('refuses to overwrite a newer format', async () => {
  const storage = createMemoryStorage({ settings: NEWER_VALUE });

  await (await loadSettings(storage)).updateRules({ players: 3 });

  expect(await storage.getItem('settings')).toBe(NEWER_VALUE);
  expect(showToast).toHaveBeenLastCalledWith(WRITE_ERROR);
});

it('refuses to overwrite a value that it could not read', async () => {
  const storage = createMemoryStorage(fixture);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('database is locked'));

  await (await loadSettings(storage)).updateRules({ redDora: true });

  expect(await storage.getItem('settings')).toBe(fixture.settings);
});
