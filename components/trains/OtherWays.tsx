import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Moon from 'lucide-react-native/icons/moon';
import Signpost from 'lucide-react-native/icons/signpost';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { canBeCaught } from '@/src/domain/between/departures';
import { filteredJourneys, NO_FILTERS, type TrainFilters } from '@/src/domain/between/filters';
import { DEFAULT_CHANGE_MIN } from '@/src/domain/planner/changeTimes';
import type { PlannedJourney } from '@/src/domain/planner/journey';
import type { BetweenSearch } from '@/src/domain/records/between';
import { addDays, istDate } from '@/src/domain/time';
import { isTravelDate } from '@/src/domain/travelDate';
import { changeTimeStore } from '@/src/stores/changeTime';
import { ChangeTimeChoice } from './ChangeTimeChoice';
import { Journeys } from './Journeys';
import { NearbyStations } from './NearbyStations';
import { NoTrains } from './NoTrains';
import { usePlan } from './usePlan';
import type { TrainsOfDay } from './useTrainsBetween';

export interface DayProps {
  search: BetweenSearch;
  day: TrainsOfDay;
  filters: TrainFilters;
  nowMs: number;
  onChange: (change: Partial<BetweenSearch>) => void;
  onEdit: () => void;
}

interface Props extends DayProps {
  presentMs: number;
  onOpen: (journey: PlannedJourney) => void;
}

/** What follows a day's direct trains: journeys with changes, a better day, nearby stations. */
export function OtherWays({
  search,
  day,
  filters,
  nowMs,
  presentMs,
  onChange,
  onEdit,
  onOpen,
}: Props) {
  const { t, date, km, duration } = useWording();
  const { plan, isPlanning } = usePlan(search, presentMs);
  const hasTrains = day.trains.length > 0;
  // With no direct train the filters are out of reach, so they must not hide anything.
  const journeys = plan && filteredJourneys(plan.journeys, hasTrains ? filters : NO_FILTERS);
  const showsJourneys = journeys ? journeys.length > 0 : isPlanning && !hasTrains;
  const { changeMin } = useStore(changeTimeStore);
  const mayHideJourneys =
    hasTrains && plan?.journeys.length === 0 && changeMin > DEFAULT_CHANGE_MIN;
  const isDayOver =
    hasTrains && search.date === istDate(nowMs) && !day.departures.some(canBeCaught);
  const hasGoodJourney = journeys?.some(({ isRoundabout }) => !isRoundabout);
  const isLaterAsSoon = showsJourneys && plan?.nextDate && (hasGoodJourney || !isDayOver);

  const onDate = (chosen: string) => onChange({ date: chosen });
  const nextDate = plan?.nextDate ?? addDays(search.date, 1);
  const showNextDate = isTravelDate(nextDate, nowMs) && (
    <Button
      label={t('trains_show_day', { date: date(nextDate) })}
      onPress={() => onDate(nextDate)}
    />
  );

  return (
    <Column gap="sm">
      {plan?.byRoad && (
        <Notice
          icon={Signpost}
          status="info"
          title={t('journeys_by_road', {
            distance: km(plan.byRoad.distanceKm),
            duration: duration(plan.byRoad.allowedMin),
          })}
        />
      )}
      {day.result.data && showsJourneys && (
        <Journeys
          journeys={journeys}
          asked={search}
          hasDirectTrains={hasTrains}
          nowMs={nowMs}
          onOpen={onOpen}
        />
      )}
      {day.result.data && !showsJourneys && !hasTrains && (
        <NoTrains search={search} plan={plan} nowMs={nowMs} onDate={onDate} onEdit={onEdit} />
      )}
      {isLaterAsSoon ? (
        <Notice
          icon={CalendarDays}
          status="info"
          title={t('journeys_later_as_soon', { date: date(nextDate) })}
        >
          {showNextDate}
        </Notice>
      ) : (
        isDayOver && (
          <EmptyState
            icon={Moon}
            title={t(
              day.departures.length < day.trains.length
                ? 'trains_no_more_matching'
                : 'trains_no_more',
            )}
          >
            {showNextDate}
          </EmptyState>
        )
      )}
      {mayHideJourneys && (
        <Column align="center">
          <ChangeTimeChoice />
        </Column>
      )}
      {plan && <NearbyStations nearby={plan.nearby} asked={search} onChange={onChange} />}
      {day.result.data?.timetable && (
        <Text variant="caption" tone="quiet" align="center">
          {t('trains_timetable_gaps')}
        </Text>
      )}
    </Column>
  );
}
