import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AnswerCard } from '@/components/shared/AnswerCard';
import { DelayBadge } from '@/components/shared/DelayBadge';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { space } from '@/constants/spacing';
import { useStationName } from '@/hooks/useStationName';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import { minutesUntilDue } from '@/src/domain/board/dueTrains';
import type { BoardEntry } from '@/src/domain/records/board';
import type { Wording } from '@/src/wording/wording';

interface Props {
  entry: BoardEntry;
  nowMs: number;
  isBoardCurrent: boolean;
  onOpen: (entry: BoardEntry) => void;
}

function whenDue({ entry, nowMs, isBoardCurrent }: Props, { t, duration }: Wording) {
  if (entry.state === 'cancelled') return null;
  if (entry.state === 'atPlatform' && isBoardCurrent) return t('board_at_platform');
  const inMin = minutesUntilDue(entry, nowMs);
  const span = { duration: duration(Math.abs(inMin)) };
  if (inMin <= 0) return t(inMin === 0 ? 'board_due_now' : 'board_overdue', span);
  if (entry.startsHere) return t('board_leaves_in', span);
  return t(entry.delayMin === null ? 'board_due_in' : 'board_arrives_in', span);
}

export const BoardRow = memo(function BoardRow(props: Props) {
  const { entry, onOpen } = props;
  const { fromCode, toCode, platform } = entry;
  const styles = useStyles(makeStyles);
  const wording = useWording();
  const { t, time } = wording;
  const nameOf = useStationName();
  const isCancelled = entry.state === 'cancelled';

  return (
    <AnswerCard testID="board-row" onPress={() => onOpen(entry)}>
      <Column>
        <Row wrap style={styles.line}>
          <Text variant="title" tabular style={[styles.time, isCancelled && styles.struck]}>
            {time(entry.expTime)}
          </Text>
          {isCancelled ? (
            <Badge status="bad" label={t('board_cancelled')} />
          ) : (
            <DelayBadge delayMin={entry.delayMin} />
          )}
          {platform !== null && !isCancelled && <Badge label={t('platform_short', { platform })} />}
        </Row>
        <Row wrap justify="space-between" style={styles.line}>
          <Text variant="caption" weight="semibold" tone="quiet">
            {whenDue(props, wording)}
          </Text>
          <Text variant="caption" tone="quiet">
            {t('board_scheduled', { time: time(entry.schTime) })}
          </Text>
        </Row>
      </Column>
      <Column style={styles.train}>
        <Text variant="label">{`${entry.trainNumber} · ${entry.name}`}</Text>
        {fromCode && toCode ? (
          <Text variant="caption" tone="quiet">{`${nameOf(fromCode)} → ${nameOf(toCode)}`}</Text>
        ) : null}
      </Column>
    </AnswerCard>
  );
});

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    line: { columnGap: space.xs, rowGap: 0 },
    time: { flexGrow: 1 },
    struck: { textDecorationLine: 'line-through' },
    train: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: palette.line },
  });
