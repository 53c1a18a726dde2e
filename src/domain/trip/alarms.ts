import type { Alarm } from '../alarm/alarm';
import { expiresAtMs } from '../alarm/expiry';
import { possibleStartDates } from '../run/run';
import { HOUR_MS, istMoment } from '../time';
import type { Connection } from './connections';
import type { Standing } from './standing';
import type { Trip } from './trip';

/** An alarm for another run, or one that lapses before boarding, will not wake this traveller. */
export function isAlarmFor({ ride, leg }: Trip, alarm: Alarm): boolean {
  if (alarm.destCode !== ride.toCode) return false;
  if (alarm.trainNumber !== null && alarm.trainNumber !== ride.trainNumber) return false;
  if (!alarm.run) return (leg?.departsAtMs ?? istMoment(ride.boardingDate)) < expiresAtMs(alarm);
  const startDates = leg ? [leg.startDate] : possibleStartDates(ride.boardingDate);
  return startDates.includes(alarm.run.startDate);
}

/** The trip's alarm has rung on the way, and was dismissed. */
const hasGotUp = ({ trip, stage }: Standing, [last]: readonly Alarm[]) =>
  stage !== 'upcoming' && last?.endReason === 'dismissed' && isAlarmFor(trip, last);

/** The change that the traveller gets up for. */
export const connectionAfter = (alarm: Alarm, connections: readonly Connection[]) =>
  connections.find(({ inbound }) => inbound.isNear && isAlarmFor(inbound.trip, alarm));

/** An alarm that rang long before a late train's arrival is worth setting again. */
export const isAlarmDone = (standing: Standing, past: readonly Alarm[], nowMs: number) =>
  hasGotUp(standing, past) && (standing.to.atMs ?? nowMs) - nowMs < HOUR_MS;

/** Only one alarm can be armed, so the next train's is offered once the first has done its work. */
export function isNextAlarmDue(
  { inbound, onward, risk }: Connection,
  { active, past }: { active: Alarm | null; past: readonly Alarm[] },
): boolean {
  if (risk === 'gone' || (active && isAlarmFor(onward.trip, active))) return false;
  return inbound.stage === 'finished' || hasGotUp(inbound, past);
}

/** Alarm Setup's parameters. Given a train with no date, it would pick a run of its own. */
export const alarmParams = ({ ride, role, ticket }: Trip, startDate: string | null) => ({
  station: ride.toCode,
  ...(startDate && {
    train: ride.trainNumber,
    date: startDate,
    from: ride.fromCode,
    ...(ticket && { booked: '1' }),
  }),
  ...(role === 'meeting' && { meeting: '1' }),
});
