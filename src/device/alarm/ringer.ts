import * as Notifications from 'expo-notifications';
import { RING_BUTTONS } from '@/src/domain/alarm/decide';
import { RING_REPEAT_MS } from '@/src/domain/alarm/plan';
import { MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import { toPhoneMs } from '../clock';
import type { RingAlert, Ringer } from './types';

const RING_ID = 'ring';
/** iOS cannot loop a notification's sound, so a scheduled ring is five minutes of them. */
const SCHEDULED_IDS = Array.from({ length: 10 }, (_, index) => `ring-${index}`);
const CHECK_ID = 'check';
/** A running app moves its check on within this time, so the message shows only for a dead one. */
const CHECK_GRACE_MS = 5 * MINUTE_MS;

const dateTrigger = (atMs: number): Notifications.DateTriggerInput => ({
  type: Notifications.SchedulableTriggerInputTypes.DATE,
  // Expo would round it down to a whole second, and iOS refuses a time that has gone by.
  date: Math.ceil(Math.max(toPhoneMs(atMs), Date.now() + SECOND_MS) / SECOND_MS) * SECOND_MS,
});

async function ringContent(alert: RingAlert): Promise<Notifications.NotificationContentInput> {
  const categoryIdentifier = alert.buttons.map(({ id }) => id).join('_');
  await Notifications.setNotificationCategoryAsync(
    categoryIdentifier,
    alert.buttons.map(({ id, label }) => ({
      identifier: id,
      buttonTitle: label,
      options: { opensAppToForeground: false },
    })),
  );
  return {
    title: alert.title,
    body: alert.body,
    sound: `${alert.tone.sound}.wav`,
    interruptionLevel: 'timeSensitive',
    categoryIdentifier,
    data: { journeyId: alert.journeyId },
  };
}

/** For iOS; Android and the web have files of their own. */
export const ringer: Ringer = {
  listen({ onButton }) {
    function handle(response: Notifications.NotificationResponse | null) {
      const button = RING_BUTTONS.find((id) => id === response?.actionIdentifier);
      if (!button) return;
      Notifications.clearLastNotificationResponse();
      void onButton(button, response?.notification.request.content.data?.journeyId);
    }
    Notifications.addNotificationResponseReceivedListener(handle);
    // The tap that launched the app came before there was a listener.
    handle(Notifications.getLastNotificationResponse());
  },

  async show(alert) {
    if (alert) {
      const content = await ringContent(alert);
      await Notifications.scheduleNotificationAsync({
        identifier: RING_ID,
        content,
        trigger: null,
      });
    } else {
      await Promise.all(
        [RING_ID, ...SCHEDULED_IDS].map((id) => Notifications.dismissNotificationAsync(id)),
      );
    }
  },

  async schedule(ring) {
    const content = ring && (await ringContent(ring.alert));
    await Promise.all(
      SCHEDULED_IDS.map((identifier, index) =>
        content
          ? Notifications.scheduleNotificationAsync({
              identifier,
              content,
              trigger: dateTrigger(ring.atMs + index * RING_REPEAT_MS),
            })
          : Notifications.cancelScheduledNotificationAsync(identifier),
      ),
    );
  },

  scheduleWhileLocked: async () => {},

  async scheduleCheck(check) {
    await Notifications.dismissNotificationAsync(CHECK_ID);
    if (!check) return Notifications.cancelScheduledNotificationAsync(CHECK_ID);
    const { title, body } = check.message;
    await Notifications.scheduleNotificationAsync({
      identifier: CHECK_ID,
      content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
      trigger: dateTrigger(check.atMs + (check.endsSleep ? 0 : CHECK_GRACE_MS)),
    });
  },
};
