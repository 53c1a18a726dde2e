import type { CoursePoint } from '@/src/domain/records/metro';
import type { CityMap } from './cityMaps';

export const IMAGE_PX_PER_POINT = 2;

/** The map's size on screen at full zoom. */
export const sheetSize = ({ widthPx, heightPx }: CityMap) => ({
  width: widthPx / IMAGE_PX_PER_POINT,
  height: heightPx / IMAGE_PX_PER_POINT,
});

export const onSheet = ([x, y]: CoursePoint) => ({
  x: x / IMAGE_PX_PER_POINT,
  y: y / IMAGE_PX_PER_POINT,
});
