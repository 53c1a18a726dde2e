import fc from 'fast-check';
import { slowSearch } from '@/test/timetable/slowSearch';
import { timetableOf } from '@/test/timetable/smallFeed';
import { addDays, istClock, istDate, istMoment } from '../time';
import { timetableBetween } from '../timetable/between';
import { changeTimesFor, DEFAULT_CHANGE_MIN } from './changeTimes';
import { planJourneys } from './plan';
import { finish, finishInSlices } from './steps';

const MONDAY = '2027-01-11';
const STATIONS = {
  PUU: ['Punalur', 9.023, 76.916],
  HG: ['Hotgi', 17.565, 75.99],
  AKOR: ['Akalkot Road', 17.451, 76.138],
};
const always = (minutes) => ({ longDistanceMin: minutes, localMin: minutes });
const usual = changeTimesFor(DEFAULT_CHANGE_MIN);

const plan = (trains, from, to, more = {}) =>
  finish(
    planJourneys(timetableOf(trains, STATIONS), { from, to, date: MONDAY, change: usual, ...more }),
  );
const when = (atMs) => `${istDate(atMs)} ${istClock(atMs)}`;
const routesOf = ({ journeys }) =>
  journeys.map(({ legs }) =>
    legs.map(({ train }) => `${train.fromCode} ${train.number} ${train.toCode}`).join(', '),
  );

describe('a weekly train that takes four days', () => {
  const trains = [
    { number: '16318', days: 'Mon', halts: 'SVDK 22:30, QLN 90:12' },
    { number: '66302', halts: 'QLN 06:20, PUU 07:35' },
  ];

  test('connects with a local the next morning', () => {
    const { journeys } = plan(trains, 'SVDK', 'PUU');
    expect(journeys).toHaveLength(1);
    expect(when(journeys[0].arrivesMs)).toBe('2027-01-15 07:35');
    expect(journeys[0].durationMin).toBe(81 * 60 + 5);
    expect(journeys[0].changes).toMatchObject([
      { waitMin: 12 * 60 + 8, isAtNight: true, crossing: null },
    ]);
    expect(when(journeys[0].changes[0].ifMissed.departsMs)).toBe('2027-01-16 06:20');
  });

  test('is offered for next Monday when asked for on Tuesday, or once it has left', () => {
    const nextWeek = { journeys: [], nextDate: '2027-01-18' };
    expect(plan(trains, 'SVDK', 'PUU', { date: '2027-01-12' })).toMatchObject(nextWeek);
    expect(plan(trains, 'SVDK', 'PUU', { notBeforeMs: istMoment(MONDAY, '22:31') })).toMatchObject(
      nextWeek,
    );
  });
});

test("boards yesterday's run after midnight, and crosses Dadar for a train that can be caught", () => {
  const trains = [
    { number: '12928', halts: 'BRC 23:00, ST 24:58-25:03, DDR 29:30' },
    { number: '22105', halts: 'DR 05:53, PUNE 09:05' },
    { number: '12127', halts: 'DR 06:48, PUNE 10:00' },
  ];
  const found = plan(trains, 'ST', 'PUNE', { change: always(45) });
  expect(routesOf(found)).toEqual(['ST 12928 DDR, DR 12127 PUNE']);
  const [{ legs, changes }] = found.journeys;
  expect(when(legs[0].departsMs)).toBe('2027-01-11 01:03');
  expect(legs[0].train.startDate).toBe('2027-01-10');
  expect(changes[0]).toMatchObject({ waitMin: 78, isAtNight: false, crossing: { allowedMin: 15 } });
  expect(changes[0].ifMissed.train).toMatchObject({ number: '22105', startDate: '2027-01-12' });
});

describe('a train that calls at Hotgi twice', () => {
  const trains = [
    { number: '17029', halts: 'HG 21:42 0, SUR 22:10-22:25 15, HG 22:53-22:55 30, AKOR 23:15 50' },
    { number: '11398', halts: 'PUNE 17:00, HG 22:05' },
  ];
  const boards = (to) =>
    when(plan(trains, 'PUNE', to, { change: always(45) }).journeys[0].legs[1].departsMs);

  test('is boarded at its second call', () => expect(boards('AKOR')).toBe('2027-01-11 22:55'));
  test('does not go back to Solapur from there', () =>
    expect(boards('SUR')).toBe('2027-01-12 21:42'));
});

