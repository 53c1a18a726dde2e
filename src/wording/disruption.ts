import type { TextKey } from '@/constants/i18n';
import { missedEnd, type Disruption } from '@/src/domain/run/disruption';
import type { Ends } from '@/src/domain/run/journey';
import type { WordingContext } from './runWording';

const MOST_STOPS_NAMED = 4;

const KIND_KEYS: Record<Disruption['kind'], TextKey> = {
  cancelled: 'run_cancelled',
  partlyCancelled: 'run_partly_cancelled',
  diverted: 'run_diverted',
  rescheduled: 'run_rescheduled_untimed',
};

/** A disruption as it concerns a journey. It is grave when the journey cannot be made. */
export function disruptionWords(
  disruption: Disruption,
  ends: Ends,
  { wording: { t, moment }, stationName, nowMs }: WordingContext,
): { title: string; detail?: string; isGrave: boolean } {
  const { kind, missed, endsAt, rescheduledTo, notices } = disruption;
  const nameOf = (place: Disruption['missed'][number]) => stationName(place.code, place.name);
  const names = missed.map(nameOf);
  const end = missedEnd(disruption, ends);
  const ownStop = end && missed.find(({ code }) => code === ends[`${end}Code`]);
  const newTime = rescheduledTo && t('run_new_start', { time: moment(rescheduledTo, nowMs) });
  const missedStops =
    names.length > MOST_STOPS_NAMED
      ? t('run_misses_several', {
          count: names.length,
          first: names[0] ?? '',
          last: names.at(-1) ?? '',
        })
      : t('run_misses', { stations: names.join(', ') });

  const [title = '', ...rest] = [
    ownStop && t('run_misses_own_stop', { station: nameOf(ownStop) }),
    !(kind === 'rescheduled' && newTime) && t(KIND_KEYS[kind]),
    endsAt && t('run_ends_at', { station: nameOf(endsAt) }),
    names.length > (ownStop ? 1 : 0) && missedStops,
    kind !== 'cancelled' && newTime,
  ].filter((part) => typeof part === 'string');
  return {
    title,
    detail: rest.join(' · ') || notices.join(' ') || undefined,
    isGrave: kind === 'cancelled' || end !== null,
  };
}
