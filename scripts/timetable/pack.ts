import { TRAIN_TYPES } from '@/src/domain/records/train';
import { packRows } from '@/src/domain/stations/packedRows';
import { SEASONS, type Calendar } from '@/src/domain/timetable/calendar';
import { counted, paired, varintBytes, zigzag } from '@/src/domain/timetable/varints';
import { joinSections } from './container';
import { groupBy, hopsOf, type NamedTrip } from './feed';
import type { Link } from './links';
import type { Contents } from './enrich';

const placesOf = <Item>(items: readonly Item[]) =>
  new Map(items.map((item, index) => [item, index]));

/** The commonest come first, where an index takes one byte. */
const commonestFirst = (texts: readonly string[]) =>
  [...groupBy(texts, (text) => text)]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([text]) => text);

const gapsOf = (records: readonly { length: number }[]) => [
  0,
  ...records.map(({ length }) => length),
];

const calendarRecord = (calendar: Calendar) => [
  calendar.weekdays,
  calendar.firstDay,
  calendar.lastDay,
  ...counted(calendar.addedDays),
  ...counted(calendar.removedDays),
  Number(calendar.outlivesLastDay),
  SEASONS.indexOf(calendar.season),
  Number(calendar.hasOtherSeason),
  calendar.publishedDay,
];

/** Ascending trips as unbroken runs: the gap before each, and how many follow its first. */
function callsRecord(trips: readonly number[]) {
  const numbers: number[] = [];
  for (let first = 0, next = 0; first < trips.length;) {
    let last = first;
    while (trips[last + 1] === trips[last]! + 1) last++;
    numbers.push(...paired(trips[first]! - next, last - first));
    next = trips[last]! + 1;
    first = last + 1;
  }
  return numbers;
}

/** Trips between the same two stations go side by side, which makes the runs in `calls` long. */
function inFileOrder(trips: readonly NamedTrip[], stationIndex: Map<string, number>) {
  const keyed = trips.map((trip) => {
    const ends = [trip.halts[0]!, trip.halts.at(-1)!].map(({ code }) => stationIndex.get(code)!);
    return { trip, busier: Math.min(...ends), quieter: Math.max(...ends) };
  });
  keyed.sort(
    (a, b) =>
      a.busier - b.busier || a.quieter - b.quieter || Number(a.trip.number) - Number(b.trip.number),
  );
  return keyed.map(({ trip }) => trip);
}

/** The mirror of the readers in `src/domain/timetable`. */
export function pack(contents: Contents): Uint8Array {
  const codes = contents.stations.map(({ id }) => id);
  const stationIndex = placesOf(codes);
  const trips = inFileOrder(contents.trips, stationIndex);

  const linksByStation = codes.map((code) =>
    [...contents.links.get(code)!.values()].sort(
      (a, b) => b.trainCount - a.trainCount || stationIndex.get(a.to)! - stationIndex.get(b.to)!,
    ),
  );
  const turns = new Map(linksByStation.flatMap((links) => [...placesOf(links)]));
  const linkBetween = (from: string, to: string) => contents.links.get(from)!.get(to)!;

  function passedRecord(link: Link) {
    const isFromBusier = stationIndex.get(link.from)! < stationIndex.get(link.to)!;
    const passed = isFromBusier ? contents.passed.get(link) : undefined;
    const way = passed ? [link.from, ...passed, link.to] : [];
    return counted(way.slice(1).map((code, index) => turns.get(linkBetween(way[index]!, code))!));
  }

  const otherNameWords = trips.map(({ otherNames }) => otherNames.join(' | ').match(/\S+/g) ?? []);
  const words = commonestFirst([
    ...trips.flatMap(({ name }) => name.split(' ')),
    ...otherNameWords.flat(),
  ]);
  const calendarKeys = trips.map(({ calendar }) => calendarRecord(calendar).join());
  const distinctCalendars = commonestFirst(calendarKeys);
  const [wordIndex, calendarIndex] = [placesOf(words), placesOf(distinctCalendars)];

  const tripRecord = (trip: NamedTrip, index: number) => [
    calendarIndex.get(calendarKeys[index]!)!,
    TRAIN_TYPES.indexOf(trip.type),
    stationIndex.get(trip.halts[0]!.code)!,
    stationIndex.get(trip.halts.at(-1)!.code)!,
    ...counted(trip.name.split(' ').map((word) => wordIndex.get(word)!)),
    trip.halts[0]!.departureMin,
    ...hopsOf(trip).flatMap(({ from, to }) => {
      const link = linkBetween(from.code, to.code);
      return [
        ...paired(turns.get(link)!, zigzag(to.km - from.km - link.km)),
        ...paired(to.arrivalMin - from.departureMin, to.departureMin - to.arrivalMin),
      ];
    }),
  ];

  const callers = codes.map(() => new Set<number>());
  for (const [index, { halts }] of trips.entries()) {
    for (const { code } of halts) callers[stationIndex.get(code)!]!.add(index);
  }

  const stationLines = contents.stations.map((row) => packRows([row]));
  const passed = linksByStation.map((links) => varintBytes(links.flatMap(passedRecord)));
  const calls = callers.map((own) => varintBytes(callsRecord([...own])));
  const tripRecords = trips.map((trip, index) => varintBytes(tripRecord(trip, index)));
  const otherNames = otherNameWords.map((own) =>
    varintBytes(own.map((word) => wordIndex.get(word)!)),
  );
  const calendars = distinctCalendars.map((key) => varintBytes(key.split(',').map(Number)));

  return joinSections({
    about: Buffer.from(JSON.stringify(contents.about)),
    stationStarts: gapsOf(stationLines),
    stations: Buffer.from(stationLines.join('')),
    linkStarts: gapsOf(linksByStation),
    linkTargets: linksByStation.flat().map(({ to }) => stationIndex.get(to)!),
    linkKm: linksByStation.flat().map(({ km }) => km),
    passedStarts: gapsOf(passed),
    passed: passed.flat(),
    callStarts: gapsOf(calls),
    calls: calls.flat(),
    walks: contents.walks.flat().map((code) => stationIndex.get(code)!),
    tripNumbers: trips.map(({ number }) => Number(number)),
    tripStarts: gapsOf(tripRecords),
    trips: tripRecords.flat(),
    otherNameStarts: gapsOf(otherNames),
    otherNames: otherNames.flat(),
    calendarStarts: gapsOf(calendars),
    calendars: calendars.flat(),
    words: Buffer.from(words.join(' ')),
  });
}
