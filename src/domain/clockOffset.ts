import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

/** Less than this may be the network's delay, and no screen would show it. */
export const CLOCK_TOLERANCE_MS = 30 * SECOND_MS;
/** From here a traveller would notice that Seeti's times and the phone's disagree. */
const NOTICEABLE_MS = 2 * MINUTE_MS;

interface Exchange {
  /** By the phone's clock. */
  sentAtMs: number;
  receivedAtMs: number;
  /** When the proxy replied, by its own clock. NaN if the reply did not say. */
  proxyMs: number;
}

/**
 * How far the proxy's clock is ahead of the phone's. Null when the exchange cannot tell, as when the
 * app slept or the clock was set while it waited.
 */
export function measuredOffsetMs({ sentAtMs, receivedAtMs, proxyMs }: Exchange): number | null {
  const roundTripMs = receivedAtMs - sentAtMs;
  if (!(proxyMs > 0) || roundTripMs < 0 || roundTripMs > CLOCK_TOLERANCE_MS) return null;
  const offsetMs = Math.round(proxyMs - sentAtMs - roundTripMs / 2);
  return Math.abs(offsetMs) < CLOCK_TOLERANCE_MS ? 0 : offsetMs;
}

export const isNoticeableOffset = (offsetMs: number) => Math.abs(offsetMs) >= NOTICEABLE_MS;

/**
 * Whether a step of the phone's clock has set it right. A phone's sleep looks like a step forward,
 * and a short one could match a small offset by chance.
 */
export const cancelsOffset = (stepMs: number, offsetMs: number) =>
  (stepMs < -CLOCK_TOLERANCE_MS || stepMs > HOUR_MS) && Math.abs(stepMs - offsetMs) < MINUTE_MS;
