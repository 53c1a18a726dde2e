import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { useStyles } from '@/hooks/useStyles';
import { ListRow } from './ListRow';

interface Props {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is easy to hit on a moving train. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const styles = useStyles(makeStyles);
  const toggle = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={toggle}
    />
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      width: 48,
      padding: 3,
      borderRadius: radius.round,
      borderWidth: 2,
      borderColor: palette.quiet,
      backgroundColor: palette.well,
    },
    trackOn: { alignItems: 'flex-end', borderColor: palette.text, backgroundColor: palette.text },
    thumb: { width: 18, height: 18, borderRadius: radius.round, backgroundColor: palette.quiet },
    thumbOn: { backgroundColor: palette.inverse },
  });
