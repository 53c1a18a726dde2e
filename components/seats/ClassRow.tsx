import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import type { RailResult } from '@/hooks/useRailQuery';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import type { Availability } from '@/src/domain/records/seats';
import { isOffered, type SeatRow } from '@/src/domain/seats/grid';
import { CELL_GAP, type GridLayout } from './gridLayout';
import { SeatCells } from './SeatCells';
import { classTitle } from './seatWording';

interface Props {
  row: SeatRow;
  firstDate: string;
  layout: GridLayout;
  /** The proxy has the other classes cached, so asking for the grid again costs only this one. */
  retry: Pick<RailResult<unknown>, 'isRefreshing' | 'refresh'>;
  onOpen: (cell: Availability) => void;
}

export function ClassRow({ row, firstDate, layout, retry, onOpen }: Props) {
  const styles = useStyles(makeStyles);
  const wording = useWording();
  const { t } = wording;
  const { classCode, cells, failure } = row;
  const name = wording.className(classCode);

  return (
    <Column role="group" aria-label={classTitle(wording, classCode)} style={styles.cells}>
      <Row wrap align="baseline" justify="space-between" style={styles.heading}>
        <Row wrap role="heading" aria-level={2} gap="xs" align="baseline" style={styles.name}>
          <Text weight="bold">{classCode}</Text>
          {name !== classCode && (
            <Text variant="caption" tone="quiet">
              {name}
            </Text>
          )}
        </Row>
        <FareLine {...row} />
      </Row>
      {cells.length > 0 && (
        <SeatCells cells={cells} firstDate={firstDate} layout={layout} onOpen={onOpen} />
      )}
      {failure && (
        <Row wrap style={styles.failure}>
          <Icon glyph={CloudOff} size={18} tone="quiet" />
          <Text variant="caption" tone="quiet" style={styles.reason}>
            {t(failure === 'notOffered' ? 'seats_row_not_offered' : 'seats_row_failed')}
          </Text>
          <Button
            variant="secondary"
            label={t('retry')}
            aria-label={t('seats_row_retry', { name })}
            loading={retry.isRefreshing}
            onPress={retry.refresh}
          />
        </Row>
      )}
    </Column>
  );
}

function FareLine({ fare, cells }: SeatRow) {
  const { t, rupees, dayMonth } = useWording();
  const note = fare
    ? cells.some((cell) => cell.isFareApproximate || cell.fareInr !== fare.totalInr) &&
      t('seats_fare_on', { date: dayMonth(fare.date) })
    : cells.some(isOffered) && t('seats_fare_unknown');
  return (
    <Row gap="xs" align="baseline" testID="class-fare">
      {fare && (
        <Text variant="label" tabular>
          {rupees(fare.totalInr)}
        </Text>
      )}
      {note && (
        <Text variant="caption" tone="quiet">
          {note}
        </Text>
      )}
    </Row>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    heading: { paddingHorizontal: space.sm, rowGap: 0 },
    name: { flexShrink: 1 },
    cells: { rowGap: CELL_GAP, columnGap: CELL_GAP },
    failure: {
      padding: space.sm,
      paddingLeft: space.md,
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
    reason: { flexGrow: 1, flexBasis: 120 },
  });