describe('the time to change', () => {
  const waitMin = (first, second, leaves, more) =>
    plan(
      [
        { number: first, halts: 'MYS 06:00, SBC 09:00' },
        { number: second, halts: `SBC ${leaves}, JTJ 15:00` },
      ],
      'MYS',
      'JTJ',
      more,
    ).journeys[0].changes[0].waitMin;

  test.each([
    ['two expresses', '16001', '16002', '11:00', '10:59', 120],
    ['an express and a local', '16001', '66002', '10:15', '10:14', 75],
    ['two locals', '56001', '66002', '09:30', '09:29', 30],
  ])(
    'between %s is just enough, and a minute less is not',
    (_, first, second, enough, short, minutes) => {
      expect(waitMin(first, second, enough)).toBe(minutes);
      expect(waitMin(first, second, short)).toBe(minutes - 1 + 24 * 60);
    },
  );

  test("is the traveller's to set", () => {
    expect(waitMin('16001', '16002', '09:45', { change: changeTimesFor(45) })).toBe(45);
  });

  test('grows by the ride across Delhi', () => {
    const found = plan(
      [
        { number: '12001', halts: 'CDG 06:00, NDLS 10:00' },
        { number: '12002', halts: 'NZM 12:30, KOTA 17:00' },
        { number: '12003', halts: 'NZM 13:00, KOTA 18:00' },
      ],
      'CDG',
      'KOTA',
    );
    expect(routesOf(found)).toEqual(['CDG 12001 NDLS, NZM 12003 KOTA']);
    expect(found.journeys[0].changes[0].crossing).toEqual({
      distanceKm: expect.closeTo(7, 0),
      allowedMin: 60,
    });
  });
});

describe('beside a direct train', () => {
  const withDirect = (arrives) => [
    { number: '16001', halts: `MYS 06:00, MAS ${arrives}` },
    { number: '12001', halts: 'MYS 06:00, SBC 08:00' },
    { number: '12002', halts: 'SBC 10:00, MAS 15:00' },
  ];

  test('a change is offered only when it saves more than two hours', () => {
    expect(plan(withDirect('17:00'), 'MYS', 'MAS')).toMatchObject({ journeys: [], nextDate: null });
    expect(plan(withDirect('17:01'), 'MYS', 'MAS').journeys).toMatchObject([
      { merits: ['soonest', 'shortest'] },
    ]);
  });
});

test('offers the soonest, the shortest and the one with fewest changes, and no others', () => {
  const found = plan(
    [
      { number: '12001', halts: 'MYS 01:00, SBC 03:00' },
      { number: '12002', halts: 'SBC 05:00, KPD 08:00' },
      { number: '12003', halts: 'KPD 14:00, MAS 16:00' },
      { number: '12004', halts: 'MYS 12:00, SBC 14:00' },
      { number: '12005', halts: 'SBC 16:00, KPD 19:00' },
      { number: '12006', halts: 'KPD 21:00, MAS 23:00' },
      { number: '12007', halts: 'MYS 18:00, SA 23:00' },
      { number: '12008', halts: 'SA 04:00, MAS 09:00' },
      { number: '12009', halts: 'MYS 09:00, SBC 11:00' },
    ],
    'MYS',
    'MAS',
  );
  expect(found.journeys.map(({ departsMs, merits }) => [istClock(departsMs), merits])).toEqual([
    ['01:00', ['soonest']],
    ['12:00', ['shortest']],
    ['18:00', ['fewestChanges']],
  ]);
});

test('says when leaving on a later day gets there as soon', () => {
  const trains = [
    { number: '16001', halts: 'MYS 20:00, SBC 23:00' },
    { number: '16002', days: 'Wed', halts: 'MYS 06:00, SBC 09:00, MAS 15:00' },
  ];
  expect(plan(trains, 'MYS', 'MAS').nextDate).toBe('2027-01-13');
});

