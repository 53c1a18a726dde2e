import type { Journey } from '@/src/domain/run/journey';
import { alarmsStore, selectActiveAlarm } from './alarms';
import { runNotesStore } from './runNotes';
import { savedLegs } from './trips';

/** The traveller's journeys on a train: those marked on it, then those on Home, then the alarm's. */
export function markedJourneys(trainNumber: string): Journey[] {
  const marked = Object.values(runNotesStore.getState().byRun).filter(
    ({ fromCode, toCode }) => fromCode ?? toCode,
  );
  const alarm = selectActiveAlarm(alarmsStore.getState());
  const alarmed =
    alarm?.run && alarm.trainNumber
      ? [{ trainNumber: alarm.trainNumber, startDate: alarm.run.startDate, toCode: alarm.destCode }]
      : [];
  return [...marked, ...savedLegs(), ...alarmed].filter(
    (journey) => journey.trainNumber === trainNumber,
  );
}
