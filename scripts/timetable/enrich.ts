import type { Row } from '@/src/domain/stations/packedRows';
import { cityName } from '@/src/domain/timetable/cities';
import type { About } from '@/src/domain/timetable/layout';
import { isLocalType } from '@/src/domain/timetable/trips';
import { readStarterStations } from '../stations/table';
import type { MergedFeed, NamedTrip } from './feed';
import { linksOf, type Link, type Links } from './links';
import { placesPassed } from './placesPassed';
import { trustedPositions, walksBetween } from './positions';
import { addFinding, type Report } from './report';
import { plainName, readableStationName } from './stationNames';
import { namedTrips } from './trainNames';

/** All that goes into the packed file. */
export interface Contents {
  about: About;
  /** Busiest first. */
  stations: Row[];
  trips: NamedTrip[];
  links: Links;
  passed: Map<Link, string[]>;
  walks: [string, string][];
}

/** A suburban halt sees more trains than a state capital, but far fewer people search for it. */
const LONG_DISTANCE_WEIGHT = 10;
const TERMINUS_WEIGHT = 2;

function busiestFirst(trips: readonly NamedTrip[]): string[] {
  const weights = new Map<string, number>();
  for (const { halts, type } of new Map(trips.map((trip) => [trip.number, trip])).values()) {
    const weight = isLocalType(type) ? 1 : LONG_DISTANCE_WEIGHT;
    for (const [index, { code }] of halts.entries()) {
      const isEnd = index === 0 || index === halts.length - 1;
      weights.set(code, (weights.get(code) ?? 0) + weight * (isEnd ? TERMINUS_WEIGHT : 1));
    }
  }
  return [...weights]
    .sort(([a, aWeight], [b, bWeight]) => bWeight - aWeight || (a < b ? -1 : 1))
    .map(([code]) => code);
}

/** Adds what a feed does not say: readable names, types, places passed and walks. */
export function enrich(feed: MergedFeed, report: Report): Contents {
  const main = new Map(readStarterStations().map((station) => [station.code, station]));
  const names = new Map(
    [...feed.stations].map(([code, { name }]) => [code, [readableStationName(name) || code]]),
  );
  for (const [code, { name }] of main) names.get(code)?.unshift(plainName(name));

  // Of a station's other names, those of one word are its city's: Goa, Vizag, Calcutta.
  const cityNames = new Map(
    [...names.keys()].map((code) => [
      code,
      [cityName(code) ?? '', ...(main.get(code)?.otherNames ?? [])].filter((name) =>
        /^[A-Za-z]+$/.test(name),
      ),
    ]),
  );

  const trips = namedTrips(feed.trips, names, cityNames);
  const served = busiestFirst(trips).map((code) => feed.stations.get(code)!);
  const links = linksOf(trips);
  const positions = trustedPositions(served, links, (code) => main.get(code)?.position ?? null);

  const stations = served.map(({ code, position: stated }) => {
    const position = positions.get(code);
    if (!position) addFinding(report, stated ? 'doubtfulPosition' : 'noPosition', code);
    else if (position !== stated) addFinding(report, 'movedPosition', code);
    return {
      id: code,
      names: names.get(code)!.slice(0, 1),
      position: position ?? stated,
      isPositionDoubtful: !position,
    };
  });

  const compiler = plainName(feed.publisher ?? '');
  return {
    about: {
      publishedOn: feed.publishedOn,
      credit: `Timetable of Indian Railways${compiler && `, compiled by ${compiler}`}.`,
      haltCount: trips.reduce((count, { halts }) => count + halts.length, 0),
    },
    stations,
    trips,
    links,
    passed: placesPassed(links, positions),
    walks: walksBetween(positions, (code) => names.get(code)![0]!),
  };
}
