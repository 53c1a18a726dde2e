import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import zlib from 'node:zlib';
import { rajdhani, wireSchedule } from '@/test/live/wireTrain';
import { failure, inTurn, LIVE, PNR, startBoth, TODAY } from '@/test/proxy/harness';
import { railRoutes } from './routes';

const TUE_WED_SUN = [false, true, true, false, false, false, true];

describe('routes', () => {
  it('answers with the time of the call, and does not call a real provider a sample', async () => {
    const { proxy } = await startBoth();
    const { data } = await proxy.get(LIVE);
    expect(data).toMatchObject({ trainNumber: '12951', fetchedAt: `${TODAY}T23:00:00+05:30` });
    expect(Object.keys(data)).not.toEqual(
      expect.arrayContaining([expect.stringMatching(/^(sample|stale)$/)]),
    );
    expect((await proxy.get('/v1/examples')).data.examples).toEqual([]);
    expect((await proxy.get('/health')).status).toBe(200);
  });

  it('tells the time with every reply, to pages of any origin', async () => {
    const { proxy, provider } = await startBoth();
    const headers = { 'if-none-match': (await proxy.get(LIVE)).headers.etag };
    for (const path of [LIVE, '/health?at=1', '/v1/trains/1/live']) {
      expect((await proxy.get(path, { headers })).headers).toMatchObject({
        'seeti-time': String(provider.nowMs),
        'access-control-expose-headers': 'seeti-time',
      });
    }
  });

  it('takes every spelling of a train and a date as the same question', async () => {
    const { proxy, provider } = await startBoth();
    for (const path of [
      LIVE,
      '/v1/trains/१२९५१/live?date=7 Jan 2027',
      '/v1/trains/12 951/live',
      '/v1/trains/12951/live/?date=',
    ]) {
      expect((await proxy.get(encodeURI(path))).data.startDate).toBe(TODAY);
    }
    expect(provider.calls).toHaveLength(1);
  });

  it.each([
    ['422 with run days', undefined],
    ['422 without them', [422, 'TRAIN_NOT_RUNNING']],
    ['404 TRAIN_NOT_FOUND', [404, 'TRAIN_NOT_FOUND']],
    ['404 NOT_FOUND', [404, 'NOT_FOUND']],
  ])('says that a train does not run when the provider answers %s', async (_, refusal) => {
    const { proxy, provider } = await startBoth();
    provider.answer = (reply, { url }) =>
      refusal && url.includes('/live')
        ? reply.code(refusal[0]).send(failure(refusal[1]))
        : undefined;
    const { status, data } = await proxy.get(`/v1/trains/12432/live?date=${TODAY}`);
    expect([status, data.error.runDays]).toEqual([422, TUE_WED_SUN]);
  });

  it.each([
    ['on a day that it runs', {}],
    ['whose run days are unknown', { runDays: undefined }],
  ])('says that there is no report when the provider cannot find a run %s', async (_, fields) => {
    const { proxy, provider } = await startBoth();
    provider.answer = (reply, { url }) =>
      url.includes('/live')
        ? reply.code(404).send(failure('TRAIN_NOT_FOUND'))
        : reply.send({ success: true, data: wireSchedule({ ...rajdhani, ...fields }) });
    const { status, data } = await proxy.get('/v1/trains/12432/live?date=2027-01-06');
    expect([status, data.error.code]).toEqual([404, 'NO_REPORT']);
  });

  it('tells an unknown train from a wrong provider address', async () => {
    const { proxy, provider } = await startBoth();
    expect((await proxy.get('/v1/trains/99999/live')).status).toBe(404);
    provider.answer = (reply) => reply.code(404).send(failure('NOT_FOUND', {}, 'Route not found'));
    expect((await proxy.get(LIVE)).status).toBe(502);
    expect(proxy.log.join()).toContain('RAIL_API_URL');
  });

  it('says in the directory which way each train runs', async () => {
    const { proxy, provider } = await startBoth();
    const data = '12675|Kovai SF Express|MAS|CBE\r\n12676|Kovai SF Express|CBE|\n';
    provider.answer = (reply, { url }) =>
      url.endsWith('/compressed') ? reply.send({ success: true, data }) : undefined;
    expect((await proxy.get('/v1/directory')).data.trainEnds).toEqual({ 12675: ['MAS', 'CBE'] });
  });

  it('does without a broken list of directions, says so, and does not keep asking', async () => {
    const { proxy, provider } = await startBoth();
    provider.answer = (reply, { url }) =>
      url.endsWith('/compressed') ? reply.code(500).send(failure('INTERNAL_ERROR')) : undefined;
    const [, { status }] = await inTurn(2, () => proxy.get('/v1/directory'));
    expect([status, provider.calls.length]).toEqual([200, 3]);
    expect(proxy.log).toEqual([expect.stringContaining('The trainEnds call failed')]);
  });

  it('has the directions again as soon as an outage ends', async () => {
    const { proxy, provider } = await startBoth();
    provider.answer = (reply, { url }) =>
      url.endsWith('/compressed')
        ? reply.code(503).send(failure('SERVICE_UNAVAILABLE'))
        : undefined;
    await proxy.get('/v1/directory');
    provider.answer = undefined;
    expect((await proxy.get('/v1/directory')).data.trainEnds[12951]).toEqual(['MMCT', 'NDLS']);
  });

  it('leaves unusable rows out of the directory', async () => {
    const { proxy, provider } = await startBoth();
    const data = {
      R: 'Raipur Jn ',
      '': 'Nowhere',
      TOOLONG: 'Cabin',
      BE: '',
      AA: 7,
      '04543': 'Special',
    };
    provider.answer = (reply) => reply.send({ success: true, data });
    const { stations, trains } = (await proxy.get('/v1/directory')).data;
    expect([stations, trains]).toEqual([{ R: 'Raipur Jn' }, { '04543': 'Special' }]);
  });

  it('describes every route in OpenAPI', async () => {
    const { proxy } = await startBoth();
    const { paths } = (await proxy.get('/openapi.json')).data;
    expect(Object.keys(paths)).toHaveLength(railRoutes.length + 1);
    const { parameters, responses } = paths['/v1/trains/{number}/live'].get;
    expect(parameters).toMatchObject([
      { name: 'number', in: 'path', required: true, schema: { pattern: '^\\d{5}$' } },
      { name: 'date', in: 'query', required: false, schema: { format: 'date' } },
      { name: 'auto' },
      { name: 'alarm' },
      { name: 'maxAge' },
    ]);
    expect(responses[200].content['application/json'].schema.required).toContain('stops');
  });
});

