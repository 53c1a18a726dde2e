import { haversineKm, type Position } from '@/src/domain/geo';
import { WALK_KM } from '@/src/domain/planner/crossings';
import { groupBy, type FeedStation } from './feed';
import { undirected, type Links } from './links';

/** The stations whose positions can be believed. */
export type Positions = Map<string, Position>;

/** Km are rounded at both ends of a link, and a platform is half a km long. */
const SLACK_KM = 2;
const GROSS_KM = 10;
const KM_PER_DEGREE = 111;

export function straightKm(positions: Positions, code: string, otherCode: string): number {
  const [from, to] = [positions.get(code), positions.get(otherCode)];
  return from && to ? haversineKm(from, to) : 0;
}

function pairsWithin(positions: Positions, maxKm: number) {
  const northwards = [...positions].sort(([, a], [, b]) => a.lat - b.lat);
  const pairs: [string, string][] = [];
  for (const [index, [code, position]] of northwards.entries()) {
    for (let next = index + 1; next < northwards.length; next++) {
      const [otherCode, other] = northwards[next]!;
      if ((other.lat - position.lat) * KM_PER_DEGREE > maxKm) break;
      if (haversineKm(position, other) <= maxKm) pairs.push([code, otherCode]);
    }
  }
  return pairs;
}

const isLongerThanWalk = (links: Links, [code, otherCode]: [string, string]) =>
  (links.get(code)?.get(otherCode)?.km ?? 0) > WALK_KM + SLACK_KM;

/**
 * A straight line cannot be longer than the track, so where it is, one end is misplaced. The blame
 * goes to the station with most such links. A single one may be a wrong km, so it counts only
 * when it is gross, or the station also lies on top of its neighbour, the feed's usual slip.
 */
export function trustedPositions(
  stations: readonly FeedStation[],
  links: Links,
  checkedPosition: (code: string) => Position | null,
): Positions {
  const positions: Positions = new Map();
  for (const { code, position: stated } of stations) {
    const checked = checkedPosition(code);
    const agrees = stated && (!checked || haversineKm(stated, checked) <= SLACK_KM);
    const position = agrees ? stated : checked;
    if (position) positions.set(code, position);
  }
  const stacked = new Set(
    pairsWithin(positions, WALK_KM)
      .filter((pair) => isLongerThanWalk(links, pair))
      .flat(),
  );
  const stretched = undirected(links).flatMap(({ from, to, km }) => {
    const excessKm = straightKm(positions, from, to) - km * 1.05;
    const against = (code: string, other: string) => {
      const weight = excessKm > GROSS_KM || stacked.has(code) ? 2 : 1;
      return { code, other, weight };
    };
    return excessKm > SLACK_KM ? [against(from, to), against(to, from)] : [];
  });
  const suspects = [...groupBy(stretched, ({ code }) => code)].map(([code, own]) => {
    const evidence = () =>
      own.reduce((sum, { other, weight }) => (positions.has(other) ? sum + weight : sum), 0);
    return { code, evidence, share: evidence() / links.get(code)!.size };
  });

  suspects.sort((a, b) => b.share - a.share || b.evidence() - a.evidence());
  for (const { code, evidence, share } of suspects) {
    // A junction has dozens of links, and a few of them have wrong km.
    if (evidence() >= 2 && share >= 0.25 && !checkedPosition(code)) positions.delete(code);
  }
  return positions;
}

const placeWords = (name: string) =>
  name.match(/\b(?!Halt|Road|City|Town|Nagar|Cantt)[A-Z][a-z]{3,}/g) ?? ([] as string[]);

/**
 * Pairs of stations a short walk apart, such as the two halves of Dadar. Their names must agree
 * too, since many a misplaced station lies on top of another.
 */
export const walksBetween = (positions: Positions, nameOf: (code: string) => string) =>
  pairsWithin(positions, WALK_KM).filter(([code, otherCode]) =>
    placeWords(nameOf(code)).some((word) => placeWords(nameOf(otherCode)).includes(word)),
  );
