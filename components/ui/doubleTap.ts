import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from '@/constants/doubleTap';

let lastTap = { control: null as unknown, pageX: 0, pageY: 0, timestamp: -Infinity };

/**
 * Wraps a press handler. The second half of a double tap often lands on whatever has taken the
 * first control's place, such as Dismiss after Save, and must do nothing there.
 */
export const ignoringStrayTaps = (onPress: () => void) => (event?: GestureResponderEvent) => {
  if (event) {
    const { pageX, pageY, timestamp } = event.nativeEvent;
    const isSecondTap =
      timestamp - lastTap.timestamp < DOUBLE_TAP.withinMs &&
      Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP.radius;
    if (isSecondTap && event.currentTarget !== lastTap.control) return;
    lastTap = { control: event.currentTarget, pageX, pageY, timestamp };
  }
  onPress();
};
