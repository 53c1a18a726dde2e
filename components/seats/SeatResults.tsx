import Armchair from 'lucide-react-native/icons/armchair';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DataNotices } from '@/components/shared/DataNotices';
import { DateSheet } from '@/components/shared/DateSheet';
import { RefreshButton } from '@/components/shared/RefreshButton';
import { SampleNotice } from '@/components/shared/SampleNotice';
import { TimetableNotice } from '@/components/shared/TimetableNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/spacing';
import { useWording } from '@/hooks/useWording';
import type { Reply } from '@/src/domain/records/reply';
import type { Schedule } from '@/src/domain/records/schedule';
import type { Availability, SeatJourney } from '@/src/domain/records/seats';
import type { SeatChoices } from '@/src/domain/seats/choices';
import { awaitedOpening, findCell, gridAt, seatRows } from '@/src/domain/seats/grid';
import { bookedLeg } from '@/src/domain/seats/journey';
import { istDate } from '@/src/domain/time';
import { BestSeats } from './BestSeats';
import { ClassRow } from './ClassRow';
import { DateHeader } from './DateHeader';
import { Footnotes } from './Footnotes';
import { GridControls } from './GridControls';
import { GridGaps } from './GridGaps';
import { GRID_EDGE } from './gridLayout';
import { JourneyHero } from './JourneyHero';
import { JourneyNotices } from './JourneyNotices';
import { NoGrid } from './NoGrid';
import { OpeningReminder } from './OpeningReminder';
import { SeatSheet } from './SeatSheet';
import { useCheckedFares } from './useCheckedFares';
import { useGridLayout } from './useGridLayout';
import type { SeatGridResult } from './useSeatGrid';

interface Props {
  journey: SeatJourney;
  chosenClass: string;
  /** Names the journey while its grid is loading. */
  schedule: Reply<Schedule> | null;
  result: SeatGridResult;
  nowMs: number;
  onChange: (change: Partial<SeatChoices>) => void;
  onEdit: () => void;
  onBack: () => void;
}

export function SeatResults({ journey, chosenClass, schedule, result, nowMs, ...on }: Props) {
  const { t, moment } = useWording();
  const { layout, gauge } = useGridLayout();
  const [tapped, setTapped] = useState<Availability | null>(null);
  const [isPickingDate, setIsPickingDate] = useState(false);

  const today = istDate(nowMs);
  const grid = result.data && gridAt(result.data, journey.date, nowMs);
  const train = grid?.train ?? (schedule && bookedLeg(schedule, journey)?.train);
  const isReserved = Boolean(train) && train?.classes?.length !== 0;
  const fares = useCheckedFares(result.data);
  const priced = fares.priced && gridAt(fares.priced, journey.date, nowMs);
  const rows = priced ? seatRows(priced, chosenClass) : [];
  const isLoading = !grid && !result.error && !result.isOffline;
  const hasCells = isLoading || Boolean(grid?.cells.length);
  const hasDateHeader = layout.hasDateHeader && (hasCells || isReserved);
  const awaited = grid && awaitedOpening(grid.cells, chosenClass);
  // Looked up afresh, so that a reload reaches the open sheet.
  const openCell = grid && tapped && findCell(grid.cells, tapped);

  function closeSheet(shown: Availability) {
    fares.keepFare(shown);
    setTapped(null);
  }

  return (
    <Screen
      title={t('title_seats')}
      subtitle={grid ? t('seats_checked_at', { time: moment(grid.fetchedAt, nowMs) }) : undefined}
      onBack={on.onBack}
      actions={
        <>
          <IconButton
            icon={CalendarDays}
            label={t('date_choose')}
            onPress={() => setIsPickingDate(true)}
          />
          <RefreshButton result={result} />
        </>
      }
      footer={isReserved && <GridControls journey={journey} today={today} onChange={on.onChange} />}
      pullToRefresh={result}
      scrollProps={{ stickyHeaderIndices: [1], contentContainerStyle: styles.content }}
    >
      <Column gap="sm" style={styles.gutters}>
        {grid ? <DataNotices result={result} /> : schedule?.sample && <SampleNotice />}
        {!grid && !isLoading && <TimetableNotice timetable={schedule?.timetable} />}
        {train && (
          <JourneyHero train={train} onEdit={on.onEdit}>
            {hasCells && (
              <BestSeats
                grid={priced}
                isComparing={fares.isComparing}
                onOpen={setTapped}
                onCompare={fares.compareFares}
              />
            )}
            {grid && awaited && <OpeningReminder cell={awaited} grid={grid} nowMs={nowMs} />}
            <GridGaps result={result} />
          </JourneyHero>
        )}
        {train && hasCells && (grid || !schedule?.timetable) && (
          <JourneyNotices train={train} date={journey.date} chosenClass={chosenClass} />
        )}
      </Column>
      <Column>{hasDateHeader && <DateHeader firstDate={journey.date} today={today} />}</Column>
      <Column gap="sm">
        {gauge}
        {rows.map((row) => (
          <ClassRow
            key={row.classCode}
            row={row}
            firstDate={journey.date}
            layout={layout}
            retry={result}
            onOpen={setTapped}
          />
        ))}
        <Column gap="sm" style={[styles.gutters, styles.foot]}>
          {!grid && <NoGrid result={result} />}
          {!train && !isLoading && (
            <Button variant="secondary" label={t('seats_change')} onPress={on.onEdit} />
          )}
          {grid && rows.length === 0 && (
            <EmptyState
              icon={Armchair}
              title={t('seats_unreserved')}
              hint={t('seats_unreserved_hint')}
            />
          )}
          {grid && <Footnotes cells={grid.cells} />}
        </Column>
      </Column>
      {grid && openCell && (
        <SeatSheet cell={openCell} grid={grid} nowMs={nowMs} onClose={closeSheet} />
      )}
      <DateSheet
        visible={isPickingDate}
        value={journey.date}
        onChange={(date) => on.onChange({ date })}
        onClose={() => setIsPickingDate(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GRID_EDGE, gap: space.xs },
  gutters: { paddingHorizontal: space.gutter - GRID_EDGE },
  foot: { paddingTop: space.xs },
});
