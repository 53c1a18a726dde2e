import type { Notification } from 'react-native-notify-kit';
import type { AppProcess } from '../appProcess';
import type { Posting } from '../tray';

const EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const EVENT_TYPES = { PRESS: 1, ACTION_PRESS: 2, DELIVERED: 3, CHANNEL_BLOCKED: 5 };
const CANCELS = { all: 0, displayed: 1, triggers: 2 };
const PUBLIC = 1;

export type NotifyKitEvent = keyof typeof EVENT_TYPES;

/** To the foreground listener or the background one, never both. */
export function deliverEvent(
  process: AppProcess,
  type: NotifyKitEvent,
  notification?: Posting,
  buttonId?: string,
) {
  const pressAction = buttonId && { id: buttonId };
  const event = { type: EVENT_TYPES[type], detail: { notification, pressAction } };
  if (process.phone.screen) process.events.emit(EVENT, event);
  else void process.runTask('notifyKit', EVENT, event);
}

const toPosting = ({ id = '', title = '', body = '', data, android }: Notification): Posting => ({
  id,
  library: 'notifyKit',
  title,
  body,
  data,
  channelId: android?.channelId,
  loops: android?.loopSound,
  fullScreenActivity: android?.fullScreenAction?.launchActivity,
  isPublic: android?.visibility === PUBLIC,
  progress: android?.progress,
  buttons: (android?.actions ?? []).map(({ title, pressAction }) => ({
    id: pressAction.id,
    label: title,
  })),
});

/** Only the native module is faked: notify-kit's own JavaScript runs, and validates every call. */
export function notifyKitModule(process: AppProcess) {
  const { phone } = process;
  const { tray, settings } = phone;

  function startService(notification: Notification) {
    tray.ongoing = toPosting(notification);
    if (phone.services.has('notifyKit')) return;
    if (!phone.mayStartService) throw new Error('ForegroundServiceStartNotAllowedException');
    if (settings.location !== 'always') {
      phone.warnings.push('Crashed: a location service was started without the permission.');
      return phone.kill();
    }
    phone.setService('notifyKit', true);
    void process
      .runTask('service', SERVICE_TASK, { notification })
      .then(() => process.isAlive && phone.setService('notifyKit', false));
  }

  return process.guard({
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),

    async displayNotification(notification: Notification) {
      if (notification.android?.asForegroundService) return startService(notification);
      if (!settings.notifications) throw new Error('POST_NOTIFICATIONS is not granted');
      tray.post(toPosting(notification));
    },
    createTriggerNotification: async (notification: Notification, trigger: { timestamp: number }) =>
      tray.schedule(trigger.timestamp, toPosting(notification)),
    async cancelAllNotificationsWithIds(ids: string[], which: number) {
      if (which !== CANCELS.triggers) ids.forEach((id) => tray.hide(id));
      if (which !== CANCELS.displayed) ids.forEach((id) => tray.unschedule(id));
    },
    getInitialNotification: async () => null,
    stopForegroundService: async () => phone.setService('notifyKit', false),

    getNotificationSettings: async () => ({
      authorizationStatus: Number(settings.notifications),
      android: {
        alarm: Number(phone.hasExactAlarms),
        fullScreenIntent: Number(settings.fullScreen),
      },
    }),
    isChannelBlocked: async (id: string) => settings.blockedChannel === id,
    isBatteryOptimizationEnabled: async () => !settings.isBatteryExempt,
    openNotificationSettings: async () =>
      phone.ask('notification settings', 'notifications', 'blockedChannel'),
  });
}
