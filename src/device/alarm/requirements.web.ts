import * as Location from 'expo-location';
import { hasHadFix } from './tracker.web';
import type { Requirements } from './types';

/** Safari, and a grant for this visit only, go on reporting that the question is still open. */
let wasAllowed = false;

/** An open page needs nothing but its position. */
export const requirements: Requirements = {
  location: {
    async isMet() {
      const { granted, status } = await Location.getForegroundPermissionsAsync();
      return (
        granted || ((wasAllowed || hasHadFix()) && status !== Location.PermissionStatus.DENIED)
      );
    },
    async request() {
      const { status } = await Location.requestForegroundPermissionsAsync();
      wasAllowed = status === Location.PermissionStatus.GRANTED;
    },
  },
};
