import { missedHalts } from './missedHalts';

const ROUTE = ['A', 'B', 'C', 'D', 'C', 'E', 'F'];
const stretch = (fromCode, toCode) => [{ fromCode, toCode }];

it.each([
  ['cancelled', { kinds: ['cancelled'] }, 'ABCDCEF'],
  ['starting short', { newOriginCode: 'C' }, 'AB'],
  ['ending short at a station that it calls at twice', { newTerminusCode: 'C' }, 'EF'],
  ['cancelled from its origin', { cancelledStretches: stretch('A', 'C') }, 'AB'],
  ['cancelled to its terminus', { cancelledStretches: stretch('E', 'F') }, 'F'],
  ['cancelled in the middle', { cancelledStretches: stretch('B', 'E') }, 'CDC'],
  ['diverted from its origin', { diversions: stretch('A', 'D') }, 'BC'],
  ['diverted between unknown cabins', { diversions: stretch('X', 'E'), skippedCodes: ['D'] }, 'D'],
  ['ending at a station off its route', { newTerminusCode: 'X', newOriginCode: 'Y' }, ''],
])('a run %s misses the right halts', (_, changes, expected) => {
  const run = {
    kinds: ['partlyCancelled'],
    newOriginCode: null,
    newTerminusCode: null,
    cancelledStretches: [],
    diversions: [],
    skippedCodes: [],
    ...changes,
  };
  const missed = missedHalts(run, ROUTE);
  expect(ROUTE.filter((__, index) => missed[index]).join('')).toBe(expected);
});
