import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { usePalette } from '@/hooks/usePalette';
import { useStyles } from '@/hooks/useStyles';
import type { CoursePoint } from '@/src/domain/records/metro';
import type { CityMap } from './cityMaps';
import { linesOf } from './cityNetworks';
import type { MetroSelection } from './selection';
import { onSheet } from './sheet';
import type { Viewport } from './viewport';

const TRACK_WIDTH = 20;
const STOP_SIZE = 9;
const PIN_SIZE = 26;
/** However far out the map is, a pin keeps this share of its size. */
const LEAST_PIN_SCALE = 0.6;

function barBetween(start: CoursePoint, end: CoursePoint, thickness: number) {
  const [from, to] = [onSheet(start), onSheet(end)];
  const width = Math.hypot(to.x - from.x, to.y - from.y) + thickness;
  return {
    left: (from.x + to.x - width) / 2,
    top: (from.y + to.y - thickness) / 2,
    width,
    height: thickness,
    transform: [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` }],
  };
}

const discAt = (point: CoursePoint, size: number) => barBetween(point, point, size);

interface Props {
  map: CityMap;
  selection: MetroSelection;
  viewport: DerivedValue<Viewport>;
}

/** Made of plain views, as Android would give an SVG of this size a bitmap of over 100 MB. */
export function RouteOverlay({ map, selection: { from, to, route }, viewport }: Props) {
  const styles = useStyles(makeStyles);
  const palette = usePalette();
  const legs = route?.legs ?? [];
  const keptInSight = useAnimatedStyle(() => ({
    transform: [{ scale: Math.max(1, LEAST_PIN_SCALE / viewport.get().scale) }],
  }));

  return (
    <>
      {route && <View style={[StyleSheet.absoluteFill, styles.veil]} />}
      {legs.flatMap(({ train, course, from: { id } }) => {
        const [line] = linesOf(map, train ? [train.lineId] : []);
        const paint = { backgroundColor: line?.colour ?? palette.text };
        return course
          .slice(1)
          .map((point, at) => (
            <View
              key={`${id} ${at}`}
              testID="route-track"
              style={[styles.mark, paint, barBetween(course[at] ?? point, point, TRACK_WIDTH)]}
            />
          ));
      })}
      {legs.flatMap(({ course, from: { id } }) =>
        course
          .slice(1, -1)
          .map(
            (point, at) =>
              point[2] && (
                <View
                  key={`${id} ${at}`}
                  style={[styles.mark, styles.stop, discAt(point, STOP_SIZE)]}
                />
              ),
          ),
      )}
      {[...new Set([...legs.map((leg) => leg.to), from, to])].map(
        (station) =>
          station && (
            <Animated.View
              key={station.id}
              testID={`pin-${station.id}`}
              style={[
                styles.mark,
                styles.pin,
                (station === from || station === to) && styles.end,
                discAt(station.at, PIN_SIZE),
                keptInSight,
              ]}
            />
          ),
      )}
    </>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    veil: { backgroundColor: palette.card, opacity: 0.4 },
    mark: { position: 'absolute', borderRadius: radius.round },
    stop: { backgroundColor: palette.card },
    pin: { borderWidth: 5, borderColor: palette.text, backgroundColor: palette.card },
    end: { backgroundColor: palette.accent },
  });
