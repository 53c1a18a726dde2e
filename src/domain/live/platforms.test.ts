import { formerPlatform, withPlatforms } from './platforms';

test.each([
  [['1'], null],
  [[null, '3'], null],
  [['1', null, '1'], null],
  [['1', '3'], '1'],
  [['1', null, '3', '3'], '1'],
])('after platforms %j the former one is %s', (platforms, former) => {
  // The sequence differs from reply to reply.
  const reports = platforms.map((platform, seq) => ({
    seq,
    stationCode: 'BRC',
    schArr: '17:30',
    platform,
  }));
  const log = reports.reduce((known, stop) => withPlatforms(known, [stop]), {});
  expect(formerPlatform(log, reports.at(-1))).toBe(former);
});
