import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import type { Availability } from '@/src/domain/records/seats';
import { datesFrom } from '@/src/domain/seats/journey';
import { CELL_GAP, type GridLayout } from './gridLayout';
import { SeatCell } from './SeatCell';

interface Props {
  cells: Availability[];
  firstDate: string;
  layout: GridLayout;
  onOpen: (cell: Availability) => void;
}

/** Six dates of one class. A grid from before midnight has no cell for the last. */
export function SeatCells({ cells, firstDate, layout, onOpen }: Props) {
  const { t } = useWording();
  const dates = datesFrom(firstDate);
  const lines = Array.from({ length: dates.length / layout.columns }, (_, index) =>
    dates.slice(index * layout.columns, (index + 1) * layout.columns),
  );
  return lines.map((line, index) => (
    <Row key={index} align="stretch" style={styles.line}>
      {line.map((date) => {
        const cell = cells.find((each) => each.date === date);
        return cell ? (
          <SeatCell key={date} cell={cell} layout={layout} onPress={() => onOpen(cell)} />
        ) : (
          <Column key={date} fill justify="center">
            <Text variant="caption" tone="quiet" align="center">
              {t('seats_date_unloaded')}
            </Text>
          </Column>
        );
      })}
    </Row>
  ));
}

const styles = StyleSheet.create({ line: { columnGap: CELL_GAP } });
