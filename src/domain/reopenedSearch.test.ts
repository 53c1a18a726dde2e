import { reopenedSearch } from './reopenedSearch';

test.each([
  ['trains', '2025-10-12', '2025-10-12'],
  ['seats', '2025-10-08', '2025-10-09'],
  ['live', '2025-10-06', '2025-10-06'],
  ['live', '2025-10-01', undefined],
  ['board', undefined, undefined],
])('on 9 Oct, a %s search for %s reopens for %s', (kind, date, reopenedDate) => {
  const { params } = reopenedSearch(
    { kind, params: { train: '12432', date } },
    Date.parse('2025-10-08T19:00Z'),
  );
  expect(params).toEqual({ train: '12432', date: reopenedDate });
});
