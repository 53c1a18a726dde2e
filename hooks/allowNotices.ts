import { openSettingsFor, readMissingItems } from '@/src/alarm/readiness';
import { saveCalendarFile } from '@/src/device/calendarFile';
import type { Notice } from '@/src/device/pushGateway';
import { showToast } from '@/src/stores/toast';
import { wordingStore } from '@/src/stores/wording';
import { gateway } from '@/src/trips/context';
import { reportFailedSave } from './reportFailedSave';

function offerSettings(item: 'notifications' | 'exactAlarms') {
  const { t } = wordingStore.getState();
  showToast({
    message: t(item === 'notifications' ? 'trip_notices_off' : 'trip_inexact'),
    action: { label: t('trip_open_settings'), onPress: () => void openSettingsFor(item) },
  });
}

/** Asks for notifications, and says what to do when they are refused. */
export async function allowNotices(): Promise<boolean> {
  const isAllowed = await gateway().allow();
  if (!isAllowed) offerSettings('notifications');
  return isAllowed;
}

/** On a phone `store` sets the reminder. A browser gets it as a calendar file. */
export async function remind(notice: Notice, atMs: number, store: () => Promise<void>) {
  if (saveCalendarFile) {
    saveCalendarFile(notice, atMs);
    showToast({ message: wordingStore.getState().t('trip_calendar_saved') });
  } else if (await allowNotices()) {
    const isInexact = (await readMissingItems()).includes('exactAlarms');
    await store().then(() => isInexact && offerSettings('exactAlarms'), reportFailedSave);
  }
}
