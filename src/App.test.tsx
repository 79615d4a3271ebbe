import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../dev/fakes/createFakeServices';
import { renderApp } from '../dev/testing/renderApp';
import { pressButton } from '../dev/testing/userActions';

it('opens on Home', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Nanten' })).toBeOnTheScreen();
});

it('shows the first screen in the stored language', async () => {
  await renderApp({ settings: { language: 'ja' } });

  expect(screen.getByRole('button', { name: '牌を選ぶ' })).toBeOnTheScreen();
});

describe('after a render error', () => {
  const Banner = jest.fn();

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    Banner.mockImplementation(() => {
      throw new Error('Banner failed to render');
    });
    await renderApp({ services: { adProvider: { ...createFakeServices().adProvider, Banner } } });
  });

  it('shows the recovery screen', () => {
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('restarts on Home', () => {
    Banner.mockReturnValue(null);

    pressButton('Back to the start');

    expect(screen.getByRole('heading', { name: 'Nanten' })).toBeOnTheScreen();
  });
});

it('restores portrait after a render error on Camera', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const setOrientationLock = jest.fn();
  const { camera } = createFakeServices();
  const Preview = jest.fn(props => <camera.Preview {...props} />);
  await renderApp({
    route: { name: 'Camera' },
    services: { orientation: { setOrientationLock }, camera: { ...camera, Preview } },
  });
  Preview.mockImplementation(() => {
    throw new Error('Preview failed to render');
  });

  fireEvent.press(screen.getByRole('switch'));

  expect(setOrientationLock.mock.calls.slice(-2)).toEqual([['landscape'], ['portrait']]);
});
