import { aTrip } from '@/test/builders/trips';
import { october } from '@/test/live/trains';
import { familyTicket } from '@/test/trips/railway';
import { HOUR_MS, istInstant, MINUTE_MS } from '../time';
import { isRecheckDue, reportFreshForMs } from './refresh';
import { standingOf } from './standing';

const hoursBefore = (hours) => october('08T21:16') - hours * HOUR_MS;

test.each([
  ['WL 12', false, 200, 11, false],
  ['WL 12', false, 200, 12, true],
  ['CNF/B2/17', false, 200, 100, false],
  ['CNF/B2/17', false, 9, 1, true],
  ['CNF/B2/17', true, 1, 8, false],
  ['RAC 2', true, 0.2, 1, true],
  ['WL 2', true, 0.2, 1, true],
  ['RAC 2', true, -3, 2, false],
  ['CAN', false, 9, 100, false],
])(
  '%s, charted %s, %d h to go, checked %d h ago: due %s',
  async (status, chartPrepared, toGo, age, isDue) => {
    const fetchedAt = istInstant(hoursBefore(toGo + age));
    const trip = await aTrip({ ...familyTicket([status], { chartPrepared }), fetchedAt });
    const nowMs = hoursBefore(toGo);
    expect(isRecheckDue(standingOf(trip, nowMs), nowMs)).toBe(isDue);
  },
);

test('a PNR that was not found is asked for again at the usual pace', async () => {
  const trip = {
    ...(await aTrip(familyTicket(['WL 9']))),
    isGone: true,
    notFoundAtMs: hoursBefore(9),
  };
  const isDueAt = (hours) => isRecheckDue(standingOf(trip, hoursBefore(hours)), hoursBefore(hours));
  expect([8.5, 8].map(isDueAt)).toEqual([false, true]);
});

test('the run is looked at from a day ahead, and followed from three hours', async () => {
  const trip = await aTrip(familyTicket(['CNF']));
  const everyMs = [25, 8, 3, -2, -72].map((hours) =>
    reportFreshForMs(standingOf(trip, hoursBefore(hours)), hoursBefore(hours)),
  );
  expect(everyMs).toEqual([null, 2 * HOUR_MS, 5 * MINUTE_MS, 5 * MINUTE_MS, null]);
});
