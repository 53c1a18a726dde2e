import Footprints from 'lucide-react-native/icons/footprints';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useStationName } from '@/hooks/useStationName';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import type { MetroStation } from '@/src/domain/metro/network';
import type { MetroLeg, MetroRoute } from '@/src/domain/metro/route';
import { dotted } from '@/src/wording/ticketWording';
import type { CityMap } from './cityMaps';
import { linesOf } from './cityNetworks';

export function RouteSteps({ map, route }: { map: CityMap; route: MetroRoute }) {
  const { t } = useWording();
  const { legs, stopCount, changeCount } = route;
  const last = legs.at(-1);
  const changes = changeCount ? t('metro_changes', { count: changeCount }) : t('metro_no_change');
  return (
    <Column gap="sm" testID="metro-route">
      <Text role="heading" aria-level={2} variant="heading">
        {stopCount ? dotted(t('metro_stops', { count: stopCount }), changes) : t('metro_walk_only')}
      </Text>
      <View>
        {legs.map((leg) => (
          <LegStep key={leg.from.id} map={map} leg={leg} />
        ))}
        {last && (
          <Step station={last.to}>
            <RailwayNote station={last.to} />
          </Step>
        )}
      </View>
    </Column>
  );
}

function LegStep({ map, leg: { train, from, to, via } }: { map: CityMap; leg: MetroLeg }) {
  const styles = useStyles(makeStyles);
  const { t } = useWording();
  const [line] = linesOf(map, train ? [train.lineId] : []);
  if (!train || !line) {
    return (
      <Step station={from} track={<View style={[styles.track, styles.footpath]} />}>
        <Row gap="xs">
          <Icon glyph={Footprints} size={14} />
          <Text variant="caption">{t('metro_walk_to', { station: to.name })}</Text>
        </Row>
      </Step>
    );
  }
  const { direction } = train;
  const lineName = t(`metro_line_${line.id}`);
  return (
    <Step station={from} track={<View style={[styles.track, { backgroundColor: line.colour }]} />}>
      <Text variant="caption">
        {'round' in direction
          ? t(`metro_${direction.round}`, { line: lineName })
          : t('metro_towards', { line: lineName, station: direction.towards })}
      </Text>
      <Text variant="caption" tone="quiet">
        {dotted(
          t('metro_stops', { count: via.length + 1 }),
          via[0] && t('metro_next_stop', { station: via[0].name }),
        )}
      </Text>
    </Step>
  );
}

interface StepProps {
  station: MetroStation;
  track?: ReactNode;
  children: ReactNode;
}

function Step({ station, track, children }: StepProps) {
  const styles = useStyles(makeStyles);
  return (
    <Row gap="md" align="stretch">
      <Column align="center" style={styles.rail}>
        <View style={styles.stop} />
        {track}
      </Column>
      <Column fill style={styles.words}>
        <Text variant="label">{station.name}</Text>
        {children}
      </Column>
    </Row>
  );
}

export function RailwayNote({ station: { railwayCode } }: { station: MetroStation }) {
  const { t } = useWording();
  const railwayName = useStationName();
  return (
    railwayCode && (
      <Row gap="xs">
        <Icon glyph={TrainFront} size={14} tone="quiet" />
        <Text variant="caption" tone="quiet">
          {t('metro_for_railway', { station: railwayName(railwayCode) })}
        </Text>
      </Row>
    )
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    rail: { top: 2 },
    stop: {
      width: 14,
      height: 14,
      borderRadius: radius.round,
      borderWidth: 3,
      borderColor: palette.text,
    },
    track: { flex: 1, width: 6 },
    footpath: { width: 2, backgroundColor: palette.quiet },
    words: { paddingBottom: space.sm },
  });
