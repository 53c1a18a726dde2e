import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Row } from '@/components/ui/Layout';
import type { Palette } from '@/constants/colors';
import { space } from '@/constants/spacing';
import { settingsStore } from '@/src/stores/settings';

const TIME_COLUMN_PX = { clock24: 56, clock12: 76 };
const WORDS_MIN_PX = 88;

/** The table is one card, drawn in slices so that only the rows in view are mounted. */
export const tableSlice = (palette: Palette) => ({
  paddingHorizontal: space.lg,
  borderLeftWidth: 1,
  borderRightWidth: 1,
  borderBottomWidth: 1,
  borderColor: palette.line,
  backgroundColor: palette.card,
});

interface Props {
  words: ReactNode;
  arrival: ReactNode;
  departure: ReactNode;
}

/** Three columns. With large text the two times drop below the words, still in line. */
export function TableLine({ words, arrival, departure }: Props) {
  const { fontScale } = useWindowDimensions();
  const clock = useStore(settingsStore, ({ clock24 }) => (clock24 ? 'clock24' : 'clock12'));
  const cell = [styles.cell, { minWidth: TIME_COLUMN_PX[clock] * fontScale }];
  return (
    <Row wrap align="flex-start" justify="flex-end" style={styles.line}>
      <View style={[styles.words, { flexBasis: WORDS_MIN_PX * fontScale }]}>{words}</View>
      <Row wrap justify="flex-end" style={styles.line}>
        <View style={cell}>{arrival}</View>
        <View style={cell}>{departure}</View>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: 0, rowGap: 0, flexShrink: 1 },
  words: { flexGrow: 1, flexShrink: 1 },
  cell: { alignItems: 'flex-end', paddingLeft: space.xs },
});
