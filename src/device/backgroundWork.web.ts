import { MINUTE_MS } from '@/src/domain/time';

const EVERY_MS = 5 * MINUTE_MS;

let work: () => Promise<void>;
let timer: ReturnType<typeof setInterval> | undefined;

export function defineBackgroundWork(given: typeof work) {
  work = given;
}

/** A page tells its news in a toast, which nobody would see in a hidden tab. */
export async function setBackgroundWork(isWanted: boolean) {
  clearInterval(timer);
  if (isWanted) timer = setInterval(() => document.hidden || void work(), EVERY_MS);
}
