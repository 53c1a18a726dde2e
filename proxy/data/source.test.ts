import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { DAY_MS, istMoment, MINUTE_MS, SECOND_MS } from '@/src/domain/time';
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
  TODAY,
} from '@/test/proxy/harness';

describe('the cache', () => {
  it('makes one call for everybody who asks at once', async () => {
    const { proxy, provider } = await startBoth({}, { latencyMs: 100 });
    expect(statusesOf(await atOnce(50, () => proxy.get(LIVE)))).toEqual([200]);
    expect(provider.calls).toHaveLength(1);
  });

  it.each([
    ['a run under way', LIVE, 1],
    ['a run 18 hours from starting', '/v1/trains/12951/live?date=2027-01-08', 60],
    ['a finished run', '/v1/trains/12951/live?date=2027-01-06', 720],
    ['a cancelled run', `/v1/trains/19024/live?date=${TODAY}`, 30],
    ['an untracked run', '/v1/trains/11058/live', 5],
    ['a schedule', '/v1/trains/12951/schedule', 1440],
    ['"not found"', '/v1/trains/99999/schedule', 2],
  ])('keeps %s for its own lifetime', async (_, path, minutes) => {
    const { proxy, provider } = await startBoth();
    await proxy.get(path);
    provider.nowMs += minutes * MINUTE_MS - 1;
    await proxy.get(path);
    expect(provider.calls).toHaveLength(1);
    provider.nowMs += 1;
    await proxy.get(path);
    expect(provider.calls).toHaveLength(2);
  });

  it('asks each minute about a run that is about to start', async () => {
    const { proxy, provider } = await startBoth();
    provider.nowMs = istMoment(TODAY, '16:50');
    expect((await proxy.get(LIVE)).data.runState).toBe('notStarted');
    provider.nowMs += MINUTE_MS;
    expect((await proxy.get(LIVE)).data.fetchedAt).toBe(`${TODAY}T16:51:00+05:30`);
  });

  it('keeps a fare that cannot change for a week, for a grid of any dates', async () => {
    const { proxy, provider } = await startBoth();
    const fareCalls = async (date) => {
      await proxy.get(`${GRID.replace('01-20', date)}&class=SL`);
      return provider.calls.filter((url) => url.includes('/fare')).length;
    };
    await fareCalls('01-20');
    provider.nowMs += 7 * DAY_MS - SECOND_MS;
    expect(await fareCalls('02-10')).toBe(1);
    provider.nowMs += SECOND_MS;
    expect(await fareCalls('02-10')).toBe(2);
  });

  it('makes no call for a request that says that an older copy will do', async () => {
    const { proxy, provider } = await startBoth();
    const first = (await proxy.get(LIVE)).data;
    provider.nowMs += 14 * MINUTE_MS;
    expect((await proxy.get(`${LIVE}&auto=1&maxAge=900`)).data).toEqual(first);
    provider.nowMs += MINUTE_MS;
    await proxy.get(`${LIVE}&auto=1&maxAge=900`);
    expect(provider.calls).toHaveLength(2);
  });

  it('never keeps a PNR, and tells other caches not to', async () => {
    const { proxy, provider } = await startBoth();
    const [, { data, headers }] = await inTurn(2, () => proxy.checkPnr());
    expect([data.pnr, headers['cache-control'], headers.etag]).toEqual([
      PNR,
      'no-store',
      undefined,
    ]);
    expect(provider.calls).toHaveLength(2);
  });
});

