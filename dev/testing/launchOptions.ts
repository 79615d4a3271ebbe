import type { InitialState } from '@react-navigation/native';

import type { RouteName, RouteParams } from '../../src/navigation/routes';
import type { Services } from '../../src/services/Services';
import { loadStores } from '../../src/store/loadStores';
import type { Settings } from '../../src/store/settingsStore';

type Route = { [Name in RouteName]: { name: Name; params?: RouteParams[Name] } }[RouteName];

/** The state in which a test starts the app. */
export interface LaunchOptions {
  /** Pushed on top of Home. */
  route?: Route;
  settings?: Partial<Settings>;
}

/** Stores `settings` in `services.storage` and returns the navigation state for `route`. */
export async function prepareLaunch(
  services: Services,
  { route, settings }: LaunchOptions,
): Promise<InitialState | undefined> {
  if (settings) {
    const { settingsStore } = await loadStores(services);
    settingsStore.getState().updateSettings(settings);
  }
  return route && { routes: [{ name: 'Home' }, route] };
}
