import { stationsNamed } from '@/src/domain/between/places';
import { findStation, searchStations } from './stations';

/** `stationsNamed` on the phone's lists. The app's own links hold codes, which need no search. */
export const stationsNamedInLink = (text: unknown) =>
  findStation(String(text))?.code === text ? [] : stationsNamed(text, searchStations);
