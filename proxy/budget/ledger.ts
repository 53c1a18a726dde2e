import { z } from 'zod';
import { clamp } from '@/src/domain/clamp';
import { DAY_MS, istDate, MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import type { QuotaLeft } from '../providers/provider';
import { billingMonth, dayOfMonth } from './billingMonth';
import { mergeTallies, rowsSince, tallySchema, totalOf, withOneMore } from './tally';

export interface Plan {
  callsPerMin: number;
  callsPerMonth: number;
  /** Learned from the provider's headers when not given. */
  renewalDay?: number;
}

export const LEDGER_KEPT_MS = 32 * DAY_MS;

/** The month opens with this share of its calls in the token bucket: two days' worth. */
const OPENING_SHARE = 2 / 31;
/** A small plan is used on a few days of travel, and not evenly. */
const LEAST_OPENING_TOKENS = 200;
const SHORTEST_MONTH_MS = 28 * DAY_MS;
/** A quota that rises to less than this share of the plan was topped up, and not renewed. */
const RENEWED_SHARE = 0.9;

export const ledgerSchema = z.object({
  atMs: z.number(),
  renewalDay: z.int().min(1).max(31),
  month: z.object({ startMs: z.number(), endMs: z.number() }),
  /** The setting when this was last written, to notice a change of plan. */
  callsPerMonth: z.number(),
  byDay: tallySchema,
  bySecond: tallySchema,
  /** Tokens put in the bucket this month. It holds these less the calls made. */
  issuedTokens: z.number(),
  /** The provider's last count of calls `left`, and the month's `total` that follows from it. */
  providerMonth: z.object({ atMs: z.number(), left: z.number(), total: z.number() }).optional(),
  /** The provider's last count for the minute, less the calls made since. */
  providerMinute: z.object({ atMs: z.number(), left: z.number() }).optional(),
});
export type Ledger = z.infer<typeof ledgerSchema>;

const spentThisMonth = ({ byDay, month }: Ledger) => totalOf(rowsSince(byDay, month.startMs));

/** All the calls of this month: the plan's, or fewer if the provider counts fewer. */
export const monthCalls = ({ callsPerMonth, providerMonth, month }: Ledger) =>
  providerMonth && providerMonth.atMs >= month.startMs
    ? Math.min(callsPerMonth, providerMonth.total)
    : callsPerMonth;

export const leftThisMonth = (ledger: Ledger) =>
  Math.max(0, monthCalls(ledger) - spentThisMonth(ledger));

export const leftThisMinute = ({ bySecond, providerMinute }: Ledger, { callsPerMin }: Plan) =>
  Math.min(callsPerMin - totalOf(bySecond), providerMinute?.left ?? Infinity);

/** The provider counts fewer calls left than the plan in the settings would have. */
export const isLimitedByProvider = (ledger: Ledger) =>
  leftThisMonth(ledger) < ledger.callsPerMonth - spentThisMonth(ledger);

export function openingTokens(ledger: Ledger) {
  const calls = monthCalls(ledger);
  return Math.min(calls, Math.max(calls * OPENING_SHARE, LEAST_OPENING_TOKENS));
}

export const tokensIn = (ledger: Ledger) => ledger.issuedTokens - spentThisMonth(ledger);

const withTokens = (ledger: Ledger, tokens: number): Ledger => ({
  ...ledger,
  issuedTokens: spentThisMonth(ledger) + clamp(tokens, 0, leftThisMonth(ledger)),
});

/** The calls that are not yet in the bucket enter it evenly until the month ends. */
function refillBy(last: Ledger, nowMs: number) {
  const perMs = Math.min(
    (leftThisMonth(last) - tokensIn(last)) / (last.month.endMs - last.atMs),
    monthCalls(last) / SHORTEST_MONTH_MS,
  );
  // Signed, so that two instances whose clocks differ cannot earn the difference again and again.
  return perMs * Math.max(nowMs - last.atMs, -MINUTE_MS);
}

const isWithinMinute = (nowMs: number, atMs = -Infinity) => Math.abs(nowMs - atMs) < MINUTE_MS;

/** Without the rows that are too old to count. */
const talliesAt = ({ byDay, bySecond }: Ledger, nowMs: number) => ({
  byDay: rowsSince(byDay, nowMs - LEDGER_KEPT_MS),
  bySecond: bySecond.filter(({ lastAtMs }) => isWithinMinute(nowMs, lastAtMs)),
});

/** Until a renewal is seen it is taken to be a full month away, which cannot be too soon. */
const newLedger = ({ callsPerMonth }: Plan, atMs: number): Ledger => ({
  atMs,
  renewalDay: dayOfMonth(atMs),
  month: { startMs: 0, endMs: 0 },
  callsPerMonth,
  byDay: [],
  bySecond: [],
  issuedTokens: 0,
});

/** The ledger as it stands at `nowMs`. A new month or plan opens the token bucket afresh. */
export function ledgerAt(saved: Ledger | undefined, plan: Plan, nowMs: number): Ledger {
  const last = saved ?? newLedger(plan, nowMs);
  const renewalDay = plan.renewalDay ?? last.renewalDay;
  const isSameMonth =
    renewalDay === last.renewalDay && last.month.startMs <= nowMs && nowMs < last.month.endMs;
  const isSamePlan = plan.callsPerMonth === last.callsPerMonth;
  const ledger: Ledger = {
    ...last,
    atMs: nowMs,
    renewalDay,
    month: isSameMonth ? last.month : billingMonth(renewalDay, nowMs),
    callsPerMonth: plan.callsPerMonth,
    ...talliesAt(last, nowMs),
    providerMonth: isSamePlan ? last.providerMonth : undefined,
    providerMinute: isWithinMinute(nowMs, last.providerMinute?.atMs)
      ? last.providerMinute
      : undefined,
  };
  return withTokens(
    ledger,
    isSameMonth && isSamePlan ? tokensIn(last) + refillBy(last, nowMs) : openingTokens(ledger),
  );
}

export function withCall(ledger: Ledger, processId: string): Ledger {
  const { atMs, byDay, bySecond, providerMinute } = ledger;
  return {
    ...ledger,
    byDay: withOneMore(byDay, `${processId} ${istDate(atMs)}`, atMs),
    bySecond: withOneMore(bySecond, `${processId} ${Math.floor(atMs / SECOND_MS)}`, atMs),
    providerMinute: providerMinute && { ...providerMinute, left: providerMinute.left - 1 },
  };
}

function withMonthQuota(before: Ledger, plan: Plan, left: number): Ledger {
  const { atMs, providerMonth: last } = before;
  // Replies overtake each other, so a small rise is not news, and a minute's lowest count stands.
  const hasRisen = last !== undefined && left > last.left + plan.callsPerMin;
  const wasThisMonth = last !== undefined && last.atMs >= before.month.startMs;
  const isRenewal = hasRisen && wasThisMonth && left >= RENEWED_SHARE * monthCalls(before);
  const ledger = isRenewal
    ? ledgerAt(before, { ...plan, renewalDay: plan.renewalDay ?? dayOfMonth(atMs) }, atMs)
    : before;

  const lowest =
    wasThisMonth && !hasRisen && isWithinMinute(atMs, last.atMs) ? last.total : Infinity;
  const total = Math.min(spentThisMonth(ledger) + left, lowest);
  const told = { ...ledger, providerMonth: { atMs, left, total } };
  if (!last) return withTokens(told, Math.min(tokensIn(told), openingTokens(told)));
  return withTokens(told, Math.max(tokensIn(told), hasRisen ? openingTokens(told) : 0));
}

/** Takes in the provider's own count, which also shows a renewal or a change of plan. */
export function withQuota(ledger: Ledger, plan: Plan, { minute, month }: QuotaLeft): Ledger {
  return {
    ...(month === undefined ? ledger : withMonthQuota(ledger, plan, month)),
    ...(minute !== undefined && { providerMinute: { atMs: ledger.atMs, left: minute } }),
  };
}

/** Every call that either copy knows of. The rest comes from the one that knows of more. */
export function mergeLedgers(first: Ledger | undefined, second: Ledger | undefined, nowMs: number) {
  if (!first || !second) return first ?? second;
  const [one, other] = [talliesAt(first, nowMs), talliesAt(second, nowMs)];
  return {
    ...(totalOf(other.byDay) > totalOf(one.byDay) ? second : first),
    byDay: mergeTallies(one.byDay, other.byDay),
    bySecond: mergeTallies(one.bySecond, other.bySecond),
  };
}
