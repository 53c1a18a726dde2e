import * as Location from 'expo-location';
import { setImmediate as settle } from 'node:timers/promises';
import { watchPosition } from './foregroundPosition';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

function watchOn({ granted = true, isSwitchedOn = true, speed = 25 }) {
  const received = [];
  const remove = jest.fn();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.hasServicesEnabledAsync.mockResolvedValue(isSwitchedOn);
  Location.watchPositionAsync.mockImplementation(async (_options, deliver) => {
    deliver({ timestamp: 1, coords: { latitude: 25, longitude: 76, accuracy: 9, speed } });
    return { remove };
  });
  const stop = watchPosition(
    (fix) => received.push(fix.speedKmh),
    (trouble) => received.push(trouble),
  );
  return { received, remove, stop };
}

test.each([
  [{}, [90]],
  [{ speed: -1 }, [null]],
  [{ granted: false }, ['denied']],
  [{ isSwitchedOn: false }, ['unavailable', 90]],
])('a phone with %j reports %j', async (phone, expected) => {
  const { received } = watchOn(phone);
  await settle();
  expect(received).toEqual(expected);
});

test('a watch that is stopped before it has started still ends', async () => {
  const { stop, remove } = watchOn({});
  stop();
  await settle();
  expect(remove).toHaveBeenCalledTimes(1);
});
