import Armchair from 'lucide-react-native/icons/armchair';
import Phone from 'lucide-react-native/icons/phone';
import Route from 'lucide-react-native/icons/route';
import Ticket from 'lucide-react-native/icons/ticket';
import { Linking } from 'react-native';
import type { OpenTrip } from '@/components/shared/tripLinks';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { HELPLINE_URL } from '@/constants/links';
import { useWordingContext } from '@/hooks/useWordingContext';
import type { Standing } from '@/src/domain/trip/standing';
import { showToast } from '@/src/stores/toast';
import { routeWords } from '@/src/wording/tripWording';

interface Props {
  standing: Standing;
  onOpen: OpenTrip;
  onCheckPnr: () => void;
}

export function TripLinks({ standing, onOpen, onCheckPnr }: Props) {
  const context = useWordingContext();
  const { t } = context.wording;
  const { trip, stage, setback } = standing;
  const isUnderWay = !setback && (stage === 'underWay' || stage === 'overdue');
  const call = () =>
    Linking.openURL(HELPLINE_URL).catch(() => showToast({ message: t('trip_helpline_failed') }));

  return (
    <Card padding="list">
      {isUnderWay && (
        <ListRow
          icon={Phone}
          title={t('trip_helpline')}
          subtitle={t('trip_helpline_hint')}
          onPress={call}
        />
      )}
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
