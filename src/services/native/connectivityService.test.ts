import NetInfo from '@react-native-community/netinfo';

import { createConnectivityService } from './connectivityService';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  { type: 'wifi', isConnected: true, isOnline: true },
  { type: 'unknown', isConnected: false, isOnline: true },
  { type: 'unknown', isConnected: null, isOnline: true },
  { type: 'none', isConnected: false, isOnline: false },
])(
  'reports isOnline $isOnline for type $type and isConnected $isConnected',
  ({ isOnline, ...state }) => {
    NetInfo.addEventListener.mockImplementation(handleState => handleState(state));
    const listener = jest.fn();

    createConnectivityService().addListener(listener);

    expect(listener).toHaveBeenCalledWith(isOnline);
  },
);

it('disables the reachability probe', () => {
  createConnectivityService();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
