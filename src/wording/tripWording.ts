import { addDays, istClock, istDate, weekdayIndex } from '@/src/domain/time';
import type { Connection } from '@/src/domain/trip/connections';
import type { Ride } from '@/src/domain/trip/ride';
import type { Standing, StopStanding } from '@/src/domain/trip/standing';
import { disruptionWords } from './disruption';
import type { WordingContext } from './runWording';
import { dotted } from './ticketWording';
import type { Wording } from './wording';

const DAWN = '05:00';

/** People miss a train at 00:23 on Saturday by coming on Saturday night. This says "Friday night". */
export function nightBefore({ t }: Wording, atMs: number) {
  const eve = weekdayIndex(addDays(istDate(atMs), -1));
  return istClock(atMs) < DAWN ? t('trip_nights').split(',')[eve] : undefined;
}

/** `Sat 9 Jan, 00:23 (Friday night)`. It stays true on any later day, as a notice has to. */
export function dateAndTime(wording: Wording, atMs: number) {
  const night = nightBefore(wording, atMs);
  return `${wording.date(istDate(atMs))}, ${wording.time(atMs)}${night ? ` (${night})` : ''}`;
}

export function platformWords({ t }: Wording, stop: StopStanding) {
  const { platform, formerPlatform: former, isUsualPlatform } = stop;
  if (!platform) return undefined;
  if (former) return t('trip_platform_changed', { platform, former });
  return t(isUsualPlatform ? 'trip_platform_usual' : 'home_platform', { platform });
}

export const routeWords = (
  { fromCode, fromName, toCode, toName }: Pick<Ride, 'fromCode' | 'toCode'> & Partial<Ride>,
  { stationName }: WordingContext,
) => `${stationName(fromCode, fromName)} → ${stationName(toCode, toName)}`;

/** Why the train is no use to the traveller, if it is not. */
function troubleWords({ trip, setback, disruption, missedEnd }: Standing, context: WordingContext) {
  const trouble = setback
    ? context.wording.t(`pnr_${setback}`)
    : missedEnd && disruption && disruptionWords(disruption, trip.ride, context).title;
  return trouble && `${trip.ride.trainNumber}: ${trouble}`;
}

export function connectionWords(connection: Connection, context: WordingContext) {
  const { inbound, onward, marginMin, risk, isCrossing } = connection;
  const { wording, stationName } = context;
  const { t } = wording;
  const from = stationName(inbound.to.code, inbound.to.name);
  const to = stationName(onward.from.code, onward.from.name);
  const place = isCrossing
    ? t('trip_change_across', { from, to })
    : t('trip_change_at', { station: to });
  const margin =
    marginMin !== null &&
    marginMin > 0 &&
    t('trip_margin', { duration: wording.duration(marginMin) });
  const call = ({ trip }: Standing, { atMs }: StopStanding) => ({
    train: trip.ride.trainNumber,
    time: atMs === null ? '' : wording.time(atMs),
  });
  const forecastKey =
    inbound.stage === 'finished' && inbound.source !== 'timetable'
      ? 'trip_change_arrived'
      : 'trip_change_expected';
  const arrival = t(
    inbound.to.delayMin === null ? 'trip_change_arrives' : forecastKey,
    call(inbound, inbound.to),
  );

  const trains = dotted(
    troubleWords(inbound, context) || arrival,
    (onward.missedEnd === 'from' && troubleWords(onward, context)) ||
      t('trip_change_leaves', call(onward, onward.from)),
  );
  return {
    title: risk === 'none' ? margin || place : dotted(t(`trip_risk_${risk}`), margin),
    detail: `${place}\n${trains}`,
  };
}
