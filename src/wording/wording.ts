import { isTextKey, type Language } from '@/constants/i18n';
import { istClock, istDate, minutesBetween, weekdayIndex } from '@/src/domain/time';
import { translator } from './translator';

type Moment = number | string;

const toMs = (at: Moment) => (typeof at === 'number' ? at : Date.parse(at));

/** Everything that a traveller reads, in their language and clock. Times are always IST. */
export function wordingFor({ language, clock24 }: { language: Language; clock24: boolean }) {
  const t = translator(language);
  const weekdays = t('weekdays_short').split(' ');
  const months = t('months_short').split(' ');

  /** From `HH:mm`. */
  function clock(hhmm: string) {
    if (clock24) return hhmm;
    const hour = Number(hhmm.slice(0, 2));
    return t(hour < 12 ? 'time_am' : 'time_pm', { time: `${hour % 12 || 12}${hhmm.slice(2)}` });
  }

  /** From an instant or epoch milliseconds. */
  const time = (at: Moment) => clock(istClock(toMs(at)));
  const weekday = (date: string) => weekdays[weekdayIndex(date)] ?? '';
  /** `9 Oct` */
  const dayMonth = (date: string) =>
    `${Number(date.slice(8))} ${months[Number(date.slice(5, 7)) - 1]}`;
  /** `Thu 9 Oct` */
  const date = (day: string) => `${weekday(day)} ${dayMonth(day)}`;
  /** `August 2026`, from a date or `2026-08`. */
  const month = (day: string) =>
    `${t('months_long').split(' ')[Number(day.slice(5, 7)) - 1]} ${day.slice(0, 4)}`;

  /** The time, with its date when that is not today. */
  function moment(at: Moment, nowMs: number) {
    const day = istDate(toMs(at));
    return day === istDate(nowMs) ? time(at) : `${dayMonth(day)}, ${time(at)}`;
  }

  function duration(totalMin: number) {
    const parts = { hours: Math.floor(totalMin / 60), minutes: totalMin % 60 };
    if (parts.hours === 0) return t('duration_min', parts);
    return t(parts.minutes === 0 ? 'duration_h' : 'duration_h_min', parts);
  }

  function ago(at: Moment, nowMs: number) {
    const ageMin = minutesBetween(toMs(at), nowMs);
    return ageMin < 1 ? t('just_now') : t('ago', { duration: duration(ageMin) });
  }

  function delay(delayMin: number | null) {
    if (delayMin === null) return t('delay_unknown');
    return delayMin <= 0 ? t('delay_on_time') : t('delay_late', { duration: duration(delayMin) });
  }

  /** Grouped the Indian way: `1,23,456`. */
  const number = (value: number) => String(Math.round(value)).replace(/\B(?=(\d\d)*\d{3}$)/g, ',');
  const rupees = (amount: number) => `₹${number(amount)}`;
  const km = (distanceKm: number) =>
    t('distance_km', { km: distanceKm < 10 ? Number(distanceKm.toFixed(1)) : number(distanceKm) });

  const runDays = (days: readonly boolean[]) =>
    days.every(Boolean)
      ? t('runs_daily')
      : t('runs_on', { days: weekdays.filter((_, index) => days[index]).join(', ') });

  /** A class that Seeti has no name for is shown by its code. */
  function className(code: string) {
    const key = `class_${code.toLowerCase()}`;
    return isTextKey(key) ? t(key) : code;
  }

  return {
    t,
    language,
    /** Other scripts have no capitals, and letter spacing breaks their joins. */
    isLatin: /^[a-z]/i.test(t('language_name')),
    weekdays,
    clock,
    time,
    weekday,
    dayMonth,
    date,
    month,
    moment,
    duration,
    ago,
    delay,
    number,
    rupees,
    km,
    runDays,
    className,
  };
}

export type Wording = ReturnType<typeof wordingFor>;
