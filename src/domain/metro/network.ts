import type { CoursePoint, MetroPlan, MetroService } from '../records/metro';
import { plainText } from '../typedText';

export interface MetroStation {
  id: string;
  name: string;
  at: CoursePoint;
  lineIds: string[];
  railwayCode: string | null;
  walksTo: MetroStation[];
}

export type Direction = { towards: string } | { round: 'clockwise' | 'anticlockwise' };

/** A service in one direction. A ring's goes round twice, so that a ride can pass where it is cut. */
export interface Trip {
  lineId: string;
  course: readonly CoursePoint[];
  calls: { station: MetroStation; courseIndex: number; direction: Direction }[];
}

export interface MetroNetwork {
  stations: ReadonlyMap<string, MetroStation>;
  trips: Trip[];
}

/** `Rajiv Chowk`, and `rajiv-chowk` itself, give `rajiv-chowk`. */
export const metroStationId = (name: string) =>
  (
    plainText(name)
      .toLowerCase()
      .replace(/[.'’]/g, '')
      .match(/[a-z\d]+/g) ?? []
  ).join('-');

/** By the sign of the ring's area, with y growing southwards. */
function isClockwise(ring: readonly CoursePoint[]) {
  const twiceArea = ring.reduce((sum, [x, y], at) => {
    const [nextX, nextY] = ring[at + 1] ?? [x, y];
    return sum + x * nextY - nextX * y;
  }, 0);
  return twiceArea > 0;
}

function directionAt({ shape }: MetroService, course: readonly CoursePoint[]) {
  const names = course.map(([, , name = '']) => name);
  const round = isClockwise(course) ? 'clockwise' : 'anticlockwise';
  // A loop's train shows its furthest station until it gets there.
  const turnsAt = names.findLastIndex((name, at) => name && names.indexOf(name) === at);
  return (index: number): Direction =>
    shape === 'ring' ? { round } : { towards: names.at(index < turnsAt ? turnsAt : -1) ?? '' };
}

export function metroNetwork({ services, walks, railway }: MetroPlan): MetroNetwork {
  const byName = new Map<string, MetroStation>();

  function stationOn(lineId: string, name: string, at: CoursePoint) {
    const railwayCode = railway[name] ?? null;
    const station: MetroStation = byName.get(name) ?? {
      id: metroStationId(name),
      name,
      at,
      lineIds: [],
      railwayCode,
      walksTo: [],
    };
    if (!station.lineIds.includes(lineId)) station.lineIds.push(lineId);
    byName.set(name, station);
    return station;
  }

  const trips = services.flatMap((service) => {
    const { lineId, shape, course: once } = service;
    const forward = shape === 'ring' ? [...once, ...once.slice(1)] : once;
    return (shape === 'loop' ? [forward] : [forward, [...forward].reverse()]).map((course) => {
      const direction = directionAt(service, course);
      const calls = course.flatMap((point, courseIndex) =>
        point[2]
          ? {
              station: stationOn(lineId, point[2], point),
              courseIndex,
              direction: direction(courseIndex),
            }
          : [],
      );
      return { lineId, course, calls };
    });
  });

  for (const names of walks) {
    const ends = names.flatMap((name) => byName.get(name) ?? []);
    for (const end of ends) end.walksTo.push(...ends.filter((other) => other !== end));
  }
  return { stations: new Map([...byName.values()].map((each) => [each.id, each])), trips };
}