describe('a failing provider', () => {
  const megabyte = Buffer.alloc(1 << 20, ' ');
  const unavailable = (reply) => reply.code(503).send(failure('SERVICE_UNAVAILABLE'));
  function trickle(reply) {
    const timer = setInterval(() => reply.raw.write(' '), 100);
    reply.hijack().raw.on('close', () => clearInterval(timer));
  }

  // The test client gives up at 10 s, as the app does.
  it.each([
    ['hangs', 504, (reply) => void reply.hijack()],
    ['trickles for ever', 504, trickle],
    ['resets', 502, (reply) => void reply.hijack().raw.socket.resetAndDestroy()],
    ['sends HTML', 502, (reply) => reply.type('text/html').send('<h1>Welcome</h1>')],
    ['sends an HTML 404', 502, (reply) => reply.code(404).type('text/html').send('<h1>404</h1>')],
    ['sends the wrong shape', 502, (reply) => reply.send({ success: true, data: [] })],
    ['fails with a 200', 502, (reply) => reply.send(failure('SYSTEM:UNKNOWN_ERROR'))],
    ['sends 50 MB', 502, (reply) => reply.send(Readable.from(Array(50).fill(megabyte)))],
    [
      'sends 50 MB compressed',
      502,
      (reply) =>
        reply
          .header('content-encoding', 'gzip')
          .send(Buffer.concat(Array(50).fill(gzipSync(megabyte)))),
    ],
    ['redirects', 502, (reply) => reply.redirect('/v1/lookup/trains')],
    ['answers 401', 502, (reply) => reply.code(401).send(failure('UNAUTHORIZED'))],
    ['answers 429', 429, (reply) => reply.code(429).send(failure('TOO_MANY_REQUESTS'))],
    ['answers 503', 503, unavailable],
  ])(
    'that %s gives the last copy with its age, or a %i, and then recovers',
    async (_, status, answer) => {
      const { proxy, provider } = await startBoth();
      const good = (await proxy.get(LIVE)).data;
      provider.nowMs += 5 * MINUTE_MS;
      provider.answer = answer;
      const [known, unknown] = await Promise.all([
        proxy.get(LIVE),
        proxy.get('/v1/trains/12952/schedule'),
      ]);
      expect(known.data).toEqual({ ...good, stale: true });
      expect(unknown).toMatchObject({
        status,
        data: { error: { message: expect.stringMatching(/rail data/) } },
      });
      expect(provider.calls.length).toBeLessThanOrEqual(3);

      provider.answer = undefined;
      provider.nowMs += 2 * SECOND_MS;
      expect((await proxy.get(LIVE)).data.fetchedAt).toBe(`${TODAY}T23:05:02+05:30`);
    },
  );

  it('does not pass off a live copy that is days old', async () => {
    const { proxy, provider } = await startBoth();
    await proxy.get(LIVE);
    provider.answer = unavailable;
    provider.nowMs += 2 * DAY_MS;
    expect((await proxy.get(LIVE)).status).toBe(503);
  });

  it('costs one call for each Retry of a grid, which leaves enough for its recovery', async () => {
    const { proxy, provider } = await startBoth();
    const openGrid = () =>
      proxy.get('/v1/trains/12951/availability?from=MMCT&to=NDLS&date=2027-01-20', {
        from: '10.9.9.9',
      });
    provider.answer = (reply, { url }) => (/seats|fare/.test(url) ? unavailable(reply) : undefined);
    await openGrid();
    const callsBefore = provider.calls.length;
    expect(statusesOf(await inTurn(2, openGrid))).toEqual([503]);
    expect(provider.calls).toHaveLength(callsBefore + 2);

    provider.answer = undefined;
    provider.nowMs += 2 * SECOND_MS;
    const { cells, fares } = (await openGrid()).data;
    expect([cells.length, fares.length]).toEqual([18, 3]);
  });

  it('for some classes only is not taken to be down', async () => {
    const { proxy, provider } = await startBoth();
    provider.answer = (reply, { url }) =>
      /classCode=(?!3A)/.test(url) ? unavailable(reply) : undefined;
    await proxy.get(GRID);
    expect((await proxy.get(GRID.replace('01-20', '02-20'))).data.cells).toHaveLength(6);
  });

  it('is tried again at once for a first Retry', async () => {
    const { proxy, provider } = await startBoth();
    provider.answer = unavailable;
    await proxy.get(LIVE);
    provider.answer = undefined;
    expect((await proxy.get(LIVE)).status).toBe(200);
  });

  it.each([
    ['one train', () => LIVE, 8],
    ['different trains', firstLook, 12],
  ])(
    'is called less and less often while people ask each second about %s',
    async (_, path, calls) => {
      const { proxy, provider } = await startBoth();
      provider.answer = unavailable;
      const replies = await inTurn(120, (second) => {
        provider.nowMs += SECOND_MS;
        return proxy.get(path(second));
      });
      expect(statusesOf(replies)).toEqual([503]);
      expect(provider.calls).toHaveLength(calls);
      expect(proxy.log).toHaveLength(1);
    },
  );

  it.each([
    [401, 'UNAUTHORIZED', 'Check RAIL_API_KEY'],
    [403, 'PLAN_UPGRADE_REQUIRED', 'need a paid plan'],
  ])(
    'that answers %i %s is explained to the operator, and other calls go on',
    async (status, code, advice) => {
      const { proxy, provider } = await startBoth();
      provider.answer = (reply, { url }) =>
        url.includes('/pnr/') ? reply.code(status).send(failure(code)) : undefined;
      expect(statusesOf(await inTurn(3, () => proxy.checkPnr()))).toEqual([502]);
      expect(provider.calls).toHaveLength(1);
      expect(proxy.log).toEqual([expect.stringContaining(advice)]);
      expect((await proxy.get(LIVE)).status).toBe(200);
    },
  );

  it.each([
    ['the time it gives', { retryAfter: '2027-01-07T19:00:00Z' }, '00:30'],
    ['a time without an offset, in IST', { retryAfter: '2027-01-08T00:30:00' }, '00:30'],
    ['the usual time', undefined, '00:20'],
    ['the usual time, if it gives a past one', { retryAfter: '2027-01-06T19:00:00Z' }, '00:20'],
    ['the usual time, if it gives no instant', { retryAfter: '1800' }, '00:20'],
  ])('that is closed for the night is left alone until %s', async (_, details, clock) => {
    const { proxy, provider } = await startBoth();
    provider.nowMs = istMoment(TODAY, '23:50');
    provider.answer = (reply) => reply.code(503).send(failure('PRS:MAINTENANCE', details));
    const [, { status, data }] = await inTurn(2, () => proxy.checkPnr());
    expect([status, data.error.reopensAt]).toEqual([503, `2027-01-08T${clock}:00+05:30`]);
    expect(provider.calls).toHaveLength(1);

    provider.answer = undefined;
    expect((await proxy.get(LIVE)).status).toBe(200);
    provider.nowMs = Date.parse(data.error.reopensAt);
    expect((await proxy.checkPnr()).status).toBe(200);
  });
});