test('spares a wait of days for a weekly train, by naming the day to take the feeder', () => {
  const trains = [
    { number: '16001', halts: 'MYS 20:00, SBC 23:00' },
    { number: '16002', days: 'Fri', halts: 'SBC 09:00, MAS 15:00' },
  ];
  expect(plan(trains, 'MYS', 'MAS').nextDate).toBe('2027-01-14');
  expect(plan(trains, 'MYS', 'MAS', { date: '2027-01-14' }).nextDate).toBeNull();
});

describe('a cancelled run', () => {
  const trains = [
    { number: '16001', halts: 'MYS 06:00, MAS 14:00' },
    { number: '12001', halts: 'MYS 06:00, SBC 08:00' },
    { number: '12002', halts: 'PUNE 20:00, SBC 34:00, MAS 39:00' },
    { number: '12003', halts: 'SBC 11:00, MAS 16:00' },
    { number: '12004', halts: 'SBC 12:00, MAS 17:00' },
  ];
  const run = (trainNumber, startDate = MONDAY) => ({ trainNumber, startDate });
  const without = (...cancelled) => plan(trains, 'MYS', 'MAS', { cancelled });

  test('of the direct train brings out the journeys that it beat', () => {
    expect(routesOf(without(run('16001', '2027-01-12'), run('99999')))).toEqual([]);
    expect(routesOf(without(run('16001')))).toEqual(['MYS 12001 SBC, SBC 12002 MAS']);
  });

  test('is neither a leg nor the train to fall back on', () => {
    const found = without(run('16001'), run('12002', '2027-01-10'), run('12004'));
    expect(routesOf(found)).toEqual(['MYS 12001 SBC, SBC 12003 MAS']);
    expect(when(found.journeys[0].changes[0].ifMissed.departsMs)).toBe('2027-01-12 10:00');
  });
});

test('a feeder to another of the city’s stations is roundabout, and comes last', () => {
  const found = plan(
    [
      { number: '64001', halts: 'NDLS 04:00, NZM 04:15' },
      { number: '12002', halts: 'NZM 08:00, KOTA 12:00' },
      { number: '12003', halts: 'KOTA 15:00, BPL 22:00' },
    ],
    'NDLS',
    'BPL',
  );
  expect(found.journeys).toMatchObject([
    { legs: { length: 2 }, isRoundabout: false, merits: ['soonest', 'shortest'] },
    { legs: { length: 3 }, isRoundabout: true, merits: [] },
  ]);
});

test('a last local from across the city to the origin itself is roundabout', () => {
  const trains = [
    { number: '64001', halts: 'NZM 23:50, NDLS 24:05' },
    { number: '12002', days: 'Tue', halts: 'NDLS 06:00, KOTA 11:00' },
  ];
  expect(plan(trains, 'NDLS', 'KOTA')).toMatchObject({
    journeys: [{ isRoundabout: true }],
    nextDate: '2027-01-12',
  });
});

test('trains round by Dadar are roundabout where the road is quicker', () => {
  const trains = [
    { number: '12001', halts: 'CSMT 06:00, DR 06:10' },
    { number: '12002', halts: 'DDR 09:40, MMCT 10:00' },
  ];
  expect(plan(trains, 'CSMT', 'MMCT').journeys).toMatchObject([{ isRoundabout: true, merits: [] }]);
});

test('offers a nearby station from which the day works, also for one that it does not know', () => {
  const trains = [
    { number: '16001', halts: 'SUR 08:00, PUNE 12:00' },
    { number: '56001', days: 'Fri', halts: 'HG 05:00, SUR 05:30' },
  ];
  const solapur = { end: 'from', code: 'SUR', distanceKm: expect.closeTo(15, -1) };
  expect(plan(trains, 'HG', 'PUNE')).toMatchObject({ nextDate: '2027-01-15', nearby: [solapur] });
  const positionOf = (code) => (code === 'TKWD' ? { lat: 17.58, lng: 75.97 } : null);
  expect(plan(trains, 'TKWD', 'PUNE', { positionOf })).toMatchObject({
    nextDate: null,
    nearby: [solapur],
  });
});

