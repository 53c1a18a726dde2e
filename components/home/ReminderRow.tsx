import BellRing from 'lucide-react-native/icons/bell-ring';
import { ListRow } from '@/components/ui/ListRow';
import { removeReminderWithUndo } from '@/hooks/removeWithUndo';
import type { Search } from '@/src/domain/records/search';
import { istDate } from '@/src/domain/time';
import { seatParams, type BookingReminder } from '@/src/domain/trip/reminders';
import type { WordingContext } from '@/src/wording/runWording';
import { dotted } from '@/src/wording/ticketWording';
import { bookingNotice } from '@/src/wording/tripNotices';
import { RemoveButton } from './RemoveButton';

interface Props {
  reminder: BookingReminder;
  context: WordingContext;
  onOpen: (search: Search) => void;
}

export function ReminderRow({ reminder, context, onOpen }: Props) {
  const notice = bookingNotice(reminder, context);
  const title = dotted(notice.title, context.wording.dayMonth(istDate(reminder.opensAtMs)));
  return (
    <ListRow
      testID="reminder"
      icon={BellRing}
      title={title}
      subtitle={notice.body}
      onPress={() => onOpen({ kind: 'seats', params: seatParams(reminder.booking) })}
      action={<RemoveButton name={title} onPress={() => removeReminderWithUndo(reminder)} />}
    />
  );
}
