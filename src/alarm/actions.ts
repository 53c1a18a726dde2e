import { trueNowMs } from '@/src/device/clock';
import {
  createAlarm,
  endAlarm,
  usesLocation,
  type AlarmDraft,
  type Fix,
  type ReadinessItem,
} from '@/src/domain/alarm/alarm';
import { reviseAlarm } from '@/src/domain/alarm/edit';
import { addPastAlarm, alarmsStore, selectChosenAlarm, storeNewAlarm } from '@/src/stores/alarms';
import { checkReadiness, dispatch, loadActiveAlarm, newAlarmId, syncPhone } from './dispatch';
import { logFailure } from './layer';
import { phoneLayers } from './phoneLayers';
import { openSettingsFor, requestItem, requestPermissions } from './readiness';
import { stopSoundCheck } from './soundCheck';

export type ArmResult =
  | { outcome: 'armed' }
  /** Ask the traveller, then call again with `replace`. */
  | { outcome: 'anotherIsActive' }
  | { outcome: 'blocked'; item: ReadinessItem }
  /** Nothing has changed, and any earlier alarm is still on. */
  | { outcome: 'saveFailed' };

/** Asks for the permissions, then saves the alarm and starts watching. */
async function save(
  draft: AlarmDraft,
  triggerKm: number,
  ifActive: 'refuse' | 'replace' | 'edit',
): Promise<ArmResult> {
  const chosenAlarm = () => selectChosenAlarm(alarmsStore.getState());
  try {
    await loadActiveAlarm();
    if (chosenAlarm() && ifActive === 'refuse') return { outcome: 'anotherIsActive' };
    const item = await requestPermissions({ needsLocation: usesLocation(draft) });
    if (item) {
      await checkReadiness();
      return { outcome: 'blocked', item };
    }
    const old = chosenAlarm();
    if (old && ifActive === 'edit') {
      await storeNewAlarm(reviseAlarm(old, draft, triggerKm, trueNowMs()));
    } else {
      await storeNewAlarm(createAlarm(draft, triggerKm, newAlarmId(), trueNowMs()));
      if (old) await addPastAlarm(endAlarm(old, 'replaced', trueNowMs())).catch(logFailure);
    }
  } catch (error) {
    logFailure(error);
    return { outcome: 'saveFailed' };
  }
  // Asking afresh brings the new alarm its first fix at once.
  phoneLayers.tracking.forget();
  await syncPhone();
  await checkReadiness();
  return { outcome: 'armed' };
}

export const armAlarm = (draft: AlarmDraft, triggerKm: number, { replace = false } = {}) =>
  save(draft, triggerKm, replace ? 'replace' : 'refuse');

/** Changes the active alarm, or sets a new one if that has ended meanwhile. */
export const editAlarm = (draft: AlarmDraft, triggerKm: number) => save(draft, triggerKm, 'edit');

export const renewAlarm = () => dispatch({ type: 'renew' });
export const cancelAlarm = () => dispatch({ type: 'cancel' });
export const dismissAlarm = () => dispatch({ type: 'dismiss' });
export const snoozeAlarm = () => dispatch({ type: 'snooze' });
export const keepWatching = () => dispatch({ type: 'keepWatching' });

/** The way in for a position from anywhere but the tracker. Mark a simulated one `isMocked`. */
export const reportFix = (fix: Fix) => dispatch({ type: 'fixes', fixes: [fix] });

/** A checklist row's button: the system's question if it will still ask, and else its settings. */
export async function fixReadiness(item: ReadinessItem) {
  if (!(await requestItem(item))) await openSettingsFor(item);
  await dispatch({ type: 'check' });
}

/** For "Clear saved data". Await it before erasing storage, so that nothing is written back. */
export async function stopAllAlarms() {
  await Promise.all([cancelAlarm(), stopSoundCheck()]);
  alarmsStore.setState({ past: [] });
}
