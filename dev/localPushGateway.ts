import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushGateway } from '@/src/device/pushGateway';
import { settingsStore } from '@/src/stores/settings';
import { translator } from '@/src/wording/translator';

const CHANNEL = 'notices';
const ID_PREFIX = 'notice-';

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

async function androidChannel() {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: translator(settingsStore.getState().language)('ring_channel_notices'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  return { channelId: CHANNEL };
}

/** Local notifications only: no push vendor, no token, and nothing leaves the phone. */
export const localPushGateway: PushGateway = {
  async send({ id, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: ID_PREFIX + id,
      content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
      trigger: Platform.OS === 'android' ? await androidChannel() : null,
    });
  },
  withdraw: (id) => Notifications.dismissNotificationAsync(ID_PREFIX + id),
};
