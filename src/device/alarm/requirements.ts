import {
  isLocationOn,
  notifications,
  openAppSettings,
  preciseAlwaysLocation,
} from './phoneRequirements';
import type { Requirements } from './types';

/** For iOS, which has no full-screen, exact-alarm or battery switch. */
export const requirements: Requirements = {
  location: preciseAlwaysLocation,
  locationOn: { isMet: isLocationOn, openSettings: openAppSettings },
  notifications,
};
