import { ProxyError } from '@/proxy/errors';
import type { LiveStatus } from '@/src/domain/records/live';
import type { RailRadarCall } from './call';
import { readExceptions } from './exceptions';
import { rescheduling, routeAsRun, type RunRow } from './liveExceptions';
import { liveReplySchema, type WireLive } from './liveReply';
import { instantOrNull, soundDelayMin, toStops } from './liveStops';
import { positionOrNulls } from './routeFields';

const RUN_STATES = new Map<string, LiveStatus['runState']>([
  ['not-started', 'notStarted'],
  ['running', 'running'],
  ['completed', 'arrived'],
  ['cancelled', 'cancelled'],
]);

/** A code can occur twice on a route, so the sequence decides between its rows. */
function currentRowIndex(rows: RunRow[], { currentLocation: location }: WireLive) {
  const isNamed = (row: RunRow) => row.stationCode === location?.stationCode;
  const exactIndex = rows.findIndex((row) => isNamed(row) && row.sequence === location?.sequence);
  return exactIndex < 0 ? rows.findIndex(isNamed) : exactIndex;
}

function whereabouts(rows: RunRow[], reply: WireLive) {
  const location = reply.currentLocation;
  const index = currentRowIndex(rows, reply);
  const fromKm = rows[index]?.distance ?? null;
  const nextRow = rows.find((row, at) => at > index && !row.isSkipped);
  // `segmentProgress` measures the way to the next row, which need not be a halt.
  const byProgressKm =
    fromKm === null
      ? null
      : fromKm + ((nextRow?.distance ?? fromKm) - fromKm) * (location?.segmentProgress ?? 0);
  return {
    currentStationCode: location?.stationCode ?? null,
    currentStationName: location?.stationName ?? rows[index]?.stationName ?? null,
    positionKm: location?.distanceFromOriginKm ?? byProgressKm,
  };
}

function diversionOf({ exceptions }: WireLive): LiveStatus['diversion'] {
  const places = exceptions
    .flatMap(({ diverted }) => diverted?.divertedStations ?? [])
    .flatMap((row) => {
      const { stationCode: code, stationName, distance: km, isHalt } = row;
      const name = stationName ?? code;
      return km === null
        ? []
        : { code, name, km, isHalt, elapsedMin: null, ...positionOrNulls(row) };
    });
  return places.length > 0 ? places : undefined;
}

function toLiveStatus(reply: WireLive): LiveStatus {
  const disruption = readExceptions(reply.exceptions, reply.startDate);
  // The provider can announce a cancellation and leave the status and the rows as they were.
  const status = disruption.kinds.includes('cancelled') ? 'cancelled' : reply.status;
  const run = {
    startDate: reply.startDate,
    runState: RUN_STATES.get(status) ?? 'unknown',
    isTracked: reply.trackingMode ? reply.trackingMode === 'real-time' : reply.isLive,
  };
  const rows = routeAsRun(reply, disruption);
  const { stops, coachOrders } = toStops(rows, run);
  const { isRescheduled, departureMs } = rescheduling(reply, disruption);

  const hasEnded = run.runState === 'arrived' || run.runState === 'cancelled';
  const isReported = run.isTracked && run.runState !== 'cancelled';
  const fix = isReported && reply.currentLocation?.isActualPosition ? reply.currentLocation : null;
  const here = stops.find((stop) => stop.progress === 'here');
  // `nextHalt` can name a halt that the train has left or will miss, so the rows come first.
  const next = stops.find((stop) => stop.progress === 'ahead');

  return {
    trainNumber: reply.trainNumber,
    trainName: reply.trainName ?? reply.trainNumber,
    ...run,
    isDiverted:
      disruption.kinds.includes('diverted') || rows.some((row) => row.status === 'diverted'),
    diversion: diversionOf(reply),
    isRescheduled,
    rescheduledTo: instantOrNull(departureMs),
    notices: disruption.notices,
    ...whereabouts(rows, reply),
    isHeld: !here && reply.currentLocation?.status === 'at-station',
    nextStationCode: hasEnded ? null : ((next ?? reply.nextHalt)?.stationCode ?? null),
    ...positionOrNulls(fix?.coordinates),
    delayMin: isReported ? soundDelayMin(reply.delayMinutes) : null,
    speedKmh: fix?.speedKmh ?? null,
    platform: (here ?? next)?.platform ?? null,
    updatedAt: instantOrNull(reply.lastUpdatedAt),
    stops,
    coachOrders,
  };
}

export async function fetchLive(call: RailRadarCall, trainNumber: string, startDate: string) {
  const params = { date: startDate, includeCoordinates: true };
  const live = toLiveStatus(await call(`/trains/${trainNumber}/live`, liveReplySchema, params));
  // As a success, it would replace the last good copy with an empty timeline.
  if (live.stops.length === 0 && live.runState !== 'cancelled')
    throw new ProxyError('PROVIDER_FAILED', { note: 'The run has no halts' });
  return live;
}
