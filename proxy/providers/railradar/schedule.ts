import { ProxyError } from '@/proxy/errors';
import type { Schedule } from '@/src/domain/records/schedule';
import type { RailRadarCall } from './call';

export async function fetchSchedule(call: RailRadarCall, trainNumber: string): Promise<Schedule> {
  throw new ProxyError('PROVIDER_UNAVAILABLE');
}
