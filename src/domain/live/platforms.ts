import { z } from 'zod';
import type { LiveStop } from '../records/live';
import { stopId } from '../run/progress';

/** By stop: the platform last reported, and the one it replaced. */
export const platformLogSchema = z.record(
  z.string(),
  z.object({ platform: z.string(), changedFrom: z.string().optional() }),
);
type PlatformLog = z.infer<typeof platformLogSchema>;

/** Gives the same log back when nothing is new. A platform that goes missing is not a change. */
export function withPlatforms(log: PlatformLog, stops: LiveStop[]): PlatformLog {
  const news: PlatformLog = {};
  for (const stop of stops) {
    const known = log[stopId(stop)]?.platform;
    if (stop.platform === null || stop.platform === known) continue;
    news[stopId(stop)] = { platform: stop.platform, changedFrom: known };
  }
  return Object.keys(news).length === 0 ? log : { ...log, ...news };
}

export function formerPlatform(log: PlatformLog, stop: LiveStop): string | null {
  const entry = log[stopId(stop)];
  return entry?.platform === stop.platform ? (entry.changedFrom ?? null) : null;
}
