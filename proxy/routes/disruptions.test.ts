import { HOUR_MS, MINUTE_MS } from '@/src/domain/time';
import { atOnce, failure, firstLook, inTurn, LIVE, startBoth, TODAY } from '@/test/proxy/harness';

const LIST = '/v1/disruptions';

test('one call lists every disrupted run for everybody, and only while somebody asks', async () => {
  const { proxy, provider } = await startBoth();
  const [{ data }] = await atOnce(20, () => proxy.get(LIST));
  expect(data.runs.filter(({ startDate }) => startDate === TODAY)).toMatchObject([
    { trainNumber: '16345', kinds: ['diverted'], skippedCodes: expect.arrayContaining(['ALLP']) },
    { trainNumber: '19024', kinds: ['cancelled'] },
    { trainNumber: '13008', rescheduledTo: `${TODAY}T19:00:00+05:30`, rescheduledByMin: 780 },
  ]);
  provider.nowMs += 14 * MINUTE_MS;
  await proxy.get(LIST);
  provider.nowMs += HOUR_MS;
  await proxy.get(LIVE);
  expect(provider.calls).toEqual(['/v1/trains/exceptions?type=all', expect.stringMatching(/live/)]);
});

test.each([
  ['works', undefined, 200],
  ['fails', (reply) => reply.code(500).send(failure('INTERNAL_ERROR')), 429],
])('with no spare calls, a list that %s gets one every three hours', async (_, answer, status) => {
  const { proxy, provider } = await startBoth({ RAIL_API_CALLS_PER_MONTH: '40' });
  await inTurn(25, (index) => proxy.get(firstLook(index)));
  provider.calls.length = 0;
  provider.answer = answer;
  const replies = await inTurn(12, () => {
    provider.nowMs += HOUR_MS / 2;
    return proxy.get(`${LIST}?auto=1`);
  });
  expect([provider.calls.length, replies.at(-1).status]).toEqual([2, status]);
});

test('a list that fails keeps its last copy, and holds up nothing else', async () => {
  const { proxy, provider } = await startBoth();
  const good = (await proxy.get(LIST)).data;
  provider.nowMs += HOUR_MS;
  provider.answer = (reply, { url }) =>
    url.includes('/exceptions') ? reply.code(500).send(failure('INTERNAL_ERROR')) : undefined;
  const replies = await inTurn(10, () => proxy.get(LIST));
  expect(replies.at(-1).data).toEqual({ ...good, stale: true });
  expect((await proxy.get(LIVE)).status).toBe(200);
});
