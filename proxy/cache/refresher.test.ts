import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/src/domain/time';
import { failure, GRID, inTurn, LIVE, startBoth } from '@/test/proxy/harness';

const BOARD = '/v1/stations/NDLS/board';

const refusing = (status, code) => (reply) => reply.code(status).send(failure(code));
const sending = (data) => (reply) => reply.send({ success: true, data });

describe.each([
  ['a run', LIVE, MINUTE_MS, 'stops', { trainNumber: '12951', startDate: '2027-01-07', route: [] }],
  [
    'a schedule',
    '/v1/trains/12951/schedule',
    DAY_MS,
    'stops',
    { train: { number: '12951', name: '' }, route: [] },
  ],
  [
    'a search',
    '/v1/trains?from=NDLS&to=MMCT&date=2027-01-20',
    6 * HOUR_MS,
    'trains',
    { trains: [] },
  ],
  ['a board', BOARD, MINUTE_MS, 'entries', { trains: [] }],
  ['seats', `${GRID}&class=SL`, 5 * MINUTE_MS, 'cells', { calendar: [] }],
  ['the disruptions', '/v1/disruptions', HOUR_MS, 'runs', { trains: [] }],
  ['the directory', '/v1/directory', DAY_MS, 'stations', {}],
  ['most of the directory', '/v1/directory', DAY_MS, 'trains', { R: 'Raipur', 12951: 'Rajdhani' }],
])('when the provider loses %s', (_, path, lifetimeMs, field, emptyData) => {
  it.each([
    ['404', refusing(404, 'TRAIN_NOT_FOUND')],
    ['an unknown 400', refusing(400, 'SOMETHING_NEW')],
    ['a known 400', refusing(400, 'VALIDATION_ERROR')],
    ['an empty 200', sending(emptyData)],
  ])('and sends %s, the good copy stays and the log says so', async (__, answer) => {
    const { proxy, provider } = await startBoth();
    const good = (await proxy.get(path)).data;
    expect(Object.keys(good[field])).not.toEqual([]);
    provider.nowMs += lifetimeMs;
    provider.answer = answer;
    const { data } = await proxy.get(path);
    expect(data).toMatchObject({ [field]: good[field], fetchedAt: good.fetchedAt, stale: true });
    expect(proxy.log.join()).toContain('The last good copy is kept');

    provider.answer = undefined;
    expect(Date.parse((await proxy.get(path)).data.fetchedAt)).toBe(provider.nowMs);
  });
});

it('does not call again for each of the people who ask for what was lost', async () => {
  const { proxy, provider } = await startBoth();
  await proxy.get(LIVE);
  provider.nowMs += MINUTE_MS;
  provider.answer = refusing(503, 'LIVE_DATA_UNAVAILABLE');
  const replies = await inTurn(20, () => proxy.get(LIVE));
  expect([replies.at(-1).data.stale, provider.calls.length]).toEqual([true, 4]);
});

it('believes an empty board once the trains on the last one have gone', async () => {
  const { proxy, provider } = await startBoth();
  const train = {
    train: { number: '12951' },
    stop: { arrival: '23:10' },
    live: { type: 'upcoming', startDate: '2027-01-07' },
  };
  provider.answer = sending({ trains: [train] });
  expect((await proxy.get(BOARD)).data.entries).toHaveLength(1);
  provider.nowMs += 8 * MINUTE_MS;
  provider.answer = sending({ trains: [] });
  const { entries, stale } = (await proxy.get(BOARD)).data;
  expect([entries, stale]).toEqual([[], undefined]);
});

it.each([
  ['an unknown 400', LIVE, refusing(400, 'SOMETHING_NEW')],
  ['an empty directory', '/v1/directory', sending({})],
])("with no copy, %s is the provider's failure and is not cached", async (_, path, answer) => {
  const { proxy, provider } = await startBoth();
  provider.answer = answer;
  expect((await proxy.get(path)).status).toBe(502);
  provider.answer = undefined;
  expect((await proxy.get(path)).status).toBe(200);
});
