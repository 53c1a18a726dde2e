import { startSampleProvider } from '@/dev/provider/server';
import { afterTest, PNR, ticket, TODAY } from '@/test/proxy/harness';
import { railRadar } from '.';

it.each([
  ['live', ['12951', TODAY]],
  ['schedule', ['12951']],
  ['pnr', [PNR]],
  ['between', [{ from: 'MMCT', to: 'NDLS', date: TODAY }]],
  ['board', ['BRC']],
  ['stationNames', []],
  ['trainEnds', []],
])('a %s reply that uses a former code gives the same record', async (kind, args) => {
  const { url, key, close } = await startSampleProvider({
    now: () => Date.parse(`${TODAY}T20:00+05:30`),
    intercept: (request, reply) => (request.url.endsWith(PNR) ? reply.send(ticket) : undefined),
  });
  afterTest(close);
  const recordWith = (code) =>
    railRadar(async (path, schema, params) => {
      const reply = await fetch(`${url}${path}?${new URLSearchParams(params)}`, {
        headers: { 'x-api-key': key },
      });
      return schema.parse(JSON.parse((await reply.text()).replaceAll('MMCT', code)).data);
    })[kind](...args);

  const record = await recordWith('BCT');
  expect(record).toEqual(await recordWith('MMCT'));
  expect(JSON.stringify(record)).toContain('"MMCT"');
});
