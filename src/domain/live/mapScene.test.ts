import { adaptSchedule, liveAt } from '@/test/live/adapted';
import { mapScene } from './mapScene';
import { fitToFrame, withRoomForLabels } from './sketch';

const FRAME = { width: 300, height: 400 };
const sceneOf = async (options, zoom = 'whole') =>
  mapScene(await liveAt('2025-10-07T13:10+05:30', options), (await adaptSchedule()).path, zoom);

test('a train that nobody has seen is not put on the map', async () => {
  expect(await sceneOf({ trackingMode: 'simulated' })).toMatchObject({ train: null, covered: [] });
});

test('a reported position is drawn where it is, even off the line', async () => {
  const coordinates = { lat: 24, lng: 77 };
  expect((await sceneOf({ currentLocation: { coordinates } })).train).toEqual(coordinates);
});

test.each(['whole', 'near'])('the %s view fills the frame up to its margin', async (zoom) => {
  const { inView } = await sceneOf({}, zoom);
  const edgesPx = inView
    .map(fitToFrame(inView, FRAME, 20))
    .flatMap(({ x, y }) => [x, y, FRAME.width - x, FRAME.height - y]);
  expect(Math.min(...edgesPx)).toBeCloseTo(20);
});

test('of two labels on one line the more important stays', () => {
  const points = [
    { x: 50, y: 100 },
    { x: 200, y: 110 },
    { x: -5, y: 200 },
    { x: 50, y: 130 },
  ];
  expect(withRoomForLabels(points, FRAME, 24)).toEqual([points[0], points[3]]);
});
