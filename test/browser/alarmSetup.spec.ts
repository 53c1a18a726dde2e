import { expect, test } from './alarmFixtures';

test.use({ startsAt: '2027-01-07T22:00:00+05:30' });

const ON_THE_RAJDHANI = 'station=KOTA&train=12951&date=2027-01-07';

test('a blank form asks for the station, then saves at the chosen distance', async ({
  alarm,
  page,
}) => {
  await page.goto('/alarm');
  await alarm.tap('Set an alarm');
  await expect(page.getByRole('radio')).toHaveText(['2 km', '5 km', '10 km', '20 km']);
  await expect(page.getByRole('radio', { name: '5 km' })).toBeChecked();
  await alarm.tap('Save alarm');
  await expect(page.getByRole('alert')).toHaveText('Choose the station to be woken for.');

  await alarm.pickStation('kota');
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(alarm.estimate).toContainText(/5 min.*40 km away/);
  await page.getByRole('radio', { name: '20 km' }).click();
  await expect(alarm.estimate).toContainText('22 min');
  await alarm.tap('Save alarm');
  await expect(alarm.active).toContainText('Rings 20 km before');
  await expect(page).toHaveURL('/alarm');
});

test('a train brings the run under way and its time, and the run can be changed', async ({
  alarm,
  page,
}) => {
  await page.goto('/alarm/new?station=%20kota&train=१२९५१');
  await expect(alarm.estimate).toContainText(
    /Fri 8 Jan.*0[34]:\d\d.*\d min before arrival.*live report/,
  );
  await expect(page.getByRole('status').getByText('Sample data')).toBeVisible();

  await alarm.tap(/Thu 7 Jan.*Start date at Mumbai Central/);
  await page.getByRole('radio', { name: /Kota Jn Sun 10 Jan/ }).click();
  await expect(alarm.estimate).toContainText(/Sun 10 Jan.*timetable/);
  await expect(page.getByText('It will not ring before 9 Jan, 16:30')).toBeVisible();
  await expect(page).toHaveURL(/date=2027-01-09/);

  await alarm.tap('I am already on board');
  await expect(alarm.estimate).toContainText('Fri 8 Jan');
});

test.describe('Save on a filled link, tapped before the estimate has loaded', () => {
  let letProviderAnswer;
  test.beforeEach(async ({ alarm, page, provider }) => {
    letProviderAnswer = provider.hang(/12951/);
    await page.goto(`/alarm/new?${ON_THE_RAJDHANI}`);
    await alarm.tap('Save alarm');
    await expect(alarm.estimate).toBeHidden();
  });

  test('needs no second tap', async ({ alarm }) => {
    letProviderAnswer();
    await expect(alarm.active).toContainText(/12951.*Armed.*Kota Jn.*around 0[34]:/);
  });

  test('carries on after Back, and says when it is done', async ({ alarm, page }) => {
    await alarm.tap('Back');
    letProviderAnswer();
    await expect(page.getByTestId('toast')).toHaveText('Alarm set for Kota Jn');
    await expect(page).toHaveURL('/');
  });
});

test('saves with no signal', async ({ alarm, page }) => {
  await page.route('**/v1/**', (route) => route.abort());
  await alarm.arm(ON_THE_RAJDHANI);
  await alarm.moveTo(4.8);
  await expect(alarm.ringing).toBeVisible();
});

test('a second alarm replaces the first only after a question', async ({ alarm, page }) => {
  await alarm.arm();
  await page.goto('/alarm/new?station=BRC');
  await alarm.tap('Save alarm');
  await expect(page.getByRole('dialog')).toContainText('The one for Kota Jn will be cancelled');
  await alarm.tap('Cancel');
  await page.goto('/alarm');
  await expect(alarm.active).toContainText('Kota Jn');

  await page.goBack();
  await alarm.tap('Save alarm');
  await alarm.tap('Replace');
  await expect(alarm.active).toContainText(/Armed.*Vadodara/);
  await expect(alarm.past).toHaveText([/Kota Jn.*Replaced.*Cancelled/]);
});

test('inside the circle it says so, and offers a shorter distance', async ({ alarm, page }) => {
  await alarm.moveTo(3.2);
  await page.goto('/alarm/new?station=KOTA');
  await expect(page.getByText('You are already 3.2 km from Kota Jn')).toBeVisible();
  await alarm.tap('Ring at 2 km instead');
  await alarm.tap('Save alarm');
  await expect(alarm.active).toContainText(/Armed.*3\.2 km.*Rings 2 km before/);
});

