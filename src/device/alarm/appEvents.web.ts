export function onAppOpened(listener: () => void) {
  document.addEventListener('visibilitychange', () => !document.hidden && listener());
  listener();
}

export function onAppLeft(listener: () => void) {
  document.addEventListener('visibilitychange', () => document.hidden && listener());
}

/** Without this, a second tab would go on ringing for an alarm dismissed in the first. */
export function onStoredByAnotherCopy(listener: () => void, keys = /alarm/i) {
  window.addEventListener('storage', ({ key }) => (!key || keys.test(key)) && listener());
}
