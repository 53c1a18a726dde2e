import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePalette } from '@/hooks/usePalette';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import type { Position } from '@/src/domain/geo';
import { boundsOf } from '@/src/domain/live/sketch';
import { RouteSketch, type MapProps } from './RouteSketch';

const MARGIN_FACTOR = 1.3;
const HALT_RADIUS_M = 600;
const MISSED_DASHES = [6, 10];

const toLatLng = ({ lat, lng }: Position) => ({ latitude: lat, longitude: lng });

/** Tiles need a network, and on Android a Maps key. iOS without a key uses Apple's. */
export function TrainMap({ scene, isSeenNow }: MapProps) {
  const palette = usePalette();
  const { t } = useWording();
  const stationName = useStationName();
  const isOnline = useIsOnline();
  const hasMapsKey = Constants.expoConfig?.extra?.hasMapsKey === true;
  if (!isOnline || (Platform.OS === 'android' && !hasMapsKey))
    return <RouteSketch scene={scene} isSeenNow={isSeenNow} />;

  const { lat, lng } = boundsOf(scene.inView);
  return (
    <MapView
      aria-label={t('live_map_label')}
      provider={hasMapsKey ? PROVIDER_GOOGLE : undefined}
      style={StyleSheet.absoluteFill}
      toolbarEnabled={false}
      initialRegion={{
        latitude: lat.middle,
        longitude: lng.middle,
        latitudeDelta: lat.span * MARGIN_FACTOR,
        longitudeDelta: lng.span * MARGIN_FACTOR,
      }}
    >
      {scene.missed.map((stretch, index) => (
        <Polyline
          key={`missed ${index}`}
          coordinates={stretch.map(toLatLng)}
          strokeWidth={2}
          strokeColor={palette.status.bad.ink}
          lineDashPattern={MISSED_DASHES}
        />
      ))}
      {[scene.ahead, scene.covered].map(
        (line, index) =>
          line.length > 1 && (
            <Polyline
              key={index}
              coordinates={line.map(toLatLng)}
              strokeWidth={4}
              strokeColor={line === scene.ahead ? palette.accent : palette.text}
            />
          ),
      )}
      {scene.landmarks
        .filter((place) => place.isHalt)
        .map((halt) => (
          <Circle
            key={`${halt.code} ${halt.km}`}
            center={toLatLng(halt)}
            radius={HALT_RADIUS_M}
            strokeWidth={2}
            strokeColor={halt.isMissed ? palette.status.bad.ink : palette.text}
            fillColor={palette.card}
          />
        ))}
      {scene.landmarks
        .filter((place) => place.isOwn)
        .map((own) => (
          <Marker
            key={`own ${own.code} ${own.km}`}
            coordinate={toLatLng(own)}
            title={stationName(own.code, own.name)}
            pinColor={palette.status.info.ink}
          />
        ))}
      {scene.train && (
        <Marker
          coordinate={toLatLng(scene.train)}
          title={t('live_marker')}
          pinColor={palette.accent}
          opacity={isSeenNow ? 1 : 0.5}
        />
      )}
    </MapView>
  );
}
