import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { generateEntries } from '../../../dev/testing/historyEntries';
import { listHandTiles } from '../../scoring/tiles';
import { createLessonProgressStore } from '../lessonProgressStore';
import { createSettingsStore } from '../settingsStore';
import fixture from './formatV1.fixture.json';
import { parseEntry, serializeEntry } from './historyEntry';
import { createHistoryRepository } from './historyRepository';

// The fixture is what a version 1 release stored. Never edit or regenerate it.
const storage = createMemoryStorage(fixture);

async function loadState(createPersistedStore) {
  const store = createPersistedStore({ services: { storage }, showToast() {} });
  await store.persist.rehydrate();
  return store.getState();
}

async function loadEntries() {
  return (await createHistoryRepository(storage).readFirstPage()).entries;
}

it('opens every setting', async () => {
  expect(await loadState(createSettingsStore)).toMatchObject({
    rules: {
      players: 3,
      redDora: false,
      openTanyao: false,
      kiriageMangan: true,
      sanmaTsumo: 'split',
      northDora: false,
    },
    language: 'ja',
    hasTileLabels: false,
    isHapticsEnabled: false,
  });
});

it('opens the lesson progress', async () => {
  expect((await loadState(createLessonProgressStore)).completedLessonIds).toEqual([
    'calls',
    'dora',
  ]);
});

it('opens every field of every history entry', async () => {
  const expectedEntries = Object.entries(fixture)
    .filter(([key]) => key.startsWith('history:'))
    .map(([, json]) => ({ ...JSON.parse(json), version: undefined }));

  expect(await loadEntries()).toEqual(expectedEntries);
});

it('opens all 38 yaku ids', async () => {
  const yaku = (await loadEntries()).flatMap(entry => entry.result.yaku);

  expect(new Set(yaku.map(({ id }) => id)).size).toBe(38);
});

it('opens all 34 tile codes', async () => {
  const tiles = (await loadEntries()).flatMap(entry => listHandTiles(entry.hand));

  expect(new Set(tiles.map(({ code }) => code)).size).toBe(34);
});

it('stores every field that the engine returns for generated hands', () => {
  const entries = generateEntries(500);

  expect(entries.map(serializeEntry).map(parseEntry)).toEqual(entries);
});
