import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { PULSE } from './pulse';

export function PulsingView({ style }: Pick<ViewProps, 'style'>) {
  const scale = useSharedValue(1);
  const pulsing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(
    () => scale.set(withRepeat(withTiming(PULSE.scale, { duration: PULSE.duration }), -1, true)),
    [scale],
  );
  return <Animated.View style={[style, pulsing]} />;
}
