import { berthSeekers } from '@/src/domain/pnr/party';
import { alarmParams } from '@/src/domain/trip/alarms';
import type { Change } from '@/src/domain/trip/changes';
import { otherTrainsParams, type Connection } from '@/src/domain/trip/connections';
import { bookingId, seatParams, type BookingReminder } from '@/src/domain/trip/reminders';
import { rideId } from '@/src/domain/trip/ride';
import { needsOtherTrain, type Standing } from '@/src/domain/trip/standing';
import { ownEnd } from '@/src/domain/trip/trip';
import { disruptionWords } from './disruption';
import type { WordingContext } from './runWording';
import { dotted, partyPlaces, partyStatus } from './ticketWording';
import { connectionWords, dateAndTime, platformWords, routeWords } from './tripWording';

// A notice shows on a locked screen, so none holds a PNR: not in its text, its id or its link.

const lines = (...parts: (string | null | undefined | false)[]) => parts.filter(Boolean).join('\n');

const linkTo = (path: string, params: Record<string, string>) =>
  `${path}?${new URLSearchParams(params)}`;

const tripLink = ({ trip }: Standing) => `/journeys/${encodeURIComponent(rideId(trip.ride))}`;

const tripWords = ({ trip: { name, ride, ticket, leg } }: Standing, context: WordingContext) =>
  dotted(
    (ticket ?? leg)?.sample && context.wording.t('sample_data'),
    name,
    ride.trainNumber,
    routeWords(ride, context),
  );

/** Where and when the phone's owner has to be. */
function appointment(standing: Standing, { wording, stationName }: WordingContext) {
  const end = ownEnd(standing.trip);
  const stop = standing[end];
  const when =
    stop.atMs === null
      ? wording.date(standing.trip.ride.boardingDate)
      : dateAndTime(wording, stop.atMs);
  const station = stationName(stop.code, stop.name);
  return dotted(
    wording.t(end === 'from' ? 'trip_notice_leaves' : 'trip_notice_arrives', { station, when }),
    platformWords(wording, stop),
  );
}

function changeWords({ topic }: Change, standing: Standing, context: WordingContext) {
  const { trip, setback, disruption, missedEnd } = standing;
  const { t, duration, date } = context.wording;
  const { ticket, ride } = trip;
  const { delayMin, platform } = standing[ownEnd(trip)];
  const where = appointment(standing, context);

  if (setback) {
    const advice = needsOtherTrain(standing) && t('trip_notice_other_trains');
    return { title: t(`pnr_${setback}`), detail: dotted(date(ride.boardingDate), advice) };
  }
  if (topic === 'party' && ticket) {
    const isConfirmed = berthSeekers(ticket).every(({ kind }) => kind === 'confirmed');
    const earlyKey = isConfirmed ? 'trip_notice_confirmed' : 'trip_notice_changed';
    const party = partyStatus(t, ticket);
    const title = t(ticket.chartPrepared ? 'trip_notice_chart' : earlyKey, { party });
    return { title, detail: lines(partyPlaces(t, ticket), where) };
  }
  if (topic === 'disruption' && disruption) {
    const { title, detail } = disruptionWords(disruption, ride, context);
    return { title, detail: lines(detail, !missedEnd && where) };
  }
  if (topic === 'platform' && platform) {
    return { title: t('trip_notice_platform', { platform }), detail: where };
  }
  if (topic === 'restored') return { title: t('trip_notice_restored'), detail: where };
  const late = { train: ride.trainNumber, duration: duration(delayMin ?? 0) };
  return {
    title: t((delayMin ?? 0) > 0 ? 'trip_notice_late' : 'trip_notice_on_time', late),
    detail: where,
  };
}

function connectionNotice(connection: Connection, context: WordingContext) {
  const { inbound, onward, risk } = connection;
  const { title, detail } = connectionWords(connection, context);
  const isGone = risk === 'gone';
  return {
    id: `connection-${rideId(onward.trip.ride)}`,
    title,
    body: lines(
      detail,
      tripWords(onward, context),
      isGone && context.wording.t('trip_notice_other_trains'),
    ),
    link: isGone
      ? linkTo('/trains', otherTrainsParams(onward, context.nowMs, inbound))
      : tripLink(inbound),
  };
}

export function changeNotice(change: Change, standing: Standing, context: WordingContext) {
  if (change.topic === 'connection') return connectionNotice(change.connection, context);
  const { ride, watch } = standing.trip;
  const { title, detail } = changeWords(change, standing, context);
  // News of the train is one notice, however many tickets are on it.
  const isOfTicket =
    change.topic === 'party' || (standing.setback ?? 'train_cancelled') !== 'train_cancelled';
  const topic = change.topic === 'restored' ? 'setback' : change.topic;
  return {
    id: isOfTicket ? `party-${watch?.id}` : `${topic}-${rideId(ride)}`,
    title,
    body: lines(detail, tripWords(standing, context)),
    link:
      standing.setback && needsOtherTrain(standing)
        ? linkTo('/trains', otherTrainsParams(standing, context.nowMs))
        : tripLink(standing),
    canWait: change.topic === 'party',
  };
}

export function leaveNotice(standing: Standing, leadMin: number, context: WordingContext) {
  const { code, name } = standing[ownEnd(standing.trip)];
  return {
    id: `leave-${rideId(standing.trip.ride)}-${leadMin}`,
    title: context.wording.t('trip_notice_leave', { station: context.stationName(code, name) }),
    body: lines(appointment(standing, context), tripWords(standing, context)),
    link: tripLink(standing),
  };
}

export function bookingNotice(
  { booking, opensAtMs, isSample }: BookingReminder,
  context: WordingContext,
) {
  const { t, time, date } = context.wording;
  return {
    id: `booking-${bookingId(booking)}`,
    title: t(`trip_notice_${booking.quota}`, { time: time(opensAtMs) }),
    body: dotted(
      isSample && t('sample_data'),
      booking.trainNumber,
      routeWords(booking, context),
      date(booking.date),
      booking.classCode || (booking.quota === 'TQ' && t('trip_notice_tatkal_classes')),
    ),
    link: linkTo('/seats', seatParams(booking)),
  };
}

/** For a traveller who has just got up to change trains. */
export function nextLegNotice(connection: Connection, context: WordingContext) {
  if (connection.risk === 'gone') return connectionNotice(connection, context);
  const { wording, stationName } = context;
  const { trip, from, to } = connection.onward;
  const time = from.atMs === null ? '' : wording.time(from.atMs);
  return {
    id: `connection-${rideId(trip.ride)}`,
    title: wording.t('trip_notice_next_leg', { train: trip.ride.trainNumber, time }),
    body: lines(
      dotted(
        stationName(from.code, from.name),
        platformWords(wording, from),
        connectionWords(connection, context).title,
      ),
      wording.t('trip_notice_next_alarm', { station: stationName(to.code, to.name) }),
    ),
    link: linkTo('/alarm/new', alarmParams(trip, trip.leg?.startDate ?? null)),
  };
}
