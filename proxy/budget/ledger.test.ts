import fc from 'fast-check';
import { DAY_MS, HOUR_MS, istDate, istMoment, MINUTE_MS } from '@/src/domain/time';
import { billingMonth } from './billingMonth';
import { ledgerAt, leftThisMonth, mergeLedgers, tokensIn, withCall, withQuota } from './ledger';
import { limitReached } from './rules';

const NEW_YEAR_MS = istMoment('2027-01-01');
const ENTRY_PLAN = { callsPerMin: 30, callsPerMonth: 30_000 };
const PRIORITIES = ['refresh', 'look', 'essential'];
const claimOf = (priority, dayCalls = 1) => ({
  priority,
  client: { minuteCalls: 1, dayCalls, scale: 1 },
});

/** The times of the calls that are let through, of `[atMs, priority]` attempts. */
function admitted(plan, attempts, quotaAfterCall = (_atMs) => ({})) {
  let ledger;
  return attempts.flatMap(([atMs, priority]) => {
    ledger = ledgerAt(ledger, plan, atMs);
    if (limitReached(ledger, plan, claimOf(priority))) return [];
    ledger = withQuota(withCall(ledger, 'a'), plan, quotaAfterCall(atMs));
    return atMs;
  });
}

const constantDemand = (fromMs, days, gapMs) =>
  Array.from({ length: (days * DAY_MS) / gapMs }, (_, index) => [
    fromMs + index * gapMs,
    'essential',
  ]);

function fewestOnADay(times, fromMs, days) {
  const counts = Array(days).fill(0);
  for (const atMs of times) counts[Math.floor((atMs - fromMs) / DAY_MS)] += 1;
  return Math.min(...counts);
}

it.each([
  [13, '2027-01-12', '2026-12-13 2027-01-13'],
  [13, '2027-12-13', '2027-12-13 2028-01-13'],
  [31, '2027-02-27', '2027-01-31 2027-02-28'],
  [31, '2028-02-29', '2028-02-29 2028-03-31'],
])('a month that renews on day %i and holds %s spans %s', (day, date, span) => {
  expect(
    Object.values(billingMonth(day, istMoment(date)))
      .map(istDate)
      .join(' '),
  ).toBe(span);
});

it('never goes over the plan, in any 60 seconds or in any of its months', () => {
  const plans = fc.record({
    callsPerMin: fc.integer({ min: 1, max: 40 }),
    callsPerMonth: fc.integer({ min: 1, max: 300 }),
    renewalDay: fc.integer({ min: 1, max: 28 }),
  });
  const gaps = fc.oneof(
    { arbitrary: fc.nat(3000), weight: 30 },
    { arbitrary: fc.nat(9 * DAY_MS), weight: 1 },
  );
  const steps = fc.array(fc.tuple(gaps, fc.constantFrom(...PRIORITIES)), {
    maxLength: 400,
    size: 'max',
  });
  fc.assert(
    fc.property(plans, steps, (plan, attempts) => {
      let nowMs = NEW_YEAR_MS;
      const times = admitted(
        plan,
        attempts.map(([gapMs, priority]) => [(nowMs += gapMs), priority]),
      );
      const monthOf = (atMs) => istDate(atMs - (plan.renewalDay - 1) * DAY_MS).slice(0, 7);
      expect(
        times.slice(plan.callsPerMin).filter((atMs, index) => atMs - times[index] < MINUTE_MS),
      ).toEqual([]);
      expect(
        times
          .slice(plan.callsPerMonth)
          .filter((atMs, index) => monthOf(atMs) === monthOf(times[index])),
      ).toEqual([]);
    }),
  );
});

it('never refuses a call while it would allow a less urgent one', () => {
  const claims = fc.record({
    copy: fc.option(fc.record({ overdueMs: fc.nat(HOUR_MS), isGoodEnough: fc.boolean() }), {
      nil: undefined,
    }),
    client: fc.record({ minuteCalls: fc.nat(30), dayCalls: fc.nat(1000), scale: fc.constant(1) }),
  });
  fc.assert(
    fc.property(fc.nat(2000), fc.nat(30), claims, (issuedTokens, calls, claim) => {
      const bySecond = [{ id: 'a', lastAtMs: NEW_YEAR_MS, calls }];
      const ledger = { ...ledgerAt(undefined, ENTRY_PLAN, NEW_YEAR_MS), issuedTokens, bySecond };
      const allowed = PRIORITIES.map(
        (priority) => !limitReached(ledger, ENTRY_PLAN, { ...claim, priority }),
      );
      expect(allowed).toEqual([...allowed].sort());
    }),
  );
});

it("serves the people behind a carrier's address before anybody's refreshes, but not to the last call", () => {
  const limitsAt = (issuedTokens) => {
    const ledger = { ...ledgerAt(undefined, ENTRY_PLAN, NEW_YEAR_MS), issuedTokens };
    const claims = [
      claimOf('refresh'),
      claimOf('look', 500),
      claimOf('essential', 500),
      claimOf('look'),
    ];
    return claims.map((claim) => limitReached(ledger, ENTRY_PLAN, claim));
  };
  expect(limitsAt(900)).toEqual(['month', null, null, null]);
  expect(limitsAt(300)).toEqual(['month', 'fairShare', 'fairShare', null]);
});

