import { listedAs, october, overnight, reported, scheduleOf } from '@/test/live/trains';
import { bestArrival } from './bestTimes';
import { disruptionOf, missedEnd } from './disruption';
import { seenAtKm } from './progress';
import { runStatus } from './status';

const statusAt = async (now, known = {}) =>
  runStatus(
    { startDate: '2025-10-08', schedule: await scheduleOf(overnight), ...known },
    october(now),
  );
const progress = ({ stops }) => stops.map((stop) => stop.progress).join(' ');

test.each([
  ['08T12:00', 'notStarted', 'here ahead ahead ahead ahead'],
  ['08T21:10', 'unknown', 'passed ahead ahead ahead ahead'],
  ['09T12:00', 'unknown', 'passed passed passed passed ahead'],
])('at %s the timetable sees no train, running or arrived', async (now, runState, expected) => {
  const status = await statusAt(now);
  expect(status).toMatchObject({ source: 'timetable', runState, delayMin: null });
  expect([progress(status), seenAtKm(status)]).toEqual([expected, null]);
  expect(disruptionOf(status)).toBeNull();
});

test('a run listed as ending short names where, and the halts that it loses', async () => {
  const listed = listedAs('partlyCancelled', { newTerminusCode: 'RTM' });
  const disruption = disruptionOf(await statusAt('08T12:00', { listed }));
  expect(disruption).toMatchObject({
    kind: 'partlyCancelled',
    endsAt: { code: 'RTM' },
    missed: [{ code: 'KOTA' }, { code: 'NDLS' }],
  });
  expect(missedEnd(disruption, { fromCode: 'BRC', toCode: 'KOTA' })).toBe('to');
  expect(missedEnd(disruption, { fromCode: 'BRC', toCode: 'RTM' })).toBeNull();
});

test('a run listed as starting short waits at its new origin', async () => {
  const listed = listedAs('partlyCancelled', { newOriginCode: 'BRC' });
  const report = await reported(overnight, '08', '08T12:00');
  for (const known of [{ listed }, { listed, report }])
    expect(progress(await statusAt('08T12:00', known))).toBe('skipped here ahead ahead ahead');
});

test('a listed diversion reaches a report that lacks it, but not a halt already made', async () => {
  const listed = listedAs('diverted', { diversions: [{ fromCode: 'MMCT', toCode: 'KOTA' }] });
  const report = await reported(overnight, '08', '08T22:00');
  const status = await statusAt('08T22:00', { listed, report });
  expect(disruptionOf(status)).toMatchObject({ kind: 'diverted', missed: [{ code: 'RTM' }] });
});

test.each([
  ['08T12:00', 'cancelled'],
  ['08T22:00', 'running'],
])('listed as cancelled and reported at %s, a run is %s', async (now, runState) => {
  const report = await reported(overnight, '08', now);
  expect(await statusAt(now, { report, listed: listedAs('cancelled') })).toMatchObject({
    runState,
  });
});

test('03:59:45 against 03:15 is 44 min late, at the stop and for the run', async () => {
  const rows = { KOTA: { actualArrival: '2025-10-09T03:59:45+05:30' } };
  const status = await reported(overnight, '08', '09T04:01', { lateMin: 45, rows });
  expect([status.delayMin, bestArrival(status, status.stops[3]).delayMin]).toEqual([44, 44]);
});
