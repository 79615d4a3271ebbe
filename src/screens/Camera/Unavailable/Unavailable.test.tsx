import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { renderCamera, setAppState } from '../../../../dev/testing/scanSteps';
import { pressButtonAsync } from '../../../../dev/testing/userActions';

/** Behaves as Android does after a first refusal. */
function createRefusingCamera() {
  return {
    ...createFakeServices().camera,
    getPermission: () => 'undetermined',
    requestPermission: jest.fn(async () => 'denied'),
  };
}

function getShutter() {
  return screen.getByRole('button', { name: 'Take photo' });
}

describe.each([
  [{ connection: 'offline' }, 'Scan needs a connection; pick tiles instead', 'Pick tiles'],
  [{ connection: 'relayUnreachable' }, "Can't scan right now", 'Pick tiles'],
  [{ camera: 'asking' }, 'Allow the camera', 'Pick tiles'],
  [{ camera: 'denied' }, 'Camera access is off', 'Pick tiles instead'],
  [{ camera: 'missing' }, 'No camera available', 'Pick tiles'],
])('with %j', (scenario, expectedText, buttonName) => {
  beforeEach(() => renderCamera(scenario));

  it(`says "${expectedText}"`, () => {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the editor instead', async () => {
    await pressButtonAsync(buttonName);

    expect(screen.getByRole('heading', { name: 'Pick tiles' })).toBeOnTheScreen();
  });
});

it('shows the viewfinder when the connection returns', async () => {
  const { changeScenario } = await renderCamera({ connection: 'offline' });

  await changeScenario({ connection: 'online' });

  expect(getShutter()).toBeEnabled();
});

it('contacts an unreachable relay again on Try again', async () => {
  const { quotaClient } = createFakeServices();
  const getQuota = jest.spyOn(quotaClient, 'getQuota').mockRejectedValue(new Error('unreachable'));
  await renderCamera({}, { quotaClient });
  getQuota.mockRestore();

  await pressButtonAsync('Try again');

  expect(getShutter()).toBeEnabled();
});

it('starts a camera that has become available on Try again', async () => {
  const { changeScenario } = await renderCamera({ camera: 'missing' });
  await changeScenario({ camera: 'allowed' });

  await pressButtonAsync('Try again');

  expect(getShutter()).toBeEnabled();
});

it('shows the viewfinder when the permission prompt is accepted', async () => {
  const { changeScenario } = await renderCamera({ camera: 'asking' });

  await changeScenario({ camera: 'allowed' });

  expect(getShutter()).toBeEnabled();
});

it('rechecks a denied permission on return from the system settings', async () => {
  await renderCamera({ camera: 'denied' });

  await pressButtonAsync('Open settings');
  await setAppState('background');
  await setAppState('active');

  expect(getShutter()).toBeEnabled();
});

it('does not repeat a refused permission prompt on foreground', async () => {
  const camera = createRefusingCamera();
  await renderCamera({}, { camera });

  await setAppState('background');
  await setAppState('active');

  expect(camera.requestPermission).toHaveBeenCalledTimes(1);
});

it('shows no permission prompt while offline', async () => {
  const camera = createRefusingCamera();

  await renderCamera({ connection: 'offline' }, { camera });

  expect(camera.requestPermission).not.toHaveBeenCalled();
});
