import AdmZip from 'adm-zip';
import Papa from 'papaparse';
import { readStarterStations } from '@/scripts/stations/table';
import { haversineKm } from '@/src/domain/geo';

export interface TestTrain {
  number: string;
  name?: string;
  /** Such as `Mon-Thu`. Daily if absent. */
  days?: string;
  /** Such as `20260101-20270830`. */
  dates?: string;
  /** `CODE arrival[-departure] [km]`, parted by commas. Hours go on past 24. */
  halts: string;
}

/** Name, latitude and longitude, for stations that the starter list lacks. */
export type TestStations = Record<string, [string, number, number]>;

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const TRACK_KM_PER_STRAIGHT_KM = 1.15;

const serviceIdOf = ({ days = 'Mon-Tue-Wed-Thu-Fri-Sat-Sun', dates = '20200101-20991231' }) =>
  `${days}_${dates}`;

function calendarRow(serviceId: string) {
  const [days, dates] = serviceId.toLowerCase().split('_');
  return {
    service_id: serviceId,
    ...Object.fromEntries(WEEKDAYS.map((day) => [day, Number(days.includes(day.slice(0, 3)))])),
    start_date: dates.slice(0, 8),
    end_date: dates.slice(9),
  };
}

/** The tables of a GTFS feed, as text by file name. */
export function feedTables(
  trains: readonly TestTrain[],
  { stations = {} as TestStations, publishedOn = '20260830' } = {},
): Record<string, string> {
  const starter = new Map(readStarterStations().map((station) => [station.code, station]));
  const stops = new Map();
  function stopAt(code: string) {
    const known = starter.get(code);
    if (!stations[code] && !known) throw new Error(`Give the position of ${code}.`);
    const [name, lat, lng] = stations[code] ?? [known.name, known.position.lat, known.position.lng];
    stops.set(code, { stop_id: code, stop_name: name.toUpperCase(), stop_lat: lat, stop_lon: lng });
    return { lat, lng };
  }

  const tripIdOf = (train: TestTrain) =>
    train === trains.find(({ number }) => number === train.number)
      ? train.number
      : `${train.number}-${trains.indexOf(train)}`;

  const stopTimes = trains.flatMap((train) => {
    let [km, last] = [0, null];
    return train.halts.split(/,\s*/).map((halt, index) => {
      const [code, times, statedKm] = halt.trim().split(' ');
      const [arrival, departure = arrival] = times.split('-');
      const here = stopAt(code);
      km = Number(
        statedKm ?? km + Math.ceil(haversineKm(last ?? here, here) * TRACK_KM_PER_STRAIGHT_KM),
      );
      last = here;
      return {
        trip_id: tripIdOf(train),
        arrival_time: `${arrival}:00`,
        departure_time: `${departure}:00`,
        stop_id: code,
        stop_sequence: index + 1,
        shape_dist_traveled: km,
      };
    });
  });

  const tables = {
    'feed_info.txt': [{ feed_publisher_name: 'the tests', feed_start_date: publishedOn }],
    'stops.txt': [...stops.values()],
    'routes.txt': trains.map(({ number, name = 'EXP' }) => ({
      route_id: number,
      route_short_name: number,
      route_long_name: name,
    })),
    'trips.txt': trains.map((train) => ({
      route_id: train.number,
      service_id: serviceIdOf(train),
      trip_id: tripIdOf(train),
    })),
    'calendar.txt': [...new Set(trains.map(serviceIdOf))].map(calendarRow),
    'stop_times.txt': stopTimes,
  };
  return Object.fromEntries(
    Object.entries(tables).map(([file, rows]) => [
      file,
      `${Papa.unparse(rows, { newline: '\n' })}\n`,
    ]),
  );
}

/** A table that is undefined is left out. */
export function zipOf(tables: Record<string, string | Buffer | undefined>): Buffer {
  const zip = new AdmZip();
  for (const [file, text] of Object.entries(tables)) {
    if (text !== undefined) zip.addFile(file, Buffer.from(text));
  }
  return zip.toBuffer();
}
