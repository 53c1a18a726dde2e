import { haversineKm } from '@/src/domain/geo';
import type { FeedHalt, FeedStation } from '../feed';
import type { Finding } from '../report';
import { rowError, type Archive } from './archive';
import { cellError, choiceIn, decimalIn, minutesIn, referenceIn } from './cells';

const FILE = 'stop_times.txt';
const COLUMNS = ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'];
/** Well past the longest run. A feed that counts in metres soon exceeds it. */
const MAX_KM = 15_000;
const IS_ALLOWED = { '': true, 0: true, 1: false, 2: true, 3: true };

export interface StopTime {
  row: number;
  sequence: number;
  station: FeedStation;
  /** Null where the train has no time, or takes nobody on and sets nobody down. */
  times: { arrivalMin: number; departureMin: number } | null;
  km: number | null;
}

/** Adds each row to the trip that it names. A null station is a stop with no station code. */
export function readStopTimes(
  archive: Archive,
  trips: Map<string, { stopTimes: StopTime[] }>,
  stops: Map<string, FeedStation | null>,
  maxHalts: number,
) {
  let count = 0;
  archive.read(FILE, COLUMNS, (cell, row) => {
    if (++count > maxHalts)
      throw new Error(`no more than ${maxHalts} halts fit in the packed file.`);
    const station = referenceIn(cell, 'stop_id', stops, 'stops.txt');
    if (!station) {
      throw cellError(cell, 'stop_id', 'Its stop_id or stop_code must be 1 to 5 letters.');
    }
    const sequence = decimalIn(cell, 'stop_sequence');
    if (sequence === null) throw cellError(cell, 'stop_sequence', 'Number every halt.');
    const km = decimalIn(cell, 'shape_dist_traveled');
    if (km !== null && (km < 0 || km > MAX_KM)) {
      throw cellError(cell, 'shape_dist_traveled', `Write km, from 0 to ${MAX_KM}.`);
    }
    const statedDepartureMin = minutesIn(cell, 'departure_time');
    const arrivalMin = minutesIn(cell, 'arrival_time') ?? statedDepartureMin;
    const isForPassengers =
      choiceIn(cell, 'pickup_type', IS_ALLOWED) || choiceIn(cell, 'drop_off_type', IS_ALLOWED);
    const times =
      isForPassengers && arrivalMin !== null
        ? { arrivalMin, departureMin: statedDepartureMin ?? arrivalMin }
        : null;
    const trip = referenceIn(cell, 'trip_id', trips, 'trips.txt');
    trip.stopTimes.push({ row, sequence, station, times, km });
  });
}

function isRepeatOf(earlier: StopTime | undefined, stopTime: StopTime) {
  if (earlier?.sequence !== stopTime.sequence) return false;
  if (JSON.stringify({ ...earlier, row: stopTime.row }) === JSON.stringify(stopTime)) return true;
  throw rowError(FILE, stopTime.row, `row ${earlier.row} has the same trip and stop_sequence.`);
}

const straightKm = ({ position: from }: FeedStation, { position: to }: FeedStation) =>
  from && to ? haversineKm(from, to) : 0;

/** A trip's rows as its halts in order, with whole km from its origin. */
export function haltsFrom(stopTimes: StopTime[], onMended: (finding: Finding) => void): FeedHalt[] {
  const halts: FeedHalt[] = [];
  let last: { station: FeedStation; km: number; departureMin: number } | undefined;

  stopTimes.sort((a, b) => a.sequence - b.sequence);
  for (const [index, stopTime] of stopTimes.entries()) {
    const { station, times, row } = stopTime;
    if (isRepeatOf(stopTimes[index - 1], stopTime)) continue;
    if (!times) {
      onMended('haltsLeftOut');
      continue;
    }
    if (times.departureMin < times.arrivalMin || times.arrivalMin < (last?.departureMin ?? 0)) {
      throw rowError(FILE, row, 'the time goes backwards. After midnight, count on from 24:00:00.');
    }
    let km = stopTime.km ?? 0;
    if (last && (stopTime.km === null || km < last.km)) {
      onMended('kmEstimated');
      km = last.km + straightKm(last.station, station);
    }
    halts.push({ code: station.code, ...times, km });
    last = { station, km, departureMin: times.departureMin };
  }

  const originKm = halts[0]?.km ?? 0;
  return halts.map(({ code, arrivalMin, departureMin, km }, index) => ({
    code,
    arrivalMin: index === 0 ? departureMin : arrivalMin,
    departureMin: index === halts.length - 1 ? arrivalMin : departureMin,
    km: Math.round(km - originKm),
  }));
}
