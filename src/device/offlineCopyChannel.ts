/** The service worker reports its progress to the page on a `BroadcastChannel` of this name. */
export const OFFLINE_COPY_CHANNEL = 'seeti/offline-copy';
