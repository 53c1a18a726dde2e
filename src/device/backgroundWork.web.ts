import { MINUTE_MS } from '@/src/domain/time';

const EVERY_MS = 5 * MINUTE_MS;

let work: () => Promise<void>;
let timer: ReturnType<typeof setInterval> | undefined;

export function defineBackgroundWork(given: typeof work) {
  work = given;
}

/** As on a phone, it waits for a network. Nobody would see its toast in a hidden tab. */
function workIfAble() {
  if (navigator.onLine && !document.hidden) void work();
}

export async function setBackgroundWork(isWanted: boolean) {
  clearInterval(timer);
  if (isWanted) timer = setInterval(workIfAble, EVERY_MS);
}
