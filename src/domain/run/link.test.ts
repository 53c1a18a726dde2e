import { readJourneyLink } from './link';

test('a link is read as people type it, with former codes made current', () => {
  expect(readJourneyLink({ train: '१२ ९५१', date: '2027/1/8', from: ' bct', to: 'Kota' })).toEqual({
    link: {
      trainNumber: '12951',
      startDate: '2027-01-08',
      boardingDate: null,
      fromCode: 'MMCT',
      toCode: 'KOTA',
    },
    hasBadDate: false,
  });
});

test.each([
  [{ date: '', from: '', to: '' }, false],
  [{ date: '08-01-2027' }, true],
  [{ boards: 'soon' }, true],
])('%j has a bad date: %s', (params, hasBadDate) => {
  expect(readJourneyLink({ train: '12951', ...params })).toMatchObject({
    hasBadDate,
    link: { startDate: null, fromCode: null },
  });
});
