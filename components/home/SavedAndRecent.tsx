import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { space } from '@/constants/spacing';
import { useWording } from '@/hooks/useWording';
import type { Search } from '@/src/domain/records/search';
import type { RecentSearch } from '@/src/stores/recents';
import type { SavedPnr } from '@/src/stores/savedPnrs';
import { JourneyRow } from './JourneyRow';
import { RecentRow } from './RecentRow';

/** The rest wait for a tap, so that start-up takes no longer with many tickets than with few. */
const SHOWN_AT_FIRST = 5;

interface Props {
  journeys: SavedPnr[];
  recents: RecentSearch[];
  nowMs: number;
  onOpen: (search: Search) => void;
}

export function SavedAndRecent({ journeys, recents, ...row }: Props) {
  const { t } = useWording();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? journeys : journeys.slice(0, SHOWN_AT_FIRST);
  if (journeys.length === 0 && recents.length === 0) {
    return <EmptyState icon={Ticket} title={t('home_empty')} hint={t('home_empty_hint')} />;
  }
  return (
    <>
      <SectionTitle>{t('home_saved_and_recent')}</SectionTitle>
      <Card padding="list">
        {shown.map((journey) => (
          <JourneyRow key={journey.ticket.pnr} journey={journey} {...row} />
        ))}
        {shown.length < journeys.length && (
          <Button
            variant="secondary"
            label={t('home_show_all', { count: journeys.length })}
            onPress={() => setShowsAll(true)}
            style={styles.showAll}
          />
        )}
        {recents.map((recent) => (
          <RecentRow key={recent.id} recent={recent} {...row} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ showAll: { marginVertical: space.sm } });
