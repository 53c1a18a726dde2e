/**
 * `minuteShare` is how much of a minute's limit may be used up once the call is made. `reserve` is
 * the share of the month's saved calls that it must leave, and `refreshReserve` is added to that
 * for a copy that has only just expired.
 */
const PRIORITIES = {
  pnr: { minuteShare: 1, reserve: 0, refreshReserve: 0 },
  person: { minuteShare: 0.92, reserve: 0.1, refreshReserve: 0.3 },
  // Leaves a cold seat grid its 19 calls of the entry plan's 30.
  automatic: { minuteShare: 0.28, reserve: 0.3, refreshReserve: 0.5 },
};

export type Priority = keyof typeof PRIORITIES;

export interface Claim {
  priority: Priority;
  /** The age of the copy that the call would replace, in lifetimes: Infinity when there is none. */
  lifetimesOld: number;
  /** The client has had its share of today's calls. */
  isHeavyClient: boolean;
}

export const minuteAllowance = (callsPerMin: number, priority: Priority) =>
  Math.max(1, Math.floor(callsPerMin * PRIORITIES[priority].minuteShare));

/** Falls as a copy ages, so refreshes slow down smoothly while the token bucket empties. */
export function reserveFor({ priority, lifetimesOld, isHeavyClient }: Claim): number {
  const { reserve, refreshReserve } = PRIORITIES[priority];
  const share = reserve + refreshReserve / Math.max(lifetimesOld, 1);
  return isHeavyClient ? (1 + share) / 2 : share;
}
