import { z } from 'zod';
import { replyOf } from '@/src/domain/records/reply';
import { setRailClient } from './client';
import { cachedQuery, savedOrFetched } from './query';
import { cacheResponse } from './responseCache';

const query = cachedQuery(replyOf(z.object({ name: z.string() })), { url: '/v1/thing' }, 60_000);
const replyAged = (ageMs, fields) => ({
  name: 'saved',
  fetchedAt: new Date(Date.now() - ageMs).toISOString(),
  ...fields,
});
const answerWith = (status, data) => setRailClient({ request: async () => ({ status, data }) });
const refusal = (fields) => ({ error: { code: 'ANY', message: '', ...fields } });

test.each([
  [400, refusal(), 'badInput'],
  [404, refusal(), 'notFound'],
  [422, refusal(), 'doesNotRun'],
  [429, refusal(), 'unavailable'],
  [502, refusal(), 'unavailable'],
  [502, refusal({ code: 'PLAN_LACKS_CALL' }), 'notInPlan'],
  [503, refusal({ reopensAt: '2027-01-08T00:20:00+05:30' }), 'closed'],
  [404, '<html>Station Wi-Fi</html>', 'unavailable'],
  [200, '<html>Station Wi-Fi</html>', 'unavailable'],
])('status %i with %j is %s', async (status, body, kind) => {
  answerWith(status, body);
  await expect(query.fetch()).rejects.toMatchObject({ kind });
});

test('an error carries nothing of the request', async () => {
  setRailClient({ request: () => Promise.reject(new Error('timeout of {"pnr":"4000000001"}')) });
  const error = await query.fetch().catch((thrown) => thrown);
  expect([error.message, error.cause, error.details]).toEqual(['unavailable', undefined, {}]);
});

test.each([
  ['fresh', replyAged(1_000), 'saved'],
  ['old', replyAged(61_000), 'fetched'],
  ['stale', replyAged(1_000, { stale: true }), 'fetched'],
  ['sample', replyAged(1_000, { sample: true }), 'fetched'],
])('a %s copy', async (_, saved, used) => {
  await cacheResponse(query.key, saved);
  answerWith(200, replyAged(0, { name: 'fetched' }));
  expect((await savedOrFetched(query)).name).toBe(used);
});
