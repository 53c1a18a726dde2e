import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { toPhoneMs } from '@/src/device/clock';
import { tappedLinkStore, type Notice, type PushGateway } from '@/src/device/pushGateway';
import { settingsStore } from '@/src/stores/settings';
import { translator } from '@/src/wording/translator';

const CHANNEL = 'notices';
export const ID_PREFIX = 'notice-';

// Without a handler, a notice that comes while the app is open is dropped.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const isNotice = request.identifier.startsWith(ID_PREFIX);
    return {
      shouldShowBanner: isNotice,
      shouldShowList: isNotice,
      shouldPlaySound: isNotice,
      shouldSetBadge: false,
    };
  },
});

export async function androidChannel() {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: translator(settingsStore.getState().language)('ring_channel_notices'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  return { channelId: CHANNEL };
}

function openTapped(response: Notifications.NotificationResponse | null) {
  const link = response?.notification.request.content.data?.link;
  if (typeof link !== 'string') return;
  Notifications.clearLastNotificationResponse();
  tappedLinkStore.setState({ link });
}

Notifications.addNotificationResponseReceivedListener(openTapped);
// The tap that launched the app came before there was a listener.
openTapped(Notifications.getLastNotificationResponse());

async function post({ id, title, body, link, canWait }: Notice, atMs?: number) {
  const channel = Platform.OS === 'android' ? await androidChannel() : null;
  const type = Notifications.SchedulableTriggerInputTypes.DATE;
  await Notifications.scheduleNotificationAsync({
    identifier: ID_PREFIX + id,
    content: {
      title,
      body,
      sound: true,
      interruptionLevel: canWait ? 'active' : 'timeSensitive',
      ...(link && { data: { link } }),
    },
    trigger: atMs === undefined ? channel : { type, date: toPhoneMs(atMs), ...channel },
  });
}

/** Local notifications only: no push vendor, no token, and nothing leaves the phone. */
export const expoPushGateway: PushGateway = {
  allow: async () => (await Notifications.requestPermissionsAsync()).granted,
  send: (notice) => post(notice),
  schedule: post,
  async withdraw(id) {
    await Notifications.cancelScheduledNotificationAsync(ID_PREFIX + id);
    await Notifications.dismissNotificationAsync(ID_PREFIX + id);
  },
  async withdrawAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