describe('bad requests', () => {
  it('refuses them in one format, without a call and without quoting them', async () => {
    const { proxy, provider } = await startBoth();
    const post = (data, type) =>
      proxy.checkPnr('', { data: Buffer.from(data), headers: { 'content-type': type } });
    const cases = [
      [400, /number: .*5 digits/, proxy.get('/v1/trains/1295/live')],
      [400, /date: .*swapped/, proxy.get('/v1/trains/12951/live?date=09-01-2027')],
      [400, /^from: It is missing.$/, proxy.get('/v1/trains?from=&to=NDLS')],
      [400, /pnr: .*as text/, proxy.checkPnr(Number(PNR))],
      [400, /body: .*application.json/, post(PNR, 'text/plain')],
      [431, /too large/, proxy.get(`${LIVE}&${PNR.repeat(2000)}`)],
      [400, /date: Give it once/, proxy.get(`${LIVE}&date=${TODAY}`)],
      [400, /^maxAge: /, proxy.get(`${LIVE}&maxAge=-1`)],
      ...['0000-01-01', '9999-12-31', '2025-01-07', '2027-07-07'].flatMap((date) =>
        ['/12951/live?', '?from=MMCT&to=NDLS&', '/12951/availability?from=MMCT&to=NDLS&'].map(
          (path) => [400, /^date: .*between/, proxy.get(`/v1/trains${path}date=${date}`)],
        ),
      ),
      [400, /malformed/, proxy.get(`/v1/trains/%E0${PNR}/live`)],
      [400, /10 digits/, proxy.checkPnr(`${PNR}1`)],
      [400, /not JSON/, post(`{"pnr":"${PNR}"`, 'application/json')],
      [400, /not JSON/, post(`pnr=${PNR}`, 'application/x-www-form-urlencoded')],
      [413, /too large/, proxy.checkPnr(PNR.repeat(200))],
      [404, /no such route/, proxy.get(`/v1/pnr/${PNR}`)],
    ];
    for (const [status, message, request] of cases) {
      const reply = await request;
      expect([reply.status, reply.data.error.message]).toEqual([
        status,
        expect.stringMatching(message),
      ]);
      expect(JSON.stringify(reply.data)).not.toContain(PNR);
    }
    expect(provider.calls).toEqual([]);
  });

  it.each([
    ['never ends', 'GET /health HTTP/1.1\r\n', 408, 'TOO_SLOW'],
    ['is not HTTP', 'Hello\r\n\r\n', 400, 'BAD_INPUT'],
  ])('uses that format for one that %s', async (_, sent, status, code) => {
    const { proxy } = await startBoth();
    const socket = connect(Number(new URL(proxy.url).port), 'localhost');
    socket.write(sent);
    const [head, body] = (await text(socket)).split('\r\n\r\n');
    expect(head).toContain(`HTTP/1.1 ${status} `);
    expect(JSON.parse(body)).toEqual({ error: { code, message: expect.any(String) } });
  });
});

