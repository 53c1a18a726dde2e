import notifee, { AlarmType, EventType, type Event } from 'react-native-notify-kit';
import { alarmClock, type LockedRing } from '@/modules/alarm-clock';
import { RING_BUTTONS } from '@/src/domain/alarm/decide';
import { RING_REPEAT_MS } from '@/src/domain/alarm/plan';
import { DAY_MS } from '@/src/domain/time';
import { toPhoneMs } from '../clock';
import { onNotifyKitEvent, postAt } from '../notifyKit';
import {
  progressChannel,
  quietNotification,
  RING_ID,
  ringChannel,
  ringNotification,
  SMALL_ICON,
} from './androidNotifications';
import type { Ringer } from './types';
import { LEAST_VOLUME } from './volume';

const CHECK_ID = 'check';
const BUTTONS = [...RING_BUTTONS, 'cancel'] as const;

export const ringer: Ringer = {
  listen({ onButton, onRingShown, onCheckShown, onWake }) {
    async function handle({ type, detail: { notification, pressAction } }: Event) {
      const button = BUTTONS.find((id) => id === pressAction?.id);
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
    onNotifyKitEvent(handle);
  },

  async show(alert) {
    if (alert) await notifee.displayNotification(await ringNotification(alert));
    else await notifee.cancelDisplayedNotification(RING_ID);
  },

  async schedule(ring) {
    if (!ring) return notifee.cancelTriggerNotification(RING_ID);
    await postAt(ring.atMs, AlarmType.SET_ALARM_CLOCK, await ringNotification(ring.alert));
  },

  async scheduleWhileLocked(ring) {
    if (!ring) return alarmClock.setLockedRing(null);
    const { alert, texts } = ring;
    const atMs = toPhoneMs(ring.atMs);
    const lockedRing: LockedRing = {
      ...texts,
      atMs,
      repeatMs: RING_REPEAT_MS,
      untilMs: atMs + DAY_MS,
      waiting: { ...texts.waiting, channelId: await progressChannel(texts.waiting) },
      ringing: { ...texts.ringing, channelId: await ringChannel(alert) },
      icon: SMALL_ICON,
      sound: alert.tone.sound,
      leastVolume: LEAST_VOLUME,
    };
    await alarmClock.setLockedRing(JSON.stringify(lockedRing));
  },

  async scheduleCheck(check) {
    if (!check) return notifee.cancelNotification(CHECK_ID);
    const notification = await quietNotification(CHECK_ID, check.message);
    await postAt(check.atMs, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE, notification);
  },
};
