import fc from 'fast-check';
import { DAY_MS, istDate, istMoment, MINUTE_MS } from '@/src/domain/time';
import { ledgerAt, limitReached, withCall, withQuota } from './ledger';

const NEW_YEAR_MS = istMoment('2027-01-01');
const ENTRY_PLAN = { callsPerMin: 30, callsPerMonth: 30_000 };
const claimOf = (priority, lifetimesOld = Infinity) => ({
  priority,
  lifetimesOld,
  isHeavyClient: false,
});

/** The calls that are let through, of `[atMs, priority]` attempts. */
function admitted(plan, attempts, ledger?) {
  return attempts.filter(([atMs, priority]) => {
    ledger = ledgerAt(ledger, plan, atMs);
    if (limitReached(ledger, plan, claimOf(priority))) return false;
    ledger = withCall(ledger);
    return true;
  });
}

const plans = fc.record({
  callsPerMin: fc.integer({ min: 1, max: 40 }),
  callsPerMonth: fc.integer({ min: 1, max: 200 }),
});
const steps = fc.array(
  fc.tuple(
    fc.oneof({ arbitrary: fc.nat(3000), weight: 30 }, { arbitrary: fc.nat(9 * DAY_MS), weight: 1 }),
    fc.constantFrom('pnr', 'person', 'automatic'),
  ),
  { maxLength: 400, size: 'max' },
);

it('never goes over the plan, in any 60 seconds or in any month', () => {
  fc.assert(
    fc.property(plans, steps, (plan, gaps) => {
      let nowMs = NEW_YEAR_MS;
      const times = admitted(
        plan,
        gaps.map(([gapMs, priority]) => [(nowMs += gapMs), priority]),
      ).map(([atMs]) => atMs);
      const monthOf = (atMs) => istDate(atMs).slice(0, 7);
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
  fc.assert(
    fc.property(
      fc.nat(2000),
      fc.nat(30),
      fc.integer({ min: 1, max: 50 }),
      (tokens, calls, lifetimesOld) => {
        const ledger = {
          ...ledgerAt(undefined, ENTRY_PLAN, NEW_YEAR_MS),
          tokens,
          recent: [{ atMs: NEW_YEAR_MS, calls }],
        };
        const allowed = ['automatic', 'person', 'pnr'].map(
          (priority) => !limitReached(ledger, ENTRY_PLAN, claimOf(priority, lifetimesOld)),
        );
        expect(allowed).toEqual([...allowed].sort());
      },
    ),
  );
});

it('serves a busy first hour of the month', () => {
  const attempts = Array.from({ length: 1200 }, (_, index) => [
    NEW_YEAR_MS + index * 3000,
    'person',
  ]);
  expect(admitted(ENTRY_PLAN, attempts)).toHaveLength(1200);
});

it.each([
  ['the whole plan', undefined, 30_000],
  ['what the provider says is left', 6000, 6000],
])('spreads %s over the month under constant demand', (_, month, available) => {
  const attempts = Array.from({ length: 31 * 1440 }, (__, minute) => [
    NEW_YEAR_MS + minute * MINUTE_MS,
    'pnr',
  ]);
  const calls = admitted(
    ENTRY_PLAN,
    attempts,
    withQuota(ledgerAt(undefined, ENTRY_PLAN, NEW_YEAR_MS), ENTRY_PLAN, { month }),
  );
  expect(calls.length).toBeGreaterThan(0.9 * available);
  expect(calls.length).toBeLessThanOrEqual(available);
  expect(calls.filter(([atMs]) => istDate(atMs) === '2027-01-31').length).toBeGreaterThan(
    available / 40,
  );
});
