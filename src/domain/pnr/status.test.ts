import fc from 'fast-check';
import { parseStatus } from './status';

const NOTHING = { list: null, wlNumber: null, coach: null, berth: null, berthType: null };

test.each([
  ['CNF/B2/34/LB', 'confirmed', 'B2', '34', 'LB'],
  ['CNF/A2/16/UB/GN', 'confirmed', 'A2', '16', 'UB'],
  ['CNF/A2/16', 'confirmed', 'A2', '16', null],
  ['CNF , B5 - 22 [LB]', 'confirmed', 'B5', '22', 'LB'],
  ['cnf/ae1/07/su', 'confirmed', 'AE1', '7', 'SU'],
  ['S5/33/UB', 'confirmed', 'S5', '33', 'UB'],
  ['D8  , 31,GN', 'confirmed', 'D8', '31', null],
  ['CNF', 'confirmed', null, null, null],
  ['Confirmed', 'confirmed', null, null, null],
  ['CNF//0/GN', 'confirmed', null, null, null],
  ['CNF/23', 'confirmed', null, null, null],
  ['CNF/B2/0', 'confirmed', 'B2', null, null],
  ['CNF/C3/41/NC', 'confirmed', 'C3', '41', null],
  ['CNF/H1/A/2', 'confirmed', 'H1', 'A 2', null],
  ['CNF/H1/B/5/LB', 'confirmed', 'H1', 'B 5', 'LB'],
  ['RAC/S4/33/SL', 'rac', 'S4', '33', 'SL'],
  ['R S4 33', 'rac', 'S4', '33', null],
  ['RS4, 33', 'rac', 'S4', '33', null],
  ['CAN', 'cancelled', null, null, null],
  ['CAN/0', 'cancelled', null, null, null],
  ['CAN/B2/34', 'cancelled', null, null, null],
  ['CAN/MOD', 'modified', null, null, null],
  ['WEBCAN', 'cancelled', null, null, null],
  ['WEBCANRF', 'cancelled', null, null, null],
  ['NOSB', 'berthless', null, null, null],
  ['RELEASED', 'released', null, null, null],
  ['REL', 'released', null, null, null],
])('%s is %s, in coach %s, berth %s', (text, kind, coach, berth, berthType) => {
  expect(parseStatus(text)).toEqual({ ...NOTHING, kind, coach, berth, berthType });
});

test.each([
  ['RAC 12', 'rac', null, 12],
  ['RAC/12', 'rac', null, 12],
  ['RAC12', 'rac', null, 12],
  ['GNWL24/RAC9', 'rac', 'general', 9],
  ['WL/49', 'waitlisted', null, 49],
  ['W/L 12,GN', 'waitlisted', null, 12],
  ['WL', 'waitlisted', null, null],
  ['WL/0', 'waitlisted', null, null],
  ['GNWL/40/GN', 'waitlisted', 'general', 40],
  ['GNWL45/WL12', 'waitlisted', 'general', 12],
  ['WL 12,RLGN', 'waitlisted', 'remote', 12],
  ['WL/12/GNWL', 'waitlisted', 'general', 12],
  ['RLWL13/WL10', 'waitlisted', 'remote', 10],
  ['RLGN 3', 'waitlisted', 'remote', 3],
  ['PQWL/35', 'waitlisted', 'pooled', 35],
  ['TQWL 4', 'waitlisted', 'tatkal', 4],
  ['CKWL4', 'waitlisted', 'tatkal', 4],
  ['TKWL-4', 'waitlisted', 'tatkal', 4],
  ['RSWL/2', 'waitlisted', 'roadside', 2],
  ['RQWL/2', 'waitlisted', 'request', 2],
])('%s is %s, on list %s, at %s', (text, kind, list, wlNumber) => {
  expect(parseStatus(text)).toEqual({ ...NOTHING, kind, list, wlNumber });
});

test.each(['', 'NOT CONFIRMED', 'REGRET/WL', 'XY12/34', 'XWL/7', 'CNF PENDING', 'S5', 'S5/0'])(
  '"%s" is unknown',
  (text) => expect(parseStatus(text)).toEqual({ ...NOTHING, kind: 'unknown' }),
);

const statusLike = fc
  .array(
    fc.tuple(
      fc.oneof(
        fc.constantFrom('CNF', 'RAC', 'WL', 'PQWL', 'CAN', 'NOSB', 'R', 'B2', 'S11', 'A', 'LB'),
        fc.nat(99).map(String),
      ),
      fc.constantFrom('/', ' ', ' , ', '-', ''),
    ),
    { maxLength: 5 },
  )
  .map((parts) => parts.flat().join(''));

test('never throws, and gives a berth only where the text has one after its coach', () => {
  fc.assert(
    fc.property(fc.oneof(statusLike, fc.string({ unit: 'binary' })), (text) => {
      const { kind, coach, berth, wlNumber } = parseStatus(text);
      if (berth === null) return;
      expect(['confirmed', 'rac']).toContain(kind);
      expect(wlNumber).toBeNull();
      expect(text).toMatch(new RegExp(`${coach}\\W+0*${berth.replace(' ', '\\W+0*')}(?!\\d)`, 'i'));
    }),
    { numRuns: 10_000 },
  );
});

test('a place in a queue is never read as a berth', () => {
  const word = fc.constantFrom('RAC', 'WL', 'GNWL', 'RLWL', 'RLGN', 'RSWL', 'RQWL', 'rac');
  fc.assert(
    fc.property(
      word,
      fc.constantFrom('', ' ', '/', ' - '),
      fc.integer({ min: 1, max: 999 }),
      (name, gap, wlNumber) => {
        expect(parseStatus(name + gap + wlNumber)).toMatchObject({
          coach: null,
          berth: null,
          wlNumber,
        });
      },
    ),
  );
});
