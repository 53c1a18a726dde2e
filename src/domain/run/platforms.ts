import { z } from 'zod';
import type { LiveStop } from '../records/live';
import type { ScheduleStop } from '../records/schedule';
import { byCall } from './calls';

/** By station and time: the platform last reported, and the one it replaced. */
export const platformLogSchema = z.record(
  z.string(),
  z.object({ platform: z.string(), changedFrom: z.string().optional() }),
);
type PlatformLog = z.infer<typeof platformLogSchema>;

export interface Platform {
  number: string;
  /** Only the timetable's: none has been reported for this run. */
  isUsual: boolean;
  /** The one that the traveller may still be expecting. */
  former: string | null;
}

/** From the timetable's and those reported, oldest first. A report with none changes nothing. */
export function latestPlatform(
  usual: string | null,
  reports: readonly (string | null | undefined)[],
): Platform | null {
  const reported = reports.findLast(Boolean);
  const number = reported ?? usual;
  const former = [usual, ...reports].findLast((each) => each && each !== number) ?? null;
  return number ? { number, isUsual: !reported, former } : null;
}

const logKey = (stop: LiveStop) => `${stop.stationCode} ${stop.schArr ?? stop.schDep}`;

/** Gives the same log back when nothing is new. */
export function withPlatforms(log: PlatformLog, stops: readonly LiveStop[]): PlatformLog {
  const changes: PlatformLog = {};
  for (const stop of stops) {
    const known = log[logKey(stop)]?.platform;
    if (stop.platform === null || stop.platform === known) continue;
    changes[logKey(stop)] = { platform: stop.platform, changedFrom: known };
  }
  return Object.keys(changes).length === 0 ? log : { ...log, ...changes };
}

/** Each stop's platform: the one last reported, or else the timetable's. */
export function platformsOf(
  stops: readonly LiveStop[],
  timetabled: readonly ScheduleStop[] = [],
  log: PlatformLog = {},
) {
  const usualStops = byCall(timetabled);
  const platforms = new Map<LiveStop, Platform>();
  for (const [call, stop] of byCall(stops)) {
    const usual = usualStops.get(call)?.platform ?? null;
    const logged = log[logKey(stop)];
    const platform = latestPlatform(usual, [logged?.changedFrom, logged?.platform, stop.platform]);
    if (!platform || stop.progress === 'skipped') continue;
    platforms.set(stop, stop.progress === 'passed' ? { ...platform, former: null } : platform);
  }
  return platforms;
}
