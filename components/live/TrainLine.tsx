import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import { kmToGo, nextStop } from '@/src/domain/run/progress';
import type { LiveStatus } from '@/src/domain/records/live';
import { ROW_TEXT, TimelineLine, Track } from './TimelineLine';
import { MARKER_PX, TrainMarker } from './TrainMarker';

const TRAVEL_PX = 28;
const GLIDE_MS = 600;

interface Props {
  live: LiveStatus;
  /** Null while the train stands at the halt above. */
  fraction: number | null;
  isSeenNow: boolean;
}

/** The leg that the train is on. One that nobody has seen is not drawn. */
export function TrainLine({ live, fraction, isSeenNow }: Props) {
  const { t, km } = useWording();
  const stationName = useStationName();
  const next = nextStop(live);
  const isMoving = fraction !== null;
  const offsetPx = (fraction ?? 0.5) * TRAVEL_PX;

  const glide = useSharedValue(offsetPx);
  const gliding = useAnimatedStyle(() => ({ transform: [{ translateY: glide.get() }] }));
  useEffect(() => glide.set(withTiming(offsetPx, { duration: GLIDE_MS })), [glide, offsetPx]);

  const rail = (
    <>
      <Track isCovered={false} />
      {isMoving && live.isTracked && (
        <>
          <Track isCovered height={offsetPx + MARKER_PX / 2} />
          <Animated.View style={gliding}>
            <TrainMarker isSeenNow={isSeenNow} position={Math.round(offsetPx)} />
          </Animated.View>
        </>
      )}
    </>
  );
  return (
    <TimelineLine rail={rail}>
      <Animated.View style={[styles.label, gliding]}>
        <Text
          variant="label"
          tone={isMoving && isSeenNow ? 'good' : 'quiet'}
          numberOfLines={2}
          {...ROW_TEXT}
        >
          {next && (live.isTracked || !isMoving)
            ? t('live_km_to', {
                distance: km(kmToGo(live, next)),
                station: stationName(next.stationCode, next.stationName),
              })
            : t('live_km_to_by_timetable')}
        </Text>
      </Animated.View>
    </TimelineLine>
  );
}

const styles = StyleSheet.create({
  label: { minHeight: MARKER_PX, marginBottom: TRAVEL_PX, justifyContent: 'center' },
});
