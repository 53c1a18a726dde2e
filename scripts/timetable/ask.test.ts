import { replyOf } from '@/src/domain/records/reply';
import { scheduleSchema } from '@/src/domain/records/schedule';
import { timetableOf } from '@/test/timetable/smallFeed';
import { answer } from './ask';

const timetable = timetableOf();
const ask = (question) => answer(timetable, JSON.stringify(question));
const trainsOf = ({ journeys }) =>
  journeys.map(({ legs }) => legs.map((leg) => leg.trainNumber).join());

test("a train gets the schedule route's body, or null", () => {
  const body = replyOf(scheduleSchema).parse(ask({ train: '१२ ६९८', date: '11 Jan 2027' }));
  expect(body.train.number).toBe('12698');
  expect(ask({ train: '99999', date: '2027-01-11' })).toBeNull();
});

test('two stations get their direct trains, with instants', () => {
  const { journeys } = ask({ from: 'kpd', to: 'MAS', date: '2027-01-11' });
  expect(trainsOf({ journeys })).toEqual(['12698', '66098', '20698']);
  expect(journeys[0].legs).toEqual([
    {
      trainNumber: '12698',
      startDate: '2027-01-10',
      fromCode: 'KPD',
      toCode: 'MAS',
      departs: '2027-01-11T02:05:00+05:30',
      arrives: '2027-01-11T04:20:00+05:30',
    },
  ]);
});

test('changeMin holds for every change, to or from a local too', () => {
  const question = { from: 'SBC', to: 'AJJ', date: '2027-01-13' };
  const arrival = (changeMin) => ask({ ...question, changeMin }).journeys[0].legs.at(-1).arrives;
  expect(arrival(280)).toBe('2027-01-14T07:50:00+05:30');
  expect(arrival(281)).toBe('2027-01-15T07:50:00+05:30');
  expect(arrival('281')).toBe('2027-01-15T07:50:00+05:30');
});

test('a mistyped code is named, so that it is not taken for a day without trains', () => {
  expect(ask({ from: 'SBX', to: 'MAS', date: '2027-01-11' })).toMatchObject({
    journeys: [],
    unknownCodes: ['SBX'],
  });
});

test.each([
  [{ train: '1269', date: '2027-01-11' }, 'train: A train number has exactly 5 digits.'],
  [{ from: 'SBC', to: 'MAS', date: '01/02/2027' }, 'date: The date does not exist'],
  [{ from: 'SBC', to: 'MAS', date: '2027-01-11', changeMin: -5 }, 'changeMin: Give minutes'],
  [{ from: 'SBC', date: '2027-01-11' }, 'to: '],
  [null, 'expected object'],
])('%j is refused with its cause', (question, message) => {
  expect(() => ask(question)).toThrow(message);
});
