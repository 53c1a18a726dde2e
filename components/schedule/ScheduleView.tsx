import Search from 'lucide-react-native/icons/search';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useMemo, useState } from 'react';
import { AnswerList } from '@/components/shared/AnswerList';
import { EarlierStops } from '@/components/shared/EarlierStops';
import { RefreshButton } from '@/components/shared/RefreshButton';
import { RunChooser } from '@/components/shared/RunChooser';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useJourney } from '@/hooks/useJourney';
import { useRememberSearch } from '@/hooks/useRememberSearch';
import { useWording } from '@/hooks/useWording';
import { journeyParams, journeyStops } from '@/src/domain/run/journey';
import type { JourneyLink, JourneyParams } from '@/src/domain/run/link';
import { platformsOf } from '@/src/domain/run/platforms';
import { scheduleRows, type ScheduleRow } from '@/src/domain/schedule/table';
import { MINUTE_MS } from '@/src/domain/time';
import { ColumnHeads } from './ColumnHeads';
import { DayRow } from './DayRow';
import { RunNotice } from './RunNotice';
import { ScheduleHero } from './ScheduleHero';
import { StopRow } from './StopRow';

/** A table of halts changes far less often than a train's position does. */
const REPORTING = { pollMs: 5 * MINUTE_MS, isUnhurried: false, subject: 'route' } as const;

interface Props {
  link: JourneyLink;
  /** The link that opened the screen had a date that could not be read. */
  hasBadDate: boolean;
  onChange: (params: JourneyParams) => void;
  onOpenLive: (params: JourneyParams) => void;
  onSearch: () => void;
  onBack: () => void;
}

export function ScheduleView({ link, hasBadDate, onChange, onOpenLive, onSearch, onBack }: Props) {
  const { t } = useWording();
  const journey = useJourney(link, onChange, REPORTING);
  const { route, result: report, schedule, status, ends, notes } = journey;
  const [showsEarlier, setShowsEarlier] = useState(false);
  const [needsDate, setNeedsDate] = useState(hasBadDate);
  const params = journeyParams({ ...journey, ...ends });
  const { date, ...undated } = params;
  useRememberSearch(schedule && { kind: 'schedule', params: undated }, schedule?.train.name);

  const rows = useMemo(() => scheduleRows(schedule?.stops ?? [], status), [schedule, status]);
  const platforms = useMemo(
    () => platformsOf(status?.stops ?? [], schedule?.stops, notes.platforms),
    [status, schedule, notes.platforms],
  );
  const own = journeyStops(
    rows.map(({ stop }) => stop),
    ends,
    status,
  );
  const boardingIndex = ends.fromCode ? rows.findIndex(({ stop }) => stop === own?.from) : 0;
  const foldCount = showsEarlier ? 0 : Math.max(0, boardingIndex);
  const opensFold = (row: ScheduleRow) => foldCount > 0 && row === rows[foldCount];

  function ownEndAt({ stop }: ScheduleRow) {
    if (ends.fromCode && stop === own?.from) return 'from';
    return ends.toCode && stop === own?.to ? 'to' : undefined;
  }

  function chooseDate(startDate: string) {
    setNeedsDate(false);
    journey.chooseDate(startDate);
  }

  const result = {
    ...route,
    data: schedule && { ...schedule, sample: schedule.sample ?? report.data?.sample },
    isRefreshing: route.isRefreshing || report.isRefreshing,
    refresh() {
      route.refresh();
      report.refresh();
    },
  };

  return (
    <Screen
      scroll={false}
      title={t('title_schedule')}
      subtitle={schedule ? t('schedule_stops', { count: schedule.stops.length }) : link.trainNumber}
      onBack={onBack}
      actions={
        <>
          <RefreshButton result={result} />
          <IconButton icon={Search} label={t('schedule_another_train')} onPress={onSearch} />
        </>
      }
      footer={
        schedule && (
          <Button
            fill
            icon={TrainFront}
            label={t('title_live')}
            onPress={() => onOpenLive(link.startDate ? params : undated)}
          />
        )
      }
    >
      <AnswerList
        result={result}
        rows={rows.slice(foldCount)}
        keyOf={({ call }) => call}
        renderRow={(row) => (
          <>
            {(row.opensDay || opensFold(row)) && (
              <DayRow dayOffset={row.stop.dayOffset} startDate={status && date}>
                {opensFold(row) && (
                  <EarlierStops count={foldCount} onPress={() => setShowsEarlier(true)} />
                )}
              </DayRow>
            )}
            <StopRow
              row={row}
              platform={row.liveStop && platforms.get(row.liveStop)}
              ownEnd={ownEndAt(row)}
              isLast={row === rows.at(-1)}
            />
          </>
        )}
        columnHeads={<ColumnHeads />}
        header={
          schedule && (
            <>
              <ScheduleHero journey={journey} schedule={schedule} platforms={platforms} />
              <RunChooser journey={{ ...journey, chooseDate }} />
              <FieldError message={needsDate ? t('error_link_date') : undefined} />
              <RunNotice journey={journey} />
            </>
          )
        }
      />
    </Screen>
  );
}
