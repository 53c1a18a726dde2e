/** India has one fixed offset and no summer time, so IST needs no time zone database. */
export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MIN = 24 * 60;
const IST_OFFSET_MS = 330 * MINUTE_MS;

const istWallClock = (atMs: number) => new Date(atMs + IST_OFFSET_MS).toISOString();

/** `YYYY-MM-DD` in India. */
export const istDate = (atMs: number) => istWallClock(atMs).slice(0, 10);

/** `HH:mm` in India. */
export const istClock = (atMs: number) => istWallClock(atMs).slice(11, 16);

/** ISO 8601 with India's offset. */
export const istInstant = (atMs: number) => `${istWallClock(atMs).slice(0, 19)}+05:30`;

/** The moment that India's clocks show `clock`, `dayOffset` days after `date`. */
export const istMoment = (date: string, clock = '00:00', dayOffset = 0) =>
  Date.parse(`${date}T${clock}:00+05:30`) + dayOffset * DAY_MS;

export const addDays = (date: string, days: number) => istDate(istMoment(date, '00:00', days));

export const daysBetween = (from: string, to: string) => (istMoment(to) - istMoment(from)) / DAY_MS;

export const minutesBetween = (fromMs: number, toMs: number) =>
  Math.round((toMs - fromMs) / MINUTE_MS) || 0;

export const wholeMinute = (atMs: number) => atMs - (atMs % MINUTE_MS);

/** Between two times as a clock shows them, so that 02:30:45 is 45 minutes after 01:45. */
export const clockMinutesBetween = (fromMs: number, toMs: number) =>
  minutesBetween(wholeMinute(fromMs), wholeMinute(toMs));

/** Monday is 0, as in `runDays`. */
export const weekdayIndex = (date: string) => (new Date(`${date}T00:00:00Z`).getUTCDay() + 6) % 7;
