import Armchair from 'lucide-react-native/icons/armchair';
import { useState } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { DataNotices } from '@/components/shared/DataNotices';
import { RefreshButton } from '@/components/shared/RefreshButton';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { useRailQuery } from '@/hooks/useRailQuery';
import { useWording } from '@/hooks/useWording';
import { seatComparisonQuery } from '@/src/api/seatQueries';
import { OFFERED_CLASSES } from '@/src/domain/between/filters';
import type { Availability } from '@/src/domain/records/seats';
import type { TrainSummary } from '@/src/domain/records/train';
import type { SeatComparisonSearch } from '@/src/domain/seats/comparison';
import { findCell, gridAt, hasGaps } from '@/src/domain/seats/grid';
import { istDate } from '@/src/domain/time';
import { DateHeader } from './DateHeader';
import { GRID_EDGE } from './gridLayout';
import { NoGrid } from './NoGrid';
import { QuotaSwitch } from './QuotaSwitch';
import { SeatSheet } from './SeatSheet';
import { TrainRow } from './TrainRow';
import { useGridLayout } from './useGridLayout';
import { useRetries } from './useRetries';

interface Props {
  search: SeatComparisonSearch;
  nowMs: number;
  onChange: (change: { class?: string; quota?: string }) => void;
  onOpenTrain: (train: TrainSummary) => void;
  onBack: () => void;
}

/** One class of every train between two stations, by six dates. */
export function SeatComparison({ search, nowMs, onChange, onOpenTrain, onBack }: Props) {
  const { t, moment, className } = useWording();
  const { layout, gauge } = useGridLayout();
  const [tapped, setTapped] = useState<Availability | null>(null);
  const query = seatComparisonQuery(search);
  const result = useRailQuery(query);
  const { data } = result;
  const grids = data?.grids.map((grid) => gridAt(grid, search.date, nowMs)) ?? [];
  const willRetry = useRetries(query.key, result, grids);

  const shown = grids.filter((grid) => grid.cells.length > 0 || hasGaps(grid));
  const lacking = grids.filter((grid) => !shown.includes(grid)).map(({ train }) => train.number);
  const unlisted =
    search.trains?.filter(
      (number) => data && !grids.some(({ train }) => train.number === number),
    ) ?? [];
  const openGrid = grids.find(({ train }) => train.number === tapped?.trainNumber);
  const openCell = openGrid && tapped && findCell(openGrid.cells, tapped);
  const name = className(search.class);
  const checkedAt = data && t('seats_checked_at', { time: moment(data.fetchedAt, nowMs) });

  return (
    <Screen
      scroll={false}
      title={t('seats_across_title', { name })}
      subtitle={[`${search.from} → ${search.to}`, checkedAt].filter(Boolean).join(' · ')}
      onBack={onBack}
      actions={<RefreshButton result={result} />}
      footer={
        <Column fill>
          <QuotaSwitch value={search.quota} onChange={(quota) => onChange({ quota })} />
        </Column>
      }
    >
      <Column>
        <ScrollView
          testID="side-scroller"
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.classes}
        >
          {OFFERED_CLASSES.map((code) => (
            <Chip
              key={code}
              label={code}
              selected={code === search.class}
              onPress={() => onChange({ class: code })}
            />
          ))}
        </ScrollView>
      </Column>
      <Column style={styles.grid}>
        {gauge}
        {layout.hasDateHeader && <DateHeader firstDate={search.date} today={istDate(nowMs)} />}
      </Column>
      <FlatList
        key={query.key}
        tabIndex={0}
        data={shown}
        keyExtractor={({ train }) => `${train.number} ${train.departs}`}
        initialNumToRender={6}
        windowSize={7}
        refreshing={result.isRefreshing && !willRetry}
        onRefresh={result.refresh}
        contentContainerStyle={styles.grid}
        renderItem={({ item: grid }) => (
          <TrainRow
            grid={grid}
            firstDate={search.date}
            layout={layout}
            willRetry={willRetry}
            onOpenTrain={() => onOpenTrain(grid.train)}
            onOpenCell={setTapped}
          />
        )}
        ListHeaderComponent={
          <Column gap="sm" style={styles.gutters}>
            <DataNotices result={result} />
            {!data && <NoGrid result={{ ...result, willRetry }} />}
            {data && shown.length === 0 && (
              <EmptyState
                icon={Armchair}
                title={t('seats_across_none', { name })}
                hint={t('seats_across_none_hint')}
              />
            )}
          </Column>
        }
        ListFooterComponent={
          <Text variant="caption" tone="quiet" align="center" style={[styles.gutters, styles.foot]}>
            {[
              shown.length > 0 &&
                lacking.length > 0 &&
                t('seats_across_lacking', { name, trains: lacking.join(', ') }),
              unlisted.length > 0 && t('seats_across_unlisted', { trains: unlisted.join(', ') }),
              shown.length > 0 && t('seats_across_hint'),
              t('seats_no_tickets'),
            ]
              .filter(Boolean)
              .join('\n')}
          </Text>
        }
      />
      {data && openGrid && openCell && (
        <SeatSheet
          cell={openCell}
          grid={{ ...openGrid, fetchedAt: data.fetchedAt, sample: data.sample }}
          nowMs={nowMs}
          onClose={() => setTapped(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  classes: { gap: space.xs, paddingHorizontal: space.gutter, paddingBottom: space.xs },
  grid: { paddingHorizontal: GRID_EDGE },
  gutters: { paddingHorizontal: space.gutter - GRID_EDGE },
  foot: { paddingVertical: space.md },
});