test('says that two termini of one city are a ride by road apart', () => {
  const trains = [
    { number: '12001', halts: 'CSMT 06:00, DR 06:10, PUNE 09:00' },
    { number: '12002', halts: 'ST 06:00, MMCT 10:00' },
  ];
  expect(plan(trains, 'CSMT', 'MMCT')).toMatchObject({ journeys: [], byRoad: { allowedMin: 50 } });
  expect(plan(trains, 'CSMT', 'PUNE').byRoad).toBeNull();
});

test('in slices it gives the same plan, also beside a search that is cancelled', async () => {
  const question = { from: 'MYS', to: 'GAYA', date: MONDAY, change: usual };
  const timetable = timetableOf();
  const dropped = planJourneys(timetable, question);
  dropped.next();
  await expect(finishInSlices(dropped, AbortSignal.abort())).rejects.toThrow('cancelled');

  const sliced = await finishInSlices(planJourneys(timetable, question));
  expect(routesOf(sliced)).toEqual(['MYS 20698 MAS, MAS 12898 HWH, HWH 13098 GAYA']);
  expect(sliced).toEqual(finish(planJourneys(timetableOf(), question)));
});

test('agrees with a slow search on any small railway, with loops, locals and crossings', () => {
  const codes = ['NDLS', 'NZM', 'DR', 'DDR', 'CSMT', 'KOTA', 'BPL', 'NGP', 'PUNE'];
  const weekdays = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
  const hop = fc.tuple(fc.constantFrom(...codes), fc.integer({ min: 1, max: 900 }), fc.nat(200));
  const anyTrain = fc.tuple(
    fc.boolean(),
    fc.subarray(weekdays, { minLength: 1 }),
    fc.array(hop, { minLength: 2, maxLength: 4 }),
  );
  const clock = (minutes) => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

  fc.assert(
    fc.property(
      fc.array(anyTrain, { minLength: 5, maxLength: 12 }),
      fc.nat(6),
      fc.nat(180),
      (drawn, day, changeMin) => {
        const trains = drawn.map(([isLocal, days, hops], index) => {
          let departureMin = 0;
          const halts = hops.map(([code, runMin, haltMin], place) => {
            const arrivalMin = departureMin + runMin;
            departureMin = arrivalMin + haltMin;
            return { code, arrivalMin, departureMin, km: place * 2000 };
          });
          const runDays = weekdays.map((weekday) => days.includes(weekday));
          const number = String((isLocal ? 56000 : 16000) + index);
          return {
            number,
            days: days.join('-'),
            runDays,
            firstDate: '2020',
            lastDate: '2099',
            halts,
          };
        });
        const timetable = timetableOf(
          trains.map((train) => ({
            ...train,
            halts: train.halts
              .map((h) => `${h.code} ${clock(h.arrivalMin)}-${clock(h.departureMin)} ${h.km}`)
              .join(),
          })),
        );
        const faultsOf = slowSearch(trains, timetable);
        const change = changeTimesFor(changeMin);
        const halfChangeMin = (number) =>
          (number < '5' ? change.longDistanceMin : change.localMin) / 2;

        for (const to of codes.filter((code) => code !== trains[0].halts[0].code)) {
          const search = { from: trains[0].halts[0].code, to, date: addDays(MONDAY, day) };
          const direct = (timetableBetween(timetable, search)?.trains ?? []).map((train) => {
            const departsMs = istMoment(search.date, train.departs);
            return {
              legs: [{ train, departsMs, arrivesMs: departsMs + train.durationMin * 60_000 }],
            };
          });
          const journeys = [
            ...direct,
            ...finish(planJourneys(timetable, { ...search, change })).journeys,
          ].map(({ legs }) => ({
            legs: legs.map(({ train, departsMs, arrivesMs }) => ({
              ...train,
              trainNumber: train.number,
              departs: departsMs,
              arrives: arrivesMs,
            })),
          }));
          expect(faultsOf(search, journeys, halfChangeMin)).toEqual([]);
        }
      },
    ),
    { numRuns: 60 },
  );
});
