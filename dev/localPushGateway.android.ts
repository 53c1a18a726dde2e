import notifee, { AlarmType, EventType, type Notification } from 'react-native-notify-kit';
import { notification } from '@/src/device/alarm/androidNotifications';
import { toPhoneMs } from '@/src/device/clock';
import { onNotifyKitEvent, postAt } from '@/src/device/notifyKit';
import { tappedLinkStore, type PushGateway } from '@/src/device/pushGateway';
import { androidChannel, expoPushGateway, ID_PREFIX } from './expoPushGateway';

function openTapped(tapped?: Notification) {
  const link = tapped?.data?.link;
  if (typeof link === 'string') tappedLinkStore.setState({ link });
}

onNotifyKitEvent(({ type, detail }) => type === EventType.PRESS && openTapped(detail.notification));
// The tap that launched the app can come before there is a listener.
void notifee.getInitialNotification().then((initial) => openTapped(initial?.notification));

/**
 * After a restart, expo-notifications drops a reminder that fell due while the phone was off.
 * notify-kit shows it, up to a day late, so reminders go through that.
 */
export const localPushGateway: PushGateway = {
  ...expoPushGateway,
  async schedule({ id, link, ...words }, atMs) {
    const android = {
      ...(await androidChannel()),
      timestamp: toPhoneMs(atMs),
      showTimestamp: true,
    };
    await postAt(atMs, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE, {
      ...notification(ID_PREFIX + id, words, android),
      ...(link && { data: { link } }),
    });
  },
  async withdraw(id) {
    await Promise.all([notifee.cancelNotification(ID_PREFIX + id), expoPushGateway.withdraw(id)]);
  },
  async withdrawAll() {
    await Promise.all([notifee.cancelAllNotifications(), expoPushGateway.withdrawAll()]);
  },
};
