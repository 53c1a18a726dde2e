import { readFileSync } from 'node:fs';
import AdmZip from 'adm-zip';
import { sharedPath } from '../support/needs';

// The all-India feed read in the most obvious way, with none of the importer's code.

export interface PlainHalt {
  code: string;
  arrivalMin: number;
  departureMin: number;
  km: number;
}

export interface PlainTrain {
  number: string;
  name: string;
  /** Monday first. */
  runDays: boolean[];
  firstDate: string;
  lastDate: string;
  halts: PlainHalt[];
}

export const AUGUST = sharedPath('data/timetable/gtfs-2026-08-30.zip');
export const MAY = sharedPath('data/timetable/gtfs-2026-05-30.zip');

/** The columns that are read here have no quoted cells. */
function rowsOf<Column extends string>(text: string, wanted: Column[]) {
  const [header = '', ...lines] = text.trim().split(/\r?\n/);
  const places = wanted.map((name) => [name, header.split(',').indexOf(name)] as const);
  return lines.map((line) => {
    const cells = line.split(',');
    return Object.fromEntries(places.map(([name, at]) => [name, cells[at]])) as Record<
      Column,
      string
    >;
  });
}

const minutesOf = (time: string) => Number(time.slice(0, -6)) * 60 + Number(time.slice(-5, -3));
const dashed = (date: string) => date.replace(/(....)(..)(..)/, '$1-$2-$3');

/** An edition's passenger trains, by number. */
export function plainTrains(file: string): Map<string, PlainTrain> {
  const zip = new AdmZip(file);
  const routes = rowsOf(zip.readAsText('routes.txt'), ['route_id', 'route_long_name']);
  const names = new Map(routes.map((row) => [row.route_id, row.route_long_name]));
  const trains = new Map<string, PlainTrain>();
  for (const row of rowsOf(zip.readAsText('trips.txt'), ['trip_id', 'service_id'])) {
    if (row.trip_id.startsWith('00')) continue;
    trains.set(row.trip_id, {
      number: row.trip_id,
      name: names.get(row.trip_id) ?? '',
      runDays: 'Mon Tue Wed Thu Fri Sat Sun'.split(' ').map((day) => row.service_id.includes(day)),
      firstDate: dashed(row.service_id.slice(-17, -9)),
      lastDate: dashed(row.service_id.slice(-8)),
      halts: [],
    });
  }
  const stopTimes = rowsOf(zip.readAsText('stop_times.txt'), [
    'trip_id',
    'stop_id',
    'arrival_time',
    'departure_time',
    'shape_dist_traveled',
  ]);
  for (const row of stopTimes) {
    trains.get(row.trip_id)?.halts.push({
      code: row.stop_id,
      arrivalMin: minutesOf(row.arrival_time),
      departureMin: minutesOf(row.departure_time),
      km: Number(row.shape_dist_traveled),
    });
  }
  return trains;
}

export const plainStations = (file: string) =>
  rowsOf(new AdmZip(file).readAsText('stops.txt'), [
    'stop_id',
    'stop_name',
    'stop_lat',
    'stop_lon',
  ]).map((row) => ({
    code: row.stop_id,
    name: row.stop_name,
    lat: Number(row.stop_lat),
    lng: Number(row.stop_lon),
  }));

export const trainsWithFault = (fault: string) =>
  rowsOf(readFileSync(sharedPath('data/timetable/faults.csv'), 'utf8'), ['number', 'fault'])
    .filter((row) => row.fault === fault)
    .map((row) => row.number);

/** The list of faults lacks six short trains that never leave the Konkan line. */
export const konkanTrains = () => [
  ...trainsWithFault('konkan-monsoon'),
  ...['10109', '10110', '50107', '50108', '70101', '70102'],
];

export const RENUMBERED = ['12469', '12470', '22927', '22928'];

/** The trains as they run outside the monsoon. */
export function plainWinterTrains(): PlainTrain[] {
  const [trains, may] = [plainTrains(AUGUST), plainTrains(MAY)];
  for (const number of konkanTrains()) {
    const ordinary = may.get(number);
    if (ordinary) trains.set(number, ordinary);
  }
  return [...trains.values()];
}

export const endsWithItsDates = ({ number }: PlainTrain) =>
  number.startsWith('0') || RENUMBERED.includes(number);

export const plainStartsOn = (train: PlainTrain, date: string) =>
  train.runDays[(new Date(date).getUTCDay() + 6) % 7] === true &&
  date >= train.firstDate &&
  (date <= train.lastDate || !endsWithItsDates(train));
