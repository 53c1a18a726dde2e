import type { AppProcess } from '../appProcess';
import type { Posting } from '../tray';
import { requireSoundFile } from './players';

const AndroidImportance = { MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
const AndroidAudioUsage = { ALARM: 4 };

interface ChannelInput {
  importance: number;
  sound?: string;
  enableVibrate?: boolean;
  audioAttributes?: { usage: number };
}

interface Request {
  identifier: string;
  content: Pick<Posting, 'title' | 'body' | 'data'> & {
    sound?: string | boolean;
    categoryIdentifier?: string;
  };
  trigger: { date?: number; channelId?: string } | null;
}

const soundName = (sound?: string | boolean) =>
  typeof sound === 'string' ? requireSoundFile(sound) : null;

export function expoNotifications({ phone, events }: AppProcess) {
  const { tray } = phone;
  const permission = async () => ({ granted: phone.settings.notifications });

  return {
    AndroidImportance,
    AndroidAudioUsage,
    AndroidAudioContentType: { SONIFICATION: 4 },
    AndroidNotificationVisibility: { PUBLIC: 1 },
    SchedulableTriggerInputTypes: { DATE: 'date' },

    getPermissionsAsync: permission,
    requestPermissionsAsync() {
      phone.ask('notifications', 'notifications');
      return permission();
    },

    // A channel keeps the settings that it was made with.
    async setNotificationChannelAsync(id: string, channel: ChannelInput) {
      if (tray.channels.has(id)) return;
      tray.channels.set(id, {
        isHighImportance: channel.importance >= AndroidImportance.HIGH,
        isDefaultImportance: channel.importance >= AndroidImportance.DEFAULT,
        isAlarm: channel.audioAttributes?.usage === AndroidAudioUsage.ALARM,
        sound: soundName(channel.sound),
        vibrates: channel.enableVibrate ?? false,
      });
    },

    async setNotificationCategoryAsync(
      id: string,
      actions: { identifier: string; buttonTitle: string }[],
    ) {
      const buttons = actions.map((action) => ({
        id: action.identifier,
        label: action.buttonTitle,
      }));
      tray.categories.set(id, buttons);
    },

    async scheduleNotificationAsync({ identifier, content, trigger }: Request) {
      const posting: Posting = {
        ...content,
        id: identifier,
        library: 'expo',
        sound: soundName(content.sound),
        channelId: trigger?.channelId,
        buttons: tray.categories.get(content.categoryIdentifier ?? '') ?? [],
      };
      if (trigger?.date === undefined) return tray.post(posting);
      const atMs = trigger.date - (trigger.date % 1000);
      if (atMs <= phone.ownNowMs) throw new Error('time interval must be greater than 0');
      tray.schedule(atMs, posting);
    },

    cancelScheduledNotificationAsync: async (id: string) => tray.unschedule(id),
    dismissNotificationAsync: async (id: string) => tray.hide(id),
    setNotificationHandler() {},
    addNotificationResponseReceivedListener: (listener: () => void) =>
      events.on('response', listener),
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse() {
      phone.lastResponse = null;
    },
  };
}
