import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/constants/spacing';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...rest }: Props) {
  const gapPx = gap && space[gap];
  const layout = { rowGap: gapPx, columnGap: gapPx, alignItems: align, justifyContent: justify };
  return <View {...rest} style={[layout, fill && { flex: 1 }, style]} />;
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return (
    <Column
      gap="sm"
      align="center"
      {...rest}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
