import { bundleStations } from '@/scripts/stations/bundle';
import { readStarterStations } from '@/scripts/stations/table';
import { bundledLists } from '@/src/domain/stations/catalogue';
import { nameList } from '@/src/domain/stations/nameList';

/** The lists of a new install whose bundle was built from `table`. */
export const listsFrom = (table) => ({
  ...bundledLists(bundleStations(readStarterStations(), table)),
  timetable: nameList(),
  directory: nameList(),
  renamed: nameList(),
  learned: nameList(),
});
