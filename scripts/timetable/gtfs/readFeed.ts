import { stationCodeInput, trainNumberInput } from '@/src/domain/inputs';
import { currentStationCode } from '@/src/domain/stations/formerCodes';
import { networkPosition } from '@/src/domain/stations/packedRows';
import { DAY_MIN, istDate } from '@/src/domain/time';
import type { Service } from '@/src/domain/timetable/calendar';
import { dayOffsetOf } from '@/src/domain/timetable/ride';
import { hopsOf, type Feed, type FeedStation, type FeedTrip } from '../feed';
import { addFinding, type Finding, type Report } from '../report';
import { openArchive, quoted, setOnce, type Archive } from './archive';
import { cellError, dateIn, decimalIn, referenceIn } from './cells';
import { everRuns, readServices, serviceSpelledBy, shiftedService } from './services';
import { haltsFrom, readStopTimes, type StopTime } from './stopTimes';

interface ListedTrip {
  number: string;
  name: string;
  service: Service;
  stopTimes: StopTime[];
}

const MAX_KM_PER_MIN = 3;

/** By stop_id. A stop with no station code is null, which is a fault only if a train calls there. */
function readStops(archive: Archive) {
  const stops = new Map<string, FeedStation | null>();
  archive.read('stops.txt', ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'], (cell) => {
    const [code] = ['stop_id', 'stop_code'].flatMap(
      (column) => stationCodeInput.safeParse(cell(column)).data ?? [],
    );
    const position = networkPosition({
      lat: decimalIn(cell, 'stop_lat'),
      lng: decimalIn(cell, 'stop_lon'),
    });
    const name = cell('stop_name');
    setOnce(
      stops,
      cell('stop_id'),
      code ? { code: currentStationCode(code), name, position } : null,
    );
  });
  return stops;
}

function readTrips(archive: Archive, report: Report) {
  const routes = new Map<string, { shortName: string; name: string }>();
  archive.read('routes.txt', ['route_id'], (cell) => {
    const route = { shortName: cell('route_short_name'), name: cell('route_long_name') };
    setOnce(routes, cell('route_id'), route);
  });

  const services = readServices(archive);
  const trips = new Map<string, ListedTrip>();
  archive.read('trips.txt', ['route_id', 'service_id', 'trip_id'], (cell) => {
    const { shortName, name } = referenceIn(cell, 'route_id', routes, 'routes.txt');
    const [number] = [cell('trip_short_name'), shortName, cell('trip_id')].flatMap(
      (text) => trainNumberInput.safeParse(text).data ?? [],
    );
    if (!number) {
      const advice = "It, trip_short_name or route_short_name must be the train's five digits.";
      throw cellError(cell, 'trip_id', advice);
    }
    const spelled = !services.has(cell('service_id')) && serviceSpelledBy(cell('service_id'));
    if (spelled) addFinding(report, 'daysFromServiceId', number);
    const service =
      spelled || referenceIn(cell, 'service_id', services, 'calendar.txt or calendar_dates.txt');
    if (!/[a-z]/i.test(name)) addFinding(report, 'unnamed', number);
    setOnce(trips, cell('trip_id'), { number, name, service, stopTimes: [] });
  });

  const used = new Set([...trips.values()].map(({ service }) => service));
  for (const [id, service] of services) {
    const hasDates = service.addedDays.length + service.removedDays.length > 0;
    if (hasDates && !used.has(service)) addFinding(report, 'unusedDates', quoted(id));
  }
  return trips;
}

function reasonToLeaveOut({ number, service, halts }: FeedTrip): Finding | null {
  if (number.startsWith('00')) return 'notForPassengers';
  if (halts.length < 2) return 'tooFewHalts';
  return everRuns(service) ? null : 'neverRuns';
}

function usableTrip({ stopTimes, ...listed }: ListedTrip, report: Report): FeedTrip[] {
  const note = (finding: Finding) => addFinding(report, finding, listed.number);
  const trip = { ...listed, halts: haltsFrom(stopTimes, note) };
  const reason = reasonToLeaveOut(trip);
  if (reason) {
    note(reason);
    return [];
  }
  // Times and km are both rounded, so a short hop gets a minute's grace.
  const isTooFast = hopsOf(trip).some(
    ({ from, to }) => to.km - from.km > (to.arrivalMin - from.departureMin + 1) * MAX_KM_PER_MIN,
  );
  if (isTooFast) note('tooFast');

  const days = dayOffsetOf(trip.halts[0]!.departureMin);
  for (const halt of trip.halts) {
    halt.arrivalMin -= days * DAY_MIN;
    halt.departureMin -= days * DAY_MIN;
  }
  return [{ ...trip, service: shiftedService(trip.service, days) }];
}

function readFeedInfo(archive: Archive, report: Report) {
  const rows = new Map<string, { publisher: string; date: string }>();
  if (archive.has('feed_info.txt')) {
    archive.read('feed_info.txt', ['feed_publisher_name'], (cell) => {
      const date = cell('feed_start_date') && dateIn(cell, 'feed_start_date');
      setOnce(rows, 'the feed', { publisher: cell('feed_publisher_name'), date });
    });
  }
  const [info] = rows.values();
  const publishedOn = info?.date || istDate(Number(archive.savedAt('stop_times.txt')));
  if (!info?.date) addFinding(report, 'undated', publishedOn);
  return { publishedOn, publisher: info?.publisher || null };
}

/** Reads a GTFS zip. What it mends or leaves out goes in the report; anything worse is thrown. */
export function readFeed(zip: Buffer, maxHalts: number): { feed: Feed; report: Report } {
  const archive = openArchive(zip);
  if (archive.has('frequencies.txt')) {
    archive.read('frequencies.txt', [], () => {
      throw new Error('trains given by headway are not read. List each of them in trips.txt.');
    });
  }
  const report: Report = {};
  const stops = readStops(archive);
  const listed = readTrips(archive, report);
  readStopTimes(archive, listed, stops, maxHalts);

  const trips = [...listed.values()].flatMap((trip) => usableTrip(trip, report));
  if (trips.length === 0) {
    throw new Error('trips.txt and stop_times.txt have no passenger train with two halts.');
  }
  const stations = new Map(
    [...stops.values()].flatMap((station) => (station ? [[station.code, station] as const] : [])),
  );
  return { feed: { ...readFeedInfo(archive, report), stations, trips }, report };
}
