import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { size } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { useWording } from '@/hooks/useWording';

/** The time column is fixed, to keep the track straight, so its text grows only so far. */
export const TIME_TEXT = { maxFontSizeMultiplier: 1.3, tabular: true, align: 'right' } as const;
/** Any larger, and the column beside it would break a name like Secunderabad in two. */
export const ROW_TEXT = { maxFontSizeMultiplier: 1.7 } as const;
const TIME_CHARACTER_PX = 9.2;
const TRACK_PX = 2;

interface Props {
  times?: ReactNode;
  /** `Track` pieces, and what sits on them. */
  rail: ReactNode;
  children?: ReactNode;
}

/** The three columns of every timeline row. */
export function TimelineLine({ times, rail, children }: Props) {
  const textScale = Math.min(useWindowDimensions().fontScale, TIME_TEXT.maxFontSizeMultiplier);
  const longestTime = useWording().clock('22:22');
  return (
    <View style={styles.line}>
      <View style={{ minWidth: Math.ceil(longestTime.length * TIME_CHARACTER_PX * textScale) }}>
        {times}
      </View>
      <View style={styles.rail}>{rail}</View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

/** A length of track: by default, the whole height of its row. */
export function Track({
  isCovered,
  ...span
}: { isCovered: boolean } & Pick<ViewStyle, 'top' | 'height'>) {
  const { text, line } = usePalette();
  return <View style={[styles.track, span, { backgroundColor: isCovered ? text : line }]} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexGrow: 1, pointerEvents: 'box-none' },
  rail: { width: size.touch, alignItems: 'center' },
  body: { flex: 1, pointerEvents: 'box-none' },
  track: { position: 'absolute', top: 0, bottom: 0, width: TRACK_PX },
});
