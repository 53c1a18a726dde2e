import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { useStationName } from '@/hooks/useStationName';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import type { MapScene } from '@/src/domain/live/mapScene';
import { fitToFrame, withRoomForLabels, type Frame, type Point } from '@/src/domain/live/sketch';
import { MARKER_PX, TrainMarker } from './TrainMarker';

/** More would run together and hide the line. */
const MOST_DOTS = 30;
const MARGIN_PX = 32;
const LABEL_LINE_PX = 24;
const LABEL_GAP_PX = MARKER_PX / 2;

const polyline = (points: Point[]) => points.map(({ x, y }) => `${x},${y}`).join(' ');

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
  const places = scene.landmarks.map((place) => ({ ...place, ...project(place) }));
  const labelled = withRoomForLabels(places, frame, LABEL_LINE_PX);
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
        <Polyline {...line} points={polyline(scene.ahead.map(project))} stroke={palette.accent} />
        <Polyline {...line} points={polyline(scene.covered.map(project))} stroke={palette.text} />
        {(places.length > MOST_DOTS ? labelled : places).map(({ x, y, code, km, isHalt }) => (
          <Circle
            key={`${code} ${km}`}
            cx={x}
            cy={y}
            r={isHalt ? 3.5 : 1.25}
            fill={palette.card}
            stroke={palette.text}
            strokeWidth={isHalt ? 1.5 : 0}
          />
        ))}
      </Svg>
      {labelled.map(({ x, y, code, km, name, isHalt }) => (
        <View
          key={`${code} ${km}`}
          style={[
            styles.label,
            {
              top: y - LABEL_LINE_PX / 2,
              maxWidth: Math.max(x, frame.width - x) - LABEL_GAP_PX - space.xs,
            },
            x < frame.width / 2
              ? { left: x + LABEL_GAP_PX }
              : { right: frame.width - x + LABEL_GAP_PX },
          ]}
        >
          <Text
            variant="caption"
            weight={isHalt ? 'semibold' : 'regular'}
            tone={isHalt ? 'text' : 'quiet'}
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
