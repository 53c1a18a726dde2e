import { useIsFocused } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { BookingReminderButton } from '@/components/shared/BookingReminderButton';
import { ConnectionNotice } from '@/components/shared/ConnectionNotice';
import { DataNotices } from '@/components/shared/DataNotices';
import { DisruptionNotice } from '@/components/shared/DisruptionNotice';
import { RefreshButton } from '@/components/shared/RefreshButton';
import { TimetableNotice } from '@/components/shared/TimetableNotice';
import type { OpenTrip } from '@/components/shared/tripLinks';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import type { RailResult } from '@/hooks/useRailQuery';
import { useHasProvider } from '@/hooks/useService';
import { useStandings } from '@/hooks/useStandings';
import { useWording } from '@/hooks/useWording';
import type { Ticket } from '@/src/domain/records/pnr';
import { connectionsOf } from '@/src/domain/trip/connections';
import { openingToBook } from '@/src/domain/trip/reminders';
import { standingOf } from '@/src/domain/trip/standing';
import type { Trip } from '@/src/domain/trip/trip';
import { tripsStore } from '@/src/stores/trips';
import { markOnShow } from '@/src/trips/watching';
import { pnrTitle } from '@/src/wording/ticketWording';
import { CoachCard } from './CoachCard';
import { HelplineCard } from './HelplineCard';
import { NoticesOffWarning } from './NoticesOffWarning';
import { QueueCard } from './QueueCard';
import { SaveToggle } from './SaveToggle';
import { TicketCard } from './TicketCard';
import { TripChoices } from './TripChoices';
import { TripLinks } from './TripLinks';
import { useTripActions } from './useTripActions';
import { useTripRun } from './useTripRun';
import { canBeWatched } from './watchTrip';

interface Props {
  trip: Trip;
  /** The PNR check. It is idle for a trip with no ticket. */
  result: RailResult<Ticket>;
  onBack: () => void;
  onOpen: OpenTrip;
  onCheckPnr: () => void;
}

/** A ticket, saved or not, or a journey pinned without one. */
export function TripView({ trip: base, result, onBack, onOpen, onCheckPnr }: Props) {
  const { t, moment } = useWording();
  const { trip, route, live } = useTripRun(base);
  const { id, ticket, ride, isGone } = trip;
  const isSaved = useStore(tripsStore, ({ trips }) => trips.has(id));
  const { connections, nowMs } = useStandings(trip);
  const standing = standingOf(trip, nowMs);
  const canWatch = useHasProvider() && canBeWatched(standing, connections);
  const [main, second, ...moreActions] = useTripActions(standing, { isSaved, canWatch }, onOpen);

  const isFocused = useIsFocused();
  const isOnShow = useIsAppActive() && isFocused;
  useEffect(() => (isOnShow ? markOnShow(id) : undefined), [id, isOnShow]);

  const shown = ticket ? { ...result, data: ticket, error: isGone ? null : result.error } : live;
  const both = { ...shown, refresh: () => [result, live].forEach(({ refresh }) => refresh()) };
  const isUnreserved = route.data?.train.classes?.length === 0;
  const opening = isUnreserved ? null : openingToBook(standing, nowMs);
  // On the platform, where the coach stands matters more than these.
  const choices = isSaved && <TripChoices key="choices" {...{ standing, canWatch }} />;

  return (
    <Screen
      title={ticket ? pnrTitle(t, ticket.pnr) : t('trip_title')}
      subtitle={
        shown.data ? t('pnr_checked', { time: moment(shown.data.fetchedAt, nowMs) }) : undefined
      }
      onBack={onBack}
      pullToRefresh={both}
      actions={
        <>
          {shown.data && <RefreshButton result={both} />}
          <SaveToggle trip={trip} isSaved={isSaved} />
        </>
      }
      footer={
        <>
          {second && (
            <Button key={second.label} fill size="large" variant="secondary" {...second} />
          )}
          {/* Keyed, so that a double tap on Save does not go on to Watch. */}
          {main && <Button key={main.label} fill size="large" {...main} />}
        </>
      }
    >
      <DataNotices result={shown.data ? shown : route} />
      {isGone && (
        <Notice icon={Archive} status="warning" title={t('pnr_gone')} detail={t('pnr_gone_hint')} />
      )}
      <TicketCard {...{ standing, connections, nowMs }} />
      {shown.data && standing.source === 'timetable' && (
        <TimetableNotice timetable={trip.leg?.timetable} />
      )}
      <DisruptionNotice disruption={standing.disruption} ends={ride} />
      {connectionsOf(trip, connections).map((connection) => (
        <ConnectionNotice key={connection.onward.trip.id} {...{ connection, onOpen }} />
      ))}
      {ticket && ticket.notices.length > 0 && (
        <Notice icon={Info} title={t('pnr_railway_says')} detail={ticket.notices.join('\n')} />
      )}
      {(trip.watch?.isOn || trip.leaveLeadMin !== null) && !standing.isPast && (
        <NoticesOffWarning />
      )}
      {moreActions.map((action) => (
        <Button key={action.label} variant="secondary" {...action} />
      ))}
      {opening && <BookingReminderButton {...opening} />}
      <HelplineCard standing={standing} />
      <QueueCard standing={standing} nowMs={nowMs} />
      {!standing.isNear && choices}
      {ticket && !standing.setback && !standing.isPast && (
        <CoachCard ticket={ticket} route={route.data} standing={standing} />
      )}
      {standing.isNear && choices}
      <TripLinks {...{ standing, onOpen, onCheckPnr }} />
    </Screen>
  );
}
