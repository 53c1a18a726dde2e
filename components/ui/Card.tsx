import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useStyles } from '@/hooks/useStyles';

/** The look of a card, for a surface that is not a plain view. */
export const cardSurface = (palette: Palette) => ({
  backgroundColor: palette.card,
  borderRadius: radius.xl,
  borderWidth: 1,
  borderColor: palette.line,
  boxShadow: palette.shadow,
});

/** `list` suits rows that bring their own vertical padding. */
export function Card({
  padding = 'regular',
  style,
  ...rest
}: ViewProps & { padding?: 'regular' | 'list' | 'none' }) {
  const styles = useStyles(makeStyles);
  return <View {...rest} style={[styles.card, styles[padding], style]} />;
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    card: cardSurface(palette),
    regular: { padding: space.lg, gap: space.md },
    list: { paddingHorizontal: space.lg, paddingVertical: space.sm },
    none: { overflow: 'hidden' },
  });
