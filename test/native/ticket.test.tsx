import './nativeLibraries';
import { render, screen } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import '@/index';
import { Root } from '@/app/Root';
import { setRailClient } from '@/src/api/client';
import { istInstant } from '@/src/domain/time';
import { createFakeClient } from '@/test/fakeClient';
import { WAITLISTED_PNR } from '@/test/fakeClient/records';
import { press, see, settle, type } from './steps';

async function open() {
  Linking.getInitialURL.mockResolvedValue(null);
  render(<Root />);
  for (let step = 0; step < 3; step += 1) await settle();
}

const tellAll = (listen, event) => listen.mock.calls.forEach(([listener]) => listener(event));

/** What the system was asked to show later, through each platform's library. */
const scheduledReminders = Platform.select({
  android: () =>
    notifee.createTriggerNotification.mock.calls.map(([notification, { timestamp }]) => ({
      atMs: timestamp,
      tap: () =>
        tellAll(notifee.onBackgroundEvent, { type: EventType.PRESS, detail: { notification } }),
    })),
  ios: () =>
    Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => ({
      atMs: request.trigger.date,
      tap: () =>
        tellAll(Notifications.addNotificationResponseReceivedListener, {
          notification: { request },
        }),
    })),
});

test('a ticket is watched once notices are allowed, and its reminder opens it from a cold start', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-07T12:00+05:30') });
  const complaints = jest.spyOn(console, 'error');
  setRailClient(createFakeClient());
  await open();
  await press('PNR');
  await type('PNR number', WAITLISTED_PNR);
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Check PNR', 'Save', 'Watch');
  see(/Notifications are off/);
  expect(registerTaskAsync).not.toHaveBeenCalled();
  await press('Watch');
  expect(registerTaskAsync).toHaveBeenCalledTimes(1);

  await press('Remind me when Tatkal opens', 'Reminder to leave', '1 h before the train');
  see('Reminder set for 16 Jan, 09:50', '17 Jan, 16:00 · 1 h before the train');
  const scheduled = scheduledReminders();
  expect(scheduled.map(({ atMs }) => istInstant(atMs).slice(8, 16))).toEqual([
    '16T09:50',
    '17T16:00',
  ]);
  await press('Back');
  see('Watching', 'Tatkal opens at 10:00 · 16 Jan');

  screen.unmount();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  scheduled[1].tap();
  await open();
  see('ticket', /Notifications are off/);
  expect(complaints).not.toHaveBeenCalled();
});
