import { HOUR_MS, MINUTE_MS } from '@/src/domain/time';
import {
  atOnce,
  failure,
  firstLook,
  GRID,
  inTurn,
  LIVE,
  PNR,
  startBoth,
  statusesOf,
} from '@/test/proxy/harness';

const from = '10.9.9.9';

describe("the plan's limits", () => {
  it('keeps the last calls of a minute for PNR checks, and never goes over', async () => {
    const { proxy, provider } = await startBoth();
    await atOnce(60, (index) => proxy.get(firstLook(index)));
    expect(await proxy.get(LIVE)).toMatchObject({ status: 429, headers: { 'retry-after': '60' } });
    expect((await inTurn(4, () => proxy.checkPnr())).map(({ status }) => status)).toEqual([
      200, 200, 200, 429,
    ]);
    expect(provider.calls).toHaveLength(30);
    provider.nowMs += MINUTE_MS;
    expect((await proxy.get(LIVE)).status).toBe(200);
  });

  it('lets one traveller open the costliest grid and carry on', async () => {
    const { proxy, provider } = await startBoth({}, { seatDatesPerReply: 4 });
    const { cells, fares } = (await proxy.get(GRID, { from })).data;
    expect([cells.length, fares.length, provider.calls.length]).toEqual([36, 6, 19]);
    expect(
      statusesOf([await proxy.get(LIVE, { from }), await proxy.checkPnr(PNR, { from })]),
    ).toEqual([200]);
  });

  it('leaves room for that grid however many automatic refreshes came first', async () => {
    const { proxy } = await startBoth({}, { seatDatesPerReply: 4 });
    await atOnce(40, (index) => proxy.get(`${firstLook(index)}?auto=1`));
    const { cells, fares } = (await proxy.get(GRID)).data;
    expect([cells.length, fares.length]).toEqual([36, 6]);
  });

  it('slows automatic refreshes as the month tightens, but not a person', async () => {
    const { proxy, provider } = await startBoth({ RAIL_API_CALLS_PER_MONTH: '40' });
    const polls = await inTurn(130, async () => {
      provider.nowMs += MINUTE_MS;
      const { fetchedAt, stale = false } = (await proxy.get(`${LIVE}&auto=1`)).data;
      return { ageMin: (provider.nowMs - Date.parse(fetchedAt)) / MINUTE_MS, stale };
    });
    const oldest = (start, end) => Math.max(...polls.slice(start, end).map(({ ageMin }) => ageMin));
    expect([oldest(0, 2), oldest(2, 12), oldest(40, 50)]).toEqual([0, 2, 6]);
    expect(polls.at(-1).stale).toBe(true);
    for (const { ageMin, stale } of polls) expect(stale).toBe(ageMin >= 10);

    expect(Date.parse((await proxy.get(LIVE)).data.fetchedAt)).toBe(provider.nowMs);
  });

  it('gives its last calls to alarms and PNR checks, and those before to first looks', async () => {
    const { proxy, provider } = await startBoth({ RAIL_API_CALLS_PER_MONTH: '40' });
    async function liveAfter(minutes, purpose = '') {
      provider.nowMs += minutes * MINUTE_MS;
      const { fetchedAt, stale } = (await proxy.get(LIVE + purpose)).data;
      return `${(provider.nowMs - Date.parse(fetchedAt)) / MINUTE_MS} min${stale ? ', stale' : ''}`;
    }
    await inTurn(20, (index) => proxy.get(firstLook(index)));
    expect(await liveAfter(1)).toBe('0 min');
    expect((await proxy.get(`${firstLook(99)}?auto=1`)).status).toBe(429);
    expect([await liveAfter(9), await liveAfter(1)]).toEqual(['9 min', '0 min']);

    await inTurn(20, (index) => proxy.get(firstLook(index)));
    expect(await liveAfter(10)).toBe('10 min, stale');
    expect(await liveAfter(0, '&alarm=1')).toBe('0 min');
    expect((await proxy.checkPnr()).status).toBe(200);
    expect(await liveAfter(2, '&alarm=1')).toBe('2 min, stale');
    expect(provider.calls).toHaveLength(40);
  });

  it('stops for a minute when the provider says that the minute is spent', async () => {
    const { proxy, provider } = await startBoth();
    provider.answer = (reply) => void reply.header('x-ratelimit-remaining-min', '0');
    await inTurn(3, (index) => proxy.get(firstLook(index)));
    expect(provider.calls).toHaveLength(1);
    provider.nowMs += MINUTE_MS;
    expect((await proxy.get(LIVE)).status).toBe(200);
  });

  it('asks once an hour when the provider says that the month is spent, and sees it renewed', async () => {
    const { proxy, provider } = await startBoth();
    provider.answer = (reply) =>
      reply.code(429).header('x-ratelimit-remaining-month', '0').send(failure('TOO_MANY_REQUESTS'));
    await inTurn(12, () => {
      provider.nowMs += 10 * MINUTE_MS;
      return proxy.checkPnr();
    });
    expect(provider.calls).toHaveLength(2);

    provider.answer = (reply) => void reply.header('x-ratelimit-remaining-month', '29999');
    provider.nowMs += HOUR_MS;
    expect(statusesOf([await proxy.checkPnr(), await proxy.get(`${LIVE}&auto=1`)])).toEqual([200]);
  });
});

