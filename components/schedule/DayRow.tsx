import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { space } from '@/constants/spacing';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import { addDays } from '@/src/domain/time';
import { tableSlice } from './TableLine';

interface Props {
  dayOffset: number;
  /** Null when no run is on show. */
  startDate: string | null;
  children?: ReactNode;
}

export function DayRow({ dayOffset, startDate, children }: Props) {
  const styles = useStyles(makeStyles);
  const { t, date } = useWording();
  return (
    <Row wrap justify="space-between" style={styles.row}>
      <Text variant="caption" weight="semibold" tone="quiet" style={styles.day}>
        {t('day_number', { day: dayOffset + 1 })}
        {startDate && ` · ${date(addDays(startDate, dayOffset))}`}
      </Text>
      {children}
    </Row>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { ...tableSlice(palette), rowGap: 0, backgroundColor: palette.well },
    day: { paddingVertical: space.xs },
  });
