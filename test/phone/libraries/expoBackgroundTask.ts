import { MINUTE_MS } from '@/src/domain/time';
import type { AppProcess } from '../appProcess';
import type { Cancel } from '../clock';
import type { Phone } from '../phone';

/** How long the system puts off work that is due. A real phone can wait longer still. */
const PUT_OFF_MS = [0, 45 * MINUTE_MS] as const;

/** A registration outlives the process, and a restart. */
const nextRuns = new WeakMap<Phone, Cancel>();

export const hasBackgroundWork = (phone: Phone) => nextRuns.has(phone);

function scheduleRun(phone: Phone, task: string, intervalMs: number) {
  const cancel = phone.clock.after(intervalMs + phone.random.between(...PUT_OFF_MS), () => {
    const mayRun =
      phone.screen === null && !phone.isAwaitingUnlock && phone.world.hasNetwork(phone.nowMs);
    if (mayRun) phone.sendTaskEvent(task, null);
    scheduleRun(phone, task, intervalMs);
  });
  nextRuns.set(phone, cancel);
}

export const expoBackgroundTask = ({ phone, tasks }: AppProcess) => ({
  BackgroundTaskResult: { Success: 1 },

  async registerTaskAsync(task: string, { minimumInterval }: { minimumInterval: number }) {
    if (!tasks.has(task)) throw new Error(`Task '${task}' is not defined.`);
    if (!nextRuns.has(phone)) scheduleRun(phone, task, minimumInterval * MINUTE_MS);
  },

  async unregisterTaskAsync() {
    nextRuns.get(phone)?.();
    nextRuns.delete(phone);
  },
});
