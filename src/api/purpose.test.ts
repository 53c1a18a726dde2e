import { purposeParams, unhurried } from './purpose';

it.each([
  ['a first look', undefined, {}],
  ["an alarm's report", { isForAlarm: true }, { alarm: '1' }],
  ['an automatic refresh', { isAutomatic: true }, { auto: '1', maxAge: '900' }],
])('an unhurried query sends the right purpose for %s', (_, options, params) => {
  expect(unhurried({ fetch: purposeParams }, 900_000).fetch(options)).toEqual(params);
});
