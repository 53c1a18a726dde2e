import { metroStationId } from '@/src/domain/metro/network';
import { metroRoute } from '@/src/domain/metro/route';
import type { CityMap } from './cityMaps';
import { networkOf } from './cityNetworks';

/** The stations that a link or the pickers name, and the route between them. */
export function selectionOn(map: CityMap, fromId = '', toId = '') {
  const network = networkOf(map);
  const [from, to] = [fromId, toId].map((id) => network.stations.get(metroStationId(id)));
  const route = from && to && from !== to ? metroRoute(network, from, to) : null;

  function problem() {
    if ((fromId && !from) || (toId && !to)) return 'unknown';
    if (!from || !to || route) return null;
    return from === to ? 'same' : 'apart';
  }

  return { from, to, route, problem: problem() } as const;
}

export type MetroSelection = ReturnType<typeof selectionOn>;
