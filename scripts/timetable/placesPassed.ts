import { undirected, type Link, type Links } from './links';
import { straightKm, type Positions } from './positions';

/** Stretches of line with no station on them, by the code of either end. */
type Track = Map<string, { to: string; km: number }[]>;

interface Step {
  code: string;
  km: number;
  cost: number;
  previous: Step | null;
}

/** Long stretches cost more by the km, so the line with most stations wins. */
const costOf = (km: number) => km * (1 + km / 100);
const longestDetourKm = (km: number) => km * 1.1 + 3;

/** Positions are seldom further out than this, so the track is at least the rest of a straight line. */
const POSITION_ERROR_KM = 15;
const leastKm = (positions: Positions, code: string, otherCode: string) =>
  Math.max(0, straightKm(positions, code, otherCode) - POSITION_ERROR_KM);

/** Dijkstra's search. Few lines branch, so a plain list serves for the frontier. */
function cheapestWay(track: Track, positions: Positions, link: Link, maxKm: number) {
  const frontier: Step[] = [{ code: link.from, km: 0, cost: 0, previous: null }];
  const settled = new Set<string>();
  for (let step = frontier.pop(); step; step = frontier.pop()) {
    if (step.code === link.to) return step;
    if (settled.has(step.code)) continue;
    settled.add(step.code);
    for (const { to, km } of track.get(step.code) ?? []) {
      if (settled.has(to) || step.km + km + leastKm(positions, to, link.to) > maxKm) continue;
      const next = { code: to, km: step.km + km, cost: step.cost + costOf(km), previous: step };
      frontier.splice(frontier.findLastIndex(({ cost }) => cost > next.cost) + 1, 0, next);
    }
  }
  return null;
}

/**
 * The stations that a train passes on each link, found by following the stopping trains' shorter
 * links. The shortest links are taken first, and those that nothing divides make up the track.
 */
export function placesPassed(links: Links, positions: Positions): Map<Link, string[]> {
  const track: Track = new Map([...links.keys()].map((code) => [code, []]));
  const passed = new Map<Link, string[]>();
  const measured = undirected(links).map((link) => ({
    link,
    // A km that is far too small would be a short cut for every other train.
    km: Math.max(link.km, leastKm(positions, link.from, link.to)),
  }));

  for (const { link, km } of measured.sort((a, b) => a.km - b.km)) {
    const way = cheapestWay(track, positions, link, longestDetourKm(km));
    if (!way) {
      track.get(link.from)!.push({ to: link.to, km });
      track.get(link.to)!.push({ to: link.from, km });
      continue;
    }
    const backwards: string[] = [];
    for (let step = way.previous; step?.previous; step = step.previous) backwards.push(step.code);
    passed.set(link, backwards.toReversed());
    passed.set(links.get(link.to)!.get(link.from)!, backwards);
  }
  return passed;
}
