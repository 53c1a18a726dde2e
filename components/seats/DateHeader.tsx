import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { useWording } from '@/hooks/useWording';
import { datesFrom } from '@/src/domain/seats/journey';
import { CELL_GAP } from './gridLayout';

/** Hidden from screen readers, to which each cell says its own date. */
export function DateHeader({ firstDate, today }: { firstDate: string; today: string }) {
  const { t, weekday, dayMonth } = useWording();
  return (
    <Row
      aria-hidden
      testID="seat-dates"
      align="flex-start"
      style={[styles.header, { backgroundColor: usePalette().page }]}
    >
      {datesFrom(firstDate).map((date) => (
        <Column key={date} fill>
          <Text variant="caption" tone="quiet" align="center">
            {date === today ? t('today') : weekday(date)}
          </Text>
          <Text variant="caption" weight="bold" align="center">
            {dayMonth(date)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { columnGap: CELL_GAP, paddingVertical: space.xs } });
