import { metroPlans } from '@/assets/metro/plans';
import { metroNetwork, type MetroNetwork } from '@/src/domain/metro/network';
import type { CityMap } from './cityMaps';

const built: Partial<Record<CityMap['cityId'], MetroNetwork>> = {};

export const networkOf = ({ cityId }: CityMap) =>
  (built[cityId] ??= metroNetwork(metroPlans[cityId]));

export const linesOf = (map: CityMap, lineIds: readonly string[]) =>
  map.lines.filter(({ id }) => lineIds.includes(id));
