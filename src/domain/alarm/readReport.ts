import { hasPosition } from '../geo';
import type { LiveStop } from '../records/live';
import { bestArrival } from '../run/bestTimes';
import { callNearKm } from '../run/calls';
import { disruptionOf } from '../run/disruption';
import { seenAtKm } from '../run/progress';
import type { RunStatus } from '../run/status';
import type { AlarmDraft } from './alarm';
import { directKmOf, fastestRunMs, stationPositions } from './reach';
import type { RunChange, RunReport } from './runFacts';

type Destination = Omit<AlarmDraft, 'report'>;

function changeFor(status: RunStatus, stop: LiveStop | undefined): RunChange | null {
  const disruption = disruptionOf(status);
  if (disruption?.kind === 'cancelled') return 'cancelled';
  if (!stop) return status.isDiverted ? 'diverted' : null;
  if (stop.progress !== 'skipped') return null;
  const lastIndex = status.stops.findLastIndex(({ progress }) => progress !== 'skipped');
  return status.stops.indexOf(stop) > lastIndex ? 'endsShort' : 'diverted';
}

/** Forecasts are left out on purpose: only where the train has been seen limits where it can be. */
function sighting(status: RunStatus, stop: LiveStop, alarm: Destination, nowMs: number) {
  const hasStarted = status.runState !== 'notStarted';
  const trainKm = hasStarted ? seenAtKm(status) : 0;
  if (trainKm === null) return { seen: null, notBeforeMs: null };

  const startKm = status.stops.find(({ progress }) => progress !== 'skipped')?.distanceKm ?? 0;
  const km = Math.max(stop.distanceKm - Math.max(trainKm, startKm), 0);
  const directKm = directKmOf(km, hasPosition(status) ? status : null, stationPositions(alarm)[0]);
  const atMs =
    status.isTracked && status.updatedAt && Math.min(Date.parse(status.updatedAt), nowMs);
  const newStartMs = !hasStarted && status.rescheduledTo && Date.parse(status.rescheduledTo);
  const movesFromMs = Math.max(atMs || 0, newStartMs || 0);
  return {
    seen: atMs ? { atMs, km, directKm } : null,
    notBeforeMs: movesFromMs ? movesFromMs + fastestRunMs(directKm) : null,
  };
}

/** What a run's status says about the alarm's stop. */
export function readReport(status: RunStatus, alarm: Destination, nowMs: number): RunReport {
  const stop = callNearKm(status.stops.slice(1), alarm.destCode, alarm.run?.stopKm ?? 0);
  const arrival = stop && bestArrival(status, stop);
  const progress = status.source === 'report' ? stop?.progress : undefined;
  const hasReachedStop = progress === 'here' || progress === 'passed';
  return {
    ...(stop?.progress === 'ahead'
      ? sighting(status, stop, alarm, nowMs)
      : { seen: null, notBeforeMs: null }),
    hasStarted: status.runState !== 'notStarted',
    expectedAtMs: arrival && arrival.basis !== 'timetable' ? arrival.atMs : null,
    hasReachedStop,
    reachedAtMs: hasReachedStop ? Math.min(arrival?.atMs ?? nowMs, status.asOfMs ?? nowMs) : null,
    hasLeftStop: progress === 'passed',
    platform: (progress && stop?.platform) ?? null,
    change: changeFor(status, stop),
  };
}
