import { haversineKm } from '../geo';
import { projectOnPath } from '../run/path';
import { keptWatchingAfter, type Alarm, type Fix } from './alarm';
import type { LinkedRun } from './runFacts';

/** An ordinary approach winds less than this: twice the trigger distance, and a few km more. */
const WINDING_FACTOR = 2;
const WINDING_EXTRA_KM = 5;
/** What a train covers between two fixes while it is passing by. */
const SAMPLING_SLACK_KM = 1;
/** A timetable's distances can be inflated, as they are for fares on hill lines. */
const MOST_TRACK_PER_DIRECT_KM = 1.5;

function measured({ approach }: LinkedRun) {
  let km = 0;
  return approach.map((place, index) => {
    const previous = approach[index - 1] ?? place;
    km += Math.min(place.km - previous.km, haversineKm(previous, place) * MOST_TRACK_PER_DIRECT_KM);
    return { ...place, km };
  });
}

/** What is left along the line; null without a route, or when the phone is not on it. */
function routeKmLeft({ run }: Pick<Alarm, 'run'>, fix: Fix): number | null {
  const line = run ? measured(run) : [];
  // Where the line doubles back, take the furthest pass that the timetable allows.
  const due = line.findLast(({ dueAtMs }) => dueAtMs !== null && dueAtMs <= fix.atMs);
  const place = projectOnPath(line, fix, due?.km ?? 0);
  return place?.isOnRoute ? (line.at(-1)?.km ?? 0) - place.km : null;
}

/** Once the traveller has said to keep watching, the trigger distance counts along the line. */
export function isPassingBy(alarm: Alarm, fix: Fix): boolean {
  const limitKm = keptWatchingAfter(alarm, 'passingBy')
    ? alarm.triggerKm + SAMPLING_SLACK_KM
    : alarm.triggerKm * WINDING_FACTOR + WINDING_EXTRA_KM;
  return (routeKmLeft(alarm, fix) ?? 0) > limitKm;
}
