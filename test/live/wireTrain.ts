import { istInstant, istMoment, MINUTE_MS } from '@/src/domain/time';

/** code, name, km, lat, lng, arrival, departure, day of arrival, platform (none: no halt) */
const RAJDHANI_PLACES = [
  ['NZM', 'Hazrat Nizamuddin', 0, 28.589, 77.254, null, '06:16', 1, '7'],
  ['MTJ', 'Mathura Jn', 134, 27.48, 77.673, '07:40', '07:40', 1],
  ['SWM', 'Sawai Madhopur', 350, 26.019, 76.357, '09:40', '09:40', 1],
  ['KOTA', 'Kota Jn', 458, 25.224, 75.881, '10:45', '10:55', 1, '2'],
  ['BRC', 'Vadodara Jn', 986, 22.311, 73.181, '17:30', '17:40', 1, '1'],
  ['PNVL', 'Panvel', 1395, 18.991, 73.121, '23:55', '00:05', 1, '7'],
  ['MAO', 'Madgaon', 1905, 15.268, 73.971, '09:20', '09:30', 2, '2'],
  ['ERS', 'Ernakulam Jn', 2640, 9.969, 76.291, '21:20', '21:25', 2, '1'],
  ['ALLP', 'Alappuzha', 2697, 9.485, 76.322, '22:28', '22:30', 2, '1'],
  ['KYJ', 'Kayamkulam Jn', 2741, 9.182, 76.512, '23:20', '23:20', 2],
  ['QLN', 'Kollam Jn', 2782, 8.886, 76.595, '00:03', '00:05', 3, '1'],
  ['TVC', 'Thiruvananthapuram Central', 2846, 8.487, 76.952, '01:50', null, 3, '2'],
];

/** Train 12432 with most halts left out. Its run of Tue 7 Oct 2025 is the default one. */
export const rajdhani = {
  number: '12432',
  name: 'Trivandrum Rajdhani',
  type: 'Rajdhani Express',
  runDays: ['tue', 'wed', 'sun'],
  classes: ['1A', '2A', '3A'],
  coachPosition: 'ENG-LPR-B1-B2-PC-A1-H1',
  places: RAJDHANI_PLACES,
};

const rowsOf = ({ places, coachPosition }) =>
  places.map(([code, name, distance, lat, lng, arrival, departure, day, platform], index) => ({
    sequence: index + 1,
    station: { code, name, lat, lng },
    isHalt: platform !== undefined,
    arrival,
    departure,
    arrivalDay: arrival && day,
    departureDay: departure && (arrival > departure ? day + 1 : day),
    distance,
    platform,
    coachPosition,
  }));

/** The `data` of RailRadar's schedule reply. */
export function wireSchedule(train = rajdhani) {
  const { places, ...summary } = train;
  return { train: summary, route: rowsOf(train) };
}

/**
 * The `data` of RailRadar's live reply at the instant `at`, for a run that is `lateMin` late all
 * the way. `rows` changes rows by station code; any other field replaces the reply's own.
 */
export function wireLive({
  at,
  train = rajdhani,
  startDate = '2025-10-07',
  lateMin = 0,
  rows = {},
  ...fields
}) {
  const onTimetableMs = Date.parse(at) - lateMin * MINUTE_MS;
  const places = rowsOf(train).map((row) => ({
    ...row,
    inMs: row.arrival && istMoment(startDate, row.arrival, row.arrivalDay - 1),
    outMs: row.departure && istMoment(startDate, row.departure, row.departureDay - 1),
  }));
  const current = places.findLast(({ inMs }) => inMs <= onTimetableMs);
  const next = places[current.sequence];
  const statusOf = ({ inMs, outMs }) =>
    inMs > onTimetableMs ? 'upcoming' : outMs && outMs <= onTimetableMs ? 'departed' : 'at-station';
  const hasLeft = statusOf(current) === 'departed';
  const progress = hasLeft ? (onTimetableMs - current.outMs) / (next.inMs - current.outMs) : 0;
  const instant = (atMs, plusMin = 0) => atMs && istInstant(atMs + plusMin * MINUTE_MS);

  return {
    trainNumber: train.number,
    trainName: train.name,
    startDate,
    lastUpdatedAt: istInstant(Date.parse(at)),
    status: next ? (current.inMs || hasLeft ? 'running' : 'not-started') : 'completed',
    isLive: true,
    trackingMode: 'real-time',
    delayMinutes: lateMin,
    currentLocation: {
      stationCode: current.station.code,
      stationName: current.station.name,
      sequence: current.sequence,
      status: statusOf(current),
      distanceFromOriginKm:
        current.distance + progress * ((next ?? current).distance - current.distance),
    },
    route: places.map((place) => ({
      sequence: place.sequence,
      stationCode: place.station.code,
      stationName: place.station.name,
      isHalt: place.isHalt,
      status: statusOf(place),
      distance: place.distance,
      platform: place.platform,
      coachPosition: place.coachPosition,
      scheduledArrival: instant(place.inMs),
      scheduledDeparture: instant(place.outMs),
      actualArrival: instant(place.inMs, lateMin),
      actualDeparture: instant(place.outMs, lateMin),
      ...rows[place.station.code],
    })),
    ...fields,
  };
}
