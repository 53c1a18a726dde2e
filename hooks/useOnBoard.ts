import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { askForPosition, watchPosition } from '@/src/device/foregroundPosition';
import type { PositionTrouble } from '@/src/device/phoneFix';
import { NEW_RIDE, withFix, type PhoneFix, type Ride } from '@/src/domain/live/ride';
import type { PathPoint } from '@/src/domain/records/schedule';
import { useIsAppActive } from './useIsAppActive';

const WITHOUT_PATH: Ride = { status: 'noPath', trail: [] };

/** "I'm on board". It listens only while the screen is in view, and keeps fixes only in memory. */
export function useOnBoard(path: PathPoint[] | undefined, reportedKm: number | null) {
  const [ride, setRide] = useState<Ride | null>(null);
  const [trouble, setTrouble] = useState<PositionTrouble | null>(null);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  const takeFix = useEffectEvent((fix: PhoneFix) => {
    setTrouble(null);
    setRide((sofar) => sofar && withFix(sofar, fix, path ?? [], reportedKm));
  });

  const isListening = ride !== null && path !== undefined && isFocused && isAppActive;
  useEffect(() => {
    if (!isListening) return;
    const stopWatching = watchPosition((fix) => takeFix(fix), setTrouble);
    return () => {
      stopWatching();
      // The traveller may be leaving for the settings, to put it right.
      setTrouble(null);
    };
  }, [isListening]);

  async function start() {
    setTrouble(await askForPosition());
    setRide(NEW_RIDE);
  }

  return { ride: ride && (path ? ride : WITHOUT_PATH), trouble, start, stop: () => setRide(null) };
}
