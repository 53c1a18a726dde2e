import { ProxyError } from '@/proxy/errors';
import type { Board } from '@/src/domain/records/board';
import type { RailRadarCall } from './call';

export async function fetchBoard(call: RailRadarCall, stationCode: string): Promise<Board> {
  throw new ProxyError('PROVIDER_UNAVAILABLE');
}