it('serves a busy first hour of the month', () => {
  const attempts = Array.from({ length: 1200 }, (_, index) => [NEW_YEAR_MS + index * 3000, 'look']);
  expect(admitted(ENTRY_PLAN, attempts)).toHaveLength(1200);
});

it.each([
  ['the whole plan', undefined, 30_000],
  ['what the provider says is left', 6000, 6000],
])('spreads %s over the month under constant demand', (_, left, available) => {
  const demand = constantDemand(NEW_YEAR_MS, 31, MINUTE_MS);
  const calls = admitted(ENTRY_PLAN, demand, () => ({ month: left && --left }));
  expect(calls.length).toBeGreaterThan(0.99 * available);
  expect(calls.length).toBeLessThanOrEqual(available);
  expect(fewestOnADay(calls, NEW_YEAR_MS, 31)).toBeGreaterThan(available / 40);
});

it.each([
  ['learns', undefined, '2027-01-20'],
  ['learns, though it is days away,', undefined, '2027-01-07'],
  ['is told', 13, '2027-01-07'],
])(
  '%s that the account renews on the 13th, and no day goes without calls',
  (_, renewalDay, start) => {
    const plan = { callsPerMin: 30, callsPerMonth: 3000, renewalDay };
    // At noon, so that the provider's month and the ledger's never turn together.
    const monthOf = (atMs) => istDate(atMs - 12.5 * DAY_MS).slice(0, 7);
    const used = { [monthOf(istMoment(start))]: 1000 };
    const calls = admitted(plan, constantDemand(istMoment(start), 100, 10 * MINUTE_MS), (atMs) => {
      used[monthOf(atMs)] = (used[monthOf(atMs)] ?? 0) + 1;
      return { month: Math.max(0, 3000 - used[monthOf(atMs)]) };
    });
    expect(Math.min(used['2027-02'], used['2027-03'])).toBeGreaterThan(2800);
    // Past the plan go only the hourly probes of the morning before it renews.
    expect(Math.max(...Object.values(used))).toBeLessThanOrEqual(3000 + 12);
    expect(fewestOnADay(calls, istMoment(start), 100)).toBeGreaterThan(50);
  },
);

describe('a changed plan', () => {
  function spent(plan) {
    let ledger = ledgerAt(undefined, plan, NEW_YEAR_MS);
    for (let left = 99; left >= 0; left--)
      ledger = withQuota(withCall(ledger, 'a'), plan, { month: left });
    return ledgerAt(ledger, plan, NEW_YEAR_MS + MINUTE_MS);
  }

  it('takes effect with the new setting, and the calls made still count', () => {
    const freePlan = { callsPerMin: 10, callsPerMonth: 100 };
    const raised = ledgerAt(spent(freePlan), ENTRY_PLAN, NEW_YEAR_MS + MINUTE_MS);
    expect(limitReached(raised, ENTRY_PLAN, claimOf('refresh'))).toBeNull();
    expect(leftThisMonth(raised)).toBe(29_900);
    expect(tokensIn(ledgerAt(raised, freePlan, raised.atMs))).toBe(0);
  });

  it("takes effect with the provider's next reply", () => {
    const ledger = spent(ENTRY_PLAN);
    expect(limitReached(ledger, ENTRY_PLAN, claimOf('essential'))).toBe('month');
    const raised = withQuota(ledger, ENTRY_PLAN, { month: 29_900 });
    expect(limitReached(raised, ENTRY_PLAN, claimOf('refresh'))).toBeNull();
  });
});

it('keeps the lowest count when replies overtake each other', () => {
  let ledger = ledgerAt(undefined, ENTRY_PLAN, NEW_YEAR_MS);
  for (let call = 0; call < 3; call++) ledger = withCall(ledger, 'a');
  for (const month of [48, 47, 49]) ledger = withQuota(ledger, ENTRY_PLAN, { month });
  expect(leftThisMonth(ledger)).toBe(47);
});

it('keeps its count through a clock that starts in 1970', () => {
  const ledger = withCall(ledgerAt(undefined, ENTRY_PLAN, NEW_YEAR_MS), 'a');
  expect(leftThisMonth(ledgerAt(ledgerAt(ledger, ENTRY_PLAN, 0), ENTRY_PLAN, NEW_YEAR_MS))).toBe(
    29_999,
  );
});

it('counts every call once, however its copies drift apart and merge', () => {
  const steps = fc.array(fc.tuple(fc.nat(2), fc.nat(2), fc.nat(HOUR_MS)), {
    minLength: 1,
    maxLength: 60,
  });
  fc.assert(
    fc.property(steps, (calls) => {
      const copies = [];
      let nowMs = NEW_YEAR_MS;
      for (const [own, other, gapMs] of calls) {
        nowMs += gapMs;
        const known = mergeLedgers(copies[other], copies[own], nowMs);
        copies[own] = withCall(ledgerAt(known, { ...ENTRY_PLAN, renewalDay: 1 }, nowMs), `${own}`);
      }
      const all = [...copies, ...copies].reduce((one, other) =>
        mergeLedgers(one, other, nowMs + MINUTE_MS),
      );
      expect([leftThisMonth(all), all.bySecond]).toEqual([30_000 - calls.length, []]);
    }),
  );
});
