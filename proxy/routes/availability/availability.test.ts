import { serve } from '@/dev/serve';
import { addDays, istMoment, MINUTE_MS } from '@/src/domain/time';
import {
  BROKEN,
  NO_DATA,
  NOW_MS,
  refusal,
  seatRailway,
  success,
  TODAY,
} from '@/test/support/seatRailway';

let nowMs, railway, server;

async function start(options?, env?) {
  nowMs = NOW_MS;
  railway = seatRailway(options);
  server = await serve({
    writeLog: () => {},
    port: 0,
    env,
    now: () => nowMs,
    sample: { intercept: railway.intercept },
  });
}
afterEach(() => server.close());

/** One request, with the provider calls that it caused. */
async function ask({ train = '16001', route = 'availability', days = 1, ...params } = {}) {
  railway.calls.length = 0;
  const journey = { from: 'NZM', to: 'TVC', date: addDays(TODAY, days), quota: 'GN', ...params };
  const reply = await fetch(
    `${server.url}/v1/trains/${train}/${route}?${new URLSearchParams(journey)}`,
  );
  const calls = {};
  for (const { kind } of railway.calls) calls[kind] = (calls[kind] ?? 0) + 1;
  return { ...(await reply.json()), httpStatus: reply.status, calls };
}

const row = ({ cells }, classCode) =>
  cells
    .filter((cell) => cell.classCode === classCode)
    .map(({ status, count, reason }) => reason ?? `${status} ${count ?? ''}`.trim())
    .join(', ');
const classesOf = ({ cells }) => [...new Set(cells.map((cell) => cell.classCode))].join(' ');
const USUAL_ROW = 'REGRET, WL 32, RAC 80, AVAILABLE 42, closed, WL 12';

test('a calendar of four dates is asked for again from the first date it missed', async () => {
  await start({ datesPerReply: 4 });
  const grid = await ask();
  expect(grid.calls).toEqual({ schedule: 1, seats: 12, fare: 6 });
  expect(railway.calls.filter((call) => call.journeyDate === '2025-10-12')).toHaveLength(6);
  expect(row(grid, '3A')).toBe(USUAL_ROW);
  expect((await ask()).calls).toEqual({});
});

test('with too few calls left for everything, the seats get them before the fares', async () => {
  await start({}, { RAIL_API_CALLS_PER_MIN: '10' });
  const { cells, fares, failedFares } = await ask();
  expect(cells).toHaveLength(36);
  expect([fares.length, failedFares.length]).toEqual([2, 4]);
});

test.each([
  [
    'today, after the train has left',
    0,
    0,
    'departed, REGRET, WL 32, RAC 80, AVAILABLE 42, closed',
  ],
  ['the first date', 1, 1, 'unlisted, WL 32, RAC 80, AVAILABLE 42, closed, WL 12'],
  ['the fifth date', 5, 1, 'REGRET, WL 32, RAC 80, AVAILABLE 42, unlisted, WL 12'],
])('a refusal of %s costs no other date', async (_, refusedDay, days, expectedRow) => {
  await start({ datesPerReply: 4 });
  railway.answer = ({ journeyDate }) => journeyDate === addDays(TODAY, refusedDay) && NO_DATA;
  const grid = await ask({ days });
  expect([row(grid, 'SL'), grid.cells[2].fareInr]).toEqual([expectedRow, 860]);
  expect((await ask({ days })).calls).toEqual({});
  expect(row(await ask({ days: 8 }), 'SL')).toBe(USUAL_ROW);
});

