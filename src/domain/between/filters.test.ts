import fc from 'fast-check';
import { durationScale, filteredTrains, NO_FILTERS, offeredTypes } from './filters';

const trains = [
  { number: '1', type: 'Rajdhani', durationMin: 940, classes: ['1A', '3A'] },
  { number: '2', type: 'Mail', durationMin: 1300, classes: ['SL', '3A'] },
  { number: '3', type: 'Express', durationMin: 1700, classes: null },
  { number: '4', type: 'Passenger', durationMin: 2400, classes: [] },
];

test.each([
  [{}, '1234'],
  [{ types: ['Mail', 'Rajdhani'] }, '12'],
  [{ classCode: 'SL' }, '23'],
  [{ classCode: 'EC' }, '3'],
  [{ maxDurationMin: 1300 }, '12'],
  [{ types: ['Mail', 'Express'], classCode: '3A', maxDurationMin: 1500 }, '2'],
])('%j leaves trains %s', (filters, numbers) => {
  const left = filteredTrains(trains, { ...NO_FILTERS, ...filters });
  expect(left.map(({ number }) => number).join('')).toBe(numbers);
});

test('a type chosen for an earlier search can still be unchosen', () => {
  expect(offeredTypes(trains.slice(0, 1), { ...NO_FILTERS, types: ['EMU'] })).toEqual([
    'Rajdhani',
    'EMU',
  ]);
});

test('the slider has room to move, keeps the fastest train and ends beyond the slowest', () => {
  const found = fc.array(fc.record({ durationMin: fc.integer({ min: 1, max: 5000 }) }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(found, (some) => {
      const { lowestMin, highestMin, stepMin } = durationScale(some, NO_FILTERS);
      const within = (maxDurationMin) => filteredTrains(some, { ...NO_FILTERS, maxDurationMin });
      expect(highestMin).toBeGreaterThan(lowestMin);
      expect(within(lowestMin)).not.toEqual([]);
      expect(within(highestMin - stepMin)).toEqual(some);
    }),
  );
});
