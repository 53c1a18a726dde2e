import { daysBetween, istDate } from './time';

export const MAX_DAYS_AHEAD = 120;

/** From today in India to 120 days ahead. */
export function isTravelDate(date: string, nowMs: number) {
  const daysAhead = daysBetween(istDate(nowMs), date);
  return daysAhead >= 0 && daysAhead <= MAX_DAYS_AHEAD;
}
