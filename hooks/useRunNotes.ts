import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';
import { withPlatforms } from '@/src/domain/live/platforms';
import { withSighting } from '@/src/domain/live/speed';
import type { LiveStatus } from '@/src/domain/records/live';
import { blankNotes, runId, runNotesStore, saveRunNotes } from '@/src/stores/runNotes';
import { reportFailedSave } from './reportFailedSave';

/** A run's notes, brought up to date with each report. */
export function useRunNotes(trainNumber: string, startDate: string, report: LiveStatus | null) {
  const saved = useStore(runNotesStore, ({ byRun }) => byRun[runId({ trainNumber, startDate })]);

  const notes = useMemo(() => {
    const known = saved ?? blankNotes({ trainNumber, startDate });
    if (!report) return known;
    const platforms = withPlatforms(known.platforms, report.stops);
    return { ...known, platforms, sightings: withSighting(known.sightings, report) };
  }, [saved, trainNumber, startDate, report]);

  const saveNews = useEffectEvent(() => {
    if (notes.platforms !== saved?.platforms || notes.sightings !== saved.sightings)
      saveRunNotes(notes).catch(reportFailedSave);
  });
  useEffect(() => {
    if (report) saveNews();
  }, [report]);

  const setMyStop = (myStopId: string | null) =>
    void saveRunNotes({ ...notes, myStopId }).catch(reportFailedSave);

  return { notes, setMyStop };
}
