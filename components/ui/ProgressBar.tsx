import { StyleSheet, View } from 'react-native';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { useStyles } from '@/hooks/useStyles';
import { clamp } from '@/src/domain/clamp';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const styles = useStyles(makeStyles);
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    track: { borderRadius: radius.round, backgroundColor: palette.line },
    done: { height: 6, borderRadius: radius.round, backgroundColor: palette.accent },
  });
