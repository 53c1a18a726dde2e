import { missedHalts } from '../missedHalts';
import type { DisruptedRun } from '../records/disruptions';
import type { LiveStatus, LiveStop } from '../records/live';
import type { Provenance } from '../records/reply';
import type { Schedule } from '../records/schedule';
import { istInstant, MINUTE_MS } from '../time';
import { bestArrival, bestDeparture } from './bestTimes';
import { runPhase, seenAtKm } from './progress';
import { scheduledDepartureMs } from './stopTimes';

export const SOURCES = ['report', 'phone', 'timetable'] as const;
/** Where knowledge of a run came from. What the timetable says of it is only a guess. */
export type Source = (typeof SOURCES)[number];

/** All that is known of a run. */
export interface RunStatus extends LiveStatus {
  source: Source;
  /** When the source last saw the train. */
  asOfMs: number | null;
}

const unreported = ({ train, stops, coachOrders }: Schedule, startDate: string): LiveStatus => ({
  trainNumber: train.number,
  trainName: train.name,
  startDate,
  runState: 'unknown',
  isTracked: false,
  isDiverted: false,
  rescheduledTo: null,
  currentStationCode: null,
  currentStationName: null,
  nextStationCode: null,
  lat: null,
  lng: null,
  positionKm: null,
  delayMin: null,
  speedKmh: null,
  platform: null,
  updatedAt: null,
  // The timetable's platform is the usual one, not this run's.
  stops: stops.map((stop) => ({
    progress: 'ahead',
    expArr: null,
    expDep: null,
    ...stop,
    platform: null,
  })),
  coachOrders,
});

/** The stops that the list takes from a run. Where the train was seen, it did call. */
function stopsMissed(live: LiveStatus, listed: DisruptedRun, schedule?: Schedule | null) {
  // A report of a diversion already has its own halts, which the list knows nothing of.
  if (live.isDiverted && !listed.kinds.includes('cancelled'))
    listed = { ...listed, diversions: [] };
  const halts = live.stops.map(({ stationCode: code }) => ({ code, isHalt: true }));
  const isPathOfRun = schedule?.stops.length === halts.length && schedule.path.length > 0;
  const places = isPathOfRun ? schedule.path : halts;
  const isMissed = missedHalts(
    listed,
    places.map(({ code }) => code),
  ).filter((_, index) => places[index]?.isHalt);
  return live.stops.filter((stop, index) => isMissed[index] && !stop.actArr && !stop.actDep);
}

function listedDeparture({ startDate, stops: [origin] }: LiveStatus, listed: DisruptedRun) {
  const dueOutMs = origin && scheduledDepartureMs(startDate, origin);
  if (listed.rescheduledTo || !dueOutMs || !listed.rescheduledByMin) return listed.rescheduledTo;
  return istInstant(dueOutMs + listed.rescheduledByMin * MINUTE_MS);
}

function withListed(
  live: LiveStatus,
  listed: DisruptedRun,
  schedule?: Schedule | null,
): LiveStatus {
  const isCancelled = listed.kinds.includes('cancelled');
  // A cancellation can be withdrawn, and a train that is seen moving has been restored.
  if (isCancelled && seenAtKm(live)) return live;
  const missed = stopsMissed(live, listed, schedule);
  return {
    ...live,
    runState: isCancelled ? 'cancelled' : live.runState,
    isDiverted: live.isDiverted || listed.kinds.includes('diverted'),
    isRescheduled: live.isRescheduled || listed.kinds.includes('rescheduled'),
    rescheduledTo: live.rescheduledTo ?? listedDeparture(live, listed),
    notices: [...new Set([...(live.notices ?? []), ...listed.notices])],
    stops: live.stops.map((stop) =>
      missed.includes(stop) ? { ...stop, progress: 'skipped', expArr: null, expDep: null } : stop,
    ),
  };
}

/** A run that has not left stands at the first stop that it serves. */
function atItsStart(live: LiveStatus): LiveStatus {
  const first = live.stops.find(({ progress }) => progress !== 'skipped');
  if (live.runState === 'notStarted' && first?.progress === 'here') return live;
  return {
    ...live,
    runState: 'notStarted',
    stops: live.stops.map((stop) => (stop === first ? { ...stop, progress: 'here' } : stop)),
  };
}

/** Marks the stops whose time has gone by. The last stays ahead, as nobody has seen it reached. */
function byTheClock(live: LiveStatus, nowMs: number): LiveStatus {
  const stops = live.stops.map((stop): LiveStop =>
    stop.progress === 'skipped' ? stop : { ...stop, progress: 'ahead' },
  );
  const unseen: LiveStatus = {
    ...live,
    runState: 'unknown',
    isTracked: false,
    delayMin: null,
    stops,
  };
  const gone = stops
    .filter(({ progress }) => progress !== 'skipped')
    .slice(0, -1)
    .findLast((stop) => (bestDeparture(unseen, stop)?.atMs ?? Infinity) <= nowMs);
  if (!gone) return atItsStart(unseen);
  const goneIndex = stops.indexOf(gone);
  return {
    ...unseen,
    stops: stops.map((stop, index) =>
      index <= goneIndex && stop.progress === 'ahead' ? { ...stop, progress: 'passed' } : stop,
    ),
  };
}

/** The provider rounds its delay, which can put it a minute above what the times on show give. */
function delayByTheClock(live: LiveStatus) {
  const last = live.stops.findLast((stop) => stop.actArr ?? stop.actDep);
  const shownMin = last && (last.actDep ? bestDeparture : bestArrival)(live, last)?.delayMin;
  return live.delayMin !== null && shownMin === live.delayMin - 1 ? shownMin : live.delayMin;
}

interface Known {
  startDate: string;
  schedule?: Schedule | null;
  report?: (LiveStatus & Partial<Provenance>) | null;
  /** The run's entry in the nationwide list of disruptions. */
  listed?: DisruptedRun | null;
}

/** The provider's report, or else the timetable, with any listed disruption. */
export function runStatus(
  { startDate, schedule, report, listed }: Known,
  nowMs: number,
): RunStatus | null {
  const base = report ?? (schedule && unreported(schedule, startDate));
  if (!base) return null;
  const live = listed ? withListed(base, listed, schedule) : base;

  if (live.runState !== 'cancelled' && (!live.isTracked || runPhase(live) === 'untracked')) {
    return { ...byTheClock(live, nowMs), source: 'timetable', asOfMs: null };
  }
  const asOf = live.updatedAt ?? report?.fetchedAt;
  return {
    ...(live.runState === 'notStarted' ? atItsStart(live) : live),
    delayMin: delayByTheClock(live),
    source: 'report',
    asOfMs: asOf ? Date.parse(asOf) : null,
  };
}