describe('calls', () => {
  beforeEach(() => start());

  test('six classes on six dates cost 13 calls, however many ask at once', async () => {
    const [grid] = await Promise.all([ask(), ask(), ask()]);
    expect(grid.calls).toEqual({ schedule: 1, seats: 6, fare: 6 });
    expect(classesOf(grid)).toBe('SL 3A 2A 1A CC EC');
    expect(grid.cells).toHaveLength(36);
    expect(grid.cells[9]).toMatchObject({
      trainNumber: '16001',
      classCode: '3A',
      quota: 'GN',
      date: '2025-10-11',
      status: 'AVAILABLE',
      count: 42,
      fareInr: 2245,
    });
  });

  test('every returned date is reused, under the time it was fetched', async () => {
    await ask();
    nowMs += 4 * MINUTE_MS;
    for (const days of [1, 2, 7, 9]) {
      const { calls, fetchedAt, stale } = await ask({ days });
      expect({ calls, fetchedAt, stale }).toEqual({
        calls: {},
        fetchedAt: '2025-10-07T09:00:00+05:30',
      });
    }
    expect((await ask({ days: 13 })).calls).toEqual({ seats: 6 });
    nowMs += 2 * MINUTE_MS;
    expect((await ask()).calls).toEqual({ seats: 6 });
  });

  test.each([
    ['a class the train lacks', { train: '12432', class: 'SL' }, 0],
    ['an unreserved train', { train: '56001' }, 0],
    ['Tatkal in First AC', { class: '1A', quota: 'TQ' }, 6],
  ])('%s costs only the timetable', async (_, params, cellCount) => {
    const { calls, cells } = await ask(params);
    expect(calls).toEqual({ schedule: 1 });
    expect(cells).toHaveLength(cellCount);
  });

  test('90 days ahead gives the opening day and a fare, without asking for seats', async () => {
    const { calls, cells } = await ask({ days: 90, class: 'SL' });
    expect(calls).toEqual({ schedule: 1, fare: 1 });
    expect(railway.calls.at(-1).journeyDate).toBe(addDays(TODAY, 60));
    expect(cells[0]).toMatchObject({ opensAt: '2025-11-06T08:00:00+05:30', fareInr: 860 });
  });

  test('six days on which a weekly train does not run ask for no seats', async () => {
    const grid = await ask({ train: '16003' });
    expect(grid.calls.seats).toBeUndefined();
    expect(grid.cells.map((cell) => cell.reason)).toEqual(Array(6).fill('doesNotRun'));
  });

  test('a copy from before Tatkal opened is never shown after', async () => {
    const tatkal = { quota: 'TQ', class: '3A' };
    nowMs = istMoment(TODAY, '10:00') - 5000;
    expect((await ask(tatkal)).cells[0].opensAt).toBe('2025-10-07T10:00:00+05:30');
    nowMs += 10_000;
    railway.answer = () => BROKEN;
    expect((await ask(tatkal)).httpStatus).toBe(503);
    railway.answer = () => success({ calendar: [{ date: '2025-10-08', status: 'TQWL8/WL3' }] });
    expect((await ask(tatkal)).cells[0]).toMatchObject({ status: 'WL', count: 3, fareInr: 2545 });
  });
});

describe('answers', () => {
  beforeEach(() => start());

  test('a train with 2S and CC has both rows', async () => {
    expect(classesOf(await ask({ train: '16002' }))).toBe('2S CC');
  });

  test('run days count at the boarding station', async () => {
    expect(row(await ask({ train: '12432', from: 'QLN' }), '3A')).toBe(
      'doesNotRun, WL 32, RAC 80, doesNotRun, doesNotRun, doesNotRun',
    );
  });

  test('rows are found by date, and a run day left out is not called sold out', async () => {
    const calendar = [13, 8].map((day) => ({
      date: addDays(TODAY, day - 7),
      status: `AVL ${day}`,
    }));
    railway.answer = ({ kind }) => kind === 'seats' && success({ calendar });
    expect(row(await ask({ class: 'SL' }), 'SL')).toBe(
      'AVAILABLE 8, unlisted, unlisted, unlisted, unlisted, AVAILABLE 13',
    );
  });

  test('a train with no more runs is asked about two dates, and only once', async () => {
    railway.answer = ({ kind }) => kind === 'seats' && success({ calendar: [] });
    const grid = await ask({ class: 'SL' });
    expect([grid.calls.seats, row(grid, 'SL')]).toEqual([2, Array(6).fill('unlisted').join(', ')]);
    expect((await ask({ class: 'SL' })).calls).toEqual({});
  });

  test('a flexi fare that has not risen yet is kept for minutes, not hours', async () => {
    const rajdhani = { train: '12432', class: '3A' };
    const breakdown = { baseFare: 2245, totalFare: 2245 };
    railway.answer = ({ kind }) => kind === 'fare' && success({ breakdown });
    expect((await ask(rajdhani)).cells[0].fareInr).toBe(2245);
    railway.answer = () => undefined;
    nowMs += 6 * MINUTE_MS;
    expect((await ask(rajdhani)).cells[0].fareInr).toBe(2345);
  });

  test.each([{}, { quota: 'TQ' }, { days: 90 }])(
    'with no classes in the timetable, refused ones are left out: %j',
    async (params) => {
      railway.answer = ({ classCode }) => classCode && !['SL', '3A'].includes(classCode) && NO_DATA;
      const grid = await ask({ train: '16004', ...params });
      expect([classesOf(grid), grid.failedClasses]).toEqual(['SL 3A', []]);
    },
  );

  test('a dynamic fare is exact only on its date, and each date has its own', async () => {
    const rajdhani = { train: '12432', class: '3A' };
    const { cells } = await ask(rajdhani);
    expect(cells[0]).toMatchObject({ fareInr: 2345, isFareApproximate: false });
    expect(cells[4]).toMatchObject({ fareInr: 2345, isFareApproximate: true });

    const fare = await ask({ ...rajdhani, route: 'fare', days: 5 });
    expect(fare.totalInr).toBe(2745);
    expect(fare.parts).toContainEqual({ kind: 'dynamic', amountInr: 500 });
    expect((await ask({ ...rajdhani, route: 'fare', days: 2 })).httpStatus).toBe(422);
    expect((await ask({ ...rajdhani, route: 'fare', class: 'SL' })).httpStatus).toBe(404);
  });

  test('parameters are read as people write them', async () => {
    const typed = { train: '१६००१', from: ' nzm', date: '8 Oct 2025', quota: 'gn', class: '3a' };
    expect(row(await ask(typed), '3A')).toBe(USUAL_ROW);
  });

  test.each([
    [{ to: 'NZM' }, /different stations/, {}],
    [{ days: -1 }, /between today and 120 days/, {}],
    [{ days: 121 }, /between today and 120 days/, {}],
    [{ quota: 'LD' }, /GN or TQ/, {}],
    [{ from: 'TVC', to: 'NZM' }, /^from: .* runs the other way/, { schedule: 1 }],
    [{ from: 'QLN', to: 'NZM' }, /^to: .* before the boarding station/, { schedule: 1 }],
    [{ from: 'HWH' }, /^from: .* does not halt/, { schedule: 1 }],
  ])('%j is refused', async (params, message, expectedCalls) => {
    const { httpStatus, error, calls } = await ask(params);
    expect([httpStatus, calls]).toEqual([400, expectedCalls]);
    expect(error.message).toMatch(message);
  });
});

