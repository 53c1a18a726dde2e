import { availabilityRoute } from './availability';
import { betweenRoute } from './between';
import { boardRoute } from './board';
import { directoryRoute } from './directory';
import { liveRoute } from './live';
import { pnrRoute } from './pnr';
import type { Route } from './route';
import { scheduleRoute } from './schedule';

export const railRoutes: Route[] = [
  liveRoute,
  scheduleRoute,
  availabilityRoute,
  betweenRoute,
  boardRoute,
  pnrRoute,
  directoryRoute,
];
