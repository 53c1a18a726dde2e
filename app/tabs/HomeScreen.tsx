import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Examples } from '@/components/home/Examples';
import { JourneyHero } from '@/components/home/JourneyHero';
import { SavedAndRecent } from '@/components/home/SavedAndRecent';
import { SearchBox } from '@/components/home/SearchBox';
import { SEARCH_SCREENS } from '@/components/home/searchScreens';
import { Tiles } from '@/components/home/Tiles';
import { useJourneyNews } from '@/components/home/useJourneyNews';
import { Badge } from '@/components/ui/Badge';
import { Logo } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useExamples } from '@/hooks/useExamples';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { leadingJourney, sortJourneys } from '@/src/domain/pnr/journey';
import type { Search } from '@/src/domain/records/search';
import { openPnrStore } from '@/src/stores/openPnr';
import { recentsStore } from '@/src/stores/recents';
import { savedPnrsStore } from '@/src/stores/savedPnrs';
import type { TabProps } from '../routes';
import { useTicketRun } from '../useTicketRun';

export function HomeScreen() {
  const navigation = useNavigation<TabProps<'Home'>['navigation']>();
  const { t, moment } = useWording();
  const nowMs = useNow();
  const isOnline = useIsOnline();
  const examples = useExamples();
  const { saved } = useStore(savedPnrsStore);
  const { recents } = useStore(recentsStore);
  const { openRun, runQuestion } = useTicketRun(navigation);

  const journeys = sortJourneys([...saved.values()], nowMs);
  const leading = leadingJourney(journeys, nowMs);
  const live = useJourneyNews(leading, nowMs);
  const fetchedAt = (live ?? (leading ?? journeys[0])?.ticket)?.fetchedAt;
  const isSample = examples.length > 0 || journeys.some(({ ticket }) => ticket.sample);

  function openPnr(pnr: string | null) {
    openPnrStore.setState({ pnr });
    navigation.navigate('Pnr');
  }

  function open({ kind, params }: Search) {
    if (kind === 'pnr') openPnr(params.pnr ?? null);
    else navigation.navigate(SEARCH_SCREENS[kind].screen, params);
  }

  return (
    <Screen
      title={t('app_name')}
      leading={<Logo />}
      actions={
        isSample && (
          <View style={styles.sample}>
            <Badge icon={FlaskConical} status="info" label={t('sample_data')} />
          </View>
        )
      }
    >
      <SearchBox onOpen={open}>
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
        <Tiles
          onOpen={(screen) => (screen === 'Pnr' ? openPnr(null) : navigation.navigate(screen))}
        />
        <SavedAndRecent
          journeys={journeys}
          recents={recents.filter(({ params }) => !saved.has(params.pnr ?? ''))}
          nowMs={nowMs}
          onOpen={open}
        />
        <Examples examples={examples} onOpen={open} />
      </SearchBox>
      {runQuestion}
    </Screen>
  );
}

// With large text the label wraps, and leaves the title its room.
const styles = StyleSheet.create({ sample: { maxWidth: '48%' } });
