import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/radius';
import { size, space } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { useWording } from '@/hooks/useWording';
import type { Availability, SeatGrid } from '@/src/domain/records/seats';
import { CELL_GAP, type GridLayout } from './gridLayout';
import { SeatCells } from './SeatCells';
import { timesText } from './seatWording';

interface Props {
  grid: SeatGrid;
  firstDate: string;
  layout: GridLayout;
  willRetry: boolean;
  onOpenTrain: () => void;
  onOpenCell: (cell: Availability) => void;
}

/** One train of a comparison. Its heading opens all its classes. */
export function TrainRow({ grid: { train, cells }, firstDate, layout, willRetry, ...on }: Props) {
  const wording = useWording();
  const { well } = usePalette();
  const title = `${train.number} · ${train.name}`;
  return (
    <Column role="group" aria-label={title} style={styles.row}>
      <Tappable onPress={on.onOpenTrain} style={styles.heading}>
        <Column fill>
          <Text variant="label">{title}</Text>
          <Text variant="caption" tone="quiet">
            {`${timesText(wording, train)} · ${wording.duration(train.durationMin)}`}
          </Text>
        </Column>
        <Icon glyph={ChevronRight} size={18} />
      </Tappable>
      {cells.length > 0 ? (
        <SeatCells cells={cells} firstDate={firstDate} layout={layout} onOpen={on.onOpenCell} />
      ) : (
        <Column justify="center" style={[styles.awaited, { backgroundColor: well }]}>
          <Text variant="caption" tone="quiet" align="center">
            {wording.t(willRetry ? 'seats_train_awaited' : 'seats_train_failed')}
          </Text>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: CELL_GAP, marginBottom: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  awaited: { minHeight: size.largeControl, borderRadius: radius.md },
});
