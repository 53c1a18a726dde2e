import fc from 'fast-check';
import { openCell as cell } from '@/test/support/seatRecords';
import { bestSeats } from './bestSeats';

const estimate = (...given) => cell(...given, { isFareApproximate: true });
const quote = (classCode, baseInr, dynamicInr) => ({
  classCode,
  totalInr: baseInr + dynamicInr,
  parts: [
    { kind: 'base', amountInr: baseInr },
    { kind: 'dynamic', amountInr: dynamicInr },
  ],
});

test('ties go to the cheaper of the earliest and the earlier of the cheapest', () => {
  const cells = [cell('SL', 4, 860), cell('SL', 3, 860), cell('1A', 1, 5590), cell('2A', 1, 3260)];
  expect(bestSeats({ cells, fares: [] })).toMatchObject({ earliest: cells[3], cheapest: cells[1] });
});

test('a queue and a seat not yet on sale are not open seats', () => {
  const cells = [
    cell('SL', 1, 860, { status: 'RAC' }),
    cell('SL', 2, 860, { opensAt: '2025-10-08T11:00:00+05:30' }),
  ];
  expect(bestSeats({ cells, fares: [] })).toEqual({ unsettled: [] });
});

test('no seat is called cheapest while an open one has no fare', () => {
  const cells = [cell('SL', 1, null), cell('3A', 1, 2245)];
  expect(bestSeats({ cells, fares: [] })).toEqual({ earliest: cells[1], unsettled: [] });
});

test('a flexi fare is not cheapest while its other dates are estimates', () => {
  const cells = [cell('3A', 1, 2845), estimate('3A', 2, 2845), estimate('2A', 2, 3900)];
  const fares = [quote('3A', 2300, 545), quote('2A', 3200, 700)];
  expect(bestSeats({ cells, fares })).toEqual({ earliest: cells[0], unsettled: [cells[1]] });
});

test('a flexi fare that has yet to rise cannot be beaten', () => {
  const cells = [cell('3A', 1, 2300), estimate('3A', 2, 2300)];
  expect(bestSeats({ cells, fares: [quote('3A', 2300, 0)] }).cheapest).toBe(cells[0]);
});

test('checking the unsettled fares always ends at the truly cheapest seat', () => {
  const rises = fc.array(fc.nat(5), { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(fc.tuple(rises, rises), (tenths) => {
      const classes = [
        ['3A', 2000],
        ['2A', 2600],
      ];
      const trueFare = (row, days) => classes[row][1] * (1 + tenths[row][days] / 10);
      const fares = classes.map(([code, base], row) => quote(code, base, trueFare(row, 0) - base));
      const cells = classes.flatMap(([code], row) =>
        tenths[row].map((_, days) =>
          cell(code, days, trueFare(row, 0), {
            isFareApproximate: days > 0,
            own: trueFare(row, days),
          }),
        ),
      );
      for (let next; (next = bestSeats({ cells, fares }).unsettled[0]);) {
        Object.assign(next, { fareInr: next.own, isFareApproximate: false });
      }
      expect(bestSeats({ cells, fares }).cheapest.fareInr).toBe(
        Math.min(...cells.map(({ own }) => own)),
      );
    }),
  );
});
