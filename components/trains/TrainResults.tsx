import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { DateSheet } from '@/components/shared/DateSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { size, space } from '@/constants/spacing';
import { useHasProvider } from '@/hooks/useService';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import { filtersInUse, NO_FILTERS, type TrainView } from '@/src/domain/between/filters';
import { trainsWithSeats } from '@/src/domain/between/trainList';
import type { BetweenSearch } from '@/src/domain/records/between';
import { istDate } from '@/src/domain/time';
import { ClassSheet } from './ClassSheet';
import { DateStrip } from './DateStrip';
import { DayList } from './DayList';
import { FilterSheet } from './FilterSheet';
import { ListControls } from './ListControls';
import { PinCommuteButton } from './PinCommuteButton';
import type { OpenTrain } from './trainLinks';
import { useTrainsBetween } from './useTrainsBetween';

/** The title has a line for each station. A longer first name would push the second out. */
const TITLE = { buttonsWidth: 200, letterWidth: 9.4 };

interface Props {
  search: BetweenSearch;
  view: TrainView;
  nowMs: number;
  onChange: (change: Partial<BetweenSearch>) => void;
  onView: (change: Partial<TrainView>) => void;
  onEdit: () => void;
  onOpenTrain: OpenTrain;
  onCompareSeats: (classCode: string, trainNumbers: string[]) => void;
  onBack: () => void;
}

export function TrainResults({ search, view, nowMs, onChange, onView, onOpenTrain, ...on }: Props) {
  const { t } = useWording();
  const nameOf = useStationName();
  const [sheet, setSheet] = useState<'filters' | 'date' | 'class' | null>(null);
  const closeSheet = () => setSheet(null);

  const { from, to, date } = search;
  const { filters, order } = view;
  const day = useTrainsBetween(search, view, nowMs);
  const { trains, departures } = day;
  const hasTrains = trains.length > 0;

  const hasProvider = useHasProvider();
  const comparable = hasProvider ? trainsWithSeats(departures.map(({ train }) => train)) : [];
  function compareSeats(classCode: string | null) {
    setSheet(classCode ? null : 'class');
    if (classCode)
      on.onCompareSeats(
        classCode,
        comparable.map(({ number }) => number),
      );
  }

  const { width, fontScale } = useWindowDimensions();
  const isFromLong =
    nameOf(from).length * TITLE.letterWidth * fontScale >
    Math.min(width, size.column) - TITLE.buttonsWidth;
  const tally =
    departures.length < trains.length
      ? t('trains_count_filtered', { count: departures.length, total: trains.length })
      : t('trains_count', { count: trains.length });

  return (
    <Screen
      scroll={false}
      title={`${isFromLong ? from : nameOf(from)} → ${nameOf(to).replaceAll(' ', '\u00A0')}`}
      subtitle={`${from} → ${to}${hasTrains ? ` · ${tally}` : ''}`}
      onBack={on.onBack}
      actions={
        <Row gap="xs">
          <IconButton
            icon={ArrowUpDown}
            label={t('trains_swap')}
            onPress={() => onChange({ from: to, to: from })}
          />
          <IconButton icon={Pencil} label={t('trains_change')} onPress={on.onEdit} />
        </Row>
      }
      footer={
        hasTrains && (
          <ListControls
            order={order}
            filterCount={filtersInUse(filters)}
            onOrder={(chosen) => onView({ order: chosen })}
            onFilter={() => setSheet('filters')}
            onCompareSeats={
              comparable.length > 0 ? () => compareSeats(filters.classCode) : undefined
            }
          />
        )
      }
    >
      <Row gap="xs" style={styles.dates}>
        <DateStrip
          today={istDate(nowMs)}
          value={date}
          onChange={(picked) => onChange({ date: picked })}
        />
        <IconButton icon={CalendarDays} label={t('date_choose')} onPress={() => setSheet('date')} />
        <PinCommuteButton pair={search} />
      </Row>
      <DayList
        // A new search, order or filter is read from its top.
        key={[
          from,
          to,
          date,
          order,
          filters.types,
          filters.classCode,
          filtersInUse(filters),
        ].join()}
        search={search}
        day={day}
        filters={filters}
        nowMs={nowMs}
        onChange={onChange}
        onEdit={on.onEdit}
        onClearFilters={() => onView({ filters: NO_FILTERS })}
        onOpenTrain={onOpenTrain}
      />
      <DateSheet
        visible={sheet === 'date'}
        value={date}
        onChange={(picked) => onChange({ date: picked })}
        onClose={closeSheet}
      />
      {sheet === 'filters' && hasTrains && (
        <FilterSheet
          trains={trains}
          matchCount={departures.length}
          filters={filters}
          onChange={(chosen) => onView({ filters: chosen })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'class' && (
        <ClassSheet trainCount={comparable.length} onPick={compareSeats} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dates: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
