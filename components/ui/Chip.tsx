import { StyleSheet } from 'react-native';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  /** Given, the chip is a checkbox; left out, a button. */
  selected?: boolean;
}

export function Chip({ label, onPress, selected }: Props) {
  const palette = usePalette();
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: selected ? palette.text : palette.well }]}
    >
      <Text variant="label" tone={selected ? 'inverse' : 'text'} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
  },
});
