import { alarmClock } from '@/modules/alarm-clock';
import { MINUTE_MS } from '@/src/domain/time';

/** Long enough for a fix that fails and a report that times out. */
const LONGEST_MS = MINUTE_MS;

let holders = 0;

/** Keeps the processor running until the work is done. No library holds it for that long. */
export async function keepingAwake<T>(work: () => Promise<T>): Promise<T> {
  holders++;
  try {
    alarmClock.acquireWakeLock(LONGEST_MS);
    return await work();
  } finally {
    if (--holders === 0) alarmClock.releaseWakeLock();
  }
}
