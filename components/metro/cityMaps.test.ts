import { findCityMap } from './cityMaps';

test.each([
  ['mumbai', 'mumbai'],
  [' MUMBAI ', 'mumbai'],
  ['New-Delhi', 'delhi'],
  ['Bangalore', 'bengaluru'],
  ['Navi Mumbai', undefined],
  ['constructor', undefined],
  ['', undefined],
])('a link to "%s" finds %s', (city, cityId) => {
  expect(findCityMap(city)?.cityId).toBe(cityId);
});
