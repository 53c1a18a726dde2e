import { availabilityRoutes } from './availability';
import { betweenRoutes } from './between';
import { boardRoute } from './board';
import { directoryRoute } from './directory';
import { disruptionsRoute } from './disruptions';
import { liveRoute } from './live';
import { pnrRoute } from './pnr';
import type { Route } from './route';
import { scheduleRoute } from './schedule';

export const railRoutes: Route[] = [
  liveRoute,
  scheduleRoute,
  ...availabilityRoutes,
  ...betweenRoutes,
  boardRoute,
  pnrRoute,
  disruptionsRoute,
  directoryRoute,
];
