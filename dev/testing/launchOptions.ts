import type { InitialState } from '@react-navigation/native';

import type { RouteName, RouteParams } from '../../src/navigation/routes';
import type { Services } from '../../src/services/Services';
import { loadStores } from '../../src/store/loadStores';
import type { Settings } from '../../src/store/settingsStore';
import { generateEntries, storeEntries } from './historyEntries';

type Route = { [Name in RouteName]: { name: Name; params?: RouteParams[Name] } }[RouteName];

/** The state in which a test starts the app. */
export interface LaunchOptions {
  /** Pushed on top of Home. */
  route?: Route;
  settings?: Partial<Settings>;
  /** Replaces the stored history with this many generated entries. */
  historyEntryCount?: number;
}

/** Fills `services.storage` and returns the navigation state for `route`. */
export async function prepareLaunch(
  services: Services,
  { route, settings, historyEntryCount }: LaunchOptions,
): Promise<InitialState | undefined> {
  if (settings) {
    const { settingsStore } = await loadStores(services);
    // Under the persist middleware, setState returns the pending write.
    await settingsStore.setState(settings);
  }
  if (historyEntryCount) {
    await storeEntries(services.storage, generateEntries(historyEntryCount));
  }
  return route && { routes: [{ name: 'Home' }, route] };
}
