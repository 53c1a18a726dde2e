import FlaskConical from 'lucide-react-native/icons/flask-conical';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Examples } from '@/components/home/Examples';
import { JourneyHero } from '@/components/home/JourneyHero';
import { SavedAndRecent } from '@/components/home/SavedAndRecent';
import { useJourneyNews } from '@/components/home/useJourneyNews';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { useExamples } from '@/hooks/useExamples';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { leadingJourney, sortJourneys } from '@/src/domain/pnr/journey';
import { recentsStore } from '@/src/stores/recents';
import { savedPnrsStore } from '@/src/stores/savedPnrs';
import { useTicketRun } from '../useTicketRun';
import { useHomeNavigation } from './useHomeNavigation';

function useJourneys() {
  const nowMs = useNow();
  const { saved } = useStore(savedPnrsStore);
  return { nowMs, saved, journeys: sortJourneys([...saved.values()], nowMs) };
}

export function SampleBadge() {
  const { t } = useWording();
  const examples = useExamples();
  const { saved } = useStore(savedPnrsStore);
  const isSample = examples.length > 0 || [...saved.values()].some(({ ticket }) => ticket.sample);
  if (!isSample) return null;
  return (
    <View style={styles.sample}>
      <Badge icon={FlaskConical} status="info" label={t('sample_data')} />
    </View>
  );
}

export function AboveTiles() {
  const { t, moment } = useWording();
  const { navigation, openPnr } = useHomeNavigation();
  const { openRun, runQuestion } = useTicketRun(navigation);
  const { journeys, nowMs } = useJourneys();
  const isOnline = useIsOnline();
  const leading = leadingJourney(journeys, nowMs);
  const live = useJourneyNews(leading, nowMs);
  const fetchedAt = (live ?? (leading ?? journeys[0])?.ticket)?.fetchedAt;

  return (
    <>
      {!isOnline && fetchedAt && (
        <Notice
          icon={WifiOff}
          status="warning"
          title={t('offline_since', { time: moment(fetchedAt, nowMs) })}
        />
      )}
      {leading && (
        <JourneyHero
          journey={leading}
          live={live}
          nowMs={nowMs}
          onOpenTicket={() => openPnr(leading.ticket.pnr)}
          onOpenRun={(screen) => openRun(screen, leading)}
          onOpenAlarm={() => navigation.navigate('Alarm')}
        />
      )}
      {runQuestion}
    </>
  );
}

export function BelowTiles() {
  const { open } = useHomeNavigation();
  const { journeys, saved, nowMs } = useJourneys();
  const { recents } = useStore(recentsStore);
  const examples = useExamples();
  return (
    <>
      <SavedAndRecent
        journeys={journeys}
        recents={recents.filter(({ params }) => !saved.has(params.pnr ?? ''))}
        nowMs={nowMs}
        onOpen={open}
      />
      <Examples examples={examples} onOpen={open} />
    </>
  );
}

// With large text the label wraps, and leaves the title its room.
const styles = StyleSheet.create({ sample: { maxWidth: '48%' } });
