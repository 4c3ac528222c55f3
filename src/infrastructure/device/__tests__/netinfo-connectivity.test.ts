import NetInfo from '@react-native-community/netinfo';

import { createNetInfoConnectivity } from '../netinfo-connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('disables the reachability request', () => {
  createNetInfoConnectivity();

  const [[{ reachabilityShouldRun }]] = NetInfo.configure.mock.calls;
  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reads isConnected %p as isOnline %p', async (isConnected, expected) => {
  NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await createNetInfoConnectivity().isOnline()).toBe(expected);
});

it('counts a native error as online', async () => {
  NetInfo.fetch.mockRejectedValue(new Error('Module is unavailable'));

  expect(await createNetInfoConnectivity().isOnline()).toBe(true);
});

it('reports a lost connection', () => {
  const listener = jest.fn();
  createNetInfoConnectivity().subscribe(listener);

  const [[emitState]] = NetInfo.addEventListener.mock.calls;
  emitState({ isConnected: false });

  expect(listener.mock.calls).toEqual([[false]]);
});
