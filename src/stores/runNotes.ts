import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { trueNowMs } from '@/src/device/clock';
import { collection } from '@/src/device/storage';
import { sightingSchema } from '@/src/domain/live/speed';
import { dateSchema } from '@/src/domain/records/reply';
import { byCall } from '@/src/domain/run/calls';
import type { Ends } from '@/src/domain/run/journey';
import { platformLogSchema } from '@/src/domain/run/platforms';
import { runId, runOverAtMs, type Run } from '@/src/domain/run/run';
import { currentCodeSchema } from '@/src/domain/stations/currentStationInput';

/** What the phone knows of a run beyond its latest reply. The phone's own position is never here. */
const runNotesSchema = z.object({
  trainNumber: z.string(),
  startDate: dateSchema,
  fromCode: currentCodeSchema.nullable().catch(null),
  toCode: currentCodeSchema.nullable().catch(null),
  platforms: platformLogSchema.catch({}),
  sightings: z.array(sightingSchema).catch([]),
});
type RunNotes = z.infer<typeof runNotesSchema>;

const stationOf = (stopId: string) => currentCodeSchema.parse(stopId.split(' ')[0]);

/** Version 1 named a stop by its station and time, and marked only the one to get off at. */
const version1Schema = runNotesSchema
  .extend({ myStopId: z.string().nullable() })
  .transform(({ myStopId, platforms, ...notes }): RunNotes => {
    const seen = Object.entries(platforms).map(([id, log]) => ({ stationCode: stationOf(id), log }));
    return {
      ...notes,
      toCode: myStopId && stationOf(myStopId),
      platforms: Object.fromEntries([...byCall(seen)].map(([call, { log }]) => [call, log])),
    };
  });

const stored = collection('runNotes', version1Schema.or(runNotesSchema));

export const runNotesStore = createStore<{ byRun: Record<string, RunNotes> }>(() => ({
  byRun: {},
}));

const blankNotes = ({ trainNumber, startDate }: Run) =>
  runNotesSchema.parse({ trainNumber, startDate });

export async function loadRunNotes() {
  const records = [...(await stored.readAll())];
  const isKept = ([, notes]: [string, RunNotes]) => trueNowMs() < runOverAtMs(notes.startDate);
  runNotesStore.setState({ byRun: Object.fromEntries(records.filter(isKept)) });
  await Promise.all(records.filter((record) => !isKept(record)).map(([id]) => stored.remove(id)));
}

export function updateRunNotes(run: Run, change: Partial<Omit<RunNotes, keyof Run>>) {
  const { byRun } = runNotesStore.getState();
  const notes = { ...(byRun[runId(run)] ?? blankNotes(run)), ...change };
  runNotesStore.setState({ byRun: { ...byRun, [runId(run)]: notes } });
  return stored.write(runId(run), notes);
}

export const markStops = (run: Run, { fromCode = null, toCode = null }: Ends) =>
  updateRunNotes(run, { fromCode, toCode });
