import { projectOnPath } from '../run/path';
import type { Alarm, Fix } from './alarm';

/** An ordinary approach winds less than this: twice the trigger distance, and a few km more. */
const WINDING_FACTOR = 2;
const WINDING_EXTRA_KM = 5;
/** What a train covers between two fixes while it is passing by. */
const SAMPLING_SLACK_KM = 1;

/** What is left along the line; null without a route, or when the phone is not on it. */
function routeKmLeft({ run }: Pick<Alarm, 'run'>, fix: Fix): number | null {
  if (!run || run.stopKm === null) return null;
  // Where the line doubles back, take the furthest pass that the timetable allows.
  const due = run.approach.findLast(({ dueAtMs }) => dueAtMs !== null && dueAtMs <= fix.atMs);
  const place = projectOnPath(run.approach, fix, (due ?? run.approach[0])?.km);
  return place?.isOnRoute ? Math.max(run.stopKm - place.km, 0) : null;
}

/** Once the traveller has said to keep watching, the trigger distance counts along the line. */
export function isPassingBy(alarm: Alarm, fix: Fix): boolean {
  const limitKm = alarm.watch.heard.includes('passingBy')
    ? alarm.triggerKm + SAMPLING_SLACK_KM
    : alarm.triggerKm * WINDING_FACTOR + WINDING_EXTRA_KM;
  return (routeKmLeft(alarm, fix) ?? 0) > limitKm;
}
