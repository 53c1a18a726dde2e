import notifee, {
  AlarmType,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { RING_BUTTONS } from '@/src/domain/alarm/decide';
import { SECOND_MS } from '@/src/domain/time';
import { quietNotification, RING_ID, ringNotification } from './androidNotifications';
import type { Ringer } from './types';

const CHECK_ID = 'check';

async function postAt(atMs: number, type: AlarmType, notification: Notification) {
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    // A time that has just gone by would be refused.
    timestamp: Math.max(atMs, Date.now() + SECOND_MS),
    alarmManager: { type },
  });
}

export const ringer: Ringer = {
  canWakeApp: true,

  listen({ onButton, onRingShown, onCheckShown, onWake }) {
    async function handle({ type, detail: { notification, pressAction } }: Event) {
      const button = RING_BUTTONS.find((id) => id === pressAction?.id);
      if (type === EventType.ACTION_PRESS && button) {
        await onButton(button, notification?.data?.journeyId);
      } else if (type === EventType.DELIVERED && notification?.id === RING_ID) {
        await onRingShown();
      } else if (type === EventType.DELIVERED && notification?.id === CHECK_ID) {
        // Its message asks to open the app, and stays only if this code never gets to run.
        await Promise.all([notifee.cancelDisplayedNotification(CHECK_ID), onCheckShown()]);
      } else if (type === EventType.APP_BLOCKED || type === EventType.CHANNEL_BLOCKED) {
        await onWake();
      }
    }
    notifee.onBackgroundEvent(handle);
    notifee.onForegroundEvent(handle);
  },

  async show(alert) {
    if (alert) await notifee.displayNotification(await ringNotification(alert));
    else await notifee.cancelDisplayedNotification(RING_ID);
  },

  async schedule(ring) {
    if (!ring) return notifee.cancelTriggerNotification(RING_ID);
    await postAt(ring.atMs, AlarmType.SET_ALARM_CLOCK, await ringNotification(ring.alert));
  },

  async scheduleCheck(check) {
    if (!check) return notifee.cancelNotification(CHECK_ID);
    const notification = await quietNotification(CHECK_ID, check.message);
    await postAt(check.atMs, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE, notification);
  },
};
