import { MINUTE_MS } from '@/src/domain/time';
import type { Call } from './circuitBreaker';

/** More than the seats and fare of one class, which can fail while all the others work. */
const FAILED_LOOKUPS_OF_OUTAGE = 4;

/** The provider is down when several lookups, all begun since its last answer, have just failed. */
export function createOutageWatch(now: () => number) {
  let sinceAnswer: { failures: { name: string; atMs: number }[] } = { failures: [] };

  return {
    isDown: () =>
      sinceAnswer.failures.filter(({ atMs }) => now() - atMs < MINUTE_MS).length ===
      FAILED_LOOKUPS_OF_OUTAGE,

    begin({ key: name }: Call) {
      const streak = sinceAnswer;
      return {
        answered() {
          sinceAnswer = { failures: [] };
        },
        failed() {
          const others = streak.failures.filter((failure) => failure.name !== name);
          streak.failures = [...others, { name, atMs: now() }].slice(-FAILED_LOOKUPS_OF_OUTAGE);
        },
      };
    },
  };
}
