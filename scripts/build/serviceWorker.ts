import { clientsClaim } from 'workbox-core';
import { addPlugins, createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { OFFLINE_COPY_CHANNEL } from '@/src/device/offlineCopyChannel';

/** Filled in by `addServiceWorker`. */
declare const FILES: { url: string; revision: string; integrity: string; size: number }[];
declare const self: { skipWaiting(): Promise<void> };

const reports = new BroadcastChannel(OFFLINE_COPY_CHANNEL);
const sizeOf = (files: typeof FILES) => files.reduce((sum, { size }) => sum + size, 0);

addPlugins([
  {
    // Workbox saves the files one by one, in order.
    async requestWillFetch({ request }) {
      const { pathname } = new URL(request.url);
      const index = FILES.findIndex(({ url }) => pathname === `/${url}`);
      reports.postMessage(sizeOf(FILES.slice(0, index)) / sizeOf(FILES));
      // What the page has just downloaded is confirmed with the host, and not downloaded again.
      return new Request(request, { cache: 'no-cache' });
    },
  },
]);

precacheAndRoute(FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), {
    denylist: [/^\/(v1\/|health|metrics|openapi)/],
  }),
);
void self.skipWaiting();
clientsClaim();
