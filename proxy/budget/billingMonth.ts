import { istDate, istMoment } from '@/src/domain/time';

export const dayOfMonth = (atMs: number) => Number(istDate(atMs).slice(8));

/** The plan's month around `atMs`. A month too short for `renewalDay` renews on its last day. */
export function billingMonth(renewalDay: number, atMs: number) {
  const [year = 0, month = 0] = istDate(atMs).split('-').map(Number);
  function renewalMs(monthsAhead: number) {
    const lastDay = new Date(Date.UTC(year, month + monthsAhead, 0));
    const daysBefore = Math.max(0, lastDay.getUTCDate() - renewalDay);
    return istMoment(istDate(lastDay.getTime()), '00:00', -daysBefore);
  }
  const thisMonthsMs = renewalMs(0);
  return thisMonthsMs <= atMs
    ? { startMs: thisMonthsMs, endMs: renewalMs(1) }
    : { startMs: renewalMs(-1), endMs: thisMonthsMs };
}
