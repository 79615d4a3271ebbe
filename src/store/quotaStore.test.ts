import { createFakeRelay } from '../../dev/fakes/createFakeRelay';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createScenarioStore } from '../../dev/fakes/scenarioStore';
import { createQuotaStore } from './quotaStore';

const USED_QUOTA = { date: '2027-01-08', used: 20, bonusGranted: 0, adsWatched: 0 };
const FIRST_BONUS = { date: '2027-01-08', adSequenceNumber: 1 };

let services;
let changeScenario;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
  const scenarioStore = createScenarioStore({ quota: 'used' });
  services = { storage: createMemoryStorage(), ...createFakeRelay(scenarioStore) };
  changeScenario = scenarioStore.getState().changeScenario;
});

async function loadStore() {
  // Lets the queued writes of an earlier store finish.
  await jest.runAllTimersAsync();
  const store = createQuotaStore({ services });
  await store.persist.rehydrate();
  return store;
}

it("replaces the mirror with the relay's figures", async () => {
  const store = await loadStore();

  await store.getState().refreshQuota();

  expect(store.getState().quota).toEqual(USED_QUOTA);
});

it('restores the mirror after a relaunch', async () => {
  await (await loadStore()).getState().refreshQuota();

  const relaunchedStore = await loadStore();

  expect(relaunchedStore.getState().quota).toEqual(USED_QUOTA);
});

it('ignores a refresh response that is older than a scan response', async () => {
  const store = await loadStore();

  const refresh = store.getState().refreshQuota();
  store.getState().setQuota({ ...USED_QUOTA, used: 21 });
  await refresh;

  expect(store.getState().quota.used).toBe(21);
});

describe('with an unreachable relay', () => {
  let store;

  beforeEach(async () => {
    store = await loadStore();
    store.getState().setQuota(USED_QUOTA);
    changeScenario({ connection: 'relayUnreachable' });
  });

  it('leaves the mirror unchanged', async () => {
    await store.getState().refreshQuota();

    expect(store.getState()).toMatchObject({ quota: USED_QUOTA, isRelayReachable: false });
  });

  it('resets the mirror on the next local date', async () => {
    jest.setSystemTime(new Date(2027, 0, 9));

    await store.getState().refreshQuota();

    expect(store.getState().quota).toMatchObject({ date: '2027-01-09', used: 0 });
  });

  it('delivers a finished ad after a relaunch', async () => {
    await store.getState().claimBonus(FIRST_BONUS);
    changeScenario({ connection: 'online' });

    const relaunchedStore = await loadStore();
    await relaunchedStore.getState().refreshQuota();

    expect(relaunchedStore.getState()).toMatchObject({
      quota: { bonusGranted: 5 },
      pendingBonus: null,
    });
  });
});

it('keeps a finished ad when an earlier refresh succeeds after it', async () => {
  const store = await loadStore();
  changeScenario({ bonus: 'failing' });

  await Promise.all([store.getState().refreshQuota(), store.getState().claimBonus(FIRST_BONUS)]);

  expect(store.getState().pendingBonus).toEqual(FIRST_BONUS);
});
