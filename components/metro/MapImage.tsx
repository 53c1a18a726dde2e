import type { ReactNode } from 'react';
import { Image, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { mapImages } from '@/assets/metro/images';
import { useWording } from '@/hooks/useWording';
import { cityName, type CityMap } from './cityMaps';
import { IMAGE_PX_PER_POINT, sheetSize } from './sheet';
import type { Viewport } from './viewport';

/** Android draws without mipmaps, so an image shrunk further than this breaks up. */
const LEAST_SCREEN_PX_PER_IMAGE_PX = 0.42;

interface Props {
  map: CityMap;
  viewport: DerivedValue<Viewport>;
  onLoad: () => void;
  onError: () => void;
  /** Drawn over the map, in the sheet's points. */
  children: ReactNode;
}

/** Laid out at full zoom and scaled down, because iOS decodes an image at its laid-out size. */
export function MapImage({ map, viewport, onLoad, onError, children }: Props) {
  const { t } = useWording();
  const images = mapImages[map.cityId][useColorScheme() === 'dark' ? 'dark' : 'light'];
  const density = useWindowDimensions().scale;
  const size = sheetSize(map);

  const placed = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const whenNear = useAnimatedStyle(() => {
    const screenPxPerImagePx = (viewport.get().scale * density) / IMAGE_PX_PER_POINT;
    return { opacity: screenPxPerImagePx < LEAST_SCREEN_PX_PER_IMAGE_PX ? 0 : 1 };
  });

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('metro_map_label', { city: cityName(map, t) })}
      style={[styles.sheet, size, placed]}
    >
      <Image source={images.overview} onError={onError} style={size} />
      <Animated.View style={[StyleSheet.absoluteFill, whenNear]}>
        {/* Any other resizeMethod lets Android halve an image that is over 2,048 px. */}
        <Image
          source={images.detail}
          resizeMethod="none"
          onLoad={onLoad}
          onError={onError}
          style={size}
        />
      </Animated.View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ sheet: { pointerEvents: 'none' } });
