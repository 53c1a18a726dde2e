import { statSync } from 'node:fs';
import { haversineKm, hasPosition } from '@/src/domain/geo';
import { scheduleSchema } from '@/src/domain/records/schedule';
import { unpackRows } from '@/src/domain/stations/packedRows';
import { addDays, istMoment } from '@/src/domain/time';
import { timetableBetween } from '@/src/domain/timetable/between';
import { timetableBoard } from '@/src/domain/timetable/board';
import { CITY_STATIONS } from '@/src/domain/timetable/cities';
import { timetableTrainRows } from '@/src/domain/timetable/names';
import { startsOn, timetableSchedule } from '@/src/domain/timetable/schedule';
import { stationIndex } from '@/src/domain/timetable/stations';
import { describeWith } from '../support/describeWith';
import { AUGUST, plainStartsOn, plainTrains, plainWinterTrains } from './plainReading';
import { wholeTimetable, wholeTimetableFile } from './wholeFeed';

const MONDAY = '2027-01-11';

describeWith('../shared')('the all-India timetable', () => {
  let timetable;
  beforeAll(async () => (timetable = await wholeTimetable()));
  const scheduleOf = (number, date = MONDAY) => timetableSchedule(timetable, number, date);
  const trainRows = (date) => unpackRows(timetableTrainRows(timetable, date));

  test('fits in 1.5 MB', async () => {
    expect(statSync(await wholeTimetableFile()).size).toBeLessThanOrEqual(1_500_000);
  });

  test.each([
    ['in the monsoon', '2026-08-30', () => [...plainTrains(AUGUST).values()]],
    ['in winter', MONDAY, plainWinterTrains],
  ])(
    'has the halts, times, km and days of a plain reading %s, for every train',
    (_, date, read) => {
      const clocks = Array.from({ length: 1440 }, (__, minute) =>
        new Date(minute * 60_000).toISOString().slice(11, 16),
      );
      const week = [0, 1, 2, 3, 4, 5, 6].map((day) => addDays(date, day));
      const trains = read();

      const differing = trains.filter((train) => {
        const { number, halts } = train;
        const { stops, train: summary } = scheduleOf(number, number < '1' ? train.firstDate : date);
        const imported = [
          summary.runDays,
          week.map((day) => startsOn(timetable, number, day)),
          stops.map((stop) => [
            stop.stationCode,
            stop.schArr,
            stop.schDep,
            stop.dayOffset,
            stop.distanceKm,
          ]),
        ];
        const plain = [
          train.runDays,
          week.map((day) => plainStartsOn(train, day)),
          halts.map(({ code, arrivalMin, departureMin, km }, index) => [
            code,
            index === 0 ? null : clocks[arrivalMin % 1440],
            index === halts.length - 1 ? null : clocks[departureMin % 1440],
            (arrivalMin - (arrivalMin % 1440)) / 1440,
            Math.round(km),
          ]),
        ];
        return imported.join() !== plain.join();
      });
      expect(trains).toHaveLength(10_594 - 31);
      expect(differing.map(({ number }) => number)).toEqual([]);
    },
  );

  test('12301, which has no calendar row, runs from Monday to Saturday', () => {
    const { train, stops } = scheduleSchema.parse(scheduleOf('12301'));
    expect(train).toMatchObject({
      name: 'Howrah - New Delhi Rajdhani Express',
      type: 'Rajdhani',
      runDays: [true, true, true, true, true, true, false],
    });
    expect(stops[0]).toMatchObject({ stationCode: 'HWH', schDep: '16:50' });
    expect(stops.at(-1)).toMatchObject({ stationCode: 'NDLS', schArr: '10:05', dayOffset: 1 });
  });

  test('22504 takes 74 h 45 min, and arrives on its fourth day', () => {
    const { train, stops } = scheduleOf('22504', '2027-01-07');
    expect(train).toMatchObject({ fromCode: 'DBRG', departs: '19:00', durationMin: 74 * 60 + 45 });
    expect(stops.at(-1)).toMatchObject({ stationCode: 'CAPE', schArr: '21:45', dayOffset: 3 });
  });

  test.each([
    [MONDAY, '13:10', '2026-05'],
    ['2026-10-20', '16:00', '2026-08'],
    ['2026-10-21', '13:10', '2026-05'],
    ['2027-06-15', '16:00', '2026-08'],
  ])('22229 of %s reaches Madgaon at %s', (date, arrives, month) => {
    expect(scheduleOf('22229', date)).toMatchObject({
      train: { toCode: 'MAO', arrives },
      timetable: { month, isOlder: false },
    });
  });

  test('11057, whose dates have ended, is found with its times marked as older', () => {
    expect(scheduleOf('11057').timetable.isOlder).toBe(true);
    const { trains } = timetableBetween(timetable, { from: 'CSMT', to: 'NDLS', date: MONDAY });
    expect(trains.find(({ number }) => number === '11057')).toMatchObject({ isOlder: true });
  });

  test('an ended special and a parcel train are in no list', () => {
    const { train } = scheduleOf('08312', '2026-08-30');
    const listedInWeekOf = (date) =>
      [
        ...trainRows(date).map(({ id }) => id),
        ...[0, 1, 2, 3, 4, 5, 6].flatMap((day) => [
          ...timetableBetween(timetable, {
            from: train.fromCode,
            to: train.toCode,
            date: addDays(date, day),
          }).trains.map(({ number }) => number),
          ...timetableBoard(
            timetable,
            train.fromCode,
            istMoment(date, train.departs, day),
          ).entries.map(({ trainNumber }) => trainNumber),
        ]),
      ].filter((number) => number === '08312' || number.startsWith('00'));

    expect(listedInWeekOf('2026-08-30')).toEqual(['08312', '08312', '08312']);
    expect(listedInWeekOf(MONDAY)).toEqual([]);
    expect([scheduleOf('08312'), scheduleOf('00111')]).toEqual([null, null]);
  });

  test('a renumbered train is listed once, under its new number', () => {
    const { trains } = timetableBetween(timetable, { from: 'BDTS', to: 'ADI', date: MONDAY });
    expect(trains.filter(({ name }) => /Lok ?shakti/i.test(name))).toMatchObject([
      { number: '19017' },
    ]);
  });

  test('no train joins Mumbai CSMT to Mumbai Central', () => {
    expect(timetableBetween(timetable, { from: 'CSMT', to: 'MMCT', date: MONDAY })).toEqual({
      trains: [],
    });
  });

  test('Vande Bharats with different ends have different names, and no name is cut short', () => {
    const rows = trainRows(MONDAY).map(({ names }) => names.slice(0, 3));
    const vandeBharats = rows.filter(([name]) => name.includes('Vande Bharat'));
    expect(vandeBharats.length).toBeGreaterThan(150);
    expect(new Set(vandeBharats.map(([name]) => name)).size).toBe(
      new Set(vandeBharats.map(String)).size,
    );
    expect(rows.filter(([name]) => /\b(Exp|Expres|SF|Spl|Pass)\b/i.test(name))).toEqual([]);
  });

  test("12951's path follows the line, in steps of a few km", () => {
    const path = scheduleOf('12951').path.filter(hasPosition);
    const stepsKm = path.slice(1).map((point, index) => haversineKm(path[index], point));
    const onTheWay = ['VAPI', 'BH', 'GDA', 'DHD', 'SGZ', 'SWM', 'GGC', 'BTE', 'MTJ', 'FDB'];
    expect(path.map(({ code }) => code).filter((code) => onTheWay.includes(code))).toEqual(
      onTheWay,
    );
    expect(Math.max(...stepsKm)).toBeLessThan(25);
    expect(stepsKm.reduce((sum, km) => sum + km) / path.at(-1).km).toBeCloseTo(1, 1);
  });

  test("every city's stations are in it", () => {
    expect(CITY_STATIONS.flat().filter((code) => stationIndex(timetable, code) === null)).toEqual(
      [],
    );
  });
});
