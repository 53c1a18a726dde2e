import fc from 'fast-check';
import { timetableOf } from '@/test/timetable/smallFeed';
import { scheduleSchema } from '../records/schedule';
import { startsOn, stationsAfter, timetableSchedule } from './schedule';

const timetable = timetableOf();
const MONDAY = '2027-01-11';

test('gives the same record as the schedule route, with nothing that it does not know', () => {
  const { train, stops } = scheduleSchema.parse(timetableSchedule(timetable, '12698', MONDAY));
  expect(train).toMatchObject({
    departs: '22:30',
    durationMin: 350,
    distanceKm: 359,
    classes: null,
  });
  expect(stops).toMatchObject([
    { stationCode: 'SBC', schArr: null, schDep: '22:30', dayOffset: 0, platform: null },
    { stationCode: 'JTJ', schArr: '00:50', haltMin: 5, dayOffset: 1, delayMin: null },
    { stationCode: 'KPD', distanceKm: 229 },
    { stationCode: 'MAS', schArr: '04:20', schDep: null },
  ]);
});

test("a path passes the stopping trains' halts, in either direction", () => {
  const passedBy = (number) =>
    timetableSchedule(timetable, number, MONDAY).path.filter(({ isHalt }) => !isHalt);
  expect(passedBy('12698')).toMatchObject([{ code: 'AJJ', km: 290, elapsedMin: 278 }]);
  expect(passedBy('12699')).toMatchObject([{ code: 'AJJ', km: 69, elapsedMin: 56 }]);
  expect(passedBy('20698')).toMatchObject([{ code: 'JTJ' }, { code: 'AJJ' }]);
});

test('a path does not take a far longer line', () => {
  const twoLines = timetableOf([
    { number: '12001', halts: 'SBC 06:00 0, JTJ 08:00 145' },
    { number: '56001', halts: 'SBC 06:00 0, SA 10:00 210, JTJ 13:00 330' },
  ]);
  expect(timetableSchedule(twoLines, '12001', MONDAY).path).toHaveLength(2);
});

test('a rest day still has a schedule, but no run', () => {
  expect(timetableSchedule(timetable, '20698', '2027-01-13').train.runDays[2]).toBe(false);
  expect(['2027-01-12', '2027-01-13'].map((date) => startsOn(timetable, '20698', date))).toEqual([
    true,
    false,
  ]);
});

test.each(['99999', '6598', '12698.0', ''])('%j is no train of it', (number) => {
  expect(timetableSchedule(timetable, number, '2026-09-01')).toBeNull();
});

test('tells where a train goes after a station', () => {
  expect(stationsAfter(timetable, '12698', MONDAY, 'JTJ')).toEqual(['KPD', 'MAS']);
  expect(stationsAfter(timetable, '12698', MONDAY, 'AJJ')).toBeNull();
});

test('any halts, times and km come back as they went in', () => {
  const clock = (minutes) => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
  const hop = fc.tuple(
    fc.constantFrom('R', 'SBC', 'MAS', 'KPD', 'JTJ'),
    fc.nat(3000),
    fc.nat(400),
    fc.nat(1500),
  );

  fc.assert(
    fc.property(
      fc.array(fc.array(hop, { minLength: 1, maxLength: 7 }), { minLength: 1 }),
      (drawn) => {
        const trains = drawn.map((hops, index) => {
          let [atMin, km] = [600, 0];
          const halts = hops.map(
            ([code, runMin, haltMin, hopKm]) =>
              `${code} ${clock((atMin += runMin))}-${clock((atMin += haltMin))} ${(km += hopKm)}`,
          );
          return {
            number: String(12000 + index),
            halts: [
              'HWH 10:00-10:00 0',
              ...halts,
              `HWH ${clock(atMin)}-${clock(atMin)} ${km}`,
            ].join(),
          };
        });
        const packed = timetableOf(trains);

        for (const { number, halts } of trains) {
          const { stops, path } = timetableSchedule(packed, number, MONDAY);
          const read = stops.map((stop) => {
            const [hours, minutes] = (stop.schArr ?? stop.schDep).split(':').map(Number);
            const atMin = (stop.dayOffset * 24 + hours) * 60 + minutes;
            return `${stop.stationCode} ${clock(atMin)}-${clock(atMin + stop.haltMin)} ${stop.distanceKm}`;
          });
          expect(read.join()).toBe(halts);
          const kms = path.map(({ km }) => km);
          expect(kms).toEqual(kms.toSorted((a, b) => a - b));
        }
      },
    ),
    { numRuns: 40 },
  );
});
