import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { readinessStore } from '@/src/alarm/readiness';
import { watchPosition } from '@/src/device/foregroundPosition';
import type { Position } from '@/src/domain/geo';

/** One position, and only if location is already allowed: the question waits for the save. */
export function usePhonePosition(): Position | null {
  const [position, setPosition] = useState<Position | null>(null);
  const isAllowed = useStore(readinessStore, ({ rows }) =>
    rows.some(({ item, isReady }) => item === 'location' && isReady),
  );

  useEffect(() => {
    if (isAllowed && !position) return watchPosition(setPosition, () => setPosition(null));
  }, [isAllowed, position]);

  return position;
}
