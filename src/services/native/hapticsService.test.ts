import { trigger } from 'react-native-haptic-feedback';

import { createHapticsService } from './hapticsService';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.useFakeTimers();

afterEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
});

it('defers the effect until the press handler has returned', () => {
  createHapticsService().playHaptic('confirmation');
  expect(trigger).not.toHaveBeenCalled();

  jest.advanceTimersByTime(0);

  expect(trigger).toHaveBeenCalledWith('longPress');
});

it.each([
  { intervalMs: 44, effectCount: 1 },
  { intervalMs: 45, effectCount: 2 },
])('plays $effectCount of two selections $intervalMs ms apart', ({ intervalMs, effectCount }) => {
  const haptics = createHapticsService();

  haptics.playHaptic('selection');
  jest.advanceTimersByTime(intervalMs);
  haptics.playHaptic('selection');
  jest.runAllTimers();

  expect(trigger).toHaveBeenCalledTimes(effectCount);
});

it('plays a rejection that directly follows a selection', () => {
  const haptics = createHapticsService();

  haptics.playHaptic('selection');
  haptics.playHaptic('rejection');
  jest.runAllTimers();

  expect(trigger).toHaveBeenCalledWith('reject');
});
