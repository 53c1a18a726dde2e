import { readSettings } from './settings';

it('reads settings as operators write them, and takes a blank for the default', () => {
  expect(
    readSettings({
      RAIL_API_KEY: ' key\n',
      RAIL_API_CALLS_PER_MONTH: '1,00,000',
      REDIS_URL: '',
      PORT: '',
    }),
  ).toMatchObject({
    RAIL_API_KEY: 'key',
    RAIL_API_CALLS_PER_MONTH: 100_000,
    RAIL_API_CALLS_PER_MIN: 30,
    PORT: 8080,
  });
});

it.each([
  ['RAIL_API_CALLS_PER_MIN', 'thirty'],
  ['CLIENT_REQUESTS_PER_MIN', '-5'],
  ['PORT', 'eighty'],
  ['PORT', '99999'],
  ['RAIL_API_URL', 'localhost:9000/v1'],
  ['TRUST_PROXY', 'true'],
  ['REDIS_URL', 'user:secret@localhost'],
])('names %s when it is wrong, without quoting it', (name, value) => {
  const read = () => readSettings({ RAIL_API_KEY: 'key', [name]: value });
  expect(read).toThrow(new RegExp(`^${name}: (It must|List)`));
  expect(read).not.toThrow(value);
});
