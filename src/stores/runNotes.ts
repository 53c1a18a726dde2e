import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { trueNowMs } from '@/src/device/clock';
import { collection } from '@/src/device/storage';
import { sightingSchema } from '@/src/domain/live/speed';
import { dateSchema } from '@/src/domain/records/reply';
import type { Ends } from '@/src/domain/run/journey';
import { platformLogSchema } from '@/src/domain/run/platforms';
import { runId, runOverAtMs, type Run } from '@/src/domain/run/run';
import { currentCodeSchema } from '@/src/domain/stations/currentStationInput';

/** What the phone knows of a run beyond its latest reply. The phone's own position is never here. */
const runNotesSchema = z
  .object({
    trainNumber: z.string(),
    startDate: dateSchema,
    fromCode: currentCodeSchema.nullable().catch(null),
    toCode: currentCodeSchema.nullish().catch(null),
    /** Version 1's form of `toCode`: the station and its time. */
    myStopId: z.string().nullish().catch(null),
    platforms: platformLogSchema.catch({}),
    sightings: z.array(sightingSchema).catch([]),
  })
  .transform((notes) => {
    const { toCode = currentCodeSchema.safeParse(notes.myStopId?.split(' ')[0]).data } = notes;
    return { ...notes, toCode: toCode ?? null };
  });
type RunNotes = z.infer<typeof runNotesSchema>;

const stored = collection('runNotes', runNotesSchema);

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
