import { setImmediate as promisesSettled } from 'node:timers/promises';

interface Appointment {
  atMs: number;
  run(): void;
}

export type Cancel = () => void;

/** Time that jumps from one appointment to the next, so that a night takes milliseconds. */
export class VirtualClock {
  /** Latest first. */
  private diary: Appointment[] = [];
  private outsideWork = new Set<Promise<unknown>>();

  constructor(public nowMs: number) {}

  at(atMs: number, run: () => void): Cancel {
    const appointment = { atMs: Math.max(Math.ceil(atMs), this.nowMs), run };
    const index = this.diary.findLastIndex((other) => other.atMs > appointment.atMs) + 1;
    this.diary.splice(index, 0, appointment);
    return () => {
      this.diary = this.diary.filter((other) => other !== appointment);
    };
  }

  after(delayMs: number, run: () => void): Cancel {
    return this.at(this.nowMs + delayMs, run);
  }

  sleep(delayMs: number) {
    return new Promise<void>((resolve) => this.after(delayMs, resolve));
  }

  /** For work that takes real time, such as a real server's. */
  standStillFor<T>(work: Promise<T>): Promise<T> {
    const settled: Promise<unknown> = Promise.allSettled([work]).then(() =>
      this.outsideWork.delete(settled),
    );
    this.outsideWork.add(settled);
    return work;
  }

  /** Resolves to whether `isDone` stopped it before `endMs`. */
  async runUntil(endMs: number, isDone: () => unknown = () => false): Promise<boolean> {
    for (;;) {
      await promisesSettled();
      if (this.outsideWork.size > 0) {
        await Promise.all(this.outsideWork);
        continue;
      }
      if (isDone()) return true;
      const next = this.diary.at(-1);
      if (!next || next.atMs > endMs) break;
      this.diary.pop();
      this.nowMs = next.atMs;
      next.run();
    }
    this.nowMs = Math.max(this.nowMs, endMs);
    return false;
  }
}
