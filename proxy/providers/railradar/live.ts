import { ProxyError } from '@/proxy/errors';
import type { LiveStatus } from '@/src/domain/records/live';
import type { RailRadarCall } from './call';

export async function fetchLive(
  call: RailRadarCall,
  trainNumber: string,
  startDate: string,
): Promise<LiveStatus> {
  throw new ProxyError('PROVIDER_UNAVAILABLE');
}
