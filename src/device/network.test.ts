import NetInfo from '@react-native-community/netinfo';
import { watchConnection } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('netinfo pings nobody', () => {
  const [[{ reachabilityShouldRun }]] = NetInfo.configure.mock.calls;
  expect(reachabilityShouldRun()).toBe(false);
});

test('only a connection known to be down counts as offline', () => {
  const received = [];
  watchConnection((isConnected) => received.push(isConnected));
  const [[report]] = NetInfo.addEventListener.mock.calls;
  for (const isConnected of [true, null, false])
    report({ isConnected, isInternetReachable: false });
  expect(received).toEqual([true, true, false]);
});
