import TrainFront from 'lucide-react-native/icons/train-front';
import { useEffect } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';

export const MARKER_PX = 36;
const BREATH_MS = 700;
/** Even, so that it ends at rest. A pulse without end would keep the screen drawing all night. */
const BREATHS = 6;

interface Props {
  /** Otherwise its place is an old report's or the timetable's, and it is drawn grey. */
  isSeenNow: boolean;
  /** It pulses again whenever this changes. */
  position?: number;
  style?: StyleProp<ViewStyle>;
}

export function TrainMarker({ isSeenNow, position, style }: Props) {
  const styles = useStyles(makeStyles);
  const { t } = useWording();
  const scale = useSharedValue(1);
  const pulsing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(1);
    scale.set(withRepeat(withTiming(0.75, { duration: BREATH_MS }), BREATHS, true));
  }, [scale, position]);

  return (
    <View
      testID="train-marker"
      role="img"
      aria-label={t('live_marker')}
      style={[styles.marker, style]}
    >
      {isSeenNow && <Animated.View style={[styles.halo, pulsing]} />}
      <View style={[styles.disc, !isSeenNow && styles.unseen]}>
        <Icon glyph={TrainFront} size={16} tone={isSeenNow ? 'onAccent' : 'inverse'} />
      </View>
    </View>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    marker: { width: MARKER_PX, height: MARKER_PX, padding: 4 },
    halo: {
      position: 'absolute',
      inset: 0,
      borderRadius: radius.round,
      opacity: 0.3,
      backgroundColor: palette.accent,
    },
    disc: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: palette.accent,
    },
    unseen: { backgroundColor: palette.quiet },
  });
