import { ProxyError } from '@/proxy/errors';
import type { Fare, SeatCalendar, SeatSearch } from '@/src/domain/records/seats';
import type { RailRadarCall } from './call';

export async function fetchSeats(call: RailRadarCall, search: SeatSearch): Promise<SeatCalendar> {
  throw new ProxyError('PROVIDER_UNAVAILABLE');
}

export async function fetchFare(call: RailRadarCall, search: SeatSearch): Promise<Fare> {
  throw new ProxyError('PROVIDER_UNAVAILABLE');
}
