import { z } from 'zod';
import type { LiveStop } from '../records/live';
import { instantSchema } from '../records/reply';
import { bestArrival, bestDeparture, type BestTime } from '../run/bestTimes';
import { disruptionOf, disruptionSchema } from '../run/disruption';
import { journeyStops } from '../run/journey';
import { fractionBetween } from '../run/path';
import { latestPlatform } from '../run/platforms';
import { kmToGo, seenAtKm } from '../run/progress';
import { journeyReport, journeyReportSchema } from '../run/state';
import type { RunStatus } from '../run/status';
import type { Leg, Ride } from './ride';

const stopNewsSchema = z.object({
  delayMin: z.int().nullable(),
  platform: z.string().nullable(),
  /** The platform that it replaced, reported or usual. */
  formerPlatform: z.string().nullable(),
});
export type StopNews = z.infer<typeof stopNewsSchema>;

/** What a run's status says of one ride on it. It is stored, so that it shows with no signal. */
export const runNewsSchema = z.object({
  /** Of the live reply. Null when only the list of disruptions has spoken. */
  fetchedAt: instantSchema.nullable(),
  report: journeyReportSchema.nullable(),
  disruption: disruptionSchema.nullable(),
  from: stopNewsSchema.nullable(),
  to: stopNewsSchema.nullable(),
  /** Of the ride's own stretch. */
  covered: z.object({ fraction: z.number(), kmToGo: z.number() }).nullable(),
});
export type RunNews = z.infer<typeof runNewsSchema>;

type Stops = { from: LiveStop; to: LiveStop };

function stopNews(
  stop: LiveStop,
  time: BestTime | null,
  usualPlatform: string | null,
  before?: StopNews | null,
): StopNews {
  const reports = [before?.formerPlatform, before?.platform, stop.platform];
  const latest = latestPlatform(usualPlatform, reports);
  return {
    delayMin: time?.delayMin ?? null,
    platform: latest && !latest.isUsual ? latest.number : null,
    formerPlatform: latest?.former ?? null,
  };
}

/** Stops missed before boarding or after getting off are no concern of this traveller. */
function disruptionTouching(status: RunStatus, ends: Stops | null) {
  const disruption = disruptionOf(status);
  if (!disruption || !ends || disruption.missed.length === 0) return disruption;
  const ridden = status.stops.slice(
    status.stops.indexOf(ends.from),
    status.stops.indexOf(ends.to) + 1,
  );
  return ridden.some(({ progress }) => progress === 'skipped')
    ? disruption
    : disruptionOf({ ...status, isDiverted: false, notices: [], stops: ridden });
}

function coveredOf(status: RunStatus, { from, to }: Stops): RunNews['covered'] {
  const trainKm = seenAtKm(status);
  if (trainKm === null || to.progress === 'skipped') return null;
  return {
    fraction: fractionBetween(from.distanceKm, to.distanceKm, trainKm),
    kmToGo: kmToGo(status, to),
  };
}

export function runNewsOf(
  status: RunStatus,
  fetchedAt: string | null,
  { ride, leg, news }: { ride: Ride; leg: Leg; news: RunNews | null },
): RunNews {
  const ends = journeyStops(status.stops, ride);
  const report = journeyReport(status, ride);
  const hasBoarded = report?.stage === 'underWay' || report?.stage === 'finished';
  return {
    fetchedAt,
    report,
    disruption: disruptionTouching(status, ends),
    from:
      ends && stopNews(ends.from, bestDeparture(status, ends.from), leg.fromPlatform, news?.from),
    to: ends && stopNews(ends.to, bestArrival(status, ends.to), leg.toPlatform, news?.to),
    covered: ends && hasBoarded ? coveredOf(status, ends) : null,
  };
}
