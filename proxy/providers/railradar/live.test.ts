import fc from 'fast-check';
import { istInstant, MINUTE_MS } from '@/src/domain/time';
import { adaptLive, liveAt, stopOf } from '@/test/live/adapted';
import { wireLive } from '@/test/live/wireTrain';
import { describeWith } from '@/test/support/describeWith';
import { recordedReply } from '@/test/support/needs';

const BEFORE_START = '2025-10-07T05:00+05:30';
const DAY_AND_2_HOURS_LATE = '2025-10-08T08:16:00+05:30';
const PAST_KOTA = '2025-10-07T12:30+05:30';

test('a reply without its route is a failure, unless the run is cancelled', async () => {
  const bare = { ...wireLive({ at: PAST_KOTA }), route: undefined };
  await expect(adaptLive(bare)).rejects.toMatchObject({ code: 'PROVIDER_FAILED' });
  expect((await adaptLive({ ...bare, status: 'cancelled' })).runState).toBe('cancelled');
});

test('a train standing at a halt has arrived there but not left', async () => {
  const live = await liveAt('2025-10-07T10:58+05:30', { lateMin: 8 });
  expect(live).toMatchObject({ currentStationCode: 'KOTA', nextStationCode: 'BRC', platform: '2' });
  expect(stopOf(live, 'KOTA')).toMatchObject({
    progress: 'here',
    actArr: '2025-10-07T10:53:00+05:30',
    actDep: null,
    expDep: '2025-10-07T11:03:00+05:30',
  });
});

test.each(['2025-10-09T00:10:00+05:30', '2025-10-08T00:10:00+05:30', '2025-10-09T00:10:00'])(
  'due at 22:28 and reported in at %s is 102 minutes late',
  async (actualArrival) => {
    const live = await liveAt('2025-10-09T00:11+05:30', {
      lateMin: 102,
      delayMinutes: -1338,
      rows: { ALLP: { actualArrival } },
    });
    expect(live.delayMin).toBe(102);
    expect(stopOf(live, 'ALLP')).toMatchObject({
      delayMin: 102,
      actArr: '2025-10-09T00:10:00+05:30',
    });
  },
);

test.each(['simulated', 'none', 'psychic'])(
  'tracking mode %s reports nothing',
  async (trackingMode) => {
    const live = await liveAt(PAST_KOTA, { trackingMode });
    expect(live).toMatchObject({ isTracked: false, delayMin: null, lat: null, speedKmh: null });
    expect(live.stops.flatMap((stop) => stop.actArr ?? stop.expArr ?? stop.delayMin ?? [])).toEqual(
      [],
    );
  },
);

test('a halt behind the train is passed even if its report never came', async () => {
  const live = await liveAt('2025-10-07T19:00+05:30', { rows: { KOTA: { status: 'upcoming' } } });
  expect(stopOf(live, 'KOTA')).toMatchObject({ progress: 'passed', actArr: null });
  expect(live.nextStationCode).toBe('PNVL');
});

test.each([
  { status: 'cancelled' },
  { exceptions: [{ type: 'CANCELLED' }] },
  { exceptions: [{ type: 'UNKNOWN', message: '[Train is Cancelled]' }] },
])('a run that is cancelled by %j calls nowhere', async (fields) => {
  const live = await liveAt(BEFORE_START, fields);
  expect(live).toMatchObject({ runState: 'cancelled', nextStationCode: null, delayMin: null });
  expect(new Set(live.stops.map((stop) => stop.progress))).toEqual(new Set(['skipped']));
});

test.each([
  [
    {
      message:
        '[Train is Partially Cancelled from: ALAPPUZHA(ALLP) to TRIVANDRUM(TVC). Now it will terminate at its New Destination: ALAPPUZHA(ALLP)]',
    },
    'QLN TVC',
  ],
  [
    {
      message:
        '[Train is Partially Cancelled from: NZM to BRC. Now it will starts from its New Source: BRC]',
    },
    'NZM KOTA',
  ],
  [{ partiallyCancelled: { from: { code: 'QLN' }, to: { code: 'TVC' } } }, 'TVC'],
  [{ message: 'Cancelled in part' }, ''],
])(
  'a partial cancellation %j marks the rows that the provider left unmarked',
  async (exception, skipped) => {
    const live = await liveAt(BEFORE_START, {
      exceptions: [{ type: 'PARTIALLY_CANCELLED', ...exception }],
    });
    const missed = live.stops.filter(({ progress }) => progress === 'skipped');
    expect(missed.map(({ stationCode }) => stationCode).join(' ')).toBe(skipped);
    expect(live.runState).toBe('notStarted');
  },
);

test('a run that ends short arrives at its last served halt', async () => {
  const rows = { QLN: { status: 'cancelled' }, TVC: { status: 'cancelled' } };
  const live = await liveAt('2025-10-08T22:29+05:30', { status: 'completed', rows });
  expect(live.stops.slice(-3).map((stop) => stop.progress)).toEqual(['here', 'skipped', 'skipped']);
});

