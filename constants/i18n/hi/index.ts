import { alarm } from './alarm';
import { board } from './board';
import { coaches } from './coaches';
import { common } from './common';
import { home } from './home';
import { journeys } from './journeys';
import { live } from './live';
import { metro } from './metro';
import { pnr } from './pnr';
import { ring } from './ring';
import { run } from './run';
import { schedule } from './schedule';
import { seats } from './seats';
import { settings } from './settings';
import { sources } from './sources';
import { stations } from './stations';
import { trains } from './trains';
import { trip } from './trip';

export const hi = {
  ...common,
  ...sources,
  ...stations,
  ...home,
  ...run,
  ...live,
  ...alarm,
  ...ring,
  ...pnr,
  ...coaches,
  ...seats,
  ...trains,
  ...trip,
  ...journeys,
  ...board,
  ...schedule,
  ...metro,
  ...settings,
};
