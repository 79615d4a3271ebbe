import { act, screen } from '@testing-library/react-native';
import { AppState, Modal, type AppStateStatus } from 'react-native';

import type { Services } from '../../src/services/Services';
import { createFakeServices } from '../fakes/createFakeServices';
import type { ScenarioChanges } from '../fakes/scenario';
import { createScenarioStore } from '../fakes/scenarioStore';
import { renderApp } from './renderApp';
import { advanceTime, pressButtonAsync } from './userActions';

const CLOSE_ANIMATION_MS = 200;

interface RenderedScenario {
  services: Services;
  changeScenario(changes: ScenarioChanges): Promise<void>;
}

/** Reports the end of a modal's dismissal, as iOS does and Jest's Modal mock does not. */
export async function finishDismissal(): Promise<void> {
  await advanceTime(CLOSE_ANIMATION_MS);
  const hiddenModals = screen.UNSAFE_getAllByType(Modal).filter(modal => !modal.props.visible);
  act(() => hiddenModals.forEach(modal => modal.props.onDismiss?.()));
  await advanceTime(0);
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(status)));
  await advanceTime(0);
}

/** Renders Home on fakes that follow `initialChanges`. */
export async function renderScenario(
  initialChanges: ScenarioChanges = {},
  overrides: Partial<Services> = {},
): Promise<RenderedScenario> {
  const scenarioStore = createScenarioStore();
  const services = await renderApp({ services: createFakeServices(overrides, scenarioStore) });

  async function changeScenario(changes: ScenarioChanges): Promise<void> {
    act(() => scenarioStore.getState().changeScenario(changes));
    await advanceTime(0);
  }

  await changeScenario(initialChanges);
  return { services, changeScenario };
}

export async function renderCamera(
  initialChanges?: ScenarioChanges,
  overrides?: Partial<Services>,
): Promise<RenderedScenario> {
  const renderedScenario = await renderScenario(initialChanges, overrides);
  await pressButtonAsync('Scan hand');
  return renderedScenario;
}
