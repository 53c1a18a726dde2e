import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { headline } from '@/components/live/headline';
import { prepareAlarm } from '@/src/alarm/prepare';
import { setRailClient } from '@/src/api/client';
import { liveQuery } from '@/src/api/trainQueries';
import { statusOnBoard } from '@/src/domain/live/onBoard';
import { NEW_RIDE, withFix } from '@/src/domain/live/ride';
import { likeliestRun } from '@/src/domain/run/choice';
import { journeyParams } from '@/src/domain/run/journey';
import { readJourneyLink } from '@/src/domain/run/link';
import { runOn } from '@/src/domain/run/nearbyRuns';
import { ownStops } from '@/src/domain/run/ownStops';
import { positionAtKm } from '@/src/domain/run/path';
import { runStatus } from '@/src/domain/run/status';
import { scheduleRows } from '@/src/domain/schedule/table';
import { DAY_MIN, istClock, istDate, istInstant, istMoment, MINUTE_MS } from '@/src/domain/time';
import { alarmParams } from '@/src/domain/trip/alarms';
import { leadingStanding, offersAlarm, standingsOf } from '@/src/domain/trip/standing';
import { tripOn, withRun } from '@/src/domain/trip/updates';
import { findRun } from '@/src/queries/findRun';
import { wordingFor } from '@/src/wording/wording';
import { aTicket } from '../builders/pnr';
import { liveAt } from './adapted';
import { overnight, scheduleOf } from './trains';

const START_DATE = '2025-10-08';
const CODES = ['QA', 'QB', 'QC', 'QD', 'QE', 'QF'];
const atMs = (minute) => istMoment(START_DATE) + minute * MINUTE_MS;

/** A daily train of six halts, evenly spaced on a line due north. Minutes count from midnight. */
function aWorld({ departsMin, hopMin, lateMin, ends, share }) {
  const inMin = (index) => departsMin + index * hopMin;
  const outMin = (index) => inMin(index) + (index === 0 ? 0 : 5);
  const hopKm = Math.round(hopMin / 2);
  const places = CODES.map((code, index) => [
    ...[code, code, index * hopKm, 9 + (index * hopKm) / 111.2, 78],
    index === 0 ? null : istClock(atMs(inMin(index))),
    index === CODES.length - 1 ? null : istClock(atMs(outMin(index))),
    ...[1 + Math.floor(inMin(index) / DAY_MIN), '1'],
  ]);
  const [from, to] = ends.sort();
  const [leavesMs, arrivesMs] = [outMin(from), inMin(to)].map((minute) => atMs(minute + lateMin));
  // From two hours before the traveller is due out until two after they really arrive.
  const spanMin = inMin(to) + lateMin - outMin(from) + 240;
  const nowMs = atMs(outMin(from) - 120 + Math.round(share * spanMin));
  return {
    train: { ...overnight, places },
    lateMin,
    nowMs,
    leavesMs,
    arrivesMs,
    stage: nowMs < leavesMs ? 'upcoming' : nowMs < arrivesMs ? 'underWay' : 'finished',
    ticket: aTicket(undefined, {
      trainNumber: overnight.number,
      journeyDate: istDate(atMs(outMin(from))),
      boardingCode: CODES[from],
      destCode: CODES[to],
    }),
  };
}

const worlds = fc.noBias(
  fc
    .record({
      departsMin: fc.nat(DAY_MIN - 1),
      // Runs of five hours to three whole days, which end on the first to the fourth.
      hopMin: fc.integer({ min: 60, max: 864 }),
      lateMin: fc.oneof(fc.nat(90), fc.nat(30 * 60)),
      ends: fc.subarray([0, 1, 2, 3, 4, 5], { minLength: 2, maxLength: 2 }),
      share: fc.nat(1000).map((thousandths) => thousandths / 1000),
    })
    .map(aWorld),
);

/** Every day's run is equally late, as in fog. */
async function enter({ train, lateMin, nowMs }) {
  const fetchedAt = istInstant(nowMs);
  const schedule = { ...(await scheduleOf(train)), fetchedAt };
  await AsyncStorage.clear();
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
  setRailClient({
    async request({ url, params }) {
      const live =
        url.endsWith('/live') &&
        (await liveAt(fetchedAt, { train, lateMin, startDate: params.date }));
      const record = live || (url.endsWith('/schedule') ? schedule : { runs: [] });
      return { status: 200, data: { ...record, fetchedAt } };
    },
  });
  return schedule;
}

