import type { Journey } from '@/src/domain/run/journey';
import { alarmsStore, selectActiveAlarm } from './alarms';
import { runNotesStore } from './runNotes';
import { savedLegs } from './trips';

function alarmedJourneys(): Journey[] {
  const alarm = selectActiveAlarm(alarmsStore.getState());
  if (!alarm?.run || !alarm.trainNumber) return [];
  const { startDate, boardingCode } = alarm.run;
  const fromCode = alarm.isMeeting ? null : boardingCode;
  return [{ trainNumber: alarm.trainNumber, startDate, fromCode, toCode: alarm.destCode }];
}

/** The traveller's journeys on a train: those marked on it, then those on Home, then the alarm's. */
export function markedJourneys(trainNumber: string): Journey[] {
  const marked = Object.values(runNotesStore.getState().byRun).filter(
    ({ fromCode, toCode }) => fromCode ?? toCode,
  );
  return [...marked, ...savedLegs(), ...alarmedJourneys()].filter(
    (journey) => journey.trainNumber === trainNumber,
  );
}
