import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AnswerList } from '@/components/shared/AnswerList';
import { RefreshButton } from '@/components/shared/RefreshButton';
import { StationSheet } from '@/components/shared/StationPicker';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { useDisruptions } from '@/hooks/useDisruptions';
import { useNow } from '@/hooks/useNow';
import { useRailQuery } from '@/hooks/useRailQuery';
import { useRememberSearch } from '@/hooks/useRememberSearch';
import { useHasProvider } from '@/hooks/useService';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import { boardQuery } from '@/src/api/boardQuery';
import { boardAt, isLiveBoard, scheduledLeavingMs } from '@/src/domain/board/dueTrains';
import type { BoardEntry } from '@/src/domain/records/board';
import type { Journey } from '@/src/domain/run/journey';
import { MINUTE_MS, wholeMinute } from '@/src/domain/time';
import { BoardRow } from './BoardRow';
import { GoingTo } from './GoingTo';
import { useRides } from './useRides';

const EMPTY_KEYS = {
  live: 'board_none',
  old: 'board_outdated',
  timetable: 'board_none_timetabled',
} as const;

interface Props {
  stationCode: string;
  /** Only the trains that go on to this station are listed. */
  toCode: string | null;
  onChange: (change: { station?: string; to: string | undefined }) => void;
  onOpenJourney: (journey: Journey) => void;
  onOpenTrains: (toCode: string) => void;
  onBack: () => void;
}

export function BoardView({
  stationCode,
  toCode,
  onChange,
  onOpenJourney,
  onOpenTrains,
  onBack,
}: Props) {
  const { t, moment } = useWording();
  const nameOf = useStationName();
  const nowMs = useNow();
  const hasProvider = useHasProvider();
  const [picking, setPicking] = useState<'station' | 'to' | null>(null);
  const result = useRailQuery(boardQuery(stationCode), { pollMs: MINUTE_MS });
  const board = result.data;
  useRememberSearch(board && { kind: 'board', params: { station: stationCode } });

  const { entries = [], unreported = [] } = board ? boardAt(board, nowMs) : {};
  const findDisruption = useDisruptions(entries.length > 0);
  const rideOf = useRides(stationCode, toCode, [...entries, ...unreported]);
  const isWanted = (entry: BoardEntry) => toCode === null || rideOf(entry) !== null;
  const [due, overdue] = [entries.filter(isWanted), unreported.filter(isWanted)];

  const reportedSource = board && isLiveBoard(board, nowMs) ? 'live' : 'old';
  const source = board?.timetable ? 'timetable' : reportedSource;
  const summary = [
    board && !board.timetable && t('board_updated', { time: moment(board.fetchedAt, nowMs) }),
    due.length > 0 &&
      overdue.length > 0 &&
      source !== 'timetable' &&
      t('board_unreported_count', { count: overdue.length }),
  ].filter(Boolean);

  function pick(code: string) {
    setPicking(null);
    onChange(picking === 'to' ? { to: code } : { station: code, to: undefined });
  }

  return (
    <Screen
      scroll={false}
      title={nameOf(stationCode, board?.station.name)}
      subtitle={`${stationCode} · ${t('board_window')}`}
      onBack={onBack}
      actions={
        <>
          {hasProvider && <RefreshButton result={result} />}
          <IconButton
            icon={Search}
            label={t('board_another_station')}
            onPress={() => setPicking('station')}
          />
        </>
      }
      footer={
        board && (
          <GoingTo
            toCode={toCode}
            onChoose={() => setPicking('to')}
            onClear={() => onChange({ to: undefined })}
          />
        )
      }
    >
      <AnswerList
        key={toCode}
        result={result}
        rows={[...due, ...overdue]}
        keyOf={(entry) => `${entry.trainNumber} ${scheduledLeavingMs(entry)}`}
        renderRow={(entry) => (
          <>
            {entry === overdue[0] && (
              <Column gap="xs" style={styles.overdue}>
                <SectionTitle>
                  {t(source === 'timetable' ? 'board_earlier' : 'board_unreported')}
                </SectionTitle>
                <Text variant="caption" tone="quiet">
                  {t('board_unreported_hint')}
                </Text>
              </Column>
            )}
            <BoardRow
              entry={entry}
              stationCode={stationCode}
              ride={rideOf(entry)}
              disrupted={findDisruption(entry)}
              source={source}
              nowMs={wholeMinute(nowMs)}
              onOpen={onOpenJourney}
            />
          </>
        )}
        header={
          hasProvider && (
            // Drawn while still empty, so that the rows stay put when the provider answers.
            <Text variant="caption" tone="quiet">
              {summary.join(' · ') || '\u00A0'}
            </Text>
          )
        }
        footer={
          <Text variant="caption" tone="quiet" align="center" style={styles.legend}>
            {t(source === 'timetable' ? 'board_legend_timetabled' : 'board_legend')}
          </Text>
        }
        whenEmpty={
          toCode && source !== 'old' ? (
            <EmptyState icon={Clock} title={t('board_none_to', { station: nameOf(toCode) })}>
              <Button label={t('board_whole_day')} onPress={() => onOpenTrains(toCode)} />
            </EmptyState>
          ) : (
            <EmptyState
              icon={Clock}
              title={t(EMPTY_KEYS[source])}
              hint={t(`${EMPTY_KEYS[source]}_hint`)}
            />
          )
        }
      />
      {picking && (
        <StationSheet
          title={t(picking === 'to' ? 'board_going_where' : 'board_another_station')}
          onPick={pick}
          onClose={() => setPicking(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overdue: { marginVertical: space.sm },
  legend: { marginTop: space.xs },
});