const holds = (check) => fc.assert(fc.asyncProperty(worlds, check), { numRuns: 300 });

afterEach(() => jest.restoreAllMocks());

test('from a ticket, every screen names the true run, its stage and its times', () =>
  holds(async (world) => {
    const { nowMs, stage, leavesMs, arrivesMs } = world;
    const schedule = await enter(world);
    const ticket = { ...world.ticket, fetchedAt: schedule.fetchedAt };
    const routed = withRun(tripOn(ticket), { schedule }, nowMs);
    const { link } = readJourneyLink(journeyParams({ ...routed.ride, ...routed.leg }));
    const report = await liveQuery(link.trainNumber, link.startDate).fetch();

    const standings = standingsOf([withRun(routed, { report }, nowMs)], nowMs);
    const [standing] = standings;
    expect(standing).toMatchObject({
      stage,
      source: 'report',
      from: { atMs: leavesMs },
      to: { atMs: arrivesMs },
      trip: { leg: { startDate: START_DATE } },
    });
    expect(offersAlarm(standing)).toBe(stage !== 'finished');
    if (stage !== 'finished') expect(leadingStanding(standings)).toBe(standing);

    const status = runStatus({ startDate: link.startDate, schedule, report }, nowMs);
    const own = ownStops(status, link, nowMs);
    const wording = wordingFor({ language: 'en', clock24: true });
    expect(own.state).toEqual({ stage, source: 'report' });
    expect(headline(status, own, { wording, stationName: String, nowMs }).stop.stationCode).toBe(
      standing[standing.leadingEnd].code,
    );

    const row = scheduleRows(schedule.stops, status).find(({ liveStop }) => liveStop === own.to);
    const chosen = runOn(schedule, link.startDate, { ...link, reports: [status] }, nowMs);
    expect(chosen.state).toEqual(own.state);
    expect(row.arrival?.atMs ?? chosen.times.arrivesAtMs).toBe(arrivesMs);

    const setup = alarmParams(standing.trip, standing.trip.leg.startDate);
    const { draft } = await prepareAlarm({
      stationCode: setup.station,
      trainNumber: setup.train,
      startDate: setup.date,
      boardingCode: setup.from,
      isBooked: true,
    });
    expect(draft.run.startDate).toBe(START_DATE);
    expect(draft.report?.hasReachedStop ?? false).toBe(stage === 'finished');
    if (draft.report) expect(draft.report.expectedAtMs ?? draft.run.dueAtMs).toBe(arrivesMs);
  }));

test('with no report, the screens make the same guess, and none calls a late train finished', () =>
  holds(async (world) => {
    const schedule = await enter(world);
    const ticket = { ...world.ticket, fetchedAt: schedule.fetchedAt };
    const trip = withRun(tripOn(ticket), { schedule }, world.nowMs);
    const status = runStatus({ startDate: trip.leg.startDate, schedule }, world.nowMs);
    const { state } = ownStops(status, trip.ride, world.nowMs);
    expect(standingsOf([trip], world.nowMs)[0]).toMatchObject({ ...state, source: 'timetable' });
    expect(state.stage).not.toBe('finished');
  }));

test('under way, a search, "I’m on board" and an alarm with no date all find that run', () =>
  holds(async (world) => {
    fc.pre(world.stage === 'underWay');
    const { train, lateMin, nowMs, ticket } = world;
    const schedule = await enter(world);
    const live = await liveAt(istInstant(nowMs), { train, lateMin, startDate: START_DATE });
    const position = positionAtKm(schedule.path, live.positionKm);

    const request = { stationCode: ticket.destCode, trainNumber: train.number, position };
    expect((await prepareAlarm(request)).draft.run.startDate).toBe(START_DATE);

    await AsyncStorage.clear();
    expect(await findRun(schedule, { markedDates: [START_DATE] })).toMatchObject({
      startDate: START_DATE,
    });

    const status = runStatus({ startDate: START_DATE, report: live }, nowMs);
    const fix = { ...position, atMs: nowMs, accuracyM: 20, speedKmh: 30 };
    const { reading } = withFix(NEW_RIDE, fix, schedule.path);
    const clues = { ridingAtKm: reading.km, markedDates: [START_DATE], reports: [status] };
    expect(likeliestRun(schedule, clues, nowMs).startDate).toBe(START_DATE);
    // Within a kilometre of a halt, the train counts as being there.
    const { delayMin } = statusOnBoard(schedule, status, reading);
    expect(Math.abs(delayMin - lateMin)).toBeLessThanOrEqual(2);
  }));
