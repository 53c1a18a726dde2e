import * as Notifications from 'expo-notifications';
import {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import { toPhoneMs } from '../clock';
import lockScreen from './lockScreen.json';
import type { AlarmMessage, Message, RingAlert, Tone, WatchingStatus } from './types';
import { VIBRATION_PATTERN } from './vibration';

export const RING_ID = 'ring';
/** The drawable that expo-notifications' config plugin makes. */
export const SMALL_ICON = 'notification_icon';
const STATUS_CHANNEL = 'alarm-status';
const PROGRESS_CHANNEL = 'alarm-progress';

/** A channel's sound and vibration can never change, so each choice has its own. */
export const ringChannelId = ({ sound, vibrate }: Tone) =>
  `alarm-${sound}-${vibrate ? 'vibrating' : 'still'}`;

/** notify-kit reads its texts as HTML, and a station's name comes from outside. */
const asHtml = (text: string) => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

export const notification = (
  id: string,
  { title, body }: Omit<Message, 'channelName'>,
  android: NotificationAndroid,
): Notification => ({
  id,
  title: asHtml(title),
  body: asHtml(body),
  android: {
    smallIcon: SMALL_ICON,
    pressAction: { id: 'default', launchActivity: 'default' },
    style: { type: AndroidStyle.BIGTEXT, text: asHtml(body) },
    ...android,
  },
});

const withButtons = (id: string, message: AlarmMessage, android: NotificationAndroid) => ({
  ...notification(id, message, {
    visibility: AndroidVisibility.PUBLIC,
    ongoing: true,
    autoCancel: false,
    actions: message.buttons.map((button) => ({
      title: button.label,
      pressAction: { id: button.id },
    })),
    ...android,
  }),
  data: { journeyId: message.journeyId ?? '' },
});

export async function quietNotification(id: string, message: Message) {
  await Notifications.setNotificationChannelAsync(STATUS_CHANNEL, {
    name: message.channelName,
    importance: Notifications.AndroidImportance.LOW,
    showBadge: false,
  });
  return notification(id, message, { channelId: STATUS_CHANNEL });
}

/** Silent, but not of low importance, which many phones keep off the lock screen. */
export async function progressChannel({ channelName }: Message) {
  await Notifications.setNotificationChannelAsync(PROGRESS_CHANNEL, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
  return PROGRESS_CHANNEL;
}

export const watchingNotification = async ({ progress, ...message }: WatchingStatus) =>
  withButtons('watching', message, {
    channelId: await progressChannel(message),
    asForegroundService: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
    category: AndroidCategory.PROGRESS,
    onlyAlertOnce: true,
    ...(progress && {
      progress: { max: 100, current: progress.percent },
      // Fixes can be ten minutes apart, so the system shows the age of the figures.
      timestamp: toPhoneMs(progress.seenAtMs),
      showTimestamp: true,
    }),
  });

export async function ringChannel(alert: RingAlert) {
  const channelId = ringChannelId(alert.tone);
  // notify-kit's own channels use the notification stream, which silent mode mutes.
  await Notifications.setNotificationChannelAsync(channelId, {
    name: alert.channelName,
    importance: Notifications.AndroidImportance.MAX,
    sound: `${alert.tone.sound}.wav`,
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    bypassDnd: true,
    enableVibrate: alert.tone.vibrate,
    ...(alert.tone.vibrate && { vibrationPattern: VIBRATION_PATTERN }),
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
  return channelId;
}

export const ringNotification = async (alert: RingAlert) =>
  withButtons(RING_ID, alert, {
    channelId: await ringChannel(alert),
    category: AndroidCategory.ALARM,
    importance: AndroidImportance.HIGH,
    // Android 7 has no channels, and takes the sound from here.
    sound: alert.tone.sound,
    loopSound: true,
    lightUpScreen: true,
    ...(alert.journeyId && {
      fullScreenAction: { id: 'show', launchActivity: lockScreen.activityClass },
    }),
  });