describe('failures', () => {
  beforeEach(() => start());

  test('a failed class is named and has no cells', async () => {
    railway.answer = ({ classCode }) => ({ '2A': BROKEN, EC: NO_DATA })[classCode];
    const grid = await ask();
    expect(classesOf(grid)).toBe('SL 3A 1A CC');
    expect(grid.failedClasses).toEqual([
      { classCode: '2A', reason: 'unavailable' },
      { classCode: 'EC', reason: 'notOffered' },
    ]);
  });

  test('a class or a fare that never comes loses nothing else', async () => {
    railway.answer = ({ kind, classCode }) =>
      ['seats 2A', 'fare SL'].includes(`${kind} ${classCode}`) && new Promise(() => {});
    const grid = await ask();
    expect(grid.failedClasses).toEqual([{ classCode: '2A', reason: 'unavailable' }]);
    expect(grid.cells).toHaveLength(30);
    expect([row(grid, 'SL'), grid.cells[0].fareInr]).toEqual([USUAL_ROW, null]);
  });

  test('a fare that failed is named for another try, and one that was refused is not', async () => {
    railway.answer = ({ kind, classCode }) =>
      kind === 'fare' && { SL: BROKEN, '3A': NO_DATA }[classCode];
    const { cells, fares, failedFares } = await ask();
    expect([cells.length, fares.length, failedFares]).toEqual([36, 4, ['SL']]);
  });

  test('an odd spare field does not cost a class its row', async () => {
    const calendar = [{ date: '2025-10-08', status: 'GNWL5/WL3', waitlistNumber: '3' }];
    railway.answer = ({ kind }) => kind === 'seats' && success({ calendar });
    expect((await ask({ class: 'SL' })).cells[0]).toMatchObject({ status: 'WL', count: 3 });
  });

  test('a fare refused for a cancelled run is asked for the next one', async () => {
    railway.answer = (call) => call.kind === 'fare' && call.journeyDate === '2025-10-14' && NO_DATA;
    const { cells } = await ask({ days: 7, class: 'SL' });
    expect([cells[0].reason, cells[1].fareInr]).toEqual(['cancelled', 860]);
  });

  test('when every class fails, the request fails for the same reason', async () => {
    const retryAfter = '2025-10-08T00:20:00+05:30';
    railway.answer = ({ classCode }) =>
      classCode && refusal(503, 'PRS:MAINTENANCE', { retryAfter });
    expect(await ask({ quota: 'TQ' })).toMatchObject({
      httpStatus: 503,
      error: { reopensAt: retryAfter },
    });
  });

  test.each([1, 3])('old seats are served with their age, from day %d', async (days) => {
    await ask();
    nowMs += 20 * MINUTE_MS;
    railway.answer = ({ classCode }) => classCode === 'SL' && BROKEN;
    const grid = await ask({ days });
    expect(grid).toMatchObject({ stale: true, fetchedAt: '2025-10-07T09:00:00+05:30' });
    expect([grid.cells.length, grid.calls]).toEqual([36, { seats: 6 }]);
  });
});
