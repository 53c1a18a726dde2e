import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import type { ShownRun } from '@/hooks/useLiveRun';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import {
  foldableStopCount,
  timelineRows,
  withoutFirstStops,
  type TimelineRow,
} from '@/src/domain/live/timeline';
import { ownEndAt } from '@/src/domain/run/ownStops';
import { DayLine, PlaceLine } from './MinorLines';
import { PinButton } from './PinButton';
import { StopLine } from './StopLine';
import { TimelineHead } from './TimelineHead';
import { TrainLine } from './TrainLine';

/** Past the notices at the top. From here on the traveller is reading the list, and it holds still. */
const SCROLLED_PX = 60;
const HOLD_POSITION = { minIndexForVisible: 0 };

interface Props {
  run: ShownRun;
  /** These scroll with the list, above and below it. */
  header: ReactNode;
  footer: ReactNode;
  onOpenStop: (call: string) => void;
  onShare: () => void;
  onOpenSchedule: () => void;
}

/** It opens at the train because the halts behind it are folded away, not by scrolling. */
export function Timeline({ run, header, footer, onOpenStop, ...links }: Props) {
  const { status: live, path } = run;
  const styles = useStyles(makeStyles);
  const { t } = useWording();
  const [unfolded, setUnfolded] = useState<ReadonlySet<string>>(new Set());
  const [showsEarlier, setShowsEarlier] = useState(false);
  const [heldFoldCount, setHeldFoldCount] = useState<number | null>(null);

  const foldCount = showsEarlier ? 0 : (heldFoldCount ?? foldableStopCount(live));
  const allRows = useMemo(() => timelineRows(live, path, unfolded), [live, path, unfolded]);
  const rows = useMemo(() => withoutFirstStops(allRows, foldCount), [allRows, foldCount]);

  const toggleFold = useCallback((id: string) => {
    setUnfolded((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);

  // Once the last stop's time has gone by, the timetable puts the train nowhere.
  const isPastDue = !live.isTracked && (run.stage === 'overdue' || run.stage === 'finished');

  function lineFor(row: TimelineRow) {
    if (row.kind === 'day') return <DayLine row={row} />;
    if (row.kind === 'place') return <PlaceLine row={row} />;
    if (row.kind === 'train' && isPastDue) return null;
    if (row.kind === 'train')
      return <TrainLine live={live} fraction={row.fraction} isSeenNow={run.isSeenNow} />;
    return (
      <StopLine
        row={row}
        isTracked={live.isTracked}
        isSeenNow={run.isSeenNow}
        ownEnd={ownEndAt(run.own, row.stop)}
        platform={run.platforms.get(row.stop)}
        alarmKm={run.alarmKmAt(row.stop)}
        onOpen={onOpenStop}
        onToggleFold={toggleFold}
      />
    );
  }

  return (
    <FlatList
      testID="timeline"
      data={rows}
      renderItem={({ item }) => <View style={styles.card}>{lineFor(item)}</View>}
      initialNumToRender={12}
      windowSize={9}
      refreshing={run.result.isRefreshing}
      onRefresh={run.result.refresh}
      onScroll={({ nativeEvent }) =>
        setHeldFoldCount(nativeEvent.contentOffset.y > SCROLLED_PX ? foldCount : null)
      }
      maintainVisibleContentPosition={heldFoldCount === null ? undefined : HOLD_POSITION}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="md">
          {header}
          <View style={[styles.card, styles.cardTop]}>
            <TimelineHead
              stopCount={live.stops.length}
              foldCount={foldCount}
              onUnfold={() => setShowsEarlier(true)}
              {...links}
            >
              <PinButton run={run} />
            </TimelineHead>
          </View>
        </Column>
      }
      ListFooterComponent={
        <Column gap="md">
          <View style={[styles.card, styles.cardBottom]}>
            <Text variant="caption" tone="quiet">
              {t(live.isTracked ? 'live_legend' : 'live_legend_timetable')}
            </Text>
          </View>
          {footer}
        </Column>
      }
    />
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    content: { paddingHorizontal: space.gutter, paddingBottom: space.lg },
    // One card, drawn in slices so that only the rows in view are mounted.
    card: {
      paddingLeft: space.sm,
      paddingRight: space.md,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
    cardTop: { borderTopWidth: 1, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
    cardBottom: {
      paddingTop: space.sm,
      paddingBottom: space.lg,
      paddingLeft: space.lg,
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.xl,
      borderBottomRightRadius: radius.xl,
    },
  });
