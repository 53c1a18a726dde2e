import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/radius';
import { size, space } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { useWording } from '@/hooks/useWording';
import type { Availability } from '@/src/domain/records/seats';
import { isOffered } from '@/src/domain/seats/grid';
import { istDate } from '@/src/domain/time';
import type { GridLayout } from './gridLayout';
import { classTitle, fareFigure, offerText, seatLook } from './seatWording';

interface Props {
  cell: Availability;
  layout: GridLayout;
  onPress: () => void;
}

export function SeatCell({ cell, layout, onPress }: Props) {
  const wording = useWording();
  const palette = usePalette();
  const { tone, word } = seatLook(cell);
  const { classCode, date, count, opensAt } = cell;
  const line = { variant: 'caption', align: 'center', tone, style: styles.narrow } as const;
  // Hindi's words are short enough at the usual size, and must not be letter-spaced.
  const { isLatin } = wording;
  const wordStyle = { fontSize: layout.wordSize, lineHeight: Math.ceil(layout.wordSize) + 3 };

  return (
    <Tappable
      testID="seat-cell"
      aria-label={[
        classTitle(wording, classCode),
        wording.date(date),
        offerText(wording, cell),
      ].join(', ')}
      onPress={onPress}
      style={[
        styles.cell,
        isOffered(cell)
          ? { backgroundColor: palette.status[tone].fill }
          : { boxShadow: `inset 0 0 0 1px ${palette.line}` },
      ]}
    >
      {!layout.hasDateHeader && (
        <Text variant="caption" weight="semibold" align="center">
          {`${wording.weekday(date)}\n${wording.dayMonth(date)}`}
        </Text>
      )}
      <Column justify="center" style={styles.status}>
        <Text {...line} weight="semibold" style={isLatin ? [styles.word, wordStyle] : styles.inset}>
          {wording.t(word)}
        </Text>
        {opensAt && (
          <Text {...line} weight="semibold" style={isLatin && styles.word}>
            {wording.dayMonth(istDate(Date.parse(opensAt)))}
          </Text>
        )}
        {opensAt && cell.quota === 'TQ' && (
          <Text {...line} weight="semibold">
            {/* "10 am" fits where "10:00 am" would not. */}
            {wording.time(opensAt).replace(/:00(?=\s)/, '')}
          </Text>
        )}
        {!opensAt && count !== null && (
          <Text weight="bold" tone={tone} align="center" tabular>
            {count}
          </Text>
        )}
      </Column>
      {isOffered(cell) && cell.fareInr !== null && (
        <Text {...line}>{fareFigure(wording, cell)}</Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: size.largeControl,
    paddingVertical: 6,
    borderRadius: radius.md,
  },
  status: { flexGrow: 1 },
  inset: { paddingHorizontal: space.xs },
  word: { letterSpacing: -0.25 },
  narrow: { letterSpacing: -0.5 },
});
