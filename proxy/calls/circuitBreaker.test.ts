import { istMoment, MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import { failure, GRID, inTurn, LIVE, startBoth, statusesOf, TODAY } from '@/test/proxy/harness';

const from = '10.9.9.9';
const liveOf = (number) => `/v1/trains/${number}/live`;

async function startFailingFor(pattern, code = 'SYSTEM:UNKNOWN_ERROR') {
  const { proxy, provider } = await startBoth({ RAIL_API_CALLS_PER_MIN: '1000' });
  provider.answer = (reply, { url }) =>
    pattern.test(url) ? reply.code(500).send(failure(code)) : undefined;
  return { proxy, provider };
}

const get = (path) => (proxy) => proxy.get(path, { from });
const check = (pnr?) => (proxy) => proxy.checkPnr(pnr, { from });

it.each([
  ['train', /12952/, get(liveOf(12952)), get(LIVE)],
  ['PNR', /4999999999/, check('4999999999'), check()],
  ['station', /KOTA/, get('/v1/stations/KOTA/board'), get('/v1/stations/NDLS/board')],
  [
    "train's seats",
    /04002\/(seats|fare)/,
    get(GRID),
    get(`${GRID.replace('04002', '12952').replace('01-20', '01-08')}&quota=TQ`),
  ],
])(
  'one broken %s, kept open for 12 minutes, holds up no other from the same address',
  async (_, broken, askBroken, askHealthy) => {
    const { proxy, provider } = await startFailingFor(broken);
    const keepOpen = () => {
      provider.nowMs += MINUTE_MS;
      return askBroken(proxy);
    };
    expect(statusesOf(await inTurn(12, keepOpen))).toEqual([502]);
    const { status, data } = await askHealthy(proxy);
    expect([status, data.stale, data.failedClasses ?? []]).toEqual([200, undefined, []]);
  },
);

it("one train's broken seats cost no other train its row in a comparison", async () => {
  const { proxy } = await startFailingFor(/12952\/(seats|fare)/);
  const search = 'from=NDLS&to=MMCT&date=2027-01-20';
  for (const path of [`?${search}`, '/04002/schedule', `/12952/availability?${search}`])
    await proxy.get(`/v1/trains${path}`);
  const { grids } = (await proxy.get(`/v1/availability?${search}&class=3A&trains=12952,04002`))
    .data;
  expect(grids.map(({ cells }) => cells.length)).toEqual([0, 6]);
});

it('one phone that keeps finding broken trains is cut off alone', async () => {
  const { proxy, provider } = await startFailingFor(/\/70\d{3}\//);
  await inTurn(30, (index) => proxy.get(liveOf(70_000 + index), { from }));
  expect(provider.calls).toHaveLength(7);
  expect((await proxy.get(LIVE)).status).toBe(200);
});

it('"no live data" is an answer, which is cached and opens no circuit', async () => {
  const { proxy, provider } = await startFailingFor(/\/70\d{3}\//, 'LIVE_DATA_UNAVAILABLE');
  const replies = await inTurn(30, (index) => proxy.get(liveOf(70_000 + (index % 15))));
  expect([statusesOf(replies), replies[0].data.error.code]).toEqual([[404], 'NO_REPORT']);
  expect([provider.calls.length, proxy.log]).toEqual([15, []]);
  expect((await proxy.get(LIVE)).status).toBe(200);
});

it('a crowd is served again within seconds of a 10-second outage', async () => {
  const { proxy, provider } = await startFailingFor(/live/);
  await inTurn(50, (index) => {
    provider.nowMs += SECOND_MS / 5;
    return proxy.get(index % 2 ? LIVE : liveOf(70_000 + index));
  });
  provider.answer = undefined;
  provider.nowMs += 8 * SECOND_MS;
  expect((await proxy.get(LIVE)).status).toBe(200);
});

it('what the free plan lacks is not tried again and again, and works once the plan grows', async () => {
  const { proxy, provider } = await startBoth();
  provider.nowMs = istMoment(TODAY, '12:00');
  provider.answer = (reply, { url }) => {
    reply.header('x-ratelimit-remaining-month', 100 - provider.calls.length);
    if (/seats|fare|pnr/.test(url)) return reply.code(403).send(failure('PLAN_UPGRADE_REQUIRED'));
  };
  const askBoth = async () => {
    provider.nowMs += 5 * MINUTE_MS;
    return [await proxy.checkPnr(), await proxy.get(GRID)];
  };
  await askBoth();
  const callsBefore = provider.calls.length;
  const codes = (await inTurn(10, askBoth)).flat().map(({ data }) => data.error.code);
  expect([...new Set(codes), provider.calls.length]).toEqual(['PLAN_LACKS_CALL', callsBefore]);

  provider.answer = (reply) => void reply.header('x-ratelimit-remaining-month', 29_999);
  await proxy.get(LIVE);
  expect(statusesOf(await askBoth())).toEqual([200]);
});

it.each(['SYSTEM:UNKNOWN_ERROR', 'TRAIN_NOT_FOUND', 'VALIDATION_ERROR', 'FORBIDDEN'])(
  'a list that keeps failing with %s costs two calls an hour, however often it is asked for',
  async (code) => {
    const { proxy, provider } = await startFailingFor(/exceptions/, code);
    const askForAnHour = () =>
      inTurn(60, () => {
        provider.nowMs += MINUTE_MS;
        return proxy.get('/v1/disruptions?auto=1');
      });
    await askForAnHour();
    provider.calls.length = 0;
    await askForAnHour();
    expect(provider.calls).toHaveLength(2);
  },
);
