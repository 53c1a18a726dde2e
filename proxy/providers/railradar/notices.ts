import type { DisruptionKind, Stretch } from '@/src/domain/records/disruptions';
import { currentStationCode } from '@/src/domain/stations/formerCodes';
import { addDays, istMoment } from '@/src/domain/time';
import { MONTHS } from '@/src/domain/typedText';

/** Longer than any notice on record. It bounds the work of the patterns below. */
const NOTICE_MAX_CHARS = 400;
/** How far from a run's start date a notice's date is looked for. */
const NOTICE_DATE_DAYS = 14;

/** The railway joins a run's notices as `[one] [another]`. */
export const splitNotices = (message: string | null) =>
  (message ?? '')
    .split(/[[\]]/)
    .map((notice) => notice.replace(/\s+/g, ' ').trim().slice(0, NOTICE_MAX_CHARS))
    .filter(Boolean);

/** The first that fits wins. They match a notice, and also the provider's name for its type. */
const KIND_PATTERNS: [RegExp, DisruptionKind | null][] = [
  [/\b(train|cancellation) (is|has been|stands) (restored|revoked|not cancelled)/i, null],
  [/partial\w*.?cancel|cancelled (from|between):? \D+ (to|and) \D/i, 'partlyCancelled'],
  [/divert/i, 'diverted'],
  [/reschedul/i, 'rescheduled'],
  [/cancel/i, 'cancelled'],
];

/** Null for a disruption that was withdrawn, and undefined for text that names none. */
export const kindIn = (text: string) => KIND_PATTERNS.find(([pattern]) => pattern.test(text))?.[1];

/** The code of the station that `text` starts with: `THANE(TNA)`, or a bare `TNA`. */
function leadingCode(text = '') {
  const [name = ''] = text.split(/\. Now | at \d| \((?:\d|Tentative)/);
  const code = /\(([A-Z]{1,5})\)\W*$/.exec(name) ?? /^([A-Z]{1,5})\W*$/.exec(name);
  return code?.[1] ? currentStationCode(code[1]) : null;
}

export function stretchIn(notice: string): Stretch | null {
  const [, from, to] = /(?:from|between):? (.+?) (?:to|and) (.+)/.exec(notice) ?? [];
  const [fromCode, toCode] = [leadingCode(from), leadingCode(to)];
  return fromCode && toCode ? { fromCode, toCode } : null;
}

export const newOriginIn = (notice: string) => leadingCode(notice.split(/New Source: ?/i)[1]);

export const newTerminusIn = (notice: string) =>
  leadingCode(notice.split(/New Destination: ?/i)[1]);

/** `14:00 06-Sep`, whose year follows from the run's start date. */
export function datedTimeIn(text: string, startDate: string) {
  const [, clock, day, monthName = ''] =
    /\b((?:[01]\d|2[0-3]):[0-5]\d) (\d\d?)-([a-z]{3})/i.exec(text) ?? [];
  const month = MONTHS.indexOf(monthName.toLowerCase()) + 1;
  if (month === 0) return null;
  const date = Array.from({ length: NOTICE_DATE_DAYS }, (_, days) => addDays(startDate, days)).find(
    (each) => Number(each.slice(5, 7)) === month && Number(each.slice(8)) === Number(day),
  );
  return date ? istMoment(date, clock) : null;
}

/** `(02:25 hrs. late)`, `by 02:25`, `by 26 hours`, `by 2 hrs 25 mins` or `by 45 minutes`. */
export function minutesLateIn(notice: string) {
  const [found, hours = 0, minutes = 0] =
    /\b(\d{1,3}):([0-5]\d) hrs\.? late/i.exec(notice) ??
    /\bby (\d{1,3}):([0-5]\d)/i.exec(notice) ??
    /\bby (?:(\d{1,3}) ?(?:hour|hr)s?[.,]? (?:and )?)?(\d{1,4}) ?min/i.exec(notice) ??
    /\bby (\d{1,3}) ?(?:hour|hr)s?\b/i.exec(notice) ??
    [];
  return found ? Number(hours) * 60 + Number(minutes) : null;
}
