import type { PathPoint, Schedule } from '../records/schedule';
import { istMoment, MINUTE_MS } from '../time';
import { interpolate, legAtKm } from './path';

const isTimed = (point: PathPoint): point is PathPoint & { elapsedMin: number } =>
  point.elapsedMin !== null;

/** When the timetable has a run pass a point of its route. At a halt, that is when it leaves. */
export function dueAtKmMs({ train, path, stops }: Schedule, startDate: string, km: number) {
  const startMs = istMoment(startDate, train.departs);
  const leg = legAtKm(path.filter(isTimed), km);
  if (!leg) return startMs;
  const halt = stops[path.filter(({ isHalt }) => isHalt).indexOf(leg.from)];
  const leavesMin = leg.from.elapsedMin + (halt?.haltMin ?? 0);
  return startMs + interpolate(leavesMin, leg.to.elapsedMin, leg.fraction) * MINUTE_MS;
}
