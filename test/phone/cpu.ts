import { MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import type { Cancel } from './clock';
import type { Phone } from './phone';

/** How long the system holds it for a broadcast. */
const BROADCAST_MS = SECOND_MS / 2;
/** Some other app wakes it this often. */
const WOKEN_ANYWAY_MS = 30 * MINUTE_MS;

/** Android's processor sleeps unless something holds it. A foreground service does not. */
export class Cpu {
  /** For how long the app has held it. */
  heldMs = 0;

  private locks = new Set<Cancel>();
  private stalled = new Set<() => void>();
  private awakeUntilMs = 0;

  constructor(private phone: Phone) {}

  get isAwake() {
    const { platform, screen, players, nowMs } = this.phone;
    const isHeld = this.locks.size + players.size > 0 || nowMs <= this.awakeUntilMs;
    return platform === 'ios' || screen !== null || isHeld;
  }

  wake() {
    this.awakeUntilMs = this.phone.nowMs + BROADCAST_MS;
    for (const resume of this.stalled) this.phone.clock.after(0, resume);
  }

  /** A wake lock. Returns its release. */
  hold(timeoutMs: number): Cancel {
    const { clock, nowMs: sinceMs } = this.phone;
    const release = () => {
      cancelTimeout();
      if (this.locks.delete(release)) this.heldMs += clock.nowMs - sinceMs;
    };
    const cancelTimeout = clock.after(timeoutMs, release);
    this.locks.add(release);
    this.wake();
    return release;
  }

  releaseAll() {
    for (const release of this.locks) release();
  }

  /** For the app's own work, which waits while the processor sleeps. */
  after(delayMs: number, run: () => void): Cancel {
    const { clock } = this.phone;
    const resume = () => this.stalled.delete(resume) && run();
    const cancel = clock.after(delayMs, () => {
      if (this.isAwake) return run();
      this.stalled.add(resume);
      clock.after(WOKEN_ANYWAY_MS - (clock.nowMs % WOKEN_ANYWAY_MS), () => this.wake());
    });
    return () => {
      cancel();
      this.stalled.delete(resume);
    };
  }
}
