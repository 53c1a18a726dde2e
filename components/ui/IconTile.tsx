import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants/radius';
import { size } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';

const TONE_ON = { well: 'text', text: 'inverse', accent: 'onAccent' } as const;

/** An icon on a rounded square. */
export function IconTile({
  icon,
  fill = 'well',
}: {
  icon: LucideIcon;
  fill?: keyof typeof TONE_ON;
}) {
  return (
    <View style={[styles.tile, { backgroundColor: usePalette()[fill] }]}>
      <Icon glyph={icon} tone={TONE_ON[fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
