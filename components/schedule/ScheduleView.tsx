import Search from 'lucide-react-native/icons/search';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AnswerList } from '@/components/shared/AnswerList';
import { RefreshButton } from '@/components/shared/RefreshButton';
import { TrainOutline } from '@/components/shared/TrainOutline';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/spacing';
import { useNow } from '@/hooks/useNow';
import { useRailQuery } from '@/hooks/useRailQuery';
import { useRememberSearch } from '@/hooks/useRememberSearch';
import { useSchedule } from '@/hooks/useSchedule';
import { useWording } from '@/hooks/useWording';
import { liveQuery } from '@/src/api/trainQueries';
import { hasEnded } from '@/src/domain/run/progress';
import { currentStartDate, scheduleRows } from '@/src/domain/schedule/table';
import { MINUTE_MS } from '@/src/domain/time';
import { ColumnHeads } from './ColumnHeads';
import { RunNotice } from './RunNotice';
import { StopRow } from './StopRow';

/** A table of halts changes far less often than a train's position does. */
const RUN_REFRESH_MS = 5 * MINUTE_MS;

interface Props {
  trainNumber: string;
  onOpenLive: (startDate: string | null) => void;
  onSearch: () => void;
  onBack: () => void;
}

export function ScheduleView({ trainNumber, onOpenLive, onSearch, onBack }: Props) {
  const { t } = useWording();
  const nowMs = useNow(MINUTE_MS);
  const timetable = useSchedule(trainNumber);
  const schedule = timetable.data;
  useRememberSearch(
    schedule && { kind: 'schedule', params: { train: trainNumber } },
    schedule?.train.name,
  );

  const startDate = schedule && currentStartDate(schedule.train, nowMs);
  const run = useRailQuery(startDate ? liveQuery(trainNumber, startDate) : null, {
    pollMs: (live) => (live && hasEnded(live) ? false : RUN_REFRESH_MS),
  });
  const rows = useMemo(() => scheduleRows(schedule?.stops ?? [], run.data), [schedule, run.data]);
  const result = {
    ...timetable,
    data: schedule && { ...schedule, sample: schedule.sample ?? run.data?.sample },
    isRefreshing: timetable.isRefreshing || run.isRefreshing,
    refresh() {
      timetable.refresh();
      run.refresh();
    },
  };

  return (
    <Screen
      scroll={false}
      title={t('title_schedule')}
      subtitle={schedule ? t('schedule_stops', { count: rows.length }) : trainNumber}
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
            onPress={() => onOpenLive(startDate)}
          />
        )
      }
    >
      <AnswerList
        result={result}
        rows={rows}
        keyOf={({ stop }) => `${stop.seq} ${stop.stationCode}`}
        renderRow={(row) => <StopRow row={row} isLast={row === rows.at(-1)} />}
        columnHeads={<ColumnHeads />}
        header={
          schedule && (
            <>
              <HeroCard style={styles.hero}>
                <TrainOutline
                  train={schedule.train}
                  showsClasses={schedule.train.classes !== null}
                />
              </HeroCard>
              <RunNotice run={startDate ? run : null} nowMs={nowMs} />
            </>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { padding: space.lg } });
