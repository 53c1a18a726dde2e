import type { CityLayout, LineLayout, Point } from './layout';

const SIDES: Record<string, Point> = {
  n: [0, -1],
  ne: [1, -1],
  e: [1, 0],
  se: [1, 1],
  s: [0, 1],
  sw: [-1, 1],
  w: [-1, 0],
  nw: [-1, -1],
  // Further out, to clear two lines that cross diagonally.
  ee: [1.6, 0],
  ww: [-1.6, 0],
};

export interface Station {
  name: string;
  labelRows: string[];
  /** The direction from the first platform to the label. */
  side: Point;
  /** One for each line that calls. */
  platforms: { line: LineLayout; at: Point }[];
  at: Point;
}

/** A station, or a bend if it has no name. */
export interface Waypoint {
  name: string;
  at: Point;
}

export interface Track {
  line: LineLayout;
  course: Point[];
  stops: string[];
  /** Stations and bends, in the order that a train meets them. */
  waypoints: Waypoint[];
}

export interface Network {
  tracks: Track[];
  stations: Station[];
  walks: [Station, Station][];
  besideRailway: Station[];
}

/** A station, or a bend if it has no name. */
interface Step {
  name: string;
  labelRows: string[];
  at?: Point;
  sides?: string[];
}

export function parsePoint(text: string): Point {
  const [x = NaN, y = NaN] = text.split(',').map(parseFloat);
  if (Number.isNaN(x + y)) throw new Error(`"${text}" is not a point such as 12,40.`);
  return [x, y];
}

export const distance = (a: Point, b: Point) => Math.hypot(b[0] - a[0], b[1] - a[1]);

export function towards(from: Point, to: Point, length: number): Point {
  const share = length / distance(from, to);
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

const legsOf = (course: Point[]) => course.slice(1).map((to, i) => [course[i]!, to] as const);
const lengthOf = (course: Point[]) =>
  legsOf(course).reduce((sum, leg) => sum + distance(...leg), 0);

function pointAlong([from, ...rest]: Point[], length: number): Point {
  const leg = distance(from!, rest[0]!);
  return length <= leg ? towards(from!, rest[0]!, length) : pointAlong(rest, length - leg);
}

function parseStep(text: string): Step {
  const [placed = '', sides] = text.split('>');
  const [label = '', at] = placed.split('@');
  const labelRows = label.trim().split('|');
  return {
    name: labelRows.join(' '),
    labelRows,
    at: at === undefined ? undefined : parsePoint(at),
    sides: sides?.trim().split('/'),
  };
}

/** Spreads the stations that have no point evenly between the nearest two that have. */
function spread(steps: Step[]) {
  const pinned = steps.flatMap((step, index) => (step.name && step.at ? [index] : []));
  pinned.slice(1).forEach((end, i) => {
    const stretch = steps.slice(pinned[i], end + 1);
    const course = stretch.flatMap(({ at }) => (at ? [at] : []));
    const loose = stretch.filter(({ at }) => !at);
    const gap = lengthOf(course) / (loose.length + 1);
    const along = new Map<Step, number>();
    stretch
      .filter(({ at }) => at)
      .forEach((step, place) => along.set(step, lengthOf(course.slice(0, place + 1))));
    loose.forEach((step, place) => {
      along.set(step, gap * (place + 1));
      step.at = pointAlong(course, gap * (place + 1));
    });
    // A station may have been spread past a bend that is written after it.
    stretch.sort((a, b) => along.get(a)! - along.get(b)!);
    steps.splice(pinned[i]!, stretch.length, ...stretch);
  });
}

function checkOctilinear(line: LineLayout, course: Point[]) {
  for (const [from, to] of legsOf(course)) {
    const eighths = Math.atan2(to[1] - from[1], to[0] - from[0]) / (Math.PI / 4);
    if (Math.abs(eighths - Math.round(eighths)) > 1e-6) {
      throw new Error(`${line.name}: ${from} to ${to} is not level, upright or at 45°.`);
    }
  }
}

function layTrack(line: LineLayout, route: string, stations: Map<string, Station>): Track {
  const steps = route
    .trim()
    .split(/\s*[;\n]\s*/)
    .map(parseStep);
  for (const step of steps) step.at ??= stations.get(step.name)?.at;
  const course = steps.flatMap(({ at }) => (at ? [at] : []));
  checkOctilinear(line, course);
  spread(steps);

  const stops = steps.filter(({ name }) => name);
  let turns: string[] = [];
  for (const { name, labelRows, at, sides } of stops) {
    const [turn = '', ...later] = sides ?? turns;
    turns = [...later, turn];
    if (!at) throw new Error(`${name} ends a route, so it needs a point.`);
    const side = stations.get(name)?.side ?? SIDES[turn];
    if (!side) throw new Error(`${name} needs a side for its label, such as >ne.`);
    const station = stations.get(name) ?? { name, labelRows, side, at, platforms: [] };
    if (!station.platforms.some((platform) => platform.line === line)) {
      station.platforms.push({ line, at });
    }
    stations.set(name, station);
  }
  const waypoints = steps.flatMap(({ name, at }) => (at ? { name, at } : []));
  return { line, course, stops: stops.map(({ name }) => name), waypoints };
}

/** Gives every station of a layout its place. Lines that name the same station meet there. */
export function buildNetwork(city: Pick<CityLayout, 'lines' | 'walks' | 'railway'>): Network {
  const stations = new Map<string, Station>();
  const tracks = city.lines.flatMap((line) =>
    line.routes.map((route) => layTrack(line, route, stations)),
  );
  const named = (name: string) => {
    const station = stations.get(name);
    if (!station) throw new Error(`A walk names ${name}, which is on no line.`);
    return station;
  };
  return {
    tracks,
    stations: [...stations.values()],
    walks: (city.walks ?? []).map(([from, to]) => [named(from), named(to)]),
    besideRailway: Object.keys(city.railway ?? {}).map(named),
  };
}
