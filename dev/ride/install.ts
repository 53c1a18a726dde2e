import { slots } from '@/app/slots';
import { logFailure } from '@/src/alarm/layer';
import { endAbandonedRide } from './ride';
import { RideCard } from './RideCard';

export function installSimulatedRide() {
  slots.UnderAlarm = RideCard;
  endAbandonedRide().catch(logFailure);
}
