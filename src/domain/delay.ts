export type DelayBand = 'unknown' | 'onTime' | 'late' | 'veryLate';

const SLIGHT_DELAY_MAX_MIN = 15;

export function delayBand(delayMin: number | null): DelayBand {
  if (delayMin === null) return 'unknown';
  if (delayMin <= 0) return 'onTime';
  return delayMin <= SLIGHT_DELAY_MAX_MIN ? 'late' : 'veryLate';
}
