import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { remind } from '@/hooks/allowNotices';
import { removeReminderWithUndo } from '@/hooks/removeWithUndo';
import { useIsSampleWorld } from '@/hooks/useService';
import { useWordingContext } from '@/hooks/useWordingContext';
import { bookingId, bookingReminderMs, type BookingReminder } from '@/src/domain/trip/reminders';
import { remindersStore, setReminder } from '@/src/stores/reminders';
import { bookingNotice } from '@/src/wording/tripNotices';

/** Draws nothing once it is too late to remind. */
export function BookingReminderButton(props: Omit<BookingReminder, 'isSample'>) {
  const reminder = { ...props, isSample: useIsSampleWorld() };
  const context = useWordingContext();
  const { wording, nowMs } = context;
  const id = bookingId(reminder.booking);
  const isSet = useStore(remindersStore, ({ reminders }) =>
    reminders.some(({ booking }) => bookingId(booking) === id),
  );
  const atMs = bookingReminderMs(reminder);
  if (atMs <= nowMs) return null;

  return isSet ? (
    <Button
      variant="secondary"
      icon={BellRing}
      label={wording.t('trip_reminder_on', { when: wording.moment(atMs, nowMs) })}
      onPress={() => removeReminderWithUndo(reminder)}
    />
  ) : (
    <Button
      variant="secondary"
      icon={Bell}
      label={wording.t(`trip_remind_${reminder.booking.quota}`)}
      onPress={() => remind(bookingNotice(reminder, context), atMs, () => setReminder(reminder))}
    />
  );
}
