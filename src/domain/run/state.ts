import { z } from 'zod';
import { bestArrival, bestDeparture } from './bestTimes';
import { journeyStops, type Ends, type JourneyTimes } from './journey';
import { isOldReport } from './progress';
import { LONGEST_DELAY_MS } from './run';
import { SOURCES, type RunStatus, type Source } from './status';

/** In order. `overdue` is past the arrival with no word of it, so the train may only be late. */
const STAGES = ['upcoming', 'underWay', 'overdue', 'finished', 'cancelled'] as const;
export type Stage = (typeof STAGES)[number];

export interface JourneyState {
  stage: Stage;
  source: Source;
}

/** What a run's status says of one journey on it. Small enough to store. */
export const journeyReportSchema = z.object({
  stage: z.enum(STAGES),
  source: z.enum(SOURCES),
  asOfMs: z.number().nullable(),
  /** What happened, or is expected. */
  departsAtMs: z.number().nullable(),
  arrivesAtMs: z.number().nullable(),
});
export type JourneyReport = z.infer<typeof journeyReportSchema>;

export const isOver = (stage: Stage) => stage === 'finished' || stage === 'cancelled';

/** Null when the status adds nothing to the timetable, or lacks the journey's stops. */
export function journeyReport(status: RunStatus | null, ends: Ends): JourneyReport | null {
  if (!status) return null;
  const { source, asOfMs, stops, runState } = status;
  if (runState === 'cancelled') {
    return { stage: 'cancelled', source, asOfMs, departsAtMs: null, arrivesAtMs: null };
  }
  const found = journeyStops(stops, ends, status);
  if (!found || (source === 'timetable' && !status.rescheduledTo)) return null;

  const { from, to } = found;
  const reachedIndex = stops.findLastIndex(({ progress }) => ['here', 'passed'].includes(progress));
  const hasMoved = source !== 'timetable' && runState !== 'notStarted';
  const hasLeft = from.progress === 'passed' || reachedIndex > stops.indexOf(from);
  const hasArrived = runState === 'arrived' || reachedIndex >= stops.indexOf(to);
  return {
    stage: hasMoved && hasArrived ? 'finished' : hasMoved && hasLeft ? 'underWay' : 'upcoming',
    source,
    asOfMs,
    departsAtMs: bestDeparture(status, from)?.atMs ?? null,
    arrivesAtMs: bestArrival(status, to)?.atMs ?? null,
  };
}

export const expectedTimes = (times: JourneyTimes, report: JourneyReport | null): JourneyTimes => ({
  departsAtMs: report?.departsAtMs ?? times.departsAtMs,
  arrivesAtMs: report?.arrivesAtMs ?? times.arrivesAtMs,
});

function stageByClock({ departsAtMs, arrivesAtMs }: JourneyTimes, nowMs: number): Stage {
  if (nowMs < departsAtMs) return 'upcoming';
  if (nowMs < arrivesAtMs) return 'underWay';
  return nowMs < arrivesAtMs + LONGEST_DELAY_MS ? 'overdue' : 'finished';
}

/** Whether a report can be taken as it stands: nothing can follow it, or it is recent. */
export const isSettled = ({ stage, asOfMs }: JourneyReport, nowMs: number) =>
  isOver(stage) || (asOfMs !== null && !isOldReport(asOfMs, nowMs));

/** A report stands until it is old and its own forecast has gone by. Then the clock takes over. */
export function journeyState(
  times: JourneyTimes,
  report: JourneyReport | null,
  nowMs: number,
): JourneyState {
  const guess = stageByClock(expectedTimes(times, report), nowMs);
  const stands =
    report && (isSettled(report, nowMs) || STAGES.indexOf(guess) <= STAGES.indexOf(report.stage));
  return stands
    ? { stage: report.stage, source: report.source }
    : { stage: guess, source: 'timetable' };
}

/** The station that matters now: where the traveller boards until they have, then where they get off. */
export const leadingEnd = ({ stage }: JourneyState) =>
  stage === 'upcoming' || stage === 'cancelled' ? 'from' : 'to';

/** People look ahead more than back, so time gone by counts double. */
export const remotenessOf = ({ departsAtMs, arrivesAtMs }: JourneyTimes, nowMs: number) =>
  Math.max(0, departsAtMs - nowMs, 2 * (nowMs - arrivesAtMs));

/** How far a journey is from the present: 0 while it is under way. The least matters most. */
export function remotenessMs(times: JourneyTimes, report: JourneyReport | null, nowMs: number) {
  const expected = expectedTimes(times, report);
  const { stage } = journeyState(times, report, nowMs);
  if (stage === 'upcoming') return Math.max(0, expected.departsAtMs - nowMs);
  return stage === 'underWay' ? 0 : remotenessOf(expected, nowMs);
}
