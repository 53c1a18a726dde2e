import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { AnswerList } from '@/components/shared/AnswerList';
import { RefreshButton } from '@/components/shared/RefreshButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { useNow } from '@/hooks/useNow';
import { useRailQuery } from '@/hooks/useRailQuery';
import { useRememberSearch } from '@/hooks/useRememberSearch';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import { boardQuery } from '@/src/api/boardQuery';
import { boardAt, isCurrent } from '@/src/domain/board/dueTrains';
import type { BoardEntry } from '@/src/domain/records/board';
import { MINUTE_MS } from '@/src/domain/time';
import { BoardRow } from './BoardRow';

interface Props {
  stationCode: string;
  onOpenRun: (entry: BoardEntry) => void;
  onSearch: () => void;
  onBack: () => void;
}

export function BoardView({ stationCode, onOpenRun, onSearch, onBack }: Props) {
  const { t, moment } = useWording();
  const nameOf = useStationName();
  const nowMs = useNow();
  const result = useRailQuery(boardQuery(stationCode), { pollMs: MINUTE_MS });
  const board = result.data;
  useRememberSearch(board && { kind: 'board', params: { station: stationCode } });

  const { entries = [], unreported = [] } = board ? boardAt(board, nowMs) : {};
  const isBoardCurrent = board !== null && isCurrent(board, nowMs);
  const emptyKey = isBoardCurrent ? 'board_none' : 'board_outdated';

  return (
    <Screen
      scroll={false}
      title={t('title_board')}
      subtitle={t('board_window')}
      onBack={onBack}
      actions={
        <>
          <RefreshButton result={result} />
          <IconButton icon={Search} label={t('board_another_station')} onPress={onSearch} />
        </>
      }
    >
      <AnswerList
        result={result}
        rows={[...entries, ...unreported]}
        keyOf={({ trainNumber, schTime }) => `${trainNumber} ${schTime}`}
        renderRow={(entry) => (
          <>
            {entry === unreported[0] && (
              <Column gap="xs" style={styles.unreported}>
                <SectionTitle>{t('board_unreported')}</SectionTitle>
                <Text variant="caption" tone="quiet">
                  {t('board_unreported_hint')}
                </Text>
              </Column>
            )}
            <BoardRow
              entry={entry}
              nowMs={nowMs}
              isBoardCurrent={isBoardCurrent}
              onOpen={onOpenRun}
            />
          </>
        )}
        header={
          board && (
            <HeroCard style={styles.hero}>
              <Text variant="caption" weight="semibold" tone="quiet">
                {`${stationCode} · ${t('board_updated', { time: moment(board.fetchedAt, nowMs) })}`}
              </Text>
              <Text role="heading" aria-level={2} variant="title">
                {nameOf(stationCode, board.station.name)}
              </Text>
              {entries.length > 0 && unreported.length > 0 && (
                <Text variant="caption" tone="quiet">
                  {t('board_unreported_count', { count: unreported.length })}
                </Text>
              )}
            </HeroCard>
          )
        }
        footer={
          <Text variant="caption" tone="quiet" align="center" style={styles.legend}>
            {t('board_legend')}
          </Text>
        }
        whenEmpty={<EmptyState icon={Clock} title={t(emptyKey)} hint={t(`${emptyKey}_hint`)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2, paddingVertical: space.lg },
  unreported: { marginVertical: space.sm },
  legend: { marginTop: space.xs },
});