test.describe('when location is first allowed by the save', () => {
  test.beforeEach(({ page }) =>
    page.addInitScript(() => {
      const unanswered = Object.assign(new EventTarget(), { state: 'prompt' });
      navigator.permissions.query = async () => unanswered;
    }),
  );

  test('one tap is still enough', ({ alarm }) => alarm.arm());

  test('inside the circle it says so first, and a second tap rings', async ({ alarm, page }) => {
    await alarm.moveTo(3.2);
    await page.goto('/alarm/new?station=KOTA');
    await expect(alarm.estimate).toBeVisible();
    await alarm.tap('Save alarm');
    await expect(page.getByText('You are already 3.2 km from Kota Jn')).toBeVisible();
    await alarm.tap('Save alarm');
    await expect(alarm.ringing).toBeVisible();
  });
});

test('on a full disk it says so, and the earlier alarm stays on', async ({ alarm, page }) => {
  await alarm.arm();
  await page.goto('/alarm/new?station=BRC');
  await alarm.fillDisk();
  // The app rightly logs this failure.
  await page.evaluate(() => void (console.warn = console.info));
  await alarm.tap('Save alarm');
  await alarm.tap('Replace');
  await expect(page.getByTestId('toast')).toContainText('Couldn’t save');
  await page.goto('/alarm');
  await expect(alarm.active).toContainText(/Armed.*Kota Jn/);
});

test('a station with no position is never armed', async ({ alarm, page }) => {
  await page.goto('/alarm/new?station=ZZZZ');
  await expect(page.getByText('Seeti does not know where ZZZZ is')).toBeVisible();
  await alarm.tap('Save alarm');
  await expect(page.getByTestId('toast')).toHaveText('The alarm is not saved');
});

for (const [query, explanation] of [
  ['train=99999', 'The alarm works without a train'],
  ['train=1295', 'A train number has exactly 5 digits'],
  ['train=12127', '12127 does not arrive at Kota Jn'],
  ['train=12432&date=2027-01-07', 'Does not run on this day'],
  ['train=12951&date=01/02/2027', 'The link’s date is unclear'],
]) {
  test(`${query} is explained, and the alarm saves without the train`, async ({ alarm, page }) => {
    await page.goto(`/alarm/new?station=KOTA&${query}`);
    await expect(page.getByText(explanation)).toBeVisible();
    await alarm.tap('Save alarm');
    await alarm.tap('Leave the train out');
    await alarm.tap('Save alarm');
    await expect(alarm.active).toContainText(/Station alarm.*Armed.*Kota Jn/);
    await expect(page.getByTestId('toast')).toHaveText('Alarm set for Kota Jn');
  });
}

test('warns of a run that is cancelled, or already past the stop', async ({ page }) => {
  await page.goto('/alarm/new?station=KOTA&train=19024&date=2027-01-07');
  await expect(page.getByText('This run will not reach Kota Jn')).toBeVisible();
  await page.goto('/alarm/new?station=KOTA&train=12951&date=2027-01-06');
  await expect(page.getByText('This run has already reached Kota Jn')).toBeVisible();
});

test('with an alarm on, the browser asks before the page is left', async ({ alarm, page }) => {
  await alarm.arm();
  await expect(alarm.active).toContainText('40 km');
  const question = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  expect((await question).type()).toBe('beforeunload');
  await (await question).dismiss();
  await expect(alarm.active).toBeVisible();
});

test('a double tap on Save sets one alarm, and touches nothing that comes under the finger', async ({
  alarm,
  page,
}) => {
  /** The second tap comes just as the next screen has appeared, however slow this machine is. */
  async function doubleTapSave(link, nextScreen) {
    await page.goto(link);
    await expect(page.getByText(/km away|already/)).toBeVisible();
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Animation.setPlaybackRate', { playbackRate: 0.05 });
    const { x, y, width, height } = await page.getByRole('button', { name: 'Save' }).boundingBox();
    const tap = () => page.mouse.click(x + width * 0.6, y + height / 3);
    await tap();
    await expect(nextScreen).toBeVisible();
    await tap();
    await devTools.send('Animation.setPlaybackRate', { playbackRate: 1 });
  }

  await alarm.moveTo(3.2);
  await doubleTapSave('/alarm/new?station=KOTA', alarm.ringing);
  await alarm.expectSound();
  await alarm.tap('Dismiss');

  await doubleTapSave('/alarm/new?station=BRC', alarm.active);
  await expect(alarm.active).toContainText(/Armed.*Vadodara/);
  await expect(page).toHaveURL('/alarm');
  await expect(alarm.past).toHaveCount(1);
});
