import { isSearchable, problemWith, readSearch } from './search';

/** Already the 9th in India. */
const NOW_MS = Date.parse('2025-10-08T19:00:00Z');

test('a loosely written link is cleaned, and is for today unless it says otherwise', () => {
  const search = readSearch({ from: ' ndls', to: 'bct' }, NOW_MS, () => []);
  expect(search).toEqual({ from: 'NDLS', to: 'MMCT', date: '2025-10-09' });
  expect(isSearchable(search, NOW_MS)).toBe(true);
});

test.each([
  ['from', 'New Delhi', 'noStation'],
  ['to', undefined, 'noStation'],
  ['to', ['R', 'SC'], 'noStation'],
  ['to', 'BCT', 'sameStation'],
  ['date', 'soon', 'unclearDate'],
  ['date', '2025-10-08', 'dateOutOfRange'],
  ['date', '2026-02-06', null],
  ['date', '2026-02-07', 'dateOutOfRange'],
])('%s = %j has the problem %s', (field, text, problem) => {
  const search = readSearch({ from: 'MMCT', to: 'NDLS', [field]: text }, NOW_MS, () => []);
  expect(problemWith(field, search, NOW_MS)).toBe(problem);
});
