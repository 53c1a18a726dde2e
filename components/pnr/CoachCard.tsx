import { CoachOrder } from '@/components/shared/CoachOrder';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { coachOrderAtBoarding, coachPlaces } from '@/src/domain/pnr/coachPlaces';
import { standingOf } from '@/src/domain/pnr/standing';
import type { PnrRecord } from '@/src/domain/records/pnr';
import type { Schedule } from '@/src/domain/records/schedule';

export function CoachCard({ ticket, route }: { ticket: PnrRecord; route: Schedule | null }) {
  const { t } = useWording();
  const order = route ? coachOrderAtBoarding(ticket, route) : [];
  const places = coachPlaces(ticket, order);
  const coaches = ticket.passengers.flatMap((passenger) => standingOf(passenger).coach ?? []);
  const isInOrder = coaches.some((coach) => order.includes(coach));
  if (ticket.trainCancelled || (places.length === 0 && !isInOrder)) return null;

  return (
    <Card>
      {places.map(({ coach, place, count }) => (
        <Text key={coach} variant="label">
          {count
            ? t('pnr_coach_from_engine', { coach, place, count })
            : t('pnr_coach_place', { coach, place })}
        </Text>
      ))}
      {isInOrder && <CoachOrder coaches={order} highlighted={coaches} />}
      <Text variant="caption" tone="quiet">
        {t('pnr_coach_hint')}
      </Text>
    </Card>
  );
}
