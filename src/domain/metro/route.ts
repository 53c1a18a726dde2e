import type { CoursePoint } from '../records/metro';
import type { Direction, MetroNetwork, MetroStation, Trip } from './network';

/** In stops. The fraction settles a tie in favour of fewer changes. */
const CHANGE_COST = 3.01;
const WALK_COST = 1;

export interface MetroLeg {
  /** Null for a walk. */
  train: { lineId: string; direction: Direction } | null;
  from: MetroStation;
  to: MetroStation;
  /** The stations between the two. */
  via: MetroStation[];
  course: readonly CoursePoint[];
}

export interface MetroRoute {
  legs: MetroLeg[];
  stopCount: number;
  changeCount: number;
}

interface Step {
  to: MetroStation;
  cost: number;
  /** Most steps lead nowhere, so a leg is made only when wanted. */
  leg(): MetroLeg;
}

function* stepsFrom(from: MetroStation, trips: Trip[]): Generator<Step> {
  for (const to of from.walksTo) {
    const leg = () => ({ train: null, from, to, via: [], course: [from.at, to.at] });
    yield { to, cost: WALK_COST, leg };
  }
  for (const { lineId, calls, course } of trips) {
    if (!from.lineIds.includes(lineId)) continue;
    let boarding: Trip['calls'][number] | undefined;
    let stopCount = 0;
    for (const call of calls) {
      stopCount++;
      if (call.station === from) [boarding, stopCount] = [call, 0];
      else if (boarding) {
        const start = boarding;
        const leg = () => ({
          train: { lineId, direction: start.direction },
          from,
          to: call.station,
          via: calls
            .slice(calls.indexOf(start) + 1, calls.indexOf(call))
            .map(({ station }) => station),
          course: course.slice(start.courseIndex, call.courseIndex + 1),
        });
        yield { to: call.station, cost: CHANGE_COST + stopCount, leg };
      }
    }
  }
}

function routeOf(steps: Step[]): MetroRoute {
  const legs = steps.map((step) => step.leg());
  const rides = legs.filter(({ train }) => train);
  return {
    legs,
    stopCount: rides.reduce((sum, { via }) => sum + via.length + 1, 0),
    changeCount: Math.max(0, rides.length - 1),
  };
}

/** The route with the fewest stops, a change counting as three. Null if no lines join the two. */
export function metroRoute({ trips }: MetroNetwork, from: MetroStation, to: MetroStation) {
  const start = { station: from, cost: 0, steps: [] as Step[] };
  const best = new Map([[from, start]]);
  const queue = [start];
  for (let way = queue.pop(); way; way = queue.pop()) {
    if (way.station === to) return routeOf(way.steps);
    if (best.get(way.station) !== way) continue;
    for (const step of stepsFrom(way.station, trips)) {
      const cost = way.cost + step.cost;
      if (cost >= (best.get(step.to)?.cost ?? Infinity)) continue;
      const better = { station: step.to, cost, steps: [...way.steps, step] };
      best.set(step.to, better);
      queue.splice(queue.findLastIndex((other) => other.cost > cost) + 1, 0, better);
    }
  }
  return null;
}
