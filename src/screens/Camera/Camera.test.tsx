import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { BackHandler } from 'react-native';

import { createFakeCamera } from '../../../dev/fakes/createFakeCamera';
import { READINGS, recognizeTiles } from '../../../dev/fakes/readings';
import { createScenarioStore } from '../../../dev/fakes/scenarioStore';
import { finishDismissal, renderCamera, setAppState } from '../../../dev/testing/scanSteps';
import { advanceTime, pressButtonAsync } from '../../../dev/testing/userActions';
import { createQuotaState } from '../../protocol/quota';
import { getLocalDate } from '../../services/localTime';

const READ_FAILED_MESSAGE = "Couldn't read tiles. Try again or pick tiles.";

/** Answers after one second, even when its signal has aborted. */
function createUncancellableReader() {
  const response = {
    tiles: recognizeTiles(READINGS.correct),
    quota: createQuotaState(getLocalDate()),
  };
  return { readTiles: jest.fn(() => new Promise(resolve => setTimeout(resolve, 1000, response))) };
}

function createObservedCamera() {
  const camera = createFakeCamera(createScenarioStore());
  return { ...camera, Preview: jest.fn(camera.Preview) };
}

async function takePhoto() {
  await pressButtonAsync('Take photo');
  await advanceTime(1000);
}

function queryTileReview() {
  return screen.queryByRole('heading', { name: 'Check the tiles' });
}

describe('a successful scan', () => {
  it('opens Tile Review', async () => {
    await renderCamera();

    await takePhoto();

    expect(queryTileReview()).toBeOnTheScreen();
  });

  it('removes Camera from the navigation stack', async () => {
    await renderCamera();
    await takePhoto();

    await pressButtonAsync('Back');

    expect(screen.getByRole('heading', { name: 'Nanten' })).toBeOnTheScreen();
  });

  it('sends one photo for two taps in the same frame', async () => {
    const tileReader = createUncancellableReader();
    await renderCamera({}, { tileReader });
    const shutter = screen.getByRole('button', { name: 'Take photo' });

    await act(async () => {
      fireEvent.press(shutter);
      fireEvent.press(shutter);
    });

    expect(tileReader.readTiles).toHaveBeenCalledTimes(1);
  });

  it('keeps a result that arrives in the background', async () => {
    await renderCamera();
    await pressButtonAsync('Take photo');

    await setAppState('background');
    await advanceTime(1000);
    await setAppState('active');

    expect(queryTileReview()).toBeOnTheScreen();
  });
});

describe('a scan in flight', () => {
  it.each(['Cancel', 'Close', 'Pick tiles'])('aborts its request on %s', async buttonName => {
    const tileReader = createUncancellableReader();
    await renderCamera({}, { tileReader });
    await pressButtonAsync('Take photo');

    await pressButtonAsync(buttonName);

    const [, signal] = tileReader.readTiles.mock.lastCall;
    expect(signal.aborted).toBe(true);
  });

  it.each(['Cancel', 'Close'])(
    'leaves the draft alone when it answers after %s',
    async buttonName => {
      await renderCamera({}, { tileReader: createUncancellableReader() });
      await pressButtonAsync('Take photo');

      await pressButtonAsync(buttonName);
      await advanceTime(1000);
      await pressButtonAsync('Pick tiles');

      expect(screen.getByRole('heading', { name: 'Pick tiles' })).toBeOnTheScreen();
    },
  );

  it('reports no failure after Cancel', async () => {
    await renderCamera();
    await pressButtonAsync('Take photo');

    await pressButtonAsync('Cancel');

    expect(screen.queryByText(READ_FAILED_MESSAGE)).toBeNull();
  });

  it("returns to the shutter on Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderCamera();
    await pressButtonAsync('Take photo');
    const [, pressBack] = addEventListener.mock.lastCall;

    await act(async () => pressBack());

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('a failed scan', () => {
  it.each([
    ['timeout', READ_FAILED_MESSAGE],
    ['failure', READ_FAILED_MESSAGE],
    ['noTiles', 'No tiles found'],
    ['quotaExhausted', "Today's scans used"],
  ])('explains %s with "%s"', async (reading, expectedText) => {
    await renderCamera({ reading });

    await pressButtonAsync('Take photo');
    await advanceTime(20_000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('reports a failed capture', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    function FailingFeed({ ref }) {
      useImperativeHandle(ref, () => ({ capturePhoto: () => Promise.reject(new Error('closed')) }));
    }
    await renderCamera({}, { camera: createFakeCamera(createScenarioStore(), FailingFeed) });

    await pressButtonAsync('Take photo');

    expect(screen.getByText(READ_FAILED_MESSAGE)).toBeOnTheScreen();
  });

  it('can be repeated', async () => {
    const { changeScenario } = await renderCamera({ reading: 'failure' });
    await takePhoto();
    await changeScenario({ reading: 'correct' });

    await pressButtonAsync('Try again');
    await takePhoto();

    expect(queryTileReview()).toBeOnTheScreen();
  });

  it('offers Pick tiles', async () => {
    await renderCamera({ reading: 'failure' });
    await takePhoto();

    await pressButtonAsync('Pick tiles');
    await finishDismissal();

    expect(screen.getByRole('heading', { name: 'Pick tiles' })).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  afterEach(() => setAppState('active'));

  it('turns the torch on', async () => {
    const camera = createObservedCamera();
    await renderCamera({}, { camera });

    fireEvent.press(screen.getByRole('switch', { name: 'Light' }));

    expect(camera.Preview.mock.lastCall[0].isTorchOn).toBe(true);
  });

  it('stops in the background', async () => {
    const camera = createObservedCamera();
    await renderCamera({}, { camera });

    await setAppState('background');

    expect(camera.Preview.mock.lastCall[0].isActive).toBe(false);
  });

  it('stops under a rewarded ad', async () => {
    const camera = createObservedCamera();
    await renderCamera({ quota: 'used' }, { camera });

    await pressButtonAsync('Take photo');
    await pressButtonAsync('Watch ad for +5');
    await finishDismissal();

    expect(camera.Preview.mock.lastCall[0].isActive).toBe(false);
  });

  it('can capture again on return to the foreground', async () => {
    await renderCamera();

    await setAppState('background');
    await setAppState('active');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});
