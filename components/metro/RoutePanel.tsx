import Info from 'lucide-react-native/icons/info';
import { ScrollView, StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { useWording } from '@/hooks/useWording';
import { dotted } from '@/src/wording/ticketWording';
import type { CityMap } from './cityMaps';
import { linesOf } from './cityNetworks';
import { RailwayNote, RouteSteps } from './RouteSteps';
import type { MetroSelection } from './selection';

/** Under the map: the route's steps, or the one station chosen, or why there is no route. */
export function RoutePanel({ map, selection }: { map: CityMap; selection: MetroSelection }) {
  const { t } = useWording();
  const { from, to, route, problem } = selection;
  const station = from && to ? undefined : (from ?? to);
  if (!station && !route && !problem) return null;
  return (
    <ScrollView tabIndex={0} style={styles.panel} contentContainerStyle={styles.content}>
      {problem && <Notice icon={Info} status="warning" title={t(`metro_problem_${problem}`)} />}
      {route && <RouteSteps map={map} route={route} />}
      {station && (
        <Column gap="xs">
          <Text role="heading" aria-level={2} variant="heading">
            {station.name}
          </Text>
          <Text variant="caption">
            {dotted(...linesOf(map, station.lineIds).map(({ id }) => t(`metro_line_${id}`)))}
          </Text>
          <RailwayNote station={station} />
        </Column>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '42%' },
  content: { paddingHorizontal: space.gutter, paddingTop: space.md, gap: space.sm },
});
