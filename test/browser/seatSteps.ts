import { startSampleProvider } from '@/dev/provider/server';
import { NOW_MS, seatRailway } from '../support/seatRailway';
import { test as base } from './fixtures';

/** The app on the trains of `seatRailway`, as a real provider. */
export const test = base.extend({
  startsAt: [new Date(NOW_MS).toISOString(), { option: true }],
  datesPerReply: [14, { option: true }],
  /** `{}` gives the entry plan's. */
  limits: [{ RAIL_API_CALLS_PER_MIN: '120', CLIENT_REQUESTS_PER_MIN: '6000' }, { option: true }],
  railway: ({ datesPerReply }, provide) => provide(seatRailway({ datesPerReply })),
  proxyEnv: async ({ railway, limits }, provide) => {
    const { url, key, close } = await startSampleProvider({ intercept: railway.intercept });
    await provide({ RAIL_API_URL: url, RAIL_API_KEY: key, ...limits });
    await close();
  },
});

export const link = (params = {}) =>
  `/seats?${new URLSearchParams({ train: '16001', from: 'NZM', to: 'TVC', date: '2025-10-08', ...params })}`;
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const cells = (page) => page.getByTestId('seat-cell');
