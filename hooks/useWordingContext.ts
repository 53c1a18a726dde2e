import type { WordingContext } from '@/src/wording/runWording';
import { useNow } from './useNow';
import { useStationName } from './useStationName';
import { useWording } from './useWording';

export const useWordingContext = (): WordingContext => ({
  wording: useWording(),
  stationName: useStationName(),
  nowMs: useNow(),
});
