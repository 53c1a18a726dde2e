import fc from 'fast-check';
import { buildNetwork } from './network';

const networkOf = (...routes) =>
  buildNetwork({ lines: routes.map((route, i) => ({ name: `Line ${i + 1}`, routes: [route] })) });

test('stations without a point are spread evenly, round bends too', () => {
  const { stations } = networkOf('A @0,0 >n; B; @6,0; C; D @6,6');
  expect(stations.map(({ at }) => at.join())).toEqual(['0,0', '4,0', '6,2', '6,6']);
});

test('any number of spread stations stay in order and on the track', () => {
  const length = fc.integer({ min: 1, max: 60 });
  fc.assert(
    fc.property(length, length, length, (east, south, count) => {
      const between = Array.from({ length: count }, (_, i) => `S${i}`).join('; ');
      const { stations } = networkOf(`A @0,0 >n; ${between}; @${east},0; Z @${east},${south}`);
      stations.forEach(({ at: [x, y] }, index) => {
        expect(x + y).toBeCloseTo(((east + south) * index) / (count + 1));
        expect(Math.min(y, east - x)).toBeCloseTo(0);
      });
    }),
  );
});

test('a side holds until the next one, and two sides take turns', () => {
  const { stations } = networkOf('A @0,0 >w; B; C >n/s; D\nE @8,0');
  expect(stations.map(({ side }) => side.join())).toEqual(['-1,0', '-1,0', '0,-1', '0,1', '0,-1']);
});

test('lines that name one station meet there, however its label is broken', () => {
  const { stations, tracks } = networkOf('A @0,0 >n; Town|Hall @4,0', 'Town Hall; B @4,4 >e');
  expect(stations.map(({ platforms }) => platforms.length)).toEqual([1, 2, 1]);
  expect(tracks[1].course[0]).toEqual([4, 0]);
});

test.each([
  ['A @0,0 >n; B @4,1', 'Line 1: 0,0 to 4,1 is not level'],
  ['A @0,0 >n; B @4', '"4" is not a point'],
  ['A @0,0 >n; B', 'B ends a route'],
  ['A @0,0; B @4,0', 'A needs a side'],
  ['A @0,0 >up; B @4,0', 'A needs a side'],
])('"%s" is refused: %s', (route, message) => {
  expect(() => networkOf(route)).toThrow(message);
});
