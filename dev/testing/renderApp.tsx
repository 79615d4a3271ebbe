import { act, render } from '@testing-library/react-native';

import App from '../../src/App';
import type { Services } from '../../src/services/Services';
import { createFakeServices } from '../fakes/createFakeServices';
import { prepareLaunch, type LaunchOptions } from './launchOptions';

// Jest's mock ends a native animation on a timer. A real timer would update state outside act().
jest.useFakeTimers();

interface RenderAppOptions extends LaunchOptions {
  services?: Partial<Services>;
}

/** Renders the whole app on fake services and waits for its first screen and quota refresh. */
export async function renderApp({
  services: overrides,
  ...launchOptions
}: RenderAppOptions = {}): Promise<Services> {
  const services = createFakeServices(overrides);
  const initialState = await prepareLaunch(services, launchOptions);
  render(<App services={services} initialState={initialState} />);
  await act(async () => {});
  return services;
}
