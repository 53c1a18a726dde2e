import Ticket from 'lucide-react-native/icons/ticket';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { space } from '@/constants/spacing';
import { useStandings, useTripsKeptCurrent } from '@/hooks/useStandings';
import { useWordingContext } from '@/hooks/useWordingContext';
import type { Trip } from '@/src/domain/trip/trip';
import { JourneyRow } from './JourneyRow';

const ROWS_ON_A_SCREEN = 6;

/** Every saved journey. Only those near the screen are drawn. */
export function JourneyList({ onOpen }: { onOpen: (trip: Trip) => void }) {
  const context = useWordingContext();
  const { standings, connections, nowMs } = useStandings();
  useTripsKeptCurrent(nowMs);
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  return (
    <FlatList
      testID="journey-list"
      data={standings}
      keyExtractor={({ trip }) => trip.id}
      initialNumToRender={ROWS_ON_A_SCREEN}
      maxToRenderPerBatch={ROWS_ON_A_SCREEN}
      windowSize={5}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListEmptyComponent={<EmptyState icon={Ticket} title={context.wording.t('home_empty')} />}
      renderItem={({ item: standing }) => (
        <Card padding="list" style={styles.card}>
          <JourneyRow {...{ standing, connections, context, onOpen }} />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter },
  card: { marginBottom: space.sm },
});
