import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useEffectEvent } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useSchedule } from '@/hooks/useSchedule';
import { useWording } from '@/hooks/useWording';
import { legOf, possibleStartDates } from '@/src/domain/pnr/journey';
import type { PnrRecord } from '@/src/domain/records/pnr';
import { istDate } from '@/src/domain/time';
import { dotted } from '@/src/wording/ticketWording';

interface Props {
  ticket: PnrRecord;
  isForAlarm: boolean;
  /** Null asks for an alarm with no train. */
  onAnswer: (startDate: string | null) => void;
  onClose: () => void;
}

/** Asks for the route again, and answers by itself if that comes before the traveller's choice. */
export function UnknownRunSheet({ ticket, isForAlarm, onAnswer, onClose }: Props) {
  const { t, date } = useWording();
  const today = istDate(useNow());
  const route = useSchedule(ticket.trainNumber, { isQuiet: true });
  const foundDate = route.data && legOf(ticket, route.data.stops)?.startDate;
  const answer = useEffectEvent(onAnswer);
  useEffect(() => {
    if (foundDate) answer(foundDate);
  }, [foundDate]);

  return (
    <Sheet
      visible
      title={t('pnr_run_question')}
      subtitle={dotted(ticket.trainNumber, ticket.trainName)}
      onClose={onClose}
      footer={
        !route.data && (
          <Button
            size="large"
            label={t('pnr_run_retry')}
            loading={route.isFetching}
            onPress={route.refresh}
          />
        )
      }
    >
      <Text variant="label" weight="regular">
        {t(route.data ? 'pnr_run_off_route' : 'pnr_run_no_route')}
      </Text>
      <Column>
        {possibleStartDates(ticket).map((startDate) => (
          <ListRow
            key={startDate}
            icon={CalendarDays}
            title={date(startDate)}
            subtitle={startDate === ticket.journeyDate ? t('pnr_run_boarding_day') : undefined}
            onPress={() => onAnswer(startDate)}
          />
        ))}
        {/* With no train an alarm lapses after 24 hours, so it is no use before the day. */}
        {isForAlarm && ticket.journeyDate <= today && (
          <ListRow
            icon={MapPin}
            title={t('pnr_run_unsure')}
            subtitle={t('pnr_run_unsure_hint')}
            onPress={() => onAnswer(null)}
          />
        )}
      </Column>
    </Sheet>
  );
}
