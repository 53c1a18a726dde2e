import { ProxyError } from '@/proxy/errors';
import type { PnrRecord } from '@/src/domain/records/pnr';
import type { RailRadarCall } from './call';

export async function fetchPnr(call: RailRadarCall, pnr: string): Promise<PnrRecord> {
  throw new ProxyError('PROVIDER_UNAVAILABLE');
}
