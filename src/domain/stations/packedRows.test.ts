import fc from 'fast-check';
import { haversineKm } from '../geo';
import { packRows, rowFinder, unpackRows, withRows } from './packedRows';

const degrees = (min, max) => fc.double({ min, max, noNaN: true });
const row = fc.record({
  id: fc.stringMatching(/^[A-Z]{1,5}$/),
  names: fc.array(fc.string({ unit: fc.constantFrom(...'aR |\n\t?द') }), { minLength: 1 }),
  position: fc.record({ lat: degrees(6, 37), lng: degrees(66, 98) }),
  isPositionDoubtful: fc.boolean(),
});

test('every row is found again, within 8 m, whatever its names hold', () => {
  fc.assert(
    fc.property(fc.uniqueArray(row, { selector: ({ id }) => id, minLength: 30 }), (rows) => {
      const find = rowFinder(packRows(rows));
      for (const { id, names, position, isPositionDoubtful } of rows) {
        const found = find(id);
        expect(found).toMatchObject({ id, isPositionDoubtful, names: { length: names.length } });
        expect(haversineKm(found.position, position)).toBeLessThan(0.008);
      }
    }),
    { numRuns: 20 },
  );
});

test('part of a code or a row finds nothing', () => {
  const find = rowFinder(packRows([{ id: 'NDLS', names: ['New Delhi', 'Delhi'] }]));
  expect(['ND', 'DLS', '', 'NDLS|New Delhi'].map(find)).toEqual([null, null, null, null]);
});

test('past its limit, a list gives up its oldest rows', () => {
  const [a, b, c] = ['A', 'B', 'C'].map((id) => ({ id, names: [id] }));
  expect(unpackRows(withRows(packRows([a, b]), [c], 2))).toMatchObject([b, c]);
});
