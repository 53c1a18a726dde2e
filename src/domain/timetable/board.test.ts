import { timetableOf } from '@/test/timetable/smallFeed';
import { boardSchema } from '../records/board';
import { istMoment } from '../time';
import { timetableBoard } from './board';

const timetable = timetableOf();
const entriesAt = (code, date, clock) =>
  boardSchema.parse(timetableBoard(timetable, code, istMoment(date, clock))).entries;

test('reaches across midnight, names each run by its start, and claims no delay', () => {
  const tonight = [
    {
      trainNumber: '12699',
      startDate: '2027-01-11',
      schTime: '2027-01-12T00:45:00+05:30',
      delayMin: null,
    },
    {
      trainNumber: '12698',
      startDate: '2027-01-11',
      expDep: '2027-01-12T02:05:00+05:30',
      toCode: 'MAS',
    },
  ];
  expect(entriesAt('KPD', '2027-01-11', '23:30')).toMatchObject(tonight);
  expect(entriesAt('KPD', '2027-01-12', '01:30')).toMatchObject(tonight);
});

test('marks the trains that start or end here, and leaves out those that rest', () => {
  expect(entriesAt('MAS', '2027-01-11', '18:00')).toMatchObject([
    { trainNumber: '12898', startsHere: true },
  ]);
  expect(entriesAt('MAS', '2027-01-12', '18:00')).toEqual([]);
  expect(entriesAt('GAYA', '2027-01-11', '13:00')).toMatchObject([
    { startsHere: false, expDep: null },
  ]);
});

test('has no board for a station that it lacks', () => {
  expect(timetableBoard(timetable, 'JAT', istMoment('2027-01-11'))).toBeNull();
});
