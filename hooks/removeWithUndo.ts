import type { TextKey } from '@/constants/i18n';
import type { Alarm } from '@/src/domain/alarm/alarm';
import type { BookingReminder } from '@/src/domain/trip/reminders';
import type { Trip } from '@/src/domain/trip/trip';
import { addPastAlarm, removePastAlarm } from '@/src/stores/alarms';
import type { RecentSearch } from '@/src/stores/recents';
import { cancelReminder, setReminder } from '@/src/stores/reminders';
import { showToast, toastStore, type Toast } from '@/src/stores/toast';
import { wordingStore } from '@/src/stores/wording';
import { removeTrip } from '@/src/trips/actions';
import { removeSearch } from '@/src/trips/unsavedPnrs';
import { reportFailedSave } from './reportFailedSave';

type Undo = () => Promise<void>;

const undosByToast = new WeakMap<Toast, Undo[]>();

/** While an earlier Undo is on show, the new one takes it over, so that nothing is lost unseen. */
function offerUndo(messageKey: TextKey, undo: Undo) {
  const { t } = wordingStore.getState();
  const { toast: shown } = toastStore.getState();
  const undos = [undo, ...((shown && undosByToast.get(shown)) ?? [])];
  const onPress = () => void Promise.all(undos.map((each) => each())).catch(reportFailedSave);
  const toast = {
    message: undos.length > 1 ? t('trip_removed', { count: undos.length }) : t(messageKey),
    action: { label: t('undo'), onPress },
  };
  undosByToast.set(toast, undos);
  showToast(toast);
}

export const removeTripWithUndo = (trip: Trip) =>
  removeTrip(trip).then((undo) => offerUndo('pnr_removed', undo), reportFailedSave);

export const removeSearchWithUndo = (recent: RecentSearch) =>
  removeSearch(recent).then((undo) => offerUndo('home_search_removed', undo), reportFailedSave);

export const removeReminderWithUndo = (reminder: BookingReminder) =>
  cancelReminder(reminder).then(
    () => offerUndo('trip_reminder_removed', () => setReminder(reminder)),
    reportFailedSave,
  );

export const removePastAlarmWithUndo = (alarm: Alarm) =>
  removePastAlarm(alarm).then(
    () => offerUndo('alarm_past_removed', () => addPastAlarm(alarm)),
    reportFailedSave,
  );
