import { useState } from 'react';
import { MINUTE_MS } from '@/src/domain/time';

const HELD_FOR_MS = 30 * MINUTE_MS;

/** The moment at which a list opens. It lags the clock, so that rows do not go while they are read. */
export function usePresent(nowMs: number) {
  const [presentMs, setPresentMs] = useState(nowMs);
  if (Math.abs(nowMs - presentMs) > HELD_FOR_MS) setPresentMs(nowMs);
  return presentMs;
}
