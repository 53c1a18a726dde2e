import { hopsOf, type FeedHalt } from './feed';

/** Two stations that are consecutive halts of some train, seen from the first. */
export interface Link {
  from: string;
  to: string;
  /** What most trains in either direction say, so that one wrong figure does no harm. */
  km: number;
  /** In this direction. It can be 0, as every link has its reverse. */
  trainCount: number;
}

/** By the codes of the two ends. */
export type Links = Map<string, Map<string, Link>>;

export function linksOf(trips: readonly { halts: readonly FeedHalt[] }[]): Links {
  const links: Links = new Map();
  const statedKm = new Map<Link, number[]>();

  function add(from: string, to: string, km: number, trainCount: number) {
    if (!links.has(from)) links.set(from, new Map());
    let link = links.get(from)!.get(to);
    if (!link) {
      links.get(from)!.set(to, (link = { from, to, km, trainCount: 0 }));
      statedKm.set(link, []);
    }
    link.trainCount += trainCount;
    statedKm.get(link)!.push(km);
  }

  for (const trip of trips) {
    for (const { from, to } of hopsOf(trip)) {
      add(from.code, to.code, to.km - from.km, 1);
      add(to.code, from.code, to.km - from.km, 0);
    }
  }
  for (const [link, figures] of statedKm) {
    link.km = figures.sort((a, b) => a - b)[figures.length >> 1]!;
  }
  return links;
}

/** Each pair of stations once. */
export const undirected = (links: Links) =>
  [...links.values()].flatMap((byTarget) =>
    [...byTarget.values()].filter(({ from, to }) => from < to),
  );
