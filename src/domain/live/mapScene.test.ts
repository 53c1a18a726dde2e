import { adaptSchedule, liveAt } from '@/test/live/adapted';
import { routeAsRun } from '../run/routeAsRun';
import { mapScene } from './mapScene';
import { clearOfLine, fitToFrame, withRoomForLabels } from './sketch';

const FRAME = { width: 300, height: 400 };
const sceneOf = async (options, zoom = 'whole') =>
  mapScene(await liveAt('2025-10-07T13:10+05:30', options), await adaptSchedule(), zoom);

test('a train that nobody has seen is not put on the map', async () => {
  expect(await sceneOf({ trackingMode: 'simulated' })).toMatchObject({ train: null, covered: [] });
});

test('a reported position is drawn where it is, even off the line', async () => {
  const coordinates = { lat: 24, lng: 77 };
  expect((await sceneOf({ currentLocation: { coordinates } })).train).toEqual(coordinates);
});

test('the traveller’s stations are labelled first', async () => {
  const route = { ...(await adaptSchedule()), fromCode: 'MAO', toCode: 'QLN' };
  const { landmarks } = mapScene(await liveAt('2025-10-07T13:10+05:30'), route, 'whole');
  expect(landmarks.slice(0, 3)).toMatchObject([
    { code: 'MAO', isOwn: true },
    { code: 'QLN', isOwn: true },
    { isOwn: false },
  ]);
});

test('the line that a diverted train leaves is drawn as missed, not as travelled', async () => {
  const schedule = await adaptSchedule();
  const live = await liveAt('2025-10-09T01:00+05:30', { rows: { ALLP: { status: 'diverted' } } });
  const { path } = routeAsRun(schedule, live);
  const { covered, missed } = mapScene(live, { path, timetabledPath: schedule.path }, 'whole');
  const codes = (places) => places.flatMap(({ code }) => code ?? []).join(' ');
  expect(codes(covered)).toMatch(/MAO ERS QLN$/);
  expect(missed.map(codes)).toEqual(['ERS ALLP', 'ALLP KYJ QLN']);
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

test('labels go above and below a line that runs east to west, and only that', () => {
  const across = [
    { x: 30, y: 190 },
    { x: 270, y: 210 },
  ];
  const down = across.map(({ x, y }) => ({ x: y, y: x }));
  expect(clearOfLine(across, FRAME, 20).map(({ y }) => y)).toEqual([170, 230]);
  expect(clearOfLine(down, FRAME, 20)).toBe(down);
});
