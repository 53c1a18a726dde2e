import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import type { Phone } from './phone';

/** Android 16 applies it even beside a foreground service. */
const QUOTA_A_DAY_MS = 30 * MINUTE_MS;
/** Expo ends a job whose task is still pending after this long. */
const LONGEST_JOB_MS = 15 * SECOND_MS;
const SHORTEST_JOB_MS = SECOND_MS / 2;
/** Past the quota, jobs run only this often. */
const DEFERRED_TO_MS = 20 * MINUTE_MS;

/** On Android every event of an Expo task travels as a job, which holds the processor awake. */
export class Jobs {
  private day = { startsAtMs: -Infinity, usedMs: 0 };

  constructor(private phone: Phone) {}

  get usedMs() {
    return this.today.usedMs;
  }

  whenAllowed(start: () => void) {
    const { clock, nowMs, screen } = this.phone;
    if (screen || this.usedMs < QUOTA_A_DAY_MS) return start();
    clock.after(DEFERRED_TO_MS - (nowMs % DEFERRED_TO_MS), () => {
      if (!this.phone.isAwaitingUnlock) start();
    });
  }

  async run(task: Promise<unknown> | undefined) {
    const { phone, today } = this;
    if (phone.platform === 'ios' || phone.screen) return task;
    const startedAtMs = phone.nowMs;
    const release = phone.cpu.hold(LONGEST_JOB_MS);
    // Charged in full at first, since a task that is held never ends.
    today.usedMs += LONGEST_JOB_MS;
    await task;
    release();
    const tookMs = Math.max(phone.nowMs - startedAtMs, SHORTEST_JOB_MS);
    today.usedMs -= Math.max(LONGEST_JOB_MS - tookMs, 0);
  }

  private get today() {
    const { nowMs } = this.phone;
    if (nowMs - this.day.startsAtMs >= DAY_MS) this.day = { startsAtMs: nowMs, usedMs: 0 };
    return this.day;
  }
}
