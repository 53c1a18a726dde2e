import { clockStore, phoneNowMs, setClockOffset } from '@/src/device/clock';
import { CLOCK_TOLERANCE_MS, measuredOffsetMs } from '@/src/domain/clockOffset';
import type { RailClient, RailRequest } from './client';

async function timed(client: RailClient, request: RailRequest) {
  const sentAtMs = phoneNowMs();
  const response = await client.request(request);
  const proxyMs = Number(response.headers?.['seeti-time']);
  const offsetMs = measuredOffsetMs({ sentAtMs, receivedAtMs: phoneNowMs(), proxyMs });
  return { response, offsetMs };
}

const isNew = (offsetMs: number | null): offsetMs is number =>
  offsetMs !== null && Math.abs(offsetMs - clockStore.getState().offsetMs) >= CLOCK_TOLERANCE_MS;

async function measureAfresh(client: RailClient) {
  // No cache on the way has seen this address, so the reply cannot be an old one.
  const request = { url: '/health', params: { once: Math.random().toString(36).slice(2) } };
  const { offsetMs } = await timed(client, request);
  if (isNew(offsetMs)) await setClockOffset(offsetMs);
}

let measuring: Promise<unknown> | undefined;

/**
 * Sends a request. If the time on its reply is not the app's, the clock is put right before the
 * reply is handed on. A phone whose clock is right makes no extra request.
 */
export async function requestCheckingClock(client: RailClient, request: RailRequest) {
  const { response, offsetMs } = await timed(client, request);
  if (isNew(offsetMs)) {
    // After a failure, the next reply tries again.
    measuring ??= Promise.allSettled([measureAfresh(client)]).then(() => (measuring = undefined));
    await measuring;
  }
  return response;
}
