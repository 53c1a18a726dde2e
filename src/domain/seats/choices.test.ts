import fc from 'fast-check';
import { TODAY } from '@/test/support/seatRailway';
import { seatSchedule } from '@/test/support/seatRecords';
import { choiceProblems, chosenJourney, readChoices, SEAT_FIELDS } from './choices';

const link = { train: '12951', from: 'MMCT', to: 'NDLS', date: '2025-10-19' };

test('a loosely written link gives the clean journey', () => {
  const loose = { train: '१२ ९५१', from: 'bct', to: ' Ndls', date: '19/10/2025', quota: 'tq' };
  expect(chosenJourney(readChoices(loose, TODAY), TODAY)).toEqual({
    trainNumber: '12951',
    from: 'MMCT',
    to: 'NDLS',
    date: '2025-10-19',
    quota: 'TQ',
  });
});

test.each([
  ['train', '1295'],
  ['from', 'New Delhi!'],
  ['to', ''],
  ['date', '10-11-2025'],
  ['date', '2025-11-31'],
  ['quota', 'LD'],
  ['class', 'any class'],
])('%s=%s is reported, never replaced by a guess', (field, text) => {
  const choices = readChoices({ ...link, [field]: text }, TODAY);
  expect(choiceProblems(choices, TODAY)).toEqual({ [field]: 'unreadable' });
  expect(chosenJourney(choices, TODAY)).toBeNull();
});

test('the provider’s stops rule a station out, and the bundled timetable’s do not', async () => {
  const choices = readChoices({ ...link, from: 'NZM', to: 'MAO' }, TODAY);
  const schedule = await seatSchedule('12432');
  expect(choiceProblems(choices, TODAY, schedule)).toEqual({ to: 'offRoute' });
  const bundled = { ...schedule, timetable: { month: '2026-08', isOlder: false } };
  expect(choiceProblems(choices, TODAY, bundled)).toEqual({});
});

test('reading a link that was already read gives the same journey', () => {
  fc.assert(
    fc.property(fc.constantFrom(...SEAT_FIELDS), fc.string(), (field, text) => {
      const choices = readChoices({ ...link, [field]: text }, TODAY);
      expect(chosenJourney(readChoices(choices, TODAY), TODAY)).toEqual(
        chosenJourney(choices, TODAY),
      );
    }),
  );
});
