import { daysBetween, istDate } from '@/src/domain/time';
import { MAX_DAYS_AHEAD } from '@/src/domain/travelDate';
import { ProxyError } from '../errors';

const DAYS_BACK = 365;
/** A journey that starts on the last day on offer can go on for a week. */
const DAYS_AHEAD = MAX_DAYS_AHEAD + 7;

/** No provider knows of such a date, so asking would only waste a call. */
export function refuseFarDate(date: string, nowMs: number) {
  const daysAhead = daysBetween(istDate(nowMs), date);
  if (daysAhead >= -DAYS_BACK && daysAhead <= DAYS_AHEAD) return;
  throw new ProxyError('BAD_INPUT', {
    message: `date: It must fall between ${DAYS_BACK} days ago and ${DAYS_AHEAD} days ahead.`,
  });
}
