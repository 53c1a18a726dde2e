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

const logKey = (stop: LiveStop) => `${stop.stationCode} ${stop.schArr ?? stop.schDep}`;

/** Gives the same log back when nothing is new. A platform that goes missing is not a change. */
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
  earlier: PlatformLog = {},
) {
  const usualStops = byCall(timetabled);
  const log = withPlatforms(earlier, stops);
  const platforms = new Map<LiveStop, Platform>();
  for (const [call, stop] of byCall(stops)) {
    const usual = usualStops.get(call)?.platform ?? null;
    const reported = log[logKey(stop)];
    const number = reported?.platform ?? usual;
    if (number === null || stop.progress === 'skipped') continue;
    const former = reported?.changedFrom ?? (usual === number ? null : usual);
    platforms.set(stop, {
      number,
      isUsual: !reported,
      former: stop.progress === 'passed' ? null : former,
    });
  }
  return platforms;
}
