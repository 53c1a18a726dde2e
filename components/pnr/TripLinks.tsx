import Armchair from 'lucide-react-native/icons/armchair';
import Route from 'lucide-react-native/icons/route';
import Ticket from 'lucide-react-native/icons/ticket';
import type { OpenTrip } from '@/components/shared/tripLinks';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useWordingContext } from '@/hooks/useWordingContext';
import type { Standing } from '@/src/domain/trip/standing';
import { routeWords } from '@/src/wording/tripWording';

interface Props {
  standing: Standing;
  onOpen: OpenTrip;
  onCheckPnr: () => void;
}

export function TripLinks({ standing, onOpen, onCheckPnr }: Props) {
  const context = useWordingContext();
  const { t } = context.wording;
  const { trip } = standing;

  return (
    <Card padding="list">
      <ListRow icon={Route} title={t('pnr_route')} onPress={() => onOpen('schedule', standing)} />
      <ListRow
        icon={Armchair}
        title={t(trip.ticket ? 'pnr_other_days' : 'title_seats')}
        subtitle={routeWords(trip.ride, context)}
        onPress={() => onOpen('seats', standing)}
      />
      <ListRow
        icon={Ticket}
        title={t(trip.ticket ? 'pnr_another' : 'trip_add_pnr')}
        onPress={onCheckPnr}
      />
    </Card>
  );
}
