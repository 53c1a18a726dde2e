import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { collection } from '@/src/device/storage';
import { alarmSchema, isSuccessor, type Alarm } from '@/src/domain/alarm/alarm';

const PAST_LIMIT = 20;

/**
 * The active alarm has one key whatever its id. So there can never be two, replacing it is one
 * write, and ending it is a removal, which works on a full disk.
 */
const activeSlot = collection('activeAlarm', alarmSchema);
const SLOT = 'current';
const pastAlarms = collection('pastAlarms', alarmSchema);

interface AlarmsState {
  isLoaded: boolean;
  /** Armed, Ringing or Snoozed. */
  active: Alarm | null;
  /** Newest first, one for each journey. */
  past: Alarm[];
  /** The alarm carries on from memory, but a restart would lose its latest changes. */
  hasFailedSave: boolean;
}

/** Screens read it. Only `src/alarm` changes it. */
export const alarmsStore = createStore<AlarmsState>(() => ({
  isLoaded: false,
  active: null,
  past: [],
  hasFailedSave: false,
}));

export const selectActiveAlarm = (state: AlarmsState) => state.active;

/** The same, less a successor, which the traveller did not set and cannot count on. */
export const selectChosenAlarm = ({ active }: AlarmsState) =>
  active && !isSuccessor(active) ? active : null;

let saved: Alarm | null = null;
const inTurn = pLimit(1);

/** An alarm that another took over from is shown as part of that one. */
const listed = (alarms: Iterable<Alarm>) =>
  [...alarms]
    .filter(({ endReason }) => endReason !== 'continued')
    .sort((a, b) => Date.parse(b.endedAt ?? '') - Date.parse(a.endedAt ?? ''));

export const loadAlarms = () =>
  inTurn(async () => {
    const [active, past] = await Promise.all([activeSlot.read(SLOT), pastAlarms.readAll()]);
    saved = active;
    alarmsStore.setState({
      isLoaded: true,
      active,
      past: listed(past.values()),
      hasFailedSave: false,
    });
  });

/** On a full disk, losing a successor is better than the dismissed alarm ringing again. */
const writeActive = (alarm: Alarm) =>
  activeSlot.write(SLOT, alarm).catch(async (error) => {
    if (isSuccessor(alarm) && saved?.id !== alarm.id) await activeSlot.remove(SLOT);
    throw error;
  });

/** Brings storage up to date with the active alarm. A failure is shown, and tried again next time. */
export const saveActiveAlarm = () =>
  inTurn(async () => {
    const { active } = alarmsStore.getState();
    if (active === saved) return;
    await (active ? writeActive(active) : activeSlot.remove(SLOT));
    saved = active;
    if (alarmsStore.getState().hasFailedSave) alarmsStore.setState({ hasFailedSave: false });
  }).catch(() => alarmsStore.setState({ hasFailedSave: true }));

/** Rejects, leaving the old alarm as it was, unless the new one is safely stored. */
export const storeNewAlarm = (alarm: Alarm) =>
  inTurn(async () => {
    await activeSlot.write(SLOT, alarm);
    saved = alarm;
    alarmsStore.setState({ active: alarm, hasFailedSave: false });
  });

export async function removePastAlarm({ journeyId }: Alarm) {
  await pastAlarms.remove(journeyId);
  alarmsStore.setState(({ past }) => ({
    past: past.filter((alarm) => alarm.journeyId !== journeyId),
  }));
}

export async function addPastAlarm(alarm: Alarm) {
  const past = listed([alarm, ...alarmsStore.getState().past]);
  alarmsStore.setState({ past });
  await pastAlarms.write(alarm.journeyId, alarm);
  await Promise.all(past.slice(PAST_LIMIT).map(removePastAlarm));
}
