import { quotaStateSchema } from '../../src/protocol/quota';
import { DEFAULT_SCENARIO, scenarioChangesSchema, type Scenario } from '../fakes/scenario';
import { createScenarioStore, type ScenarioStore } from '../fakes/scenarioStore';
import { HAS_REAL_RELAY } from './relayMode';

const QUOTA_STORAGE_KEY = 'fakeRelayQuota';
const PREVIEW_DEFAULTS: Scenario = { ...DEFAULT_SCENARIO, relay: HAS_REAL_RELAY ? 'real' : 'fake' };

/** Makes a reload keep `scenario`. The `quota` parameter is dropped, because it applies once. */
function writeQueryParameters(scenario: Scenario): void {
  const url = new URL(window.parent.location.href);
  url.searchParams.delete('quota');
  for (const name of Object.keys(scenario) as (keyof Scenario)[]) {
    if (scenario[name] === PREVIEW_DEFAULTS[name]) {
      url.searchParams.delete(name);
    } else {
      url.searchParams.set(name, scenario[name]);
    }
  }
  window.parent.history.replaceState(null, '', url);
}

/** Connects the scenario to the query parameters, the phone frame and the browser's offline mode. */
export function createPreviewScenarioStore(): ScenarioStore {
  const queryParameters = Object.fromEntries(new URLSearchParams(window.parent.location.search));
  const storedQuota = JSON.parse(localStorage.getItem(QUOTA_STORAGE_KEY) ?? 'null');
  const store = createScenarioStore(
    { ...PREVIEW_DEFAULTS, ...scenarioChangesSchema.parse(queryParameters) },
    quotaStateSchema.safeParse(storedQuota).data,
  );

  function publishState(): void {
    const { scenario, relayQuota } = store.getState();
    localStorage.setItem(QUOTA_STORAGE_KEY, JSON.stringify(relayQuota));
    writeQueryParameters(scenario);
    window.parent.dispatchEvent(new CustomEvent('scenariochange', { detail: scenario }));
  }
  publishState();
  store.subscribe(publishState);

  const { changeScenario } = store.getState();
  window.addEventListener('scenariorequest', event => changeScenario(event.detail));
  window.addEventListener('offline', () => changeScenario({ connection: 'offline' }));
  window.addEventListener('online', () => changeScenario({ connection: 'online' }));
  return store;
}
