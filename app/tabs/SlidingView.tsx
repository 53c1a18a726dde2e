import { useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { springs } from '@/constants/motion';

interface Props {
  /** How far from its place it should be, in its own widths. */
  widthsAcross: number;
  style: StyleProp<ViewStyle>;
}

export function SlidingView({ widthsAcross, style }: Props) {
  const across = useSharedValue(0);
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: `${across.get() * 100}%` }],
  }));
  useEffect(() => across.set(withSpring(widthsAcross, springs.highlight)), [across, widthsAcross]);
  return <Animated.View style={[style, sliding]} />;
}
