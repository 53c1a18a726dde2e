import { istInstant } from '@/src/domain/time';
import { tripOn, withRun } from '@/src/domain/trip/updates';
import { liveAt } from '../live/adapted';
import { october, overnight, scheduleOf } from '../live/trains';

/** A ticket checked on 1 October, with its route. */
export async function aTrip(ticket, train = overnight) {
  const trip = tripOn({ fetchedAt: istInstant(october('01T12:00')), ...ticket });
  return withRun(trip, { schedule: await scheduleOf(train) }, october('01T12:00'));
}

/** The trip once it has had the live report of `dayAndClock`. */
export async function withReport(trip, dayAndClock, running = {}) {
  const nowMs = october(dayAndClock);
  const fetchedAt = istInstant(nowMs);
  const options = { train: overnight, startDate: trip.leg.startDate, ...running };
  return withRun(trip, { report: { ...(await liveAt(fetchedAt, options)), fetchedAt } }, nowMs);
}
