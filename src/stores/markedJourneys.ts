import type { Journey } from '@/src/domain/run/journey';
import { alarmsStore, selectActiveAlarm } from './alarms';
import { runNotesStore } from './runNotes';

/** The traveller's own journeys on a train: stations that they marked, then tickets, then the alarm. */
export function markedJourneys(trainNumber: string): Journey[] {
  const marked = Object.values(runNotesStore.getState().byRun).filter(
    ({ fromCode, toCode }) => fromCode ?? toCode,
  );
  const alarm = selectActiveAlarm(alarmsStore.getState());
  const alarmed =
    alarm?.run && alarm.trainNumber
      ? [{ trainNumber: alarm.trainNumber, startDate: alarm.run.startDate, toCode: alarm.destCode }]
      : [];
  return [...marked, ...alarmed].filter((journey) => journey.trainNumber === trainNumber);
}
