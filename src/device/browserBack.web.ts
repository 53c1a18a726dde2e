/** Those who want Back for themselves, the uppermost last. */
const takers: (() => void)[] = [];
let isReturning = false;
let firstEntryState: string | undefined;

const currentEntryState = () => JSON.stringify(history.state);

/** Call before the navigator mounts, so that this hears of a step in the history first. */
export function listenForBrowserBack() {
  window.addEventListener('popstate', (event) => {
    const onBack = takers.at(-1);
    if (!isReturning && !onBack) return;
    event.stopImmediatePropagation();
    isReturning = !isReturning;
    if (!isReturning) return;
    // A browser's Back cannot be refused, only undone.
    history.forward();
    onBack?.();
  });
}

export function noteFirstHistoryEntry() {
  // The navigator says that it is ready just before it marks the entry.
  queueMicrotask(() => (firstEntryState = currentEntryState()));
}

/** Gives the browser's Back to `onBack`, and keeps the screen, until the result is called. */
export function takeBrowserBack(onBack: () => void) {
  // From the first entry Back leaves the site unannounced, so it needs another to land on.
  if (currentEntryState() === firstEntryState) {
    firstEntryState = undefined;
    history.pushState(history.state, '');
  }
  isReturning = false;
  takers.push(onBack);
  return () => void takers.splice(takers.indexOf(onBack), 1);
}
