import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { trueNowMs } from '@/src/device/clock';
import { collection } from '@/src/device/storage';
import { platformLogSchema } from '@/src/domain/live/platforms';
import { sightingSchema } from '@/src/domain/live/speed';
import { dateSchema } from '@/src/domain/records/reply';
import { addDays, istDate } from '@/src/domain/time';

/** Longer than any run lasts. */
const KEPT_DAYS = 7;

/** What the phone knows of a run beyond its latest reply. The phone's own position is never here. */
const runNotesSchema = z.object({
  trainNumber: z.string(),
  startDate: dateSchema,
  myStopId: z.string().nullable().catch(null),
  platforms: platformLogSchema.catch({}),
  sightings: z.array(sightingSchema).catch([]),
});
type RunNotes = z.infer<typeof runNotesSchema>;
type Run = Pick<RunNotes, 'trainNumber' | 'startDate'>;

const stored = collection('runNotes', runNotesSchema);

export const runNotesStore = createStore<{ byRun: Record<string, RunNotes> }>(() => ({
  byRun: {},
}));

export const runId = ({ trainNumber, startDate }: Run) => `${trainNumber}-${startDate}`;

export const blankNotes = (run: Run) => runNotesSchema.parse(run);

export async function loadRunNotes() {
  const oldestDate = addDays(istDate(trueNowMs()), -KEPT_DAYS);
  const records = [...(await stored.readAll())];
  const isKept = ([, notes]: [string, RunNotes]) => notes.startDate >= oldestDate;
  runNotesStore.setState({ byRun: Object.fromEntries(records.filter(isKept)) });
  await Promise.all(records.filter((record) => !isKept(record)).map(([id]) => stored.remove(id)));
}

export function saveRunNotes(notes: RunNotes) {
  runNotesStore.setState(({ byRun }) => ({ byRun: { ...byRun, [runId(notes)]: notes } }));
  return stored.write(runId(notes), notes);
}

/** The runs of a train on which the traveller has marked a stop. */
export const markedStartDates = (trainNumber: string) =>
  Object.values(runNotesStore.getState().byRun)
    .filter((notes) => notes.trainNumber === trainNumber && notes.myStopId !== null)
    .map((notes) => notes.startDate);
