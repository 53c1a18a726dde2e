import { HOUR_MS, istClock, istDate, istMoment } from '../time';

/**
 * When the first chart is usually made by. The railway keeps changing this rule, so only a
 * ticket's own flag says that it has been.
 */
export function usualChartMs(departsAtMs: number): number {
  const clock = istClock(departsAtMs);
  return clock >= '05:00' && clock <= '14:00'
    ? istMoment(istDate(departsAtMs), '20:00', -1)
    : departsAtMs - 10 * HOUR_MS;
}
