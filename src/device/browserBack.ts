/** A phone gives Back to the open modal by itself. */
export function listenForBrowserBack() {}

export function noteFirstHistoryEntry() {}

export const takeBrowserBack = (_onBack: () => void) => () => {};
