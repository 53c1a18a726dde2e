import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import Armchair from 'lucide-react-native/icons/armchair';
import Info from 'lucide-react-native/icons/info';
import Route from 'lucide-react-native/icons/route';
import TicketIcon from 'lucide-react-native/icons/ticket';
import TrainFront from 'lucide-react-native/icons/train-front';
import { DataNotices } from '@/components/shared/DataNotices';
import { RefreshButton } from '@/components/shared/RefreshButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/hooks/useNow';
import type { RailResult } from '@/hooks/useRailQuery';
import { useSchedule } from '@/hooks/useSchedule';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import type { Ticket } from '@/src/api/pnrQuery';
import { legOf, type Leg } from '@/src/domain/pnr/journey';
import { mayTravel } from '@/src/domain/pnr/standing';
import type { SavedPnr } from '@/src/stores/savedPnrs';
import { dotted, pnrTitle } from '@/src/wording/ticketWording';
import { CoachCard } from './CoachCard';
import { SaveToggle } from './SaveToggle';
import { TicketCard } from './TicketCard';

interface Props {
  ticket: Ticket;
  saved?: SavedPnr;
  result: RailResult<Ticket>;
  onBack: () => void;
  onOpenRun: (screen: 'Live' | 'AlarmSetup', leg: Leg | null) => void;
  onOpenSchedule: () => void;
  onOpenSeats: () => void;
  onCheckAnother: () => void;
}

export function TicketView({ ticket, saved, result, onOpenRun, ...on }: Props) {
  const { t, km, moment } = useWording();
  const stationName = useStationName();
  const nowMs = useNow();
  const route = useSchedule(ticket.trainNumber, { isQuiet: true });
  const leg = (route.data && legOf(ticket, route.data.stops)) ?? saved?.leg ?? null;
  // Only the route tells which day's run the ticket is for.
  const runButton = { size: 'large', fill: true, loading: !leg && route.isFetching } as const;

  return (
    <Screen
      title={pnrTitle(t, ticket.pnr)}
      subtitle={t('pnr_checked', { time: moment(ticket.fetchedAt, nowMs) })}
      onBack={on.onBack}
      pullToRefresh={result}
      actions={
        <>
          <RefreshButton result={result} />
          <SaveToggle ticket={ticket} saved={saved} />
        </>
      }
      footer={
        <>
          <Button
            {...runButton}
            variant="secondary"
            icon={TrainFront}
            label={t('title_live')}
            onPress={() => onOpenRun('Live', leg)}
          />
          {mayTravel(ticket) && (
            <Button
              {...runButton}
              icon={AlarmClock}
              label={t('pnr_set_alarm')}
              onPress={() => onOpenRun('AlarmSetup', leg)}
            />
          )}
        </>
      }
    >
      <DataNotices result={saved?.isGone ? { ...result, error: null } : result} />
      {saved?.isGone && (
        <Notice icon={Archive} status="warning" title={t('pnr_gone')} detail={t('pnr_gone_hint')} />
      )}
      <TicketCard ticket={ticket} leg={leg} earlier={saved?.earlier ?? null} />
      {ticket.notices.length > 0 && (
        <Notice icon={Info} title={t('pnr_railway_says')} detail={ticket.notices.join('\n')} />
      )}
      <CoachCard ticket={ticket} route={route.data} />
      <Card padding="list">
        <ListRow
          icon={Route}
          title={t('pnr_route')}
          subtitle={
            route.data
              ? dotted(
                  t('schedule_stops', { count: route.data.stops.length }),
                  km(route.data.train.distanceKm),
                )
              : undefined
          }
          onPress={on.onOpenSchedule}
        />
        <ListRow
          icon={Armchair}
          title={t('pnr_other_days')}
          subtitle={`${stationName(ticket.boardingCode, ticket.boardingName)} → ${stationName(ticket.destCode, ticket.destName)}`}
          onPress={on.onOpenSeats}
        />
        <ListRow icon={TicketIcon} title={t('pnr_another')} onPress={on.onCheckAnother} />
      </Card>
    </Screen>
  );
}
