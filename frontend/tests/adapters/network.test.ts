import NetInfo from '@react-native-community/netinfo';

import { createNetworkAdapter } from '../../src/adapters/expo/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('probes the health route of the server', () => {
  createNetworkAdapter('https://safety.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://safety.example.com/health/live',
      reachabilityMethod: 'GET',
      useNativeReachability: false,
    }),
  );
});

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports state %j as %p', (state, expected) => {
  const listener = jest.fn();
  createNetworkAdapter('https://safety.example.com').onConnectivityChange(listener);

  (NetInfo.addEventListener as jest.Mock).mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
