import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { chromiumPath } from './needs';

export const launchOptions: LaunchOptions = {
  executablePath: chromiumPath ?? undefined,
  // Chromium's own background requests must not leave the machine either.
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    '--disable-quic',
    '--disable-gpu',
  ],
};

/** A small phone, away from India's time zone. */
export const phoneContext: BrowserContextOptions = {
  viewport: { width: 360, height: 740 },
  timezoneId: 'Asia/Dubai',
  serviceWorkers: 'block',
};
