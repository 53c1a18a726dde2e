import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { radius } from '@/constants/radius';
import { PulsingView } from './PulsingView';

export function RingingBell({ diameter, color }: { diameter: number; color: string }) {
  const disc = (share: number, opacity: number) => [
    styles.disc,
    { width: diameter * share, backgroundColor: color, opacity },
  ];

  return (
    <View style={[styles.bell, { height: diameter }]}>
      <PulsingView style={disc(1, 0.1)} />
      <PulsingView style={disc(0.77, 0.18)} />
      <View style={disc(0.54, 1)} />
      <Icon glyph={BellRing} size={diameter / 4} tone="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  bell: { alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', aspectRatio: 1, borderRadius: radius.round },
});
