import { clamp } from './clamp';

type ChanceBand = 'high' | 'medium' | 'low';

interface QueuePlace {
  /** The place on the waiting list, or in RAC. */
  wlNumber: number;
  isTatkal: boolean;
  daysToJourney: number;
}

/** A rule of thumb between 0.02 and 0.98. It is not learned from past bookings. */
export function confirmProbability({ wlNumber, isTatkal, daysToJourney }: QueuePlace): number {
  // Whole thousandths, so that 0.7 cannot come out as 0.6999…
  const thousandths = 950 - 12 * wlNumber - (isTatkal ? 250 : 0) + 2 * daysToJourney;
  return clamp(thousandths, 20, 980) / 1000;
}

export function chanceBand(probability: number): ChanceBand {
  if (probability >= 0.7) return 'high';
  return probability >= 0.4 ? 'medium' : 'low';
}

/** The nearest whole percentage within the same band: 69.6% is Medium, so it must not read 70%. */
export function chancePercent(probability: number): number {
  const percent = Math.round(probability * 100);
  return chanceBand(percent / 100) === chanceBand(probability) ? percent : percent - 1;
}
