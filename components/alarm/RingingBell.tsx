import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { radius } from '@/constants/radius';

const PULSE = { scale: 0.86, duration: 900 };

export function RingingBell({ diameter, color }: { diameter: number; color: string }) {
  const scale = useSharedValue(1);
  const pulsing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(
    () => scale.set(withRepeat(withTiming(PULSE.scale, { duration: PULSE.duration }), -1, true)),
    [scale],
  );
  const disc = (share: number, opacity: number) => [
    styles.disc,
    { width: diameter * share, backgroundColor: color, opacity },
  ];

  return (
    <View style={[styles.bell, { height: diameter }]}>
      <Animated.View style={[disc(1, 0.1), pulsing]} />
      <Animated.View style={[disc(0.77, 0.18), pulsing]} />
      <View style={disc(0.54, 1)} />
      <Icon glyph={BellRing} size={diameter / 4} tone="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  bell: { alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', aspectRatio: 1, borderRadius: radius.round },
});
