import { ProxyError } from '@/proxy/errors';
import type { BetweenSearch, TrainsBetween } from '@/src/domain/records/between';
import type { RailRadarCall } from './call';

export async function fetchBetween(
  call: RailRadarCall,
  search: BetweenSearch,
): Promise<TrainsBetween> {
  throw new ProxyError('PROVIDER_UNAVAILABLE');
}
