/** In Chromium netinfo listens to `navigator.connection` alone, which can miss a reconnection. */
export function watchConnection(onChange: (isConnected: boolean) => void) {
  const watch = new AbortController();
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report, watch);
  window.addEventListener('offline', report, watch);
  report();
  return () => watch.abort();
}