test.each([
  [{ rescheduled: { delayMinutes: 26 * 60 }, message: 'Now at 08:16' }, DAY_AND_2_HOURS_LATE],
  [{ rescheduled: { originalTime: '08:16', newTime: '08-Oct' } }, DAY_AND_2_HOURS_LATE],
  [{ message: '[Now it will start from NZM at 08:16 08-Oct (Tentative)]' }, DAY_AND_2_HOURS_LATE],
  [{ message: 'Now it will start from NZM at 08:16 (26:00 hrs. late)' }, DAY_AND_2_HOURS_LATE],
  [{ message: 'Rescheduled by 26 hours' }, DAY_AND_2_HOURS_LATE],
  [{ message: 'Rescheduled from 06:16 to 19:00' }, '2025-10-07T19:00:00+05:30'],
  [{ message: 'Will now leave at 01:00' }, '2025-10-08T01:00:00+05:30'],
  [{ message: 'Rescheduled by 02:30 hrs' }, '2025-10-07T08:46:00+05:30'],
  [{ message: 'Rescheduled by 2 hours 30 minutes' }, '2025-10-07T08:46:00+05:30'],
  [{ message: 'Rescheduled by 2 Hrs. 30 Mins.' }, '2025-10-07T08:46:00+05:30'],
  [{ message: 'Rescheduled by 150 minutes' }, '2025-10-07T08:46:00+05:30'],
  [{ message: 'Train is rescheduled' }, null],
])('a rescheduling of %j gives the new time %s', async (notice, rescheduledTo) => {
  const live = await liveAt(BEFORE_START, { exceptions: [{ type: 'RESCHEDULED', ...notice }] });
  expect(live).toMatchObject({ isRescheduled: true, rescheduledTo });
});

test('a start put back by hours is rescheduled, and one that is slipping is not', async () => {
  const putBack = await liveAt('2025-10-07T09:00+05:30', { lateMin: 764 });
  const slipping = await liveAt('2025-10-07T09:00+05:30', { lateMin: 170 });
  expect(putBack.rescheduledTo).toBe('2025-10-07T19:00:00+05:30');
  expect(slipping).toMatchObject({ runState: 'notStarted', isRescheduled: false });
});

test('no actual time ever lies after the report', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(3200), fc.nat(400), async (sinceMin, lateMin) => {
      const at = istInstant(Date.parse(BEFORE_START) + sinceMin * MINUTE_MS);
      const { stops } = await liveAt(at, { lateMin });
      const actuals = stops.flatMap((stop) => [stop.actArr, stop.actDep]);
      expect(actuals.filter((actual) => actual && actual > at)).toEqual([]);
    }),
  ));

test('no value in a field that the app can do without fails the reply', () => {
  const wire = wireLive({ at: PAST_KOTA });
  const junkFor = (record, needed) =>
    fc.dictionary(
      fc.constantFrom(
        'exceptions',
        'nextHalt',
        'novelty',
        ...Object.keys(record).filter((key) => !needed.includes(key)),
      ),
      fc.jsonValue({ maxDepth: 2 }),
    );
  return fc.assert(
    fc.asyncProperty(
      junkFor(wire, ['trainNumber', 'startDate', 'route']),
      junkFor(wire.route[3], ['sequence', 'stationCode', 'isHalt']),
      async (fields, KOTA) => {
        expect((await liveAt(PAST_KOTA, { ...fields, rows: { KOTA } })).stops).toHaveLength(9);
      },
    ),
  );
});

describeWith('../shared')('recorded replies', () => {
  const recorded = (name) => adaptLive(recordedReply(name).data);

  test('running: forecasts are not actual times', async () => {
    const live = await recorded('live-running');
    expect(live).toMatchObject({
      runState: 'running',
      currentStationName: 'Lokur',
      nextStationCode: 'SA',
      positionKm: 307.95,
      lat: 11.875847,
      delayMin: 6,
      speedKmh: null,
      platform: '4',
    });
    expect(live.stops).toHaveLength(12);
    expect(stopOf(live, 'MAS')).toMatchObject({ actDep: '2026-10-02T06:18:31+05:30', delayMin: 9 });
    expect(stopOf(live, 'SA')).toMatchObject({ actArr: null, expArr: '2026-10-02T11:13:00+05:30' });
  });

  test('not started: the origin has not been left', async () => {
    const live = await recorded('live-not-started');
    expect(live).toMatchObject({ runState: 'notStarted', nextStationCode: 'TBM', platform: '4' });
    expect(live.stops[0]).toMatchObject({ progress: 'here', schDep: '13:15', actDep: null });
  });

  test('completed: there is no next station', async () => {
    expect(await recorded('live-completed')).toMatchObject({
      runState: 'arrived',
      currentStationCode: 'NDLS',
      nextStationCode: null,
      delayMin: 7,
      platform: null,
    });
  });

  test('diverted: the missed halt is marked and the new one put in', async () => {
    const live = await recorded('live-diverted');
    expect(live).toMatchObject({ isDiverted: true, nextStationCode: 'TJP', speedKmh: 65.5 });
    expect(live.stops.map((stop) => `${stop.seq} ${stop.stationCode} ${stop.progress}`)).toEqual([
      '1 INDB passed',
      '2 UJN passed',
      '4 TJP ahead',
      '5 MKSM skipped',
    ]);
  });
});
