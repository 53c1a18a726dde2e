import { z } from 'zod';
import { DISRUPTION_KINDS, type DisruptedRun } from '../records/disruptions';
import type { LiveStatus, LiveStop } from '../records/live';
import { instantSchema } from '../records/reply';
import type { Ends } from './journey';

const placeSchema = z.object({ code: z.string(), name: z.string().nullable() });

/** How a run departs from its timetable, other than by being late. */
export const disruptionSchema = z.object({
  /** The one that says most, where there are several. */
  kind: z.enum(DISRUPTION_KINDS),
  /** The halts that it will not make, in order. Empty for a cancelled run. */
  missed: z.array(placeSchema),
  /** Where it ends short of its terminus. */
  endsAt: placeSchema.nullable(),
  /** The new departure from the origin. */
  rescheduledTo: instantSchema.nullable(),
  /** The railway's own words, in English. */
  notices: z.array(z.string()),
});
export type Disruption = z.infer<typeof disruptionSchema>;

const placeOf = ({ stationCode: code, stationName: name }: LiveStop) => ({ code, name });

function kindOf(live: LiveStatus, missesHalts: boolean): Disruption['kind'] | null {
  if (live.runState === 'cancelled') return 'cancelled';
  if (live.isDiverted) return 'diverted';
  if (missesHalts) return 'partlyCancelled';
  return live.isRescheduled || live.rescheduledTo ? 'rescheduled' : null;
}

/** Null for a run that keeps to its route and its start. */
export function disruptionOf(live: LiveStatus | null): Disruption | null {
  if (!live) return null;
  const skipped = live.stops.filter(({ progress }) => progress === 'skipped');
  const kind = kindOf(live, skipped.length > 0);
  if (!kind) return null;
  const last = live.stops.findLast(({ progress }) => progress !== 'skipped');
  return {
    kind,
    missed: kind === 'cancelled' ? [] : skipped.map(placeOf),
    endsAt: kind !== 'cancelled' && last && last !== live.stops.at(-1) ? placeOf(last) : null,
    rescheduledTo: live.rescheduledTo,
    notices: live.notices ?? [],
  };
}

/** For a list's row, where the route is not at hand. It can miss more halts than are named. */
export const listedDisruption = (listed: DisruptedRun | null): Disruption | null =>
  listed && {
    kind: DISRUPTION_KINDS.find((kind) => listed.kinds.includes(kind)) ?? 'rescheduled',
    missed: listed.skippedCodes.map((code) => ({ code, name: null })),
    endsAt: listed.newTerminusCode ? { code: listed.newTerminusCode, name: null } : null,
    rescheduledTo: listed.rescheduledTo,
    notices: listed.notices,
  };

/** The traveller's station that the run will miss, if it will miss one. */
export function missedEnd({ missed }: Disruption, { fromCode, toCode }: Ends) {
  if (missed.some(({ code }) => code === fromCode)) return 'from';
  return missed.some(({ code }) => code === toCode) ? 'to' : null;
}
