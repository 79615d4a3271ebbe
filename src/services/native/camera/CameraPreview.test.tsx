import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, useEffect, useImperativeHandle } from 'react';
import { AppState, Dimensions, Platform } from 'react-native';
import { Camera, getDefaultCameraDevice } from 'react-native-vision-camera';

import CameraPreview from './CameraPreview';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const setTorchMode = jest.fn();
const recordMount = jest.fn();

function FakeCamera({ ref }) {
  useImperativeHandle(ref, () => ({ controller: { setTorchMode } }));
  useEffect(() => recordMount(), []);
  return null;
}

function setWindowSize(width, height) {
  Dimensions.set({ window: { width, height, scale: 1, fontScale: 1 } });
}

async function emitCameraEvent(propName, payload) {
  const [cameraProps] = Camera.mock.lastCall;
  await act(async () => cameraProps[propName](payload));
}

async function renderPreview({ isTorchOn = false, ref = null } = {}) {
  const callbacks = { onReady: jest.fn(), onUnavailable: jest.fn() };
  render(<CameraPreview ref={ref} isActive isTorchOn={isTorchOn} {...callbacks} />);
  await act(async () => {
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  });
  return callbacks;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockReturnValue();
  jest.replaceProperty(Platform, 'OS', 'ios');
  AppState.currentState = 'active';
  setWindowSize(390, 844);
  Camera.mockImplementation(FakeCamera);
  getDefaultCameraDevice.mockResolvedValue({ hasTorch: true });
  setTorchMode.mockResolvedValue();
});

describe('availability', () => {
  it('is ready only after the session has started', async () => {
    const { onReady } = await renderPreview();
    expect(onReady).not.toHaveBeenCalled();

    await emitCameraEvent('onStarted');

    expect(onReady).toHaveBeenCalledWith({ hasTorch: true });
  });

  it('is unavailable without a back camera', async () => {
    getDefaultCameraDevice.mockResolvedValue(undefined);

    const { onUnavailable } = await renderPreview();

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('is unavailable when the camera lookup fails', async () => {
    getDefaultCameraDevice.mockRejectedValue(new Error('camera provider failed'));

    const { onUnavailable } = await renderPreview();

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('is unavailable when the session fails', async () => {
    const { onUnavailable } = await renderPreview();

    await emitCameraEvent('onError', new Error('camera disabled'));

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});

describe('capture handle', () => {
  it('is null before the session has started', async () => {
    const ref = createRef();

    await renderPreview({ ref });

    expect(ref.current).toBeNull();
  });

  it('is set while the session runs', async () => {
    const ref = createRef();
    await renderPreview({ ref });

    await emitCameraEvent('onStarted');

    expect(ref.current).toHaveProperty('capturePhoto');
  });

  it('is null after the session has stopped', async () => {
    const ref = createRef();
    await renderPreview({ ref });
    await emitCameraEvent('onStarted');

    await emitCameraEvent('onStopped');

    expect(ref.current).toBeNull();
  });
});

describe('torch', () => {
  it('is switched only after the session has started', async () => {
    await renderPreview({ isTorchOn: true });
    expect(setTorchMode).not.toHaveBeenCalled();

    await emitCameraEvent('onStarted');

    expect(setTorchMode).toHaveBeenCalledWith('on');
  });

  it('is never switched on a device without one', async () => {
    getDefaultCameraDevice.mockResolvedValue({ hasTorch: false });
    await renderPreview();

    await emitCameraEvent('onStarted');

    expect(setTorchMode).not.toHaveBeenCalled();
  });

  it('leaves the camera available when it fails', async () => {
    setTorchMode.mockRejectedValue(new Error('Camera is not active'));
    const { onUnavailable } = await renderPreview({ isTorchOn: true });

    await emitCameraEvent('onStarted');

    expect(onUnavailable).not.toHaveBeenCalled();
  });
});

describe('session', () => {
  it('mounts again after the window rotates on iOS', async () => {
    await renderPreview();

    act(() => setWindowSize(844, 390));

    expect(recordMount).toHaveBeenCalledTimes(2);
  });

  it('stays mounted when the window rotates on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await renderPreview();

    act(() => setWindowSize(844, 390));

    expect(recordMount).toHaveBeenCalledTimes(1);
  });

  it('mounts only after the app becomes active', async () => {
    AppState.currentState = 'inactive';
    await renderPreview();
    expect(recordMount).not.toHaveBeenCalled();

    AppState.currentState = 'active';
    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
    act(() => handleAppStateChange('active'));

    expect(recordMount).toHaveBeenCalledTimes(1);
  });
});
