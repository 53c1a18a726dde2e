import { z } from 'zod';
import {
  addDays,
  DAY_MS,
  HOUR_MS,
  istDate,
  istMoment,
  MINUTE_MS,
  SECOND_MS,
} from '@/src/domain/time';
import type { QuotaLeft } from '../providers/provider';
import { minuteAllowance, reserveFor, type Claim } from './priority';

export interface Plan {
  callsPerMin: number;
  callsPerMonth: number;
}

/** Unspent calls are saved up, to two days' worth, for the next busy hour. */
const BUCKET_DAYS = 2;
/** Even the smallest plan must be able to open a whole seat grid. */
const SMALLEST_BUCKET = 40;

export const ledgerSchema = z.object({
  atMs: z.number(),
  tokens: z.number(),
  spentThisMonth: z.number(),
  lastCallMs: z.number(),
  /** The last minute's calls, a row for each second that had any. */
  recent: z.array(z.object({ atMs: z.number(), calls: z.number() })),
  /** What the provider last said was left, less the calls made since. */
  toldMonth: z.number().optional(),
  toldMinute: z.object({ atMs: z.number(), calls: z.number() }).optional(),
});
export type Ledger = z.infer<typeof ledgerSchema>;

const monthOf = (date: string) => date.slice(0, 7);

function daysToMonthEnd(nowMs: number) {
  const nextMonth = monthOf(addDays(`${monthOf(istDate(nowMs))}-01`, 31));
  return (istMoment(`${nextMonth}-01`) - nowMs) / DAY_MS;
}

const spentThisMinute = ({ recent }: Ledger) => recent.reduce((sum, { calls }) => sum + calls, 0);

export const callsLeft = (ledger: Ledger, plan: Plan) => ({
  minute: Math.min(
    plan.callsPerMin - spentThisMinute(ledger),
    ledger.toldMinute?.calls ?? Infinity,
  ),
  month: Math.min(plan.callsPerMonth - ledger.spentThisMonth, ledger.toldMonth ?? Infinity),
});

/** Never above a 31st of the plan, since the provider's month may not be the calendar's. */
const callsPerDay = (ledger: Ledger, plan: Plan) =>
  Math.min(
    plan.callsPerMonth / 31,
    callsLeft(ledger, plan).month / (daysToMonthEnd(ledger.atMs) + BUCKET_DAYS),
  );

const bucketSize = (ledger: Ledger, plan: Plan) =>
  Math.max(BUCKET_DAYS * callsPerDay(ledger, plan), Math.min(SMALLEST_BUCKET, plan.callsPerMonth));

/** The ledger as it stands at `nowMs`. A new one, or a new month, starts with a full token bucket. */
export function ledgerAt(last: Ledger | undefined, plan: Plan, nowMs: number): Ledger {
  const isRecent = ({ atMs }: { atMs: number }) => Math.abs(nowMs - atMs) < MINUTE_MS;
  const month = last && monthOf(istDate(last.atMs)) === monthOf(istDate(nowMs)) ? last : undefined;
  const ledger: Ledger = {
    tokens: Infinity,
    spentThisMonth: 0,
    lastCallMs: nowMs,
    ...month,
    atMs: nowMs,
    recent: last?.recent.filter(isRecent) ?? [],
    toldMinute: last?.toldMinute && isRecent(last.toldMinute) ? last.toldMinute : undefined,
  };
  // Signed, so that two instances whose clocks differ cannot earn the difference again and again.
  const elapsedMs = Math.max(nowMs - (month?.atMs ?? nowMs), -MINUTE_MS);
  const tokens = Math.min(
    ledger.tokens + (callsPerDay(ledger, plan) * elapsedMs) / DAY_MS,
    bucketSize(ledger, plan),
    callsLeft(ledger, plan).month,
  );
  return { ...ledger, tokens: Math.max(tokens, 0) };
}

/** Which limit forbids the call, if any. */
export function limitReached(ledger: Ledger, plan: Plan, claim: Claim): 'minute' | 'month' | null {
  const left = callsLeft(ledger, plan);
  const spent = spentThisMinute(ledger);
  if (left.minute < 1 || spent >= minuteAllowance(spent + left.minute, claim.priority))
    return 'minute';
  if (ledger.tokens - 1 >= Math.floor(reserveFor(claim) * bucketSize(ledger, plan))) return null;

  // Only a call can show that the provider has renewed or raised a plan that it said was spent.
  const isProvidersWord =
    left.month < Math.min(SMALLEST_BUCKET, plan.callsPerMonth - ledger.spentThisMonth);
  return isProvidersWord && ledger.atMs - ledger.lastCallMs >= HOUR_MS ? null : 'month';
}

export function withCall(ledger: Ledger): Ledger {
  const { atMs, recent, toldMinute, toldMonth } = ledger;
  const secondOf = (ms: number) => Math.floor(ms / SECOND_MS);
  const thisSecond = recent.find((row) => secondOf(row.atMs) === secondOf(atMs));
  return {
    atMs,
    tokens: Math.max(ledger.tokens - 1, 0),
    spentThisMonth: ledger.spentThisMonth + 1,
    lastCallMs: atMs,
    recent: [
      ...recent.filter((row) => row !== thisSecond),
      { atMs, calls: (thisSecond?.calls ?? 0) + 1 },
    ],
    toldMonth: toldMonth && toldMonth - 1,
    toldMinute: toldMinute && { ...toldMinute, calls: toldMinute.calls - 1 },
  };
}

export function withQuota(ledger: Ledger, plan: Plan, { minute, month }: QuotaLeft): Ledger {
  // Replies overtake each other, so a small rise proves nothing.
  const isRenewed = (month ?? 0) > 2 * (ledger.toldMonth ?? Infinity) + plan.callsPerMin;
  return {
    ...ledger,
    tokens: isRenewed ? plan.callsPerMonth : ledger.tokens,
    toldMonth: month ?? ledger.toldMonth,
    toldMinute: minute === undefined ? ledger.toldMinute : { atMs: ledger.atMs, calls: minute },
  };
}
