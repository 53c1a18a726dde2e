import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { space } from '@/constants/spacing';
import { useHasProvider } from '@/hooks/useService';
import { useStandings } from '@/hooks/useStandings';
import { useWordingContext } from '@/hooks/useWordingContext';
import type { Search } from '@/src/domain/records/search';
import { SHOWN_ON_HOME } from '@/src/domain/trip/refresh';
import { bookingId } from '@/src/domain/trip/reminders';
import type { Trip } from '@/src/domain/trip/trip';
import { recentsStore } from '@/src/stores/recents';
import { remindersStore } from '@/src/stores/reminders';
import { findTrip } from '@/src/stores/trips';
import { JourneyRow } from './JourneyRow';
import { RecentRow } from './RecentRow';
import { ReminderRow } from './ReminderRow';

interface Props {
  onOpen: (search: Search) => void;
  onOpenTrip: (trip: Trip) => void;
  onShowAll: () => void;
}

export function SavedAndRecent({ onOpen, onOpenTrip, onShowAll }: Props) {
  const context = useWordingContext();
  const { t } = context.wording;
  const hasProvider = useHasProvider();
  const { standings, connections, nowMs } = useStandings();
  const { reminders } = useStore(remindersStore);
  const recents = useStore(recentsStore).recents.filter(
    ({ params }) => !findTrip(params.pnr ?? ''),
  );

  if (standings.length + reminders.length + recents.length === 0) {
    const hint = t(hasProvider ? 'home_empty_hint' : 'home_empty_hint_pin');
    return <EmptyState icon={Ticket} title={t('home_empty')} hint={hint} />;
  }
  return (
    <>
      <SectionTitle>{t('home_saved_and_recent')}</SectionTitle>
      <Card padding="list">
        {standings.slice(0, SHOWN_ON_HOME).map((standing) => (
          <JourneyRow
            key={standing.trip.id}
            {...{ standing, connections, context }}
            onOpen={onOpenTrip}
          />
        ))}
        {standings.length > SHOWN_ON_HOME && (
          <Button
            variant="secondary"
            label={t('home_show_all', { count: standings.length })}
            onPress={onShowAll}
            style={styles.showAll}
          />
        )}
        {reminders.map((reminder) => (
          <ReminderRow key={bookingId(reminder.booking)} {...{ reminder, context, onOpen }} />
        ))}
        {recents.map((recent) => (
          <RecentRow key={recent.id} {...{ recent, nowMs, onOpen }} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ showAll: { marginVertical: space.sm } });
