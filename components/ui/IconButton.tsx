import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { usePalette } from '@/hooks/usePalette';
import { useStyles } from '@/hooks/useStyles';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  variant?: 'outlined' | 'filled' | 'bare';
  loading?: boolean;
}

export function IconButton({ icon, label, variant = 'outlined', loading, style, ...rest }: Props) {
  const styles = useStyles(makeStyles);
  const palette = usePalette();
  const tone = variant === 'filled' ? 'inverse' : 'text';
  return (
    <Tappable
      {...rest}
      aria-label={label}
      aria-busy={loading}
      style={[styles.button, styles[variant], style]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        <Icon glyph={icon} size={18} tone={tone} />
      )}
    </Tappable>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
    outlined: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.line },
    filled: { backgroundColor: palette.text },
    bare: {},
  });
