import * as Notifications from 'expo-notifications';
import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import lockScreen from './lockScreen.json';
import type { Message, RingAlert, Tone } from './types';
import { VIBRATION_PATTERN } from './vibration';

export const RING_ID = 'ring';
const STATUS_CHANNEL = 'alarm-status';

/** A channel's sound and vibration can never change, so each choice has its own. */
export const ringChannelId = ({ sound, vibrate }: Tone) =>
  `alarm-${sound}-${vibrate ? 'vibrating' : 'still'}`;

/** notify-kit reads its texts as HTML, and a station's name comes from outside. */
const asHtml = (text: string) => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

const notification = (
  id: string,
  { title, body }: Message,
  android: NotificationAndroid,
): Notification => ({
  id,
  title: asHtml(title),
  body: asHtml(body),
  android: {
    // The drawable that expo-notifications' config plugin makes.
    smallIcon: 'notification_icon',
    pressAction: { id: 'default', launchActivity: 'default' },
    style: { type: AndroidStyle.BIGTEXT, text: asHtml(body) },
    ...android,
  },
});

export async function quietNotification(id: string, message: Message, extra?: NotificationAndroid) {
  await Notifications.setNotificationChannelAsync(STATUS_CHANNEL, {
    name: message.channelName,
    importance: Notifications.AndroidImportance.LOW,
    showBadge: false,
  });
  return notification(id, message, { channelId: STATUS_CHANNEL, ...extra });
}

export async function ringNotification(alert: RingAlert): Promise<Notification> {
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
  return {
    ...notification(RING_ID, alert, {
      channelId,
      category: AndroidCategory.ALARM,
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
      // Android 7 has no channels, and takes the sound from here.
      sound: alert.tone.sound,
      loopSound: true,
      ongoing: true,
      autoCancel: false,
      lightUpScreen: true,
      actions: alert.buttons.map(({ id, label }) => ({ title: label, pressAction: { id } })),
      ...(alert.journeyId && {
        fullScreenAction: { id: 'show', launchActivity: lockScreen.activityClass },
      }),
    }),
    data: { journeyId: alert.journeyId ?? '' },
  };
}
