import { timetableOf } from '@/test/timetable/smallFeed';
import { timetableBetween } from './between';

const MONDAY = '2027-01-11';
const rows = (timetable, from, to, date = MONDAY) =>
  timetableBetween(timetable, { from, to, date }).trains.map(
    (train) => `${train.number} ${train.fromCode} ${train.departs} ${train.toCode}`,
  );

test('lists the trains that leave that day, in order, and only in that direction', () => {
  expect(rows(timetableOf(), 'KPD', 'MAS')).toEqual([
    '12698 KPD 02:05 MAS',
    '66098 KPD 06:40 MAS',
    '20698 KPD 10:32 MAS',
  ]);
});

test('run days count at the boarding station, and the run is named by its start', () => {
  expect(rows(timetableOf(), 'VSKP', 'HWH')).toEqual([]);
  expect(
    timetableBetween(timetableOf(), { from: 'VSKP', to: 'HWH', date: '2027-01-12' }).trains,
  ).toMatchObject([
    {
      startDate: MONDAY,
      runDays: [false, true, false, false, true, false, false],
      distanceKm: 881,
      durationMin: 870,
    },
  ]);
});

test('a station that it lacks is not the same as no trains', () => {
  expect(timetableBetween(timetableOf(), { from: 'SBC', to: 'JAT', date: MONDAY })).toBeNull();
});

describe('in a city with several stations', () => {
  const timetable = timetableOf([
    { number: '12001', halts: 'CSMT 06:00, DR 06:10, PUNE 09:00' },
    { number: '12002', halts: 'LTT 07:00, PUNE 10:00' },
    { number: '12003', halts: 'ST 06:00, MMCT 10:00' },
  ]);

  test('each train is listed once, from the station asked for if it calls there', () => {
    expect(rows(timetable, 'DR', 'PUNE')).toEqual(['12001 DR 06:10 PUNE', '12002 LTT 07:00 PUNE']);
  });

  test('its other stations are no way from one of them to another', () => {
    expect(rows(timetable, 'CSMT', 'MMCT')).toEqual([]);
    expect(rows(timetable, 'CSMT', 'DR')).toEqual(['12001 CSMT 06:00 DR']);
  });
});

test('a train that calls twice is boarded at the call that is nearest the destination', () => {
  const timetable = timetableOf([
    { number: '12001', halts: 'KPD 06:00, JTJ 07:00, KPD 08:00, MAS 10:00' },
  ]);
  expect(rows(timetable, 'KPD', 'MAS')).toEqual(['12001 KPD 08:00 MAS']);
  expect(rows(timetable, 'KPD', 'JTJ')).toEqual(['12001 KPD 06:00 JTJ']);
});
