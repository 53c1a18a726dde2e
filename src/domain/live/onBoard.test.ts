import { adaptSchedule, liveAt, stopOf } from '@/test/live/adapted';
import { rajdhani, wireSchedule } from '@/test/live/wireTrain';
import { istClock } from '../time';
import { bestArrival } from '../run/bestTimes';
import { isWaitingToBoard, statusOnBoard } from './onBoard';
import { positionAtKm } from '../run/path';
import { kmToGo, runPhase } from '../run/progress';
import { runStatus } from '../run/status';
import { NEW_RIDE, withFix } from './ride';

let schedule;
beforeAll(async () => {
  schedule = await adaptSchedule();
});

const fixAt = (dayAndClock, km, extra = {}) => ({
  ...positionAtKm(schedule.path, km),
  atMs: Date.parse(`2025-10-${dayAndClock}+05:30`),
  accuracyM: 20,
  speedKmh: null,
  ...extra,
});
const rideOf = (...fixes) =>
  fixes.reduce((ride, fix) => withFix(ride, fix, schedule.path), NEW_RIDE);
const statusOf = (route, reading, report = null) =>
  statusOnBoard(
    route,
    runStatus({ startDate: '2025-10-07', schedule: route, report }, reading.atMs),
    reading,
  );
const statusAt = (fix, report = null) => statusOf(schedule, rideOf(fix).reading, report);

describe('following the phone', () => {
  test('speed is the phone’s own, or else worked out from its trail', () => {
    const first = fixAt('07T09:00', 242);
    expect(rideOf(first).reading.speed).toBeNull();
    expect(rideOf({ ...first, speedKmh: 111.6 }).reading.speed).toEqual({
      kmh: 112,
      isApproximate: false,
    });
    expect(rideOf(first, fixAt('07T09:01', 244)).reading.speed).toEqual({
      kmh: 120,
      isApproximate: true,
    });
  });

  test('a leap gives no speed, and the way back is not the wrong way', () => {
    const fixes = [fixAt('07T09:00', 242), fixAt('07T09:01', 300), fixAt('07T09:02', 245)];
    expect(rideOf(...fixes.slice(0, 2)).reading.speed).toBeNull();
    expect(rideOf(...fixes).reading.km).toBeCloseTo(245);
  });

  test('a phone far from the line is off the route', () => {
    const ride = rideOf(fixAt('07T09:00', 0, { lat: 22.58, lng: 88.34 }));
    expect(ride.status).toBe('offRoute');
    expect(ride.offsetKm).toBeGreaterThan(1000);
  });

  test('a phone heading for the origin is going the wrong way', () => {
    expect(rideOf(fixAt('07T09:00', 242), fixAt('07T09:02', 239)).status).toBe('wrongWay');
  });

  test('a rough fix never moves the train', () => {
    const rough = fixAt('07T09:01', 260, { accuracyM: 8000 });
    expect(rideOf(rough).status).toBe('weakSignal');
    expect(rideOf(fixAt('07T09:00', 242), rough).reading.km).toBeCloseTo(242);
  });
});

describe('the status from the saved route alone', () => {
  test('gives the place, the delay and arrival times', () => {
    const live = statusAt(fixAt('07T09:00', 242));
    expect(live).toMatchObject({
      currentStationCode: 'MTJ',
      nextStationCode: 'KOTA',
      delayMin: 20,
    });
    expect(istClock(bestArrival(live, stopOf(live, 'TVC')).atMs)).toBe('02:10');
  });

  test.each([
    ['07T05:00', 0, 'yetToStart', 0],
    ['07T06:30', 0.2, 'yetToStart', 14],
    ['07T10:50', 458.3, 'atStation', 0],
    ['07T11:10', 457.8, 'atStation', 25],
    ['09T02:00', 2846, 'arrived', 10],
    ['07T09:00', 2000, 'running', null],
  ])('on %s at km %d it is %s with a delay of %s', (when, km, phase, delayMin) => {
    const live = statusAt(fixAt(when, km));
    expect([runPhase(live), live.delayMin]).toEqual([phase, delayMin]);
  });

  test('an old report keeps its past times and loses its forecasts', async () => {
    const live = statusAt(
      fixAt('07T09:00', 242),
      await liveAt('2025-10-07T07:00+05:30', { lateMin: 3 }),
    );
    expect(stopOf(live, 'NZM').actDep).toBe('2025-10-07T06:19:00+05:30');
    expect(bestArrival(live, stopOf(live, 'KOTA')).delayMin).toBe(20);
  });
});

