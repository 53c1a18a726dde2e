import { toPhoneMs, trueNowMs } from '@/src/device/clock';
import type { Notice } from '@/src/device/pushGateway';
import { HOUR_MS, SECOND_MS } from '@/src/domain/time';
import { bookingReminderMs, leaveAtMs } from '@/src/domain/trip/reminders';
import { standingOf } from '@/src/domain/trip/standing';
import { cancelReminder, remindersStore, scheduledTimes } from '@/src/stores/reminders';
import { allTrips } from '@/src/stores/trips';
import { bookingNotice, leaveNotice } from '@/src/wording/tripNotices';
import { gateway, wordingContext } from './context';

/** The system refuses a time that has just gone by. */
const LEAST_AHEAD_MS = 5 * SECOND_MS;
const KEPT_AFTER_OPENING_MS = HOUR_MS;
/** With a train put off this long after its reminder came, the traveller may have stayed at home. */
const REMIND_AGAIN_AFTER_MS = 2 * HOUR_MS;

/** What the system was last given for each id, by this process. */
const handedOver = new Map<string, string>();

/** A force-stop clears the system's schedule, and a new permission can make it exact. */
export const forgetHandedOver = () => handedOver.clear();

function wantedReminders(nowMs: number): { notice: Notice; atMs: number }[] {
  const toBook = remindersStore.getState().reminders.map((reminder) => ({
    notice: bookingNotice(reminder, wordingContext()),
    atMs: bookingReminderMs(reminder),
  }));
  const toLeave = allTrips().flatMap((trip) => {
    const { leaveLeadMin } = trip;
    if (leaveLeadMin === null) return [];
    const standing = standingOf(trip, nowMs);
    const atMs = leaveAtMs(standing, leaveLeadMin);
    return atMs === null
      ? []
      : { notice: leaveNotice(standing, leaveLeadMin, wordingContext()), atMs };
  });
  return [...toBook, ...toLeave];
}

/** Makes the system's schedule match the reminders. */
export async function syncReminders() {
  const nowMs = trueNowMs();
  const { reminders } = remindersStore.getState();
  const done = reminders.filter(({ opensAtMs }) => opensAtMs + KEPT_AFTER_OPENING_MS < nowMs);
  await Promise.all(done.map(cancelReminder));

  const scheduled = await scheduledTimes.readAll();
  const wanted = new Map(wantedReminders(nowMs).map((each) => [each.notice.id, each]));
  for (const id of scheduled.keys()) {
    if (wanted.has(id)) continue;
    await gateway().withdraw(id);
    await scheduledTimes.remove(id);
    handedOver.delete(id);
  }

  for (const [id, { notice, atMs }] of wanted) {
    const lastAtMs = scheduled.get(id)?.atMs ?? Infinity;
    const wasShown = lastAtMs <= nowMs && atMs < lastAtMs + REMIND_AGAIN_AFTER_MS;
    const version = JSON.stringify([notice, toPhoneMs(atMs)]);
    if (wasShown || handedOver.get(id) === version) continue;
    const isDue = atMs < nowMs + LEAST_AHEAD_MS;
    if (isDue) await gateway().withdraw(id);
    await (isDue ? gateway().send(notice) : gateway().schedule(notice, atMs));
    await scheduledTimes.write(id, { atMs: isDue ? nowMs : atMs });
    handedOver.set(id, version);
  }
}
