import { bundledMaps } from '@/assets/metro/maps';
import type { MetroMap } from '@/src/domain/records/metro';
import { compactCode } from '@/src/domain/typedText';
import type { Wording } from '@/src/wording/wording';

export const cityMaps = bundledMaps satisfies readonly MetroMap[];

export type CityMap = (typeof cityMaps)[number];

const OTHER_NAMES: Record<string, CityMap['cityId']> = {
  newdelhi: 'delhi',
  bombay: 'mumbai',
  bangalore: 'bengaluru',
  calcutta: 'kolkata',
  madras: 'chennai',
};

/** The map of a city as a link spells it. */
export function findCityMap(city: string) {
  const name = compactCode(city).toLowerCase();
  return cityMaps.find(({ cityId }) => cityId === name || cityId === OTHER_NAMES[name]);
}

export const cityName = ({ cityId }: CityMap, t: Wording['t']) => t(`metro_city_${cityId}`);

export function mapDate({ version }: MetroMap, t: Wording['t']) {
  const month = t('months_long').split(' ')[Number(version.slice(5)) - 1] ?? '';
  return t('metro_as_of', { month, year: version.slice(0, 4) });
}