describe('small replies', () => {
  it.each([
    ['gzip', 'gzip', 'gzipSync', zlib.gunzipSync],
    ['gzip, deflate, br', 'br', 'brotliCompressSync', zlib.brotliDecompressSync],
  ])('compresses once for all who accept %s', async (accepted, encoding, compressor, expand) => {
    const { proxy } = await startBoth();
    const compress = jest.spyOn(zlib, compressor);
    const bytes = (accept) =>
      proxy.get(LIVE, {
        headers: { 'accept-encoding': accept },
        decompress: false,
        responseType: 'arraybuffer',
      });
    const [, , { data, headers }] = await inTurn(3, () => bytes(accepted));
    expect(headers['content-encoding']).toBe(encoding);
    expect(expand(data)).toEqual((await bytes('br;q=0')).data);
    expect(compress).toHaveBeenCalledTimes(1);
  });

  it('answers 304 until the data changes', async () => {
    const { proxy, provider } = await startBoth();
    const headers = { 'if-none-match': (await proxy.get(LIVE)).headers.etag };
    expect(await proxy.get(LIVE, { headers })).toMatchObject({ status: 304, data: '' });
    provider.nowMs += 60_000;
    expect((await proxy.get(LIVE, { headers })).status).toBe(200);
  });
});

describe('counters', () => {
  const headers = { authorization: 'Bearer operator' };

  it('shows calls, hits and the quota left to the holder of the token', async () => {
    const { proxy } = await startBoth({ METRICS_TOKEN: 'operator' });
    await inTurn(3, () => proxy.get(LIVE));
    const { data } = await proxy.get('/metrics', { headers });
    expect(data).toContain('seeti_provider_calls_total{kind="live",outcome="OK"} 1');
    expect(data).toContain('seeti_lookups_total{result="hit"} 2');
    expect(data).toContain('seeti_calls_left{of="month"} 29999');
    expect((await proxy.get('/metrics')).status).toBe(404);
  });

  it('shows them to nobody when no token is set', async () => {
    const { proxy } = await startBoth();
    expect(
      (await proxy.get('/metrics', { headers: { authorization: 'Bearer undefined' } })).status,
    ).toBe(404);
  });
});
