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
import { possibleStartDates } from '@/src/domain/run/run';
import { istDate } from '@/src/domain/time';
import { legOn, type Ride } from '@/src/domain/trip/ride';
import { dotted } from '@/src/wording/ticketWording';

interface Props {
  ride: Ride;
  offersNoTrain: boolean;
  /** Null asks for an alarm with no train. */
  onAnswer: (startDate: string | null) => void;
  onClose: () => void;
}

/** Asks for the route again, and answers by itself if that comes before the traveller's choice. */
export function UnknownRunSheet({ ride, offersNoTrain, onAnswer, onClose }: Props) {
  const { t, date } = useWording();
  const today = istDate(useNow());
  const route = useSchedule(ride.trainNumber, { isQuiet: true });
  const foundDate = route.data && legOn(ride, route.data)?.startDate;
  const answer = useEffectEvent(onAnswer);
  useEffect(() => {
    if (foundDate) answer(foundDate);
  }, [foundDate]);

  return (
    <Sheet
      visible
      title={t('pnr_run_question')}
      subtitle={dotted(ride.trainNumber, ride.trainName)}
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
        {possibleStartDates(ride.boardingDate).map((startDate) => (
          <ListRow
            key={startDate}
            icon={CalendarDays}
            title={date(startDate)}
            subtitle={startDate === ride.boardingDate ? t('pnr_run_boarding_day') : undefined}
            onPress={() => onAnswer(startDate)}
          />
        ))}
        {/* With no train an alarm lapses after 24 hours, so it is no use before the day. */}
        {offersNoTrain && ride.boardingDate <= today && (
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
