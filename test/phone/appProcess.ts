import { EventEmitter } from 'node:events';
import * as zod from 'zod';
import { MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import { startApp, type App } from './appBundle';
import type { Cancel } from './clock';
import { libraries } from './libraries';
import type { Phone } from './phone';

/** How long each kind of background task keeps timers running. */
const TIMERS_RUN_MS = { expo: 10 * MINUTE_MS, notifyKit: MINUTE_MS, service: Infinity };
/** Expo destroys a runtime that it started this long after its last task, unless it had a screen. */
const TASK_RUNTIME_LINGERS_MS = 2 * SECOND_MS;
/** With neither a service nor a screen. */
const UNPROTECTED_LIFE_MS = 15 * SECOND_MS;

type TaskKind = keyof typeof TIMERS_RUN_MS;
type Task = (event: object) => Promise<unknown>;

/** One life of the app. Its memory, timers and listeners end with it. */
export class AppProcess {
  readonly app: App;
  readonly tasks = new Map<string, Task>();
  readonly events = new EventEmitter();
  isAlive = true;
  hadActivity = false;

  private pending = new Set<{ kind: TaskKind; timersUntilMs: number }>();
  private heldTimers = new Set<() => void>();
  private cancelIdleDeath?: Cancel;
  private cancelTaskDeath?: Cancel;

  constructor(readonly phone: Phone) {
    const modules: Record<string, object> = libraries(this);
    this.app = startApp(phone.platform, ['zod', ...Object.keys(modules)], {
      require: (name) => (name === 'zod' ? zod : this.guard(modules[name] ?? {})),
      Date: Object.assign(class extends Date {}, { now: () => phone.ownNowMs }) as DateConstructor,
      setTimeout: (run, delayMs) => this.setTimer(run, delayMs),
      clearTimeout: (cancel?: Cancel) => cancel?.(),
      console: { warn: (...parts) => phone.warnings.push(parts.join(' ')) },
    });
    this.endWhenIdle();
  }

  /** A call from a dead process does nothing and is never answered. */
  guard<Module extends object>(module: Module): Module {
    const guarded = Object.entries(module).map(([name, member]) => {
      if (typeof member !== 'function' || /^([A-Z]|default$)/.test(name)) return [name, member];
      const call = (...args: unknown[]) => {
        if (this.isAlive && this.phone.callsBeforeKill-- === 0) this.phone.kill();
        return this.isAlive ? member(...args) : new Promise(() => {});
      };
      return [name, call];
    });
    return Object.fromEntries(guarded);
  }

  async runTask(kind: TaskKind, name: string, event: object) {
    const task = { kind, timersUntilMs: this.phone.nowMs + TIMERS_RUN_MS[kind] };
    this.pending.add(task);
    if (kind === 'expo') this.cancelTaskDeath?.();
    this.endWhenIdle();
    this.releaseTimers();
    const work = this.tasks.get(name)?.(event);
    await (kind === 'expo' ? this.phone.jobs.run(work) : work);
    this.pending.delete(task);
    if (kind !== 'expo' || [...this.pending].some((other) => other.kind === 'expo')) return;
    this.cancelTaskDeath = this.endUnless(
      TASK_RUNTIME_LINGERS_MS,
      () => this.hadActivity || this.phone.platform === 'ios',
    );
  }

  endWhenIdle() {
    this.cancelIdleDeath?.();
    this.cancelIdleDeath = this.endUnless(UNPROTECTED_LIFE_MS, () => this.phone.isAppProtected);
  }

  releaseTimers() {
    for (const run of this.heldTimers) if (this.heldTimers.delete(run)) run();
  }

  private endUnless(delayMs: number, isSpared: () => boolean) {
    return this.phone.clock.after(delayMs, () => this.isAlive && !isSpared() && this.phone.kill());
  }

  private setTimer(run: () => void, delayMs: number): Cancel {
    const { phone } = this;
    const cancel = phone.cpu.after(delayMs, () => {
      const canRun =
        phone.platform === 'ios' ||
        phone.screen !== null ||
        [...this.pending].some(({ timersUntilMs }) => phone.nowMs < timersUntilMs);
      if (this.isAlive && canRun) run();
      else this.heldTimers.add(run);
    });
    return () => {
      cancel();
      this.heldTimers.delete(run);
    };
  }
}
