import notifee, {
  TriggerType,
  type AlarmType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { SECOND_MS } from '@/src/domain/time';
import { toPhoneMs } from './clock';

type Listener = (event: Event) => unknown;

const listeners: Listener[] = [];

async function tellListeners(event: Event) {
  await Promise.all(listeners.map((listener) => listener(event)));
}

/** notify-kit keeps only one background handler, which the alarm and the reminders share. */
export function onNotifyKitEvent(listener: Listener) {
  listeners.push(listener);
  if (listeners.length > 1) return;
  notifee.onBackgroundEvent(tellListeners);
  notifee.onForegroundEvent(tellListeners);
}

export async function postAt(atMs: number, type: AlarmType, notification: Notification) {
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    // A time that has just gone by would be refused.
    timestamp: Math.max(toPhoneMs(atMs), Date.now() + SECOND_MS),
    alarmManager: { type },
  });
}
