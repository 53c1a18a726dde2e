import { answer } from '@/scripts/timetable/ask';
import { describeWith } from '../support/describeWith';
import { plainWinterTrains } from './plainReading';
import { expresses, seededSearches } from './questions';
import { slowSearch } from './slowSearch';
import { wholeTimetable } from './wholeFeed';

describeWith('../shared')('journeys on the whole feed', () => {
  test('1,000 seeded searches agree with a slow, obvious search', async () => {
    const [timetable, trains] = [await wholeTimetable(), plainWinterTrains()];
    const faultsOf = slowSearch(trains, timetable);
    const searches = [
      ...seededSearches(expresses(trains), 700, 'express halts'),
      ...seededSearches(trains, 300, 'any halts'),
    ];
    const countByFewestLegs = [0, 0, 0, 0];

    const faults = searches.flatMap((search, index) => {
      const changeMin = [60, 120, 15, 45, 0][index % 5];
      const { journeys } = answer(timetable, JSON.stringify({ ...search, changeMin }));
      countByFewestLegs[journeys.length && Math.min(...journeys.map(({ legs }) => legs.length))]++;
      expect(journeys.filter(({ legs }) => legs.length > 1).length).toBeLessThanOrEqual(4);
      return faultsOf({ ...search, changeMin }, journeys, () => changeMin / 2);
    });

    expect(faults).toEqual([]);
    const [withNone, ...withSome] = countByFewestLegs;
    expect(withNone).toBeLessThan(100);
    expect(Math.min(...withSome)).toBeGreaterThan(100);
  }, 300_000);
});
