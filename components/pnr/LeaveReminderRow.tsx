import Footprints from 'lucide-react-native/icons/footprints';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { remind } from '@/hooks/allowNotices';
import { reportFailedSave } from '@/hooks/reportFailedSave';
import { useWordingContext } from '@/hooks/useWordingContext';
import { saveCalendarFile } from '@/src/device/calendarFile';
import { LEAVE_LEADS_MIN, leaveAtMs, RECOVERY_MIN } from '@/src/domain/trip/reminders';
import type { Standing } from '@/src/domain/trip/standing';
import { ownEnd } from '@/src/domain/trip/trip';
import { changeTrip } from '@/src/stores/trips';
import { dotted } from '@/src/wording/ticketWording';
import { leaveNotice } from '@/src/wording/tripNotices';
import { dateAndTime } from '@/src/wording/tripWording';

export function LeaveReminderRow({ standing }: { standing: Standing }) {
  const context = useWordingContext();
  const { wording, stationName, nowMs } = context;
  const { t, duration, moment } = wording;
  const [isChoosing, setIsChoosing] = useState(false);
  const { id, leaveLeadMin } = standing.trip;
  const { code, name } = standing[ownEnd(standing.trip)];

  const choices = LEAVE_LEADS_MIN.flatMap((leadMin) => {
    const atMs = leaveAtMs(standing, leadMin);
    const label = t('trip_leave_before', { duration: duration(leadMin) });
    return atMs !== null && atMs > nowMs ? { leadMin, atMs, label } : [];
  });
  if (choices.length === 0) return null;
  const chosen = choices.find(({ leadMin }) => leadMin === leaveLeadMin);
  const store = (leadMin: number | null) => changeTrip(id, () => ({ leaveLeadMin: leadMin }));

  function choose(choice?: (typeof choices)[number]) {
    setIsChoosing(false);
    if (choice)
      void remind(leaveNotice(standing, choice.leadMin, context), choice.atMs, () =>
        store(choice.leadMin),
      );
    else store(null).catch(reportFailedSave);
  }

  return (
    <>
      <ListRow
        icon={Footprints}
        title={t('trip_leave')}
        subtitle={chosen && dotted(moment(chosen.atMs, nowMs), chosen.label)}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        visible={isChoosing}
        title={t('trip_leave')}
        subtitle={t('trip_leave_question', { station: stationName(code, name) })}
        onClose={() => setIsChoosing(false)}
        footer={
          chosen && (
            <Button variant="secondary" label={t('trip_leave_off')} onPress={() => choose()} />
          )
        }
      >
        <Column>
          {choices.map((choice) => (
            <ListRow
              key={choice.leadMin}
              title={choice.label}
              subtitle={dateAndTime(wording, choice.atMs)}
              onPress={() => choose(choice)}
            />
          ))}
        </Column>
        <Text variant="caption" tone="quiet">
          {saveCalendarFile
            ? t('trip_leave_calendar')
            : t('trip_leave_follows', { duration: duration(RECOVERY_MIN) })}
        </Text>
      </Sheet>
    </>
  );
}
