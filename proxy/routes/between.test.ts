import { MINUTE_MS } from '@/src/domain/time';
import { wireBetweenRow, wireTrainList } from '@/test/builders/wireLists';
import { startBoth, TODAY } from '@/test/proxy/harness';

const SEARCH = `/v1/trains?from=NDLS&to=MMCT&date=${TODAY}`;
const classed = ({ data }) => data.trains.filter(({ classes }) => classes !== null);

test('a search costs one call, with current codes, and takes in the whole city', async () => {
  const { provider, proxy } = await startBoth();
  const { data } = await proxy.get('/v1/trains?from=ndls&to=bct');
  await proxy.get(SEARCH);
  expect(provider.calls).toEqual([`/v1/trains/between/NDLS/MMCT?date=${TODAY}&byCity=true`]);
  expect(data.trains.length).toBeGreaterThanOrEqual(8);
  expect(data.trains.map(({ fromCode }) => fromCode)).toContain('NZM');
  expect(classed({ data })).toEqual([]);
});

test.each(['from=BCT&to=MMCT', 'from=NDLS', 'from=NDLS&to=12', 'from=NDLS&to=R&date=2027-02-30'])(
  '%s is refused without a call',
  async (query) => {
    const { provider, proxy } = await startBoth();
    expect((await proxy.get(`/v1/trains?${query}`)).status).toBe(400);
    expect(provider.calls).toEqual([]);
  },
);

test('a cached schedule gives its classes for nothing', async () => {
  const { proxy } = await startBoth();
  await proxy.get('/v1/trains/12952/schedule');
  expect(classed(await proxy.get(SEARCH))).toMatchObject([
    { number: '12952', classes: ['1A', '2A', '3A'] },
  ]);
});

test('classes come a few a minute, and leave the budget open to first looks', async () => {
  const { provider, proxy } = await startBoth();
  const first = await proxy.get(`${SEARCH}&classes=1`);
  const { length } = first.data.trains;
  expect(classed(first).length).toBeGreaterThan(0);
  expect(classed(first).length).toBeLessThan(length);
  expect((await proxy.get('/v1/stations/NDLS/board')).status).toBe(200);

  provider.nowMs += 2 * MINUTE_MS;
  expect(classed(await proxy.get(`${SEARCH}&classes=1`))).toHaveLength(length);
  expect(provider.calls).toHaveLength(length + 2);
});

test('the few lookups of a minute go to the trains that are wanted first', async () => {
  const { proxy } = await startBoth();
  const lastTwo = (await proxy.get(SEARCH)).data.trains.slice(-2).map(({ number }) => number);
  const reply = await proxy.get(`${SEARCH}&classes=1&first=${lastTwo},99999`);
  expect(classed(reply).length).toBeLessThan(reply.data.trains.length);
  expect(
    classed(reply)
      .slice(-2)
      .map(({ number }) => number),
  ).toEqual(lastTwo);
});

test('one request starts at most 24 calls, and their failure hides no train', async () => {
  const { provider, proxy } = await startBoth({
    RAIL_API_CALLS_PER_MIN: '10000',
    RAIL_API_CALLS_PER_MONTH: '10000000',
    CLIENT_REQUESTS_PER_MIN: '100000',
  });
  const rows = Array.from({ length: 60 }, (_, at) => wireBetweenRow({ number: `${70_000 + at}` }));
  provider.answer = (reply, { url }) =>
    url.includes('between') ? reply.send(wireTrainList(rows)) : undefined;
  expect((await proxy.get(`${SEARCH}&classes=1`)).data.trains).toHaveLength(60);
  expect(provider.calls).toHaveLength(1 + 24);
});
