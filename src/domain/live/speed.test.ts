import { liveAt } from '@/test/live/adapted';
import { currentSpeed, withSighting } from './speed';

const at = (clock) => `2025-10-07T${clock}+05:30`;

async function speedAfter(reports, nowClock = reports.at(-1)[0]) {
  const lives = await Promise.all(
    reports.map(([clock, distanceFromOriginKm, speedKmh]) =>
      liveAt(at(clock), { currentLocation: { distanceFromOriginKm, speedKmh } }),
    ),
  );
  return currentSpeed(lives.at(-1), lives.reduce(withSighting, []), Date.parse(at(nowClock)));
}

test('two reports give an approximate speed', async () => {
  expect(
    await speedAfter([
      ['12:30', 500],
      ['12:33', 504.8],
    ]),
  ).toEqual({ kmh: 95, isApproximate: true });
});

test('the provider’s own figure is taken as it is', async () => {
  expect(await speedAfter([['12:30', 500, 65.5]])).toEqual({ kmh: 66, isApproximate: false });
});

test.each([
  ['the same report twice', ['12:30', 500]],
  ['a repeated position', ['12:33', 500]],
  ['reports an hour apart', ['13:30', 580]],
  ['a leap forward', ['12:31', 530]],
  ['an impossible figure', ['12:30', 500, 900]],
  ['a step back', ['12:33', 498]],
])('%s gives no speed', async (_, second) => {
  expect(await speedAfter([['12:30', 500], second])).toBeNull();
});

test('an old report gives no speed', async () => {
  expect(await speedAfter([['12:30', 500, 90]], '13:10')).toBeNull();
});

test('a recent departure counts as a report, and the halt before it does not', async () => {
  expect(
    await speedAfter([
      ['10:44', 457],
      ['11:05', 473],
    ]),
  ).toEqual({ kmh: 90, isApproximate: true });
});
