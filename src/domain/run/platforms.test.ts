import { platformsOf, withPlatforms } from './platforms';

test.each([
  [null, [null], undefined],
  [null, ['1'], '1'],
  [null, [null, '3'], '3'],
  [null, ['1', null], '1'],
  [null, ['1', null, '1'], '1'],
  [null, ['1', '3'], '3 was 1'],
  [null, ['1', null, '3', '3'], '3 was 1'],
  ['1', [null], 'usually 1'],
  ['1', [null, '1'], '1'],
  ['1', [null, '3'], '3 was 1'],
  ['1', ['3', '1'], '1 was 3'],
])('timetabled %s and reported as %j, a platform is %s', (usual, reported, expected) => {
  const stopAt = (platform) => ({ stationCode: 'BRC', progress: 'ahead', platform });
  const reports = reported.map(stopAt);
  const log = reports.reduce((known, stop) => withPlatforms(known, [stop]), {});
  const [found] = platformsOf(reports.slice(-1), [stopAt(usual)], log).values();
  expect(
    found &&
      [found.isUsual && 'usually', found.number, found.former && `was ${found.former}`]
        .filter(Boolean)
        .join(' '),
  ).toBe(expected);
});
