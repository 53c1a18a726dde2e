import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/radius';
import { PulsingView } from './PulsingView';

const CLOCK_PX = 56;
const BELL_PX = { least: 72, most: 232 };

/** The time and the bell, in whatever height the words and buttons leave, which may be none. */
export function RingingBell({ clock, color }: { clock: string; color: string }) {
  const [roomPx, setRoomPx] = useState(0);
  const diameter = Math.min(roomPx - CLOCK_PX, BELL_PX.most);
  const disc = (share: number, opacity: number) => [
    styles.disc,
    { width: diameter * share, backgroundColor: color, opacity },
  ];

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoomPx(nativeEvent.layout.height)}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {roomPx >= CLOCK_PX && (
          <Text variant="display" align="center" tabular maxFontSizeMultiplier={1.3}>
            {clock}
          </Text>
        )}
        {diameter >= BELL_PX.least && (
          <View style={[styles.bell, { height: diameter }]}>
            <PulsingView style={disc(1, 0.1)} />
            <PulsingView style={disc(0.77, 0.18)} />
            <View style={disc(0.54, 1)} />
            <Icon glyph={BellRing} size={diameter / 4} tone="onAccent" />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 5 },
  content: { justifyContent: 'space-evenly' },
  bell: { alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', aspectRatio: 1, borderRadius: radius.round },
});
