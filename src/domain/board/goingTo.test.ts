import { boardingDates, rideOf } from './goingTo';

const entry = (trainNumber, leaves) => {
  const schDep = leaves && `2025-10-${leaves}:00+05:30`;
  return { trainNumber, schTime: '2025-10-09T00:10:00+05:30', schDep, expDep: schDep, delayMin: 0 };
};
const ride = { number: '12432', fromCode: 'QLN', toCode: 'TVC' };
const day = (date, trains, covers = () => true) => ({ date, trains, covers });

test('a board over midnight needs the trains of both days', () => {
  const entries = [entry('1', '09T00:20'), entry('2', '08T23:50'), entry('3', null)];
  expect(boardingDates(entries)).toEqual(['2025-10-08', '2025-10-09']);
});

test.each([
  ['is in the list of its own day', '08T23:50', [day('2025-10-08', [ride])], ride],
  ['is not in it', '08T23:50', [day('2025-10-08', [])], null],
  [
    'goes there from another station',
    '08T23:50',
    [day('2025-10-08', [{ ...ride, fromCode: 'X' }])],
    null,
  ],
  ['ends here', null, [], null],
  ['leaves on a day that is not loaded', '09T00:20', [day('2025-10-08', [ride])], 'unknown'],
  ['the timetable lacks', '08T23:50', [day('2025-10-08', [], () => false)], 'unknown'],
])('the ride of a train that %s', (_, leaves, days, expected) => {
  expect(rideOf(entry('12432', leaves), 'QLN', days)).toBe(expected);
});
