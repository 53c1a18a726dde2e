import FlaskConical from 'lucide-react-native/icons/flask-conical';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Examples } from '@/components/home/Examples';
import { JourneyHero } from '@/components/home/JourneyHero';
import { SavedAndRecent } from '@/components/home/SavedAndRecent';
import { ConnectionNotice } from '@/components/shared/ConnectionNotice';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { useExamples } from '@/hooks/useExamples';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsSampleWorld } from '@/hooks/useService';
import { useStandings, useTripsKeptCurrent } from '@/hooks/useStandings';
import { useWording } from '@/hooks/useWording';
import { connectionsOf } from '@/src/domain/trip/connections';
import { leadingStanding } from '@/src/domain/trip/standing';
import { allTrips, tripsStore } from '@/src/stores/trips';
import { useTripNavigation } from '../useTripNavigation';
import { useHomeNavigation } from './useHomeNavigation';

export function SampleBadge() {
  const { t } = useWording();
  const hasSampleTicket = useStore(tripsStore, () =>
    allTrips().some(({ ticket }) => ticket?.sample),
  );
  if (!useIsSampleWorld() && !hasSampleTicket) return null;
  return (
    <View style={styles.sample}>
      <Badge icon={FlaskConical} status="info" label={t('sample_data')} />
    </View>
  );
}

export function AboveTiles() {
  const { t, moment } = useWording();
  const { navigation } = useHomeNavigation();
  const { open, runQuestion } = useTripNavigation();
  const { standings, connections, nowMs } = useStandings();
  useTripsKeptCurrent(nowMs);
  const isOnline = useIsOnline();
  const leading = leadingStanding(standings);
  const { news, ticket } = (leading ?? standings[0])?.trip ?? {};
  const fetchedAt = news?.fetchedAt ?? ticket?.fetchedAt;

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
          standing={leading}
          nowMs={nowMs}
          onOpen={open}
          onOpenAlarm={() => navigation.navigate('Alarm')}
        />
      )}
      {leading &&
        connectionsOf(leading.trip, connections).map((connection) => (
          <ConnectionNotice key={connection.onward.trip.id} connection={connection} onOpen={open} />
        ))}
      {runQuestion}
    </>
  );
}

export function BelowTiles() {
  const { navigation, open } = useHomeNavigation();
  const { openTrip } = useTripNavigation();
  const examples = useExamples();
  return (
    <>
      <SavedAndRecent
        onOpen={open}
        onOpenTrip={openTrip}
        onShowAll={() => navigation.navigate('Journeys')}
      />
      <Examples examples={examples} onOpen={open} />
    </>
  );
}

// With large text the label wraps, and leaves the title its room.
const styles = StyleSheet.create({ sample: { maxWidth: '48%' } });
