import { listedAs, october, overnight, reported, scheduleOf } from '@/test/live/trains';
import { journeyTimes } from './journey';
import { journeyReport, journeyState, leadingEnd } from './state';
import { runStatus } from './status';

const FROM_RATLAM = { fromCode: 'RTM', toCode: 'KOTA' };

async function stateAt(now, status, ends = {}) {
  const times = journeyTimes((await scheduleOf(overnight)).stops, '2025-10-08', ends);
  const state = journeyState(times, journeyReport(status, ends), october(now));
  return `${state.stage} ${state.source} ${leadingEnd(state)}`;
}

test.each([
  ['08T16:59', 'upcoming timetable from'],
  ['08T17:00', 'underWay timetable to'],
  ['09T15:00', 'overdue timetable to'],
  ['10T20:32', 'finished timetable to'],
])('with no report, at %s a run is %s', async (now, expected) => {
  expect(await stateAt(now, null)).toBe(expected);
  const untracked = await reported(overnight, '08', now, { trackingMode: 'simulated' });
  expect(await stateAt(now, untracked)).toBe(expected);
});

test.each([
  ['still running seven hours after it was due', '09T15:00', 420, {}, 'underWay report to'],
  ['not yet started, nine hours late', '09T01:00', 540, {}, 'upcoming report from'],
  ['thirty hours late', '10T14:00', 1800, {}, 'underWay report to'],
  ['on its way to the boarding station', '09T00:30', 60, FROM_RATLAM, 'upcoming report from'],
  ['standing at the boarding station', '09T00:21', 0, FROM_RATLAM, 'upcoming report from'],
  ['past the boarding station', '09T00:24', 0, FROM_RATLAM, 'underWay report to'],
  ['at the destination', '09T03:16', 0, FROM_RATLAM, 'finished report to'],
])('a train reported %s', async (_, now, lateMin, ends, expected) => {
  const status = await reported(overnight, '08', now, { lateMin });
  expect(await stateAt(now, status, ends)).toBe(expected);
});

test.each([
  ['09T01:22', 'upcoming report from'],
  ['09T01:24', 'underWay timetable to'],
  ['09T04:16', 'overdue timetable to'],
])('an old report of an hour’s delay gives way to the clock: at %s, %s', async (now, expected) => {
  const status = await reported(overnight, '08', '08T22:00', { lateMin: 60 });
  expect(await stateAt(now, status, FROM_RATLAM)).toBe(expected);
});

test.each([
  [listedAs('cancelled'), '09T03:00', 'cancelled report from'],
  [listedAs('rescheduled', { rescheduledByMin: 26 * 60 }), '09T18:59', 'upcoming timetable from'],
  [listedAs('rescheduled', { rescheduledByMin: 26 * 60 }), '10T10:00', 'underWay timetable to'],
])('the nationwide list alone changes the state: %#', async (listed, now, expected) => {
  const known = { startDate: '2025-10-08', schedule: await scheduleOf(overnight), listed };
  expect(await stateAt(now, runStatus(known, october(now)))).toBe(expected);
});
