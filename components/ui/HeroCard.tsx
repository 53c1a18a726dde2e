import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { HERO_GLOW, HERO_GRADIENT, heroPalette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { PaletteContext } from '@/hooks/usePalette';

/** The screen's one dark card. Kit parts inside it take the hero's colours by themselves. */
export function HeroCard({ style, children, ...rest }: ViewProps) {
  return (
    <LinearGradient
      {...rest}
      colors={HERO_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      <View style={styles.glow} />
      <PaletteContext value={heroPalette}>{children}</PaletteContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.hero,
    padding: space.gutter,
    gap: space.md,
    overflow: 'hidden',
    backgroundColor: HERO_GRADIENT[0],
  },
  glow: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 140,
    height: 140,
    borderBottomLeftRadius: 140,
    backgroundColor: HERO_GLOW,
  },
});