describe('at a halt due from 10:45 to 10:55', () => {
  const approaching = (when) => [when, 457, { speedKmh: 40 }];
  const standing = (when) => [when, 458, { speedKmh: 1 }];

  test.each([
    ['seen to come in', [approaching('07T10:51'), standing('07T10:52')], 7],
    ['seen to come in early', [approaching('07T10:29'), standing('07T10:30')], -15],
    [
      'rolling along the platform',
      [approaching('07T11:48'), ['07T11:49', 458.2, { speedKmh: 20 }]],
      64,
    ],
    ['pulling out', [standing('07T11:49'), ['07T11:59', 458.6, { speedKmh: 20 }]], 64],
    ['through its halt', [standing('07T11:49'), standing('07T11:58')], 64],
    ['held beyond it', [standing('07T11:49'), standing('07T12:15')], 80],
    ['early, and then held', [standing('07T10:30'), standing('07T11:00')], 5],
  ])('a train %s', (_, fixes, delayMin) => {
    const { reading } = rideOf(...fixes.map((fix) => fixAt(...fix)));
    expect(statusOf(schedule, reading).delayMin).toBe(delayMin);
  });
});

test('a train 45 min early and 6 km out is minutes away, and on time after that', () => {
  const live = statusAt(fixAt('07T09:56', 452, { speedKmh: 90 }));
  const arrivals = ['KOTA', 'BRC'].map((code) =>
    istClock(bestArrival(live, stopOf(live, code)).atMs),
  );
  expect(arrivals).toEqual(['10:00', '17:30']);
});

describe('a local that goes out and back', () => {
  const places = [
    ['AAA', 'A', 0, 20, 80, null, '08:00', 1, '1'],
    ['BBB', 'B', 20, 20.18, 80, '08:20', '08:21', 1, '1'],
    ['CCC', 'C', 21, 20.189, 80, '08:35', '08:40', 1, '1'],
    ['AAA', 'A', 42, 20, 80, '09:10', null, 1, '1'],
  ];
  const local = () => adaptSchedule(wireSchedule({ ...rajdhani, places }));
  const fixAtLat = (when, lat) => fixAt(when, 0, { lat, lng: 80 });

  test('is timed against the nearer of two close halts', async () => {
    const route = await local();
    const { reading } = withFix(NEW_RIDE, fixAtLat('07T08:36', 20.188), route.path, 20);
    expect(statusOf(route, reading).delayMin).toBe(0);
  });

  test('is on its way back when it was reported so while the phone slept', async () => {
    const { path } = await local();
    const outward = withFix(NEW_RIDE, fixAtLat('07T08:05', 20.045), path);
    expect(withFix(outward, fixAtLat('07T08:55', 20.09), path, 30).reading.km).toBeCloseTo(32);
  });
});

test('a halt not yet reached is never 0 km away', () => {
  const live = statusAt(fixAt('07T10:44', 457.7, { speedKmh: 30 }));
  expect(kmToGo(live, stopOf(live, 'KOTA'))).toBe(1);
});

test.each([
  ['07T07:00', 458, 0, true],
  ['07T11:30', 458, 90, true],
  ['07T10:44', 458, 0, false],
  ['07T07:00', 470, 0, false],
])(
  'on %s at km %d, %d min late, one from Kota is waiting: %s',
  async (when, km, lateMin, waits) => {
    const { reading } = rideOf(fixAt(when, km));
    const report = await liveAt(`2025-10-${when}+05:30`, { lateMin });
    const known = runStatus({ startDate: '2025-10-07', report }, reading.atMs);
    expect(isWaitingToBoard(known, { fromCode: 'KOTA' }, reading)).toBe(waits);
  },
);
