import type { Standing } from '@/src/domain/trip/standing';

export type TripLink = 'trip' | 'live' | 'alarm' | 'schedule' | 'seats' | 'otherTrains';

/** `inbound` is the late train that the traveller will arrive on. */
export type OpenTrip = (link: TripLink, standing: Standing, inbound?: Standing) => void;
