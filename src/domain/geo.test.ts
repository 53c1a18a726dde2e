import { hasPosition, haversineKm } from './geo';

test('a degree is 111.2 km along a meridian, and half that along the 60th parallel', () => {
  expect(haversineKm({ lat: 20, lng: 77 }, { lat: 21, lng: 77 })).toBeCloseTo(111.2, 1);
  expect(haversineKm({ lat: 60, lng: 77 }, { lat: 60, lng: 78 })).toBeCloseTo(55.6, 1);
});

test('0,0 and null are not positions', () => {
  const places = [{ lat: 0, lng: 0 }, { lat: null, lng: 77 }, {}, { lat: 28.6, lng: 77.2 }];
  expect(places.map(hasPosition)).toEqual([false, false, false, true]);
});
