import { test as base, expect } from './fixtures';

export { expect };

const KOTA = { latitude: 25.224, longitude: 75.88 };
const KM_PER_DEGREE = 111.195;

export const southOfKota = (km) => ({
  ...KOTA,
  latitude: KOTA.latitude - km / KM_PER_DEGREE,
  accuracy: 10,
});

/** A traveller 40 km short of Kota, who has allowed location. */
export const test = base.extend({
  permissions: [['geolocation'], { option: true }],
  geolocation: [southOfKota(40), { option: true }],

  alarm: async ({ page, context }, provide) => {
    await context.addInitScript(() => {
      const { play } = HTMLMediaElement.prototype;
      window.startedSounds = new Set();
      HTMLMediaElement.prototype.play = function () {
        window.startedSounds.add(this);
        return play.call(this);
      };
    });
    const isSounding = () =>
      page.evaluate(() =>
        [...window.startedSounds].some(
          (sound) => !sound.paused && !sound.muted && sound.loop && sound.currentTime > 0,
        ),
      );
    const active = page.getByTestId('active-alarm');
    const tap = (name) => page.getByRole('button', { name, exact: true }).click();

    await provide({
      active,
      ringing: page.getByTestId('ringing'),
      estimate: page.getByTestId('alarm-estimate'),
      past: page.getByTestId('past-alarm'),
      tap,
      moveTo: (km) => context.setGeolocation(southOfKota(km)),
      /** Resolves once the page knows of it, so that no last position is still on its way. */
      async loseLocation() {
        await context.setGeolocation(null);
        const isLost = () =>
          page.evaluate(
            () =>
              new Promise((resolve) =>
                navigator.geolocation.getCurrentPosition(
                  () => resolve(false),
                  () => resolve(true),
                  { timeout: 500 },
                ),
              ),
          );
        await expect.poll(isLost).toBe(true);
      },
      expectSound: () => expect.poll(isSounding).toBe(true),
      expectSilence: () => expect.poll(isSounding).toBe(false),
      fillDisk: () =>
        page.evaluate(() => {
          Storage.prototype.setItem = () => {
            throw new DOMException('Full', 'QuotaExceededError');
          };
        }),
      async arm(query = 'station=KOTA') {
        await page.goto(`/alarm/new?${query}`);
        await tap('Save alarm');
        await expect(active).toContainText('Armed');
      },
      /** Kota becomes ZZZZ, a halt of 12951 whose position nobody knows. */
      hideKota: () =>
        page.route('**/v1/trains/12951/**', async (route) => {
          const reply = await (await route.fetch()).text();
          const json = JSON.parse(reply.replaceAll('"KOTA"', '"ZZZZ"'), (_, value) =>
            value?.code === 'ZZZZ' ? { ...value, lat: null, lng: null } : value,
          );
          await route.fulfill({ json });
        }),
      async pickStation(text) {
        await tap(/Destination station/);
        await page.getByRole('textbox', { name: 'Station name or code' }).fill(text);
        await page.getByTestId('suggestion').first().click();
      },
    });
  },
});