describe('one client', () => {
  it.each([
    ['from one address', {}, () => from],
    ['across its IPv6 network', {}, (index) => `2001:db8:1:2::${index + 1}`],
    ['with forwarded addresses that nobody vouches for', { TRUST_PROXY: '' }, () => undefined],
  ])('cannot spend the whole minute %s', async (_, env, address) => {
    const { proxy, provider } = await startBoth(env);
    await atOnce(60, (index) => proxy.get(firstLook(index), { from: address(index) }));
    expect(provider.calls).toHaveLength(23);
  });

  it('that is out of calls still gets cached answers, and holds nobody else up', async () => {
    const { proxy } = await startBoth();
    await inTurn(30, () => proxy.checkPnr(PNR, { from }));
    expect((await proxy.get(LIVE, { from })).data.error.code).toBe('TOO_MANY_REQUESTS');
    expect(
      statusesOf([await proxy.get(LIVE), await proxy.checkPnr(), await proxy.get(LIVE, { from })]),
    ).toEqual([200]);
  });

  it.each([
    ['first looks', (proxy, index) => proxy.get(firstLook(index), { from })],
    ['PNR checks', (proxy) => proxy.checkPnr(PNR, { from })],
  ])('cannot drain the month by keeping at %s', async (_, ask) => {
    const { proxy, provider } = await startBoth({ RAIL_API_CALLS_PER_MONTH: '1500' });
    const replies = await inTurn(120, (index) => {
      provider.nowMs += MINUTE_MS / 10;
      return ask(proxy, index);
    });
    expect(replies.at(-1).data.error.code).toBe('TOO_MANY_REQUESTS');
    expect(proxy.log.join()).toContain('fair share');
    expect((await proxy.get(`${LIVE}&auto=1`)).status).toBe(200);
    expect((await proxy.get(GRID)).data.cells).toHaveLength(36);
  });

  it("that keeps asking is stopped before a carrier's lighter address is", async () => {
    const { proxy, provider } = await startBoth({ RAIL_API_CALLS_PER_MONTH: '1500' });
    const check = (times, address?) =>
      inTurn(times, () => {
        provider.nowMs += MINUTE_MS / 10;
        return proxy.checkPnr(PNR, { from: address });
      });
    const carrier = '10.8.8.8';
    await check(30, carrier);
    await check(40);
    expect(statusesOf(await check(75, from))).toEqual([200, 429]);
    expect(statusesOf([...(await check(20)), ...(await check(1, carrier))])).toEqual([200]);
  });

  it('does not use up its share of calls on refreshes', async () => {
    const { proxy, provider } = await startBoth({ RAIL_API_CALLS_PER_MONTH: '1500' });
    await inTurn(80, (index) => {
      provider.nowMs += MINUTE_MS / 5;
      return proxy.get(`${firstLook(index)}?auto=1`, { from });
    });
    await inTurn(130, (index) => {
      provider.nowMs += MINUTE_MS / 5;
      return proxy.get(firstLook(100 + index));
    });
    expect((await proxy.get(`${LIVE}&alarm=1`, { from })).status).toBe(200);
  });

  it('may use more of the minute on a larger plan, as many phones can be behind it', async () => {
    const { proxy, provider } = await startBoth({ RAIL_API_CALLS_PER_MIN: '120' });
    await inTurn(100, (index) => proxy.get(firstLook(index), { from }));
    expect(provider.calls).toHaveLength(92);
  });

  it('with a low limit is held back only once the minute is contended', async () => {
    const { proxy } = await startBoth({ CLIENT_REQUESTS_PER_MIN: '60' });
    const { cells, fares } = (await proxy.get(GRID, { from })).data;
    expect([cells.length, fares.length]).toEqual([36, 6]);
    await atOnce(10, (index) => proxy.get(firstLook(index)));
    expect((await proxy.get(LIVE, { from })).data.error.code).toBe('TOO_MANY_REQUESTS');
    expect((await proxy.get(LIVE)).status).toBe(200);
  });

  it('is limited in cached answers too, until its minute is over', async () => {
    const { proxy, provider } = await startBoth({ CLIENT_REQUESTS_PER_MIN: '5' });
    expect(statusesOf(await inTurn(5, () => proxy.get(LIVE, { from })))).toEqual([200]);
    expect((await proxy.get(LIVE, { from })).status).toBe(429);
    provider.nowMs += MINUTE_MS;
    expect((await proxy.get(LIVE, { from })).status).toBe(200);
  });
});
