import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { Text, toneColor, type Tone } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { useStationName } from '@/hooks/useStationName';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import type { Landmark, MapScene } from '@/src/domain/live/mapScene';
import {
  clearOfLine,
  fitToFrame,
  withRoomForLabels,
  type Frame,
  type Point,
} from '@/src/domain/live/sketch';
import { MARKER_PX, TrainMarker } from './TrainMarker';

/** More would run together and hide the line. */
const MOST_DOTS = 30;
const MARGIN_PX = 32;
const LABEL_LINE_PX = 24;
const SHORT_LABEL_PX = 96;
const LABEL_GAP_PX = MARKER_PX / 2;
const LABEL_CLEAR_PX = 26;

const polyline = (points: Point[]) => points.map(({ x, y }) => `${x},${y}`).join(' ');

function toneOf({ isMissed, isOwn, isHalt }: Landmark): Tone {
  if (isMissed) return 'bad';
  if (isOwn) return 'info';
  return isHalt ? 'text' : 'quiet';
}

/** On the roomier side. A missed halt's goes on the other, clear of the line that the train takes. */
function labelPlace({ x, y, isMissed }: Point & Pick<Landmark, 'isMissed'>, { width }: Frame) {
  const isOutward = isMissed && Math.min(x, width - x) > SHORT_LABEL_PX;
  const isOnRight = isOutward ? x >= width / 2 : x < width / 2;
  const offsetPx = (isOnRight ? x : width - x) + LABEL_GAP_PX;
  return {
    top: y - LABEL_LINE_PX / 2,
    maxWidth: width - offsetPx - space.xs,
    [isOnRight ? 'left' : 'right']: offsetPx,
  };
}

export interface MapProps {
  scene: MapScene;
  isSeenNow: boolean;
}

/** The route drawn from its coordinates alone: no tiles, key or network. */
export function RouteSketch(map: MapProps) {
  const { t } = useWording();
  const [frame, setFrame] = useState<Frame | null>(null);
  return (
    <View
      accessible
      role="img"
      aria-label={t('live_map_label')}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      {frame && <Drawing {...map} frame={frame} />}
    </View>
  );
}

function Drawing({ scene, isSeenNow, frame }: MapProps & { frame: Frame }) {
  const styles = useStyles(makeStyles);
  const palette = usePalette();
  const stationName = useStationName();
  const project = fitToFrame(scene.inView, frame, MARGIN_PX);
  const places = scene.landmarks.map((place) => ({
    ...place,
    ...project(place),
    tone: toneOf(place),
  }));
  const labelled = withRoomForLabels(
    clearOfLine(places, frame, LABEL_CLEAR_PX),
    frame,
    LABEL_LINE_PX,
  );
  const dotted = places.filter(
    (place) =>
      places.length <= MOST_DOTS || place.isOwn || labelled.some(({ code }) => code === place.code),
  );
  const train = scene.train && project(scene.train);
  const line = {
    fill: 'none',
    strokeWidth: 4,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <>
      <Svg width={frame.width} height={frame.height}>
        {scene.missed.map((stretch, index) => (
          <Polyline
            {...line}
            key={index}
            points={polyline(stretch.map(project))}
            stroke={palette.status.bad.ink}
            strokeWidth={2}
            strokeDasharray="3 5"
          />
        ))}
        <Polyline {...line} points={polyline(scene.ahead.map(project))} stroke={palette.accent} />
        <Polyline {...line} points={polyline(scene.covered.map(project))} stroke={palette.text} />
        {dotted.map((place) => (
          <Circle
            key={`${place.code} ${place.km}`}
            cx={place.x}
            cy={place.y}
            r={place.isOwn ? 5.5 : place.isHalt ? 3.5 : 1.25}
            fill={palette.card}
            stroke={toneColor(palette, place.tone)}
            strokeWidth={place.isOwn ? 4 : place.isHalt ? 1.5 : 0}
          />
        ))}
      </Svg>
      {labelled.map(({ code, km, name, isHalt, tone, ...point }) => (
        <View key={`${code} ${km}`} style={[styles.label, labelPlace(point, frame)]}>
          <Text
            variant="caption"
            weight={isHalt ? 'semibold' : 'regular'}
            tone={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.name}
          >
            {stationName(code, name)}
          </Text>
        </View>
      ))}
      {train && (
        <TrainMarker
          isSeenNow={isSeenNow}
          style={[styles.train, { left: train.x - MARKER_PX / 2, top: train.y - MARKER_PX / 2 }]}
        />
      )}
    </>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    label: { position: 'absolute', height: LABEL_LINE_PX, justifyContent: 'center' },
    name: { paddingHorizontal: 2, borderRadius: radius.sm, backgroundColor: palette.card },
    train: { position: 'absolute' },
  });
