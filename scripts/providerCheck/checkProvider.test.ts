import { PNR, startProvider, ticket, TODAY } from '@/test/proxy/harness';
import { checkProvider } from './checkProvider';

async function check(provider, key = provider.env.RAIL_API_KEY) {
  const lines = [];
  const url = provider.env.RAIL_API_URL;
  const isAllWell = await checkProvider({
    url,
    key,
    today: TODAY,
    train: '12951',
    pnr: PNR,
    print: (line) => lines.push(line),
  });
  return { isAllWell, report: lines.join('\n') };
}

it('makes each of the eleven calls once', async () => {
  const provider = await startProvider();
  const { isAllWell, report } = await check(provider);
  expect(report).not.toMatch(/^(FAILED|skipped)/m);
  expect([isAllWell, provider.calls.length, new Set(provider.calls).size]).toEqual([true, 11, 11]);
});

it('names the fields that differ, and never the PNR', async () => {
  const provider = await startProvider();
  const data = { ...ticket.data, charting: { isPrepared: PNR }, passengers: undefined, [PNR]: [] };
  provider.answer = (reply, { url }) =>
    url.endsWith(PNR) ? reply.send({ success: true, data }) : undefined;
  const { isAllWell, report } = await check(provider);
  expect(isAllWell).toBe(false);
  expect(report).toMatch(/FAILED +pnr\n +charting.isPrepared is string, not boolean/);
  expect(report).toMatch(/not sent: .*passengers.*\n +not read: .*pnrNumber/);
  expect(report).not.toContain(PNR);
});

it('passes a number sent as text, where the adapter reads it so', async () => {
  const provider = await startProvider();
  const passengers = [{ ...ticket.data.passengers[0], coachPosition: '7' }];
  provider.answer = (reply, { url }) =>
    url.endsWith(PNR) ? reply.send({ ...ticket, data: { ...ticket.data, passengers } }) : undefined;
  expect((await check(provider)).report).toMatch(/ok +pnr/);
});

it('fails a list of disruptions in which no run can be read', async () => {
  const provider = await startProvider();
  const trains = [{ trainNumber: '12951', startDate: TODAY, category: 'CANCELLED' }];
  provider.answer = (reply, { url }) =>
    url.includes('/exceptions') ? reply.send({ success: true, data: { trains } }) : undefined;
  const { report } = await check(provider);
  expect(report).toMatch(/FAILED +disruptions\n.*No usable runs.*\n.*primaryType.*\n.*category/);
});

it('stops at a refused key', async () => {
  const provider = await startProvider();
  expect((await check(provider, 'rr_wrong')).report).toContain('Check RAIL_API_KEY');
  expect(provider.calls).toHaveLength(1);
});
