import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '@/constants/spacing';
import { tick } from '@/src/device/haptics';
import { ignoringStrayTaps } from './doubleTap';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: thumb-sized, and it shows the press. */
export function Tappable({ onPress, style, ...rest }: TappableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={ignoringStrayTaps(() => {
        tick();
        onPress();
      })}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
