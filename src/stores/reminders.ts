import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { collection } from '@/src/device/storage';
import {
  bookingId,
  bookingReminderSchema,
  type BookingReminder,
} from '@/src/domain/trip/reminders';

const stored = collection('reminders', bookingReminderSchema);

/** When each reminder that the system has been given is due, by its notice's id. */
export const scheduledTimes = collection('scheduled', z.object({ atMs: z.number() }));

/** Reminders that booking opens, the soonest first. */
export const remindersStore = createStore<{ reminders: BookingReminder[] }>(() => ({
  reminders: [],
}));

export async function loadReminders() {
  const reminders = [...(await stored.readAll()).values()];
  remindersStore.setState({ reminders: reminders.sort((a, b) => a.opensAtMs - b.opensAtMs) });
}

export const setReminder = (reminder: BookingReminder) =>
  stored.write(bookingId(reminder.booking), reminder).then(loadReminders);

export const cancelReminder = ({ booking }: BookingReminder) =>
  stored.remove(bookingId(booking)).then(loadReminders);
