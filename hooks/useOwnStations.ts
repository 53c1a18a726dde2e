import { useState } from 'react';
import { useStore } from 'zustand';
import type { ScheduleStop } from '@/src/domain/records/schedule';
import { journeyStops, type Ends } from '@/src/domain/run/journey';
import type { JourneyParams } from '@/src/domain/run/link';
import { changedEnds, endsOnRoute } from '@/src/domain/run/ownStops';
import { isSameRun, runId, type Run } from '@/src/domain/run/run';
import { markedJourneys } from '@/src/stores/markedJourneys';
import { markStops, runNotesStore } from '@/src/stores/runNotes';
import { allTrips, tripsStore } from '@/src/stores/trips';
import { reportFailedSave } from './reportFailedSave';

const markedOn = (run: Run) =>
  markedJourneys(run.trainNumber).find((journey) => isSameRun(journey, run));

const paramsOf = ({ fromCode, toCode }: Ends) => ({
  from: fromCode ?? undefined,
  to: toCode ?? undefined,
});

/** The traveller's stations on a run: the link's, filled in from what the phone has for that run. */
export function useOwnStations(
  run: Run,
  linked: Ends,
  stops: readonly ScheduleStop[],
  onChange: (params: JourneyParams) => void,
) {
  const [isEdited, setIsEdited] = useState(false);
  const notes = useStore(runNotesStore, ({ byRun }) => byRun[runId(run)]);
  const marked = isEdited ? undefined : markedOn(run);
  const filled = {
    fromCode: linked.fromCode ?? marked?.fromCode,
    toCode: linked.toCode ?? marked?.toCode,
  };
  const isOnRoute = stops.length === 0 || journeyStops(stops, filled) !== null;
  const ends = isOnRoute ? filled : endsOnRoute(stops, linked);
  const trip = useStore(tripsStore, () =>
    allTrips().find(
      ({ ride, leg }) => leg && isSameRun({ ...ride, ...leg }, run) && ride.toCode === ends.toCode,
    ),
  );

  return {
    ends: { ...ends, isMeeting: trip?.role === 'meeting' },
    /** The ticket or pinned journey that ends at the same stop of this run. */
    trip,
    /** The link's stations that this train cannot take the traveller from or to. */
    refused: {
      fromCode: ends.fromCode ? null : linked.fromCode,
      toCode: ends.toCode ? null : linked.toCode,
    },

    setEnds(change: Ends) {
      const next = changedEnds(stops, ends, change);
      setIsEdited(true);
      onChange(paramsOf(next));
      markStops(run, next).catch(reportFailedSave);
    },

    /** The stations go along, unless the traveller has a journey of their own on that run. */
    chooseDate(startDate: string) {
      const nextRun = { ...run, startDate };
      const ownJourney = isSameRun(run, nextRun) ? ends : markedOn(nextRun);
      onChange({ date: startDate, boards: undefined, ...paramsOf(ownJourney ?? ends) });
      if (!ownJourney && (notes?.fromCode || notes?.toCode))
        Promise.all([markStops(nextRun, notes), markStops(run, {})]).catch(reportFailedSave);
    },
  };
}
