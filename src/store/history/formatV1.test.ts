import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { generateEntries } from '../../../dev/testing/historyEntries';
import { LESSON_IDS } from '../../data/lessons';
import { listHandTiles } from '../../scoring/tiles';
import { createLessonProgressStore } from '../lessonProgressStore';
import { PERSISTED_KEYS } from '../persistedKeys';
import { createQuotaStore } from '../quotaStore';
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

it.each(Object.values(PERSISTED_KEYS))('has a value for the key "%s"', key => {
  expect(Object.keys(fixture)).toContainEqual(expect.stringMatching(`^${key}`));
});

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

it('opens the progress of all five lessons', async () => {
  const { completedLessonIds } = await loadState(createLessonProgressStore);

  expect(LESSON_IDS.filter(lessonId => completedLessonIds.includes(lessonId))).toHaveLength(5);
});

it('opens the quota with its undelivered bonus', async () => {
  expect(await loadState(createQuotaStore)).toMatchObject({
    quota: { date: '2027-01-03', used: 30, bonusGranted: 10, adsWatched: 2 },
    pendingBonus: { date: '2027-01-03', adSequenceNumber: 3 },
  });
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
