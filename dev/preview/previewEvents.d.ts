import type { OrientationLock } from '../../src/services/deviceServices';
import type { Scenario, ScenarioChanges } from '../fakes/scenario';

declare global {
  interface WindowEventMap {
    /** The phone frame and Playwright dispatch this on the app's window. */
    scenariorequest: CustomEvent<ScenarioChanges>;
    /** The app dispatches the following on the phone frame's window. */
    scenariochange: CustomEvent<Scenario>;
    orientationlock: CustomEvent<OrientationLock>;
  }
}
