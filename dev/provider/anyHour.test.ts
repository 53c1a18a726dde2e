import fc from 'fast-check';
import { fetchLive } from '@/proxy/providers/railradar/live';
import { delayBand } from '@/src/domain/delay';
import {
  addDays,
  DAY_MS,
  HOUR_MS,
  istDate,
  istMoment,
  MINUTE_MS,
  SECOND_MS,
} from '@/src/domain/time';
import { betweenReply } from './between';
import { boardReply } from './board';
import { sampleExamples } from './examples';
import { liveReply } from './live';
import { seatsReply } from './seats';
import { momentOf, nextStartDate, TRAINS } from './timetable';

const anyDate = fc.nat(3000).map((days) => addDays('2025-01-01', days));
const anyMoment = fc
  .tuple(anyDate, fc.nat(DAY_MS / SECOND_MS - 1))
  .map(([date, seconds]) => istMoment(date) + seconds * SECOND_MS);

/** A run, and a moment from a little before it to a little after. */
const anyRun = fc
  .tuple(
    fc.constantFrom(...TRAINS.map((_, index) => index)),
    anyDate,
    fc.noBias(fc.integer({ min: -5, max: 120 })),
  )
  .map(([index, fromDate, percent]) => {
    const { number, origin, terminus, rescheduledByMin = 0 } = TRAINS[index];
    const date = nextStartDate(TRAINS[index], fromDate);
    const minute =
      origin.depMin + rescheduledByMin + ((terminus.arrMin - origin.depMin) * percent) / 100;
    return { params: { number, date }, nowMs: momentOf(date, minute) };
  });

const examplesOf = (kind, nowMs) => sampleExamples(nowMs).filter((each) => each.kind === kind);

test('each live example shows what its label says, through the real adapter', () =>
  fc.assert(
    fc.asyncProperty(anyMoment, async (nowMs) => {
      const shown = {};
      for (const { label, params } of examplesOf('live', nowMs)) {
        const { train: number, date } = params;
        const call = async (_path, schema) =>
          schema.parse(liveReply({ params: { number, date }, nowMs }));
        shown[label.en] = await fetchLive(call, number, date).catch(({ code }) => code);
      }
      expect(shown).toMatchObject({
        'Running now': { runState: 'running', isTracked: true },
        'Running late': { runState: 'running' },
        'Yet to start': { runState: 'notStarted', isRescheduled: false },
        'Four-day run': { startDate: addDays(istDate(nowMs), -3) },
        Diverted: { runState: 'running', isDiverted: true },
        Rescheduled: { rescheduledTo: `${istDate(nowMs)}T19:00:00+05:30` },
        Cancelled: { runState: 'cancelled' },
        'No live report': { runState: 'running', isTracked: false, delayMin: null },
        'Does not run today': 'TRAIN_NOT_RUNNING',
      });
      expect(delayBand(shown['Running late'].delayMin)).toBe('veryLate');
    }),
    { numRuns: 30, examples: [[istMoment('2026-01-02', '23:59')], [istMoment('2026-01-03')]] },
  ));

test('each seats example has a row for its date', () =>
  fc.assert(
    fc.property(anyMoment, (nowMs) => {
      for (const { params: link } of examplesOf('seats', nowMs)) {
        const params = {
          number: link.train,
          source: link.from,
          destination: link.to,
          journeyDate: link.date,
          classCode: link.class,
          quotaCode: link.quota,
        };
        expect(seatsReply({ params, nowMs }, 1).calendar).toMatchObject([{ date: link.date }]);
      }
    }),
    { numRuns: 30 },
  ));

test("New Delhi's next two hours have running trains in all three delay colours", () =>
  fc.assert(
    fc.property(anyMoment, (nowMs) => {
      const coming = boardReply({ params: { code: 'NDLS', hours: '2' }, nowMs })
        .trains.map(({ live }) => live)
        .filter(({ type }) => type === 'upcoming');
      const bands = coming.map(({ delayMinutes }) => delayBand(delayMinutes));
      expect(new Set(bands)).toEqual(new Set(['onTime', 'late', 'veryLate']));
      const lastMs = Math.max(...coming.map((live) => Date.parse(live.expectedArrivalTime)));
      expect(lastMs).toBeLessThanOrEqual(nowMs + 2 * HOUR_MS);
    }),
    { numRuns: 40 },
  ));

test('eight or more trains of mixed types go from Delhi to Mumbai on any date', () =>
  fc.assert(
    fc.property(anyDate, (date) => {
      const params = { from: 'NDLS', to: 'MMCT', date, byCity: 'true' };
      const { trains } = betweenReply({ params, nowMs: 0 });
      const types = trains.map(({ train }) => train.type);
      expect(trains.length).toBeGreaterThanOrEqual(8);
      expect(new Set(types).size).toBeGreaterThanOrEqual(4);
      expect(types.filter((type) => type === 'Rajdhani Express').length).toBeGreaterThanOrEqual(2);
      expect(trains.map(({ from }) => from.code)).toContain('NZM');
      expect(trains.map(({ to }) => to.code)).toContain('BDTS');
    }),
  ));

test('a train only moves forward, and what it has passed never changes', () =>
  fc.assert(
    fc.property(anyRun, fc.nat(600), ({ params, nowMs }, laterMin) => {
      const before = liveReply({ params, nowMs });
      const after = liveReply({ params, nowMs: nowMs + laterMin * MINUTE_MS });
      const passed = before.route.filter(({ status }) => status === 'departed');
      expect(passed.map(({ sequence }) => after.route[sequence - 1])).toEqual(passed);
      const movedKm =
        after.currentLocation.distanceFromOriginKm - before.currentLocation.distanceFromOriginKm;
      expect(movedKm).toBeGreaterThanOrEqual(0);
      expect(movedKm).toBeLessThanOrEqual((160 * laterMin) / 60);
    }),
  ));

test('times run in order: what has happened before the report, and forecasts after it', () =>
  fc.assert(
    fc.property(anyRun, (call) => {
      const { route } = liveReply(call);
      const timesOf = (...statuses) =>
        route
          .filter(({ status }) => statuses.includes(status))
          .flatMap((row) => [row.actualArrival, row.actualDeparture].filter(Boolean))
          .map(Date.parse);
      const all = timesOf('departed', 'at-station', 'upcoming');
      expect(all).toEqual(all.toSorted((a, b) => a - b));
      expect(Math.max(...timesOf('departed'))).toBeLessThanOrEqual(call.nowMs);
      expect(Math.min(...timesOf('upcoming'))).toBeGreaterThan(call.nowMs - MINUTE_MS);
    }),
  ));

test('over a long run the delay grows and recovers, and a few platforms change', () => {
  const params = { number: '22504', date: '2026-03-02', haltsOnly: 'true' };
  const [planned, run] = [0, 5].map(
    (day) => liveReply({ params, nowMs: istMoment(params.date, '00:00', day) }).route,
  );
  const delays = run.slice(0, -1).map(({ delayDeparture }) => delayDeparture);
  const trends = delays.slice(1).map((delay, index) => Math.sign(delay - delays[index]));
  expect(trends).toEqual(expect.arrayContaining([1, -1]));
  const changes = run.filter(({ platform }, index) => platform !== planned[index].platform);
  expect(changes.length).toBeGreaterThan(0);
  expect(changes.length).toBeLessThan(run.length / 4);
});
