import { clamp } from '@/src/domain/clamp';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/src/domain/time';
import {
  isLimitedByProvider,
  leftThisMinute,
  leftThisMonth,
  monthCalls,
  openingTokens,
  tokensIn,
  type Ledger,
  type Plan,
} from './ledger';
import { rowsSince, totalOf } from './tally';

/**
 * `minuteShare` is how much of the minute's limit a call may fill. `reserve` is the share of the
 * opening tokens that it must leave in the bucket, by how much its client has used today.
 */
const PRIORITIES = {
  /** An alarm's report, or a PNR check. */
  essential: { minuteShare: 1, reserve: { fair: 0, heavy: 0.2, dominant: 0.55 } },
  /** Anything else that a person asked for. */
  look: { minuteShare: 0.92, reserve: { fair: 0.05, heavy: 0.25, dominant: 0.6 } },
  /** Its share of the minute leaves a cold seat grid its 19 calls of the entry plan's 30. */
  refresh: { minuteShare: 0.28, reserve: { fair: 0.5, heavy: 0.75, dominant: 0.75 } },
};
export type Priority = keyof typeof PRIORITIES;

/** Added to a refresh's reserve, and falling to nothing as the copy ages: the oldest goes first. */
const JUST_EXPIRED_RESERVE = 0.45;
const JUST_EXPIRED_FADES_MS = 9 * MINUTE_MS;

/** Added to a heavy client's reserve as its day's calls grow: the heaviest stops first. */
const HEAVIEST_RESERVE = 0.2;

/** A minute is contended from here on, and a client's fair share of it is enough for a grid. */
const CONTENDED_MINUTE_SHARE = 5 / 6;
const FAIR_MINUTE_SHARE = 3 / 4;
/** The free plan's 100 calls, and any that the provider did not count, are one person's. */
const PERSONAL_PLAN_CALLS = 150;

export interface Claim {
  priority: Priority;
  /** The copy that the call would replace. */
  copy?: { overdueMs: number; isGoodEnough: boolean };
  /** Its calls include this one. `scale` multiplies its fair shares. */
  client: { minuteCalls: number; dayCalls: number; scale: number };
}

export type Limit = 'minute' | 'month' | 'fairShare';

function minuteLimit(ledger: Ledger, plan: Plan, { priority, client }: Claim): Limit | null {
  const [spent, left] = [totalOf(ledger.bySecond), leftThisMinute(ledger, plan)];
  const allowed = Math.max(1, Math.floor((spent + left) * PRIORITIES[priority].minuteShare));
  if (left < 1 || spent >= allowed) return 'minute';
  // The client's own count can be ahead of the ledger, while other instances are adding to it.
  const isContended = Math.max(spent, client.minuteCalls - 1) >= allowed * CONTENDED_MINUTE_SHARE;
  const fairCalls = allowed * FAIR_MINUTE_SHARE;
  return isContended && client.minuteCalls > fairCalls * client.scale ? 'fairShare' : null;
}

/**
 * A carrier's address is `heavy`, and its people still go before anybody's refreshes. A `dominant`
 * one would use up the plan alone, so it goes after them.
 */
function reserveFor({ dayCalls, scale }: Claim['client'], priority: Priority, ledger: Ledger) {
  const { fair, heavy, dominant } = PRIORITIES[priority].reserve;
  const callsPerDay = monthCalls(ledger) / 31;
  const heavyCalls = scale * Math.max(0.1 * callsPerDay, 25);
  const dominantCalls = scale * Math.max(0.75 * callsPerDay, 75);
  if (dayCalls <= heavyCalls) return fair;
  if (dayCalls > dominantCalls) return dominant;
  const weight = (dayCalls - heavyCalls) / (dominantCalls - heavyCalls);
  return Math.min(heavy + weight * HEAVIEST_RESERVE, dominant);
}

function monthLimit(ledger: Ledger, { priority, copy, client }: Claim): Limit | null {
  const leaves = (share: number) =>
    tokensIn(ledger) - 1 >= Math.floor(share * openingTokens(ledger));
  const rank = priority === 'look' && copy?.isGoodEnough ? 'refresh' : priority;
  const newness =
    priority === 'refresh' && copy ? clamp(1 - copy.overdueMs / JUST_EXPIRED_FADES_MS, 0, 1) : 0;
  if (!leaves(PRIORITIES[rank].reserve.fair + newness * JUST_EXPIRED_RESERVE))
    return priority !== 'refresh' && isProbeDue(ledger) ? null : 'month';
  return leaves(reserveFor(client, rank, ledger)) ? null : 'fairShare';
}

/** Only a call can show that the provider has renewed or raised a plan that it counts as spent. */
function isProbeDue(ledger: Ledger) {
  const gapMs = leftThisMonth(ledger) < 1 ? HOUR_MS : DAY_MS;
  return (
    isLimitedByProvider(ledger) && rowsSince(ledger.byDay, ledger.atMs - gapMs + 1).length === 0
  );
}

/** Which limit forbids the call, if any. */
export function limitReached(ledger: Ledger, plan: Plan, claim: Claim): Limit | null {
  const isPersonal = monthCalls(ledger) <= PERSONAL_PLAN_CALLS;
  const counted = isPersonal ? { ...claim, client: { ...claim.client, scale: Infinity } } : claim;
  return minuteLimit(ledger, plan, counted) ?? monthLimit(ledger, counted);
}
