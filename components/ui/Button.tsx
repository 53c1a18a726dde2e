import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { size as sizes, space } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text, toneColor, type Tone } from './Text';

const VARIANTS = {
  primary: { tone: 'inverse', fill: (palette) => palette.text },
  secondary: { tone: 'text', fill: (palette) => palette.well },
  accent: { tone: 'onAccent', fill: (palette) => palette.accent },
  danger: { tone: 'bad', fill: (palette) => palette.status.bad.fill },
} satisfies Record<string, { tone: Tone; fill: (palette: Palette) => string }>;

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'large';
  loading?: boolean;
  /** Shares a row's width with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  loading,
  fill,
  disabled,
  style,
  ...rest
}: Props) {
  const palette = usePalette();
  const look = VARIANTS[variant];
  return (
    <Tappable
      {...rest}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[size],
        fill && styles.fill,
        { backgroundColor: look.fill(palette) },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={toneColor(palette, look.tone)} />
      ) : (
        icon && <Icon glyph={icon} size={18} tone={look.tone} />
      )}
      <Text
        variant={size === 'large' ? 'body' : 'label'}
        weight="semibold"
        tone={look.tone}
        align="center"
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: space.lg },
  large: { minHeight: sizes.largeControl },
  fill: { flexGrow: 1, flexShrink: 1 },
});
