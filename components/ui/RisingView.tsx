import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SHEET_RISE_PX, springs } from '@/constants/motion';

export function RisingView({ style, ...rest }: ViewProps) {
  const drop = useSharedValue(SHEET_RISE_PX);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withSpring(0, springs.sheet)), [drop]);
  return <Animated.View {...rest} style={[style, rising]} />;
}
