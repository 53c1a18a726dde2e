import { dayNumber, seasonOf, type Season } from '@/src/domain/timetable/calendar';
import { isSpecialNumber } from '@/src/domain/timetable/trips';
import { groupBy, type Feed, type FeedTrip, type MergedFeed, type MergedTrip } from './feed';
import { addFinding, type Report } from './report';

/** Every train on the Konkan line calls at one of these. Madgaon has other lines too. */
const KONKAN_STATIONS = new Set(
  'MNI KHED CHI SGR RN RAJP KKW SNDD KUDL SWV THVM KRMI KAWR ANKL KT MRDW BTJL BYNR KUDA UD SL'.split(
    ' ',
  ),
);
/** An end this soon after publication is worth reporting. Most trains' dates last a year. */
const SOON_DAYS = 123;

/** An edition has the times of the season in which it came out, or in which the trip begins. */
function seasonOfTimes(trips: FeedTrip[], { publishedOn }: Feed): Season {
  const [trip, another] = trips;
  // A feed that gives a train several trips has dated its seasons itself.
  if (!trip || another || isSpecialNumber(trip.number) || trip.service.weekdays === 0) {
    return 'allYear';
  }
  return trip.halts.some(({ code }) => KONKAN_STATIONS.has(code))
    ? seasonOf(Math.max(trip.service.firstDay, dayNumber(publishedOn)))
    : 'allYear';
}

const slotOf = ({ halts }: FeedTrip, day: number) =>
  [halts[0]!.code, halts[0]!.departureMin, halts.at(-1)!.code, day].join();

/**
 * The newest edition says which trains there are. An older one adds only the other season's times
 * of a Konkan train. `feeds` come newest first.
 */
export function mergeEditions(feeds: [Feed, ...Feed[]], report: Report): MergedFeed {
  const editions = feeds.map((feed) => ({
    feed,
    trains: groupBy(feed.trips, (trip) => trip.number),
  }));
  const { feed: newest, trains } = editions[0]!;
  const regularTrips = newest.trips.filter(({ number }) => !isSpecialNumber(number));
  const openingSlots = new Set(regularTrips.map((trip) => slotOf(trip, trip.service.firstDay)));
  const publishedDay = dayNumber(newest.publishedOn);

  const trips = [...trains].flatMap(([number, ownTrips]): MergedTrip[] => {
    const timings = editions.map(({ feed, trains: itsTrains }) => {
      const itsTrips = itsTrains.get(number) ?? [];
      return { feed, trips: itsTrips, season: seasonOfTimes(itsTrips, feed) };
    });
    const own = timings[0]!;
    const isSeasonal = own.season !== 'allYear';
    const other = timings.find(({ season }) => season !== 'allYear' && season !== own.season);
    const kept = isSeasonal && other ? [own, other] : [own];
    if (isSeasonal) addFinding(report, other ? 'bothSeasons' : 'oneSeason', number);

    const last = ownTrips.reduce((a, b) => (b.service.lastDay > a.service.lastDay ? b : a));
    const { lastDay } = last.service;
    const isRegular = !isSpecialNumber(number) && last.service.weekdays !== 0;
    const isRenumbered = isRegular && openingSlots.has(slotOf(last, lastDay + 1));
    const goesOn = isRegular && !isRenumbered;
    if (isRenumbered) addFinding(report, 'renumbered', number);
    if (goesOn && lastDay <= publishedDay + SOON_DAYS) addFinding(report, 'outlivesDates', number);

    return kept.flatMap((timing) =>
      timing.trips.map(({ service, halts }) => ({
        number,
        name: last.name,
        halts,
        calendar: {
          ...service,
          outlivesLastDay: goesOn && (isSeasonal || service.lastDay === lastDay),
          season: timing.season,
          hasOtherSeason: kept.length > 1,
          publishedDay: dayNumber(timing.feed.publishedOn),
        },
      })),
    );
  });

  for (const { number } of feeds.flatMap((feed) => feed.trips)) {
    if (!trains.has(number)) addFinding(report, 'withdrawn', number);
  }
  const stations = new Map([...feeds].reverse().flatMap((feed) => [...feed.stations]));
  return { ...newest, stations, trips };
}
