import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNetwork } from './createNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('the reachability request is off before the first subscription', () => {
  createNetwork();
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );
});

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])('%j is online: %s', (state, expected) => {
  const network = createNetwork();
  addEventListener.mock.lastCall[0](state);
  expect(network.isOnline()).toBe(expected);
});
