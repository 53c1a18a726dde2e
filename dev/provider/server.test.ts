import { istMoment } from '@/src/domain/time';
import { describeWith } from '@/test/support/describeWith';
import { recordedReply } from '@/test/support/needs';
import { startSampleProvider } from './server';

const LIVE = '/trains/12951/live?date=2026-03-02';
const JOURNEY = 'source=MMCT&destination=NDLS&journeyDate=2026-03-03&classCode=3A';

let provider;
beforeAll(async () => {
  provider = await startSampleProvider({
    now: () => istMoment('2026-03-02', '23:00'),
    seatDatesPerReply: 4,
    intercept: ({ url }, reply) => url.endsWith('/broken') && reply.code(502).send({ gateway: 1 }),
  });
});
afterAll(() => provider.close());

async function get(path, headers = { authorization: `Bearer ${provider.key}` }) {
  const response = await fetch(provider.url + path, { headers });
  return { status: response.status, ...(await response.json()) };
}

test('takes the key in either header, and refuses any other', async () => {
  expect(await get('/trains/12951', { 'x-api-key': provider.key })).toMatchObject({
    success: true,
    meta: { timestamp: '2026-03-02T23:00:00+05:30' },
  });
  for (const headers of [{}, { authorization: 'Bearer other' }]) {
    expect(await get('/trains/12951', headers)).toMatchObject({
      status: 401,
      error: { code: 'UNAUTHORIZED' },
    });
  }
});

test.each([
  ['/trains/99999', 404, { code: 'TRAIN_NOT_FOUND' }],
  ['/stations/ZZZZ/live', 404, { code: 'STATION_NOT_FOUND' }],
  ['/nowhere', 404, { code: 'NOT_FOUND' }],
  ['/stations/NDLS/live?hours=3', 400, { code: 'VALIDATION_ERROR' }],
  ['/trains/12951/live?date=2026-02-30', 400, { code: 'VALIDATION_ERROR' }],
  ['/trains/12951/seats?classCode=3A', 400, { code: 'VALIDATION_ERROR' }],
  ['/trains/12951/live?date=2026-01-30', 403, { code: 'HISTORICAL_NOT_INCLUDED' }],
  [
    '/trains/12432/live?date=2026-03-02',
    422,
    { code: 'TRAIN_NOT_RUNNING', details: { runDays: ['tue', 'wed', 'sun'] } },
  ],
])('%s is refused with %i', async (path, status, error) => {
  expect(await get(path)).toMatchObject({ status, success: false, error });
});

test('a test can replace a reply and shorten the seat calendar', async () => {
  expect(await get('/broken')).toEqual({ status: 502, gateway: 1 });
  expect((await get(`/trains/12951/seats?${JOURNEY}`)).data.calendar).toHaveLength(4);
});

test("a live reply has RailRadar's quirks", async () => {
  const { route, currentLocation } = (await get(LIVE)).data;
  expect(route.at(-1)).toMatchObject({ status: 'upcoming', actualArrival: expect.any(String) });
  expect(route.filter(({ isHalt }) => !isHalt).length).toBeGreaterThan(50);
  expect(route.every(({ coachPosition }) => coachPosition.startsWith('ENG-'))).toBe(true);
  expect(currentLocation).toMatchObject({ isHalt: false, status: 'departed' });
  expect(currentLocation).not.toHaveProperty('speedKmh');
  expect(currentLocation).not.toHaveProperty('coordinates');
  expect((await get(`${LIVE}&haltsOnly=true`)).data.route).toHaveLength(8);
});

test('the board includes trains that have left, and is out of order', async () => {
  const rows = (await get('/stations/NDLS/live?hours=2')).data.trains.map(({ live }) => live);
  expect(rows.map(({ type }) => type)).toContain('departed');
  const arrivals = rows.flatMap(({ expectedArrivalTime }) => expectedArrivalTime ?? []);
  expect(arrivals).not.toEqual(arrivals.toSorted());
});

test('without byCity only the stations asked for count, and a disused code finds nothing', async () => {
  const { trains } = (await get('/trains/between/NDLS/MMCT')).data;
  expect(new Set(trains.flatMap(({ from, to }) => [from.code, to.code]))).toEqual(
    new Set(['NDLS', 'MMCT']),
  );
  expect(await get('/trains/between/NDLS/BCT')).toMatchObject({ status: 200, data: { count: 0 } });
});

test('the lookups give names by code and by number', async () => {
  expect((await get('/lookup/stations')).data).toMatchObject({ NDLS: 'New Delhi', OKA: 'Okhla' });
  expect((await get('/lookup/trains')).data).toMatchObject({ 12951: 'Mumbai Rajdhani' });
});

describeWith('../shared')('beside the recorded replies', () => {
  /** Each field's path and type, such as `.route[].platform: string`. */
  function fieldsOf(value, path = '') {
    if (value === null) return [];
    if (typeof value !== 'object') return `${path}: ${typeof value}`;
    return Object.entries(value).flatMap(([key, inner]) =>
      fieldsOf(inner, Array.isArray(value) ? `${path}[]` : `${path}.${key}`),
    );
  }

  test.each([
    [`${LIVE}&includeCoordinates=true`, 'live-running', []],
    ['/trains/12951', 'schedule-same-day', []],
    ['/trains/between/NDLS/MMCT', 'between-24-trains', []],
    ['/stations/NDLS/live', 'board-through-station', ['.station.elevation_m: number']],
    [`/trains/12951/seats?${JOURNEY}`, 'availability-wl-and-available', []],
    [`/trains/12951/fare?${JOURNEY}`, 'fare-3a', []],
  ])('%s has the fields of %s', async (path, recording, leftOut) => {
    const ours = fieldsOf((await get(path)).data);
    expect(new Set([...ours, ...leftOut])).toEqual(
      new Set(fieldsOf(recordedReply(recording).data)),
    );
  });
});
