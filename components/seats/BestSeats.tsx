import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import type { Availability, SeatGrid } from '@/src/domain/records/seats';
import { bestSeats } from '@/src/domain/seats/bestSeats';
import { awaitedOpening, isQueued, nextOpening } from '@/src/domain/seats/grid';
import { fareFigure, openingText } from './seatWording';

interface Props {
  /** Null while it loads, which keeps its place so that the dates below do not jump. */
  grid: SeatGrid | null;
  isComparing: boolean;
  onOpen: (cell: Availability) => void;
  onCompare: (grid: SeatGrid) => void;
}

export function BestSeats({ grid, isComparing, onOpen, onCompare }: Props) {
  const styles = useStyles(makeStyles);
  const wording = useWording();
  if (!grid) return <Column style={styles.tile} />;

  const { t, date } = wording;
  const { earliest, cheapest, unsettled } = bestSeats(grid);
  const tile = (cell: Availability, label: string, answer: string, detail: string) => (
    <Tappable onPress={() => onOpen(cell)} style={[styles.tile, styles.half]}>
      <Text variant="caption" tone="quiet">
        {label}
      </Text>
      <Text variant="heading" weight="bold" tone="good">
        {answer}
      </Text>
      <Text variant="caption">{detail ? `${cell.classCode} · ${detail}` : cell.classCode}</Text>
    </Tappable>
  );

  return earliest ? (
    <Row wrap align="stretch">
      {tile(earliest, t('seats_earliest'), date(earliest.date), fareFigure(wording, earliest))}
      {cheapest &&
        tile(cheapest, t('seats_cheapest'), fareFigure(wording, cheapest), date(cheapest.date))}
      {unsettled.length > 0 && (
        <Tappable
          aria-busy={isComparing}
          onPress={() => isComparing || onCompare(grid)}
          style={[styles.tile, styles.half]}
        >
          <Text variant="caption" tone="quiet">
            {t('seats_cheapest')}
          </Text>
          <Text variant="heading" weight="bold">
            {t(isComparing ? 'seats_comparing' : 'seats_compare')}
          </Text>
          <Text variant="caption">{t('seats_compare_hint')}</Text>
        </Tappable>
      )}
    </Row>
  ) : (
    <Column style={styles.tile}>
      <NoOpenSeat grid={grid} />
    </Column>
  );
}

function NoOpenSeat({ grid }: { grid: SeatGrid }) {
  const wording = useWording();
  const { t } = wording;
  const opening = nextOpening(grid.cells);
  const advice = grid.cells.some(isQueued) ? 'seats_none_open_hint' : 'seats_try_later_dates';
  return (
    <>
      <Text weight="bold">
        {t(awaitedOpening(grid.cells) ? 'seats_not_open' : 'seats_none_open')}
      </Text>
      <Text variant="caption" tone="quiet">
        {opening ? openingText(wording, opening) : t(advice)}
      </Text>
    </>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    tile: {
      minHeight: 72,
      justifyContent: 'center',
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderRadius: radius.lg,
      backgroundColor: palette.well,
    },
    half: { flexGrow: 1, flexShrink: 1, minWidth: '48%' },
  });
