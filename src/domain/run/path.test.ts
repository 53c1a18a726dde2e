import fc from 'fast-check';
import { adaptSchedule } from '@/test/live/adapted';
import { positionAtKm, projectOnPath } from './path';

const northward = (...places) => places.map(([km, lat, lng = 77]) => ({ km, lat, lng }));

test('any point of a route projects back to its own distance', async () => {
  const { path } = await adaptSchedule();
  fc.assert(
    fc.property(fc.double({ min: 0, max: 2846, noNaN: true }), (km) => {
      const place = projectOnPath(path, positionAtKm(path, km));
      expect(place.km).toBeCloseTo(km, 3);
      expect(place.isOnRoute).toBe(true);
    }),
  );
});

test('five kilometres aside is off a straight line but on a winding one', () => {
  const aside = { lat: 20.1, lng: 77.048 };
  expect(projectOnPath(northward([0, 20], [22.3, 20.2]), aside).isOnRoute).toBe(false);
  expect(projectOnPath(northward([0, 20], [30, 20.2]), aside).isOnRoute).toBe(true);
});

test('on a line run in both directions the expected place picks the pass', () => {
  const spur = northward([0, 20], [10, 20.09], [20, 20]);
  const halfway = { lat: 20.045, lng: 77 };
  expect(projectOnPath(spur, halfway, 4).km).toBeCloseTo(5);
  expect(projectOnPath(spur, halfway, 9.9).km).toBeCloseTo(15);
});

test('places with no position, or an impossible one, are stepped over', () => {
  const path = northward([0, 20], [5, null], [10, 28], [20, 20.18]);
  expect(positionAtKm(path, 10).lat).toBeCloseTo(20.09);
  expect(projectOnPath(path.slice(0, 2), { lat: 20, lng: 77 })).toBeNull();
});
