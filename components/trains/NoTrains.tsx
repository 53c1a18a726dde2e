import CalendarOff from 'lucide-react-native/icons/calendar-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useWording } from '@/hooks/useWording';
import type { Plan } from '@/src/domain/planner/plan';
import type { BetweenSearch } from '@/src/domain/records/between';
import { istDate } from '@/src/domain/time';
import { isTravelDate } from '@/src/domain/travelDate';
import { findStation } from '@/src/stores/stations';
import { ChangeTimeChoice } from './ChangeTimeChoice';

interface Props {
  search: BetweenSearch;
  /** Null with no timetable to search for journeys in. */
  plan: Plan | null;
  nowMs: number;
  onDate: (date: string) => void;
  onEdit: () => void;
}

/** A day with neither a direct train nor a journey. */
export function NoTrains({ search, plan, nowMs, onDate, onEdit }: Props) {
  const { t, date } = useWording();
  const edit = <Button label={t('trains_change')} onPress={onEdit} />;

  // The provider gives a mistyped code no error, only an empty list.
  const code = [search.from, search.to].find((each) => findStation(each) === null);
  if (code) {
    return (
      <EmptyState icon={SearchX} title={t('not_found')} hint={t('trains_code_unlisted', { code })}>
        {edit}
      </EmptyState>
    );
  }

  const noJourneyKey = search.date === istDate(nowMs) ? 'journeys_none_left' : 'journeys_none';
  const nextDate = plan?.nextDate;
  const advice = nextDate
    ? t('journeys_next_day', { date: date(nextDate) })
    : t('trains_none_hint');
  return (
    <EmptyState
      icon={CalendarOff}
      title={t('trains_none')}
      hint={plan ? `${t(noJourneyKey)} ${advice}` : advice}
    >
      {nextDate && isTravelDate(nextDate, nowMs) ? (
        <Button
          label={t('trains_show_day', { date: date(nextDate) })}
          onPress={() => onDate(nextDate)}
        />
      ) : (
        edit
      )}
      {plan && <ChangeTimeChoice />}
    </EmptyState>
  );
}
