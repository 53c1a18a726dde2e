import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';
import { withSighting } from '@/src/domain/live/speed';
import type { LiveStatus } from '@/src/domain/records/live';
import { withPlatforms } from '@/src/domain/run/platforms';
import { runId, type Run } from '@/src/domain/run/run';
import { runNotesStore, updateRunNotes } from '@/src/stores/runNotes';
import { reportFailedSave } from './reportFailedSave';

/** The platforms and places reported of a run so far, brought up to date with each report. */
export function useRunNotes(run: Run, report: LiveStatus | null) {
  const saved = useStore(runNotesStore, ({ byRun }) => byRun[runId(run)]);

  const notes = useMemo(() => {
    const { platforms = {}, sightings = [] } = saved ?? {};
    if (!report) return { platforms, sightings };
    return {
      platforms: withPlatforms(platforms, report.stops),
      sightings: withSighting(sightings, report),
    };
  }, [saved, report]);

  const saveChanges = useEffectEvent(() => {
    if (notes.platforms !== saved?.platforms || notes.sightings !== saved.sightings)
      updateRunNotes(run, notes).catch(reportFailedSave);
  });
  useEffect(() => {
    if (report) saveChanges();
  }, [report]);

  return notes;
}
