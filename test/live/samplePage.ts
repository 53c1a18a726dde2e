import { positionAtKm } from '@/src/domain/run/path';
import { expect, test as base } from '../browser/fixtures';

export { expect };

/** The sample trains on Fri 8 Jan 2027. Screens further back in the stack are ignored. */
export const test = base.extend({
  startsAt: '2027-01-08T10:00:00+05:30',
  permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],

  app: async ({ page, context, clock, request }, provide) => {
    const byId = (id) => page.getByTestId(id).filter({ visible: true });
    const button = (name) => page.getByRole('button', { name, exact: true });
    const ask = async (path) => (await request.get(`/v1/trains/${path}`)).json();
    const standAt = ({ lat, lng }) =>
      context.setGeolocation({ latitude: lat, longitude: lng, accuracy: 15 });
    await provide({
      byId,
      button,
      ask,
      standAt,
      header: byId('live-header'),
      day: (name) => page.getByRole('radio', { name }),
      standAtKm: async (train, km) =>
        standAt(positionAtKm((await ask(`${train}/schedule`)).path, km)),
      async open(time, link) {
        await clock.set(`2027-01-08T${time}+05:30`);
        await page.goto(link);
      },
    });
  },
});
