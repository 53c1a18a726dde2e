import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { AnswerList } from '@/components/shared/AnswerList';
import { DateSheet } from '@/components/shared/DateSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';
import {
  filtersInUse,
  NO_FILTERS,
  type TrainFilters,
  type TrainView,
} from '@/src/domain/between/filters';
import type { BetweenSearch } from '@/src/domain/records/between';
import type { TrainSummary } from '@/src/domain/records/train';
import { FilterSheet } from './FilterSheet';
import { ListControls } from './ListControls';
import { NoTrains } from './NoTrains';
import { SearchHero } from './SearchHero';
import { TrainCard } from './TrainCard';
import { TrainSheet, type TrainLinks } from './TrainSheet';
import { UnknownClassesNotice } from './UnknownClassesNotice';
import { useTrainsBetween } from './useTrainsBetween';

interface Props extends TrainLinks {
  search: BetweenSearch;
  view: TrainView;
  onChange: (change: Partial<BetweenSearch>) => void;
  onView: (change: Partial<TrainView>) => void;
  onEdit: () => void;
  onBack: () => void;
}

export function TrainResults({ search, view, onChange, onView, onEdit, onBack, ...links }: Props) {
  const { t } = useWording();
  const { filters, order } = view;
  const setFilters = (chosen: TrainFilters) => onView({ filters: chosen });
  const [sheet, setSheet] = useState<'filters' | 'date' | TrainSummary | null>(null);
  const closeSheet = () => setSheet(null);
  const chooseDate = () => setSheet('date');

  const { from, to, date } = search;
  const { classCode } = filters;
  const { result, trains, shown, isCheckingClasses } = useTrainsBetween(search, view);
  const hasTrains = trains.length > 0;
  const tally =
    shown.length < trains.length
      ? t('trains_count_filtered', { count: shown.length, total: trains.length })
      : t('trains_count', { count: trains.length });

  return (
    <Screen
      scroll={false}
      title={t('title_trains')}
      subtitle={hasTrains ? t(`trains_by_${order}`, { tally }) : undefined}
      onBack={onBack}
      actions={<IconButton icon={CalendarDays} label={t('date_choose')} onPress={chooseDate} />}
      footer={
        hasTrains && (
          <ListControls
            order={order}
            filterCount={filtersInUse(filters)}
            onOrder={(chosen) => onView({ order: chosen })}
            onFilter={() => setSheet('filters')}
          />
        )
      }
    >
      <AnswerList
        // A new search, order or filter is read from its top.
        key={[from, to, date, order, filters.types, classCode, filtersInUse(filters)].join()}
        result={result}
        rows={shown}
        keyOf={({ number }) => number}
        renderRow={(train) => (
          <TrainCard
            train={train}
            from={from}
            to={to}
            showsClasses={classCode !== null}
            onOpen={setSheet}
          />
        )}
        header={
          <>
            <SearchHero
              search={search}
              onSwap={() => onChange({ from: to, to: from })}
              onEdit={onEdit}
            />
            {classCode !== null && (
              <UnknownClassesNotice
                trains={shown}
                classCode={classCode}
                isChecking={isCheckingClasses}
              />
            )}
          </>
        }
        whenEmpty={
          hasTrains ? (
            <EmptyState icon={SlidersHorizontal} title={t('trains_none_match')}>
              <Button label={t('trains_filters_clear')} onPress={() => setFilters(NO_FILTERS)} />
            </EmptyState>
          ) : (
            <NoTrains search={search} onEdit={onEdit} />
          )
        }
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
          matchCount={shown.length}
          filters={filters}
          onChange={setFilters}
          onClose={closeSheet}
        />
      )}
      {sheet !== null && typeof sheet === 'object' && (
        <TrainSheet
          {...links}
          train={sheet}
          date={date}
          classCode={classCode}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
