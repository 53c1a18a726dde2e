import { addDays, MINUTE_MS } from '@/src/domain/time';
import { wireBetweenRow, wireTrainList } from '@/test/builders/wireLists';
import { failure, startBoth, TODAY } from '@/test/proxy/harness';

const DATE = addDays(TODAY, 3);
const numbered = (count) => Array.from({ length: count }, (_, index) => `${19001 + index}`);

async function railwayWith(rows, env = {}) {
  const { provider, proxy } = await startBoth(env);
  const calendar = Array.from({ length: 14 }, (_, days) => ({
    date: addDays(DATE, days),
    status: `AVAILABLE-000${days + 1}`,
  }));
  provider.answer = (reply, { url }) => {
    if (url.includes('/between/')) return reply.send(wireTrainList(rows.map(wireBetweenRow)));
    if (url.includes('/12009/')) return reply.code(404).send(failure('API:DATA_NOT_AVAILABLE'));
    return reply.send({ success: true, data: { calendar } });
  };
  async function ask(more = '') {
    provider.calls.length = 0;
    const { status, data } = await proxy.get(
      `/v1/availability?from=NDLS&to=MMCT&date=${DATE}&class=3a${more}`,
      { from: '10.9.9.9' },
    );
    return { ...data, status, callCount: provider.calls.length };
  }
  return { provider, ask };
}
const trainsOf = (count) => numbered(count).map((number) => ({ number }));
const filled = ({ grids }) =>
  grids.filter(({ cells }) => cells.length === 6).map(({ train }) => train.number);

test('ten trains by six dates cost the list and one call a train, and then nothing', async () => {
  const { ask } = await railwayWith([...trainsOf(10), { number: '64001', type: 'EMU' }]);
  const cold = await ask();
  expect(filled(cold)).toEqual(numbered(10));
  expect(cold.grids[0].cells.map(({ count }) => count)).toEqual([1, 2, 3, 4, 5, 6]);
  expect([cold.callCount, (await ask()).callCount]).toEqual([11, 0]);
});

test('only the trains named are asked about, in their order', async () => {
  const { ask } = await railwayWith([...trainsOf(5), { number: '12009' }]);
  const reply = await ask('&trains=19004,12009,19002,19002,99999');
  expect(filled(reply)).toEqual(['19004', '19002']);
  expect(reply.grids[1].failedClasses).toEqual([{ classCode: '3A', reason: 'notOffered' }]);
  expect(reply.callCount).toBeLessThanOrEqual(5);
});

test('more trains than a minute’s calls fill in from the top, and the rest a minute later', async () => {
  const { provider, ask } = await railwayWith(trainsOf(40));
  const first = filled(await ask());
  expect(first.length).toBeGreaterThanOrEqual(10);
  expect(first.length).toBeLessThan(30);
  expect(first).toEqual(numbered(first.length));

  provider.nowMs += MINUTE_MS;
  await ask();
  provider.nowMs += MINUTE_MS;
  expect(filled(await ask())).toEqual(numbered(40));
});

test.each([
  ['&trains=1900', /5 digits/],
  [`&trains=${numbered(61)}`, /at most 60/],
  ['&quota=LD', /GN or TQ/],
])('bad input is refused with no call (%#)', async (more, message) => {
  const { ask } = await railwayWith(trainsOf(1));
  expect(await ask(more)).toMatchObject({
    status: 400,
    callCount: 0,
    error: { message: expect.stringMatching(message) },
  });
});
