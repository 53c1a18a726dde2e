import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import axios from 'axios';
import { startSampleProvider } from '@/dev/provider/server';
import { serve } from '@/dev/serve';
import { istMoment } from '@/src/domain/time';

/** A Thursday night, with 12951 under way. */
export const TODAY = '2027-01-07';
export const LIVE = `/v1/trains/12951/live?date=${TODAY}`;
/** Six classes: the costliest grid. */
export const GRID = '/v1/trains/04002/availability?from=NDLS&to=MMCT&date=2027-01-20';
export const PNR = '4123456789';

/** A request that no cache can answer, and that costs one call. */
export const firstLook = (index) => `/v1/trains/${70_000 + index}/schedule`;

export const failure = (code, details?, message = '') => ({
  success: false,
  error: { code, message, details },
});

export const ticket = {
  success: true,
  data: {
    pnrNumber: PNR,
    charting: { isPrepared: false },
    train: {
      number: '12951',
      journeyDate: TODAY,
      source: { code: 'MMCT' },
      destination: { code: 'NDLS' },
    },
    passengers: [{ booking: { formatted: 'WL/20' }, current: { formatted: 'WL/12' } }],
  },
};

const cleanUps = [];
export const afterTest = (cleanUp) => cleanUps.push(cleanUp);
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

export async function temporaryFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'seeti-test-'));
  afterTest(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The sample provider on a clock that stands still. Set `answer` to replace its replies. */
export async function startProvider(options = {}) {
  const provider = { nowMs: istMoment(TODAY, '23:00'), calls: [], answer: undefined };
  const { url, key, close } = await startSampleProvider({
    ...options,
    now: () => provider.nowMs,
    intercept(request, reply) {
      provider.calls.push(request.url);
      return (
        provider.answer?.(reply, request) ??
        (request.url.endsWith(PNR) ? reply.send(ticket) : undefined)
      );
    },
  });
  afterTest(close);
  return Object.assign(provider, {
    env: { RAIL_API_URL: url, RAIL_API_KEY: key, TRUST_PROXY: 'loopback' },
  });
}

/** Each request comes from a new address unless `from` names one. */
export function clientOf(url) {
  const http = axios.create({ baseURL: url, validateStatus: null, timeout: 10_000 });
  let requests = 0;
  const send = ({ from = `10.0.${++requests >> 8}.${requests & 255}`, headers, ...request }) =>
    http.request({ ...request, headers: { 'x-forwarded-for': from, ...headers } });
  return {
    get: (path, options = {}) => send({ url: path, ...options }),
    checkPnr: (pnr = PNR, options = {}) =>
      send({ method: 'POST', url: '/v1/pnr', data: { pnr }, ...options }),
  };
}

/** A proxy with the entry plan's limits. */
export async function startProxy(provider, env = {}) {
  const log = [];
  const { url, close } = await serve({
    port: 0,
    env: { ...provider.env, ...env },
    now: () => provider.nowMs,
    writeLog: (line) => log.push(line),
  });
  afterTest(close);
  return { ...clientOf(url), url, log, close };
}

export async function startBoth(env = {}, providerOptions = {}) {
  const provider = await startProvider(providerOptions);
  return { provider, proxy: await startProxy(provider, env) };
}

export const atOnce = (length, ask) =>
  Promise.all(Array.from({ length }, (_, index) => ask(index)));

export async function inTurn(length, ask) {
  const replies = [];
  for (let index = 0; index < length; index++) replies.push(await ask(index));
  return replies;
}

export const statusesOf = (replies) => [...new Set(replies.map(({ status }) => status))];
