import { StyleSheet, View } from 'react-native';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useStyles } from '@/hooks/useStyles';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; hint?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  maxFontSizeMultiplier?: number;
}

/** One choice out of a few. The options wrap when large text leaves no room. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  ...text
}: Props<Value>) {
  const styles = useStyles(makeStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, isChosen && styles.chosen]}
          >
            <Text {...text} variant="label" tone={isChosen ? 'inverse' : 'quiet'} align="center">
              {option.label}
            </Text>
            {option.hint ? (
              <Text
                {...text}
                variant="caption"
                tone={isChosen ? 'inverse' : 'quiet'}
                align="center"
              >
                {option.hint}
              </Text>
            ) : null}
          </Tappable>
        );
      })}
    </View>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 3,
      borderRadius: radius.lg,
      backgroundColor: palette.well,
    },
    option: {
      flexGrow: 1,
      flexShrink: 1,
      justifyContent: 'center',
      paddingHorizontal: space.sm,
      paddingVertical: 2,
      borderRadius: radius.md + 1,
    },
    chosen: { backgroundColor: palette.text },
  });
