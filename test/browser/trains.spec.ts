import AxeBuilder from '@axe-core/playwright';
import { wireTrainList } from '../builders/wireLists';
import { expect, test } from './fixtures';
import { doubleTextSize } from './largeText';

const DELHI_TO_MUMBAI = '/trains?from=NDLS&to=MMCT&date=2027-01-08';
const SCHEDULE_CALL = /trains\/\d{5}$/;
const press = (page, name) => page.getByRole('button', { name }).click();
const card = (page, hasText) => page.getByTestId('train').filter({ hasText });

async function choose(page, field, text) {
  await press(page, field);
  await page.getByRole('textbox', { name: 'Station name or code' }).fill(text);
  await page.getByTestId('suggestion').first().click();
}

test('the form refuses blanks and one station twice, searches, and is as it was after Back', async ({
  page,
  provider,
}) => {
  await page.goto('/trains');
  await press(page, 'Find trains');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await choose(page, /From$/, 'mumbai central');
  await choose(page, /To$/, 'BCT');
  await press(page, 'Find trains');
  await expect(page.getByRole('alert')).toHaveText('From and To must be different stations.');
  expect(provider.calls.join()).not.toContain('between');

  await choose(page, /To$/, 'new delhi');
  await press(page, 'Swap stations');
  await press(page, 'Find trains');
  await expect(page).toHaveURL('/trains?from=NDLS&to=MMCT&date=2027-01-07');
  await expect(card(page, '12952')).toContainText('+1');
  await page.goBack();
  await expect(page.getByRole('button', { name: 'New Delhi · NDLS From' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mumbai Central · MMCT To' })).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByTestId('recent-search')).toContainText('New Delhi → Mumbai Central');
});

test('a train from another of the city’s stations says so, and opens its own seats', async ({
  page,
}) => {
  await page.goto(DELHI_TO_MUMBAI);
  await expect(card(page, '12954')).toContainText('From Hazrat Nizamuddin, not NDLS');
  await card(page, '12954').click();
  await press(page, /^Seat & Fare/);
  await expect(page).toHaveURL('/seats?train=12954&from=NZM&to=MMCT&date=2027-01-08');
  await expect(page.getByText(/₹/).first()).toBeVisible();

  await press(page, 'Back');
  await card(page, '12954').click();
  await press(page, /^Schedule/);
  await expect(page).toHaveURL('/schedule/12954?date=2027-01-08&from=NZM&to=MMCT');
  await expect(page.getByTestId('schedule-stop').first()).toContainText('Nizamuddin');
});

test('sorts by duration, and the slider limits it', async ({ page }) => {
  await page.goto(DELHI_TO_MUMBAI);
  await page.getByRole('radio', { name: 'Duration' }).click();
  await expect(page.getByTestId('train').first()).toContainText('12952');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await press(page, 'Filters');
  await page.getByRole('slider').click({ position: { x: 2, y: 10 } });
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '16 h');
  await page.getByRole('checkbox', { name: 'Mail' }).click();
  await press(page, 'Show 0 trains');
  await expect(page.getByText('No train matches the filters')).toBeVisible();
  await press(page, 'Clear filters');
  await expect(card(page, 'Golden Temple Mail')).toHaveCount(1);
});

test('classes are fetched only for the filter, and a train stays until they are known', async ({
  page,
  provider,
  clock,
}) => {
  provider.answer(/trains\/12952$/, 'Bad gateway', 502);
  await page.goto(DELHI_TO_MUMBAI);
  await press(page, 'Filters');
  expect(provider.calls.filter((call) => SCHEDULE_CALL.test(call))).toEqual([]);

  await page.getByRole('checkbox', { name: 'SL' }).click();
  await press(page, 'Close');
  await expect(page.getByText('Classes not known yet for 1 of these')).toBeVisible();
  await expect(card(page, 'Rajdhani')).toHaveText([/12952.*Classes not known yet/]);

  provider.restore();
  await clock.forward(30_000);
  await expect(card(page, 'Rajdhani')).toHaveCount(0);
  await expect(card(page, '12904')).toContainText('SL');
});

test.describe('on the entry plan', () => {
  test.use({ proxyEnv: { RAIL_API_CALLS_PER_MIN: '30', CLIENT_REQUESTS_PER_MIN: '600' } });

  test('the trains on show get their classes first, and the filters outlast every way back', async ({
    page,
  }) => {
    const expectOnlyDuronto = () => expect(page.getByTestId('train')).toHaveText([/Duronto.*3A/]);
    await page.goto('/');
    await press(page, /^Trains Between/);
    await press(page, 'Delhi to Mumbai');
    await press(page, 'Filters');
    await page.getByRole('checkbox', { name: 'Duronto' }).click();
    await page.getByRole('checkbox', { name: '3A' }).click();
    await press(page, 'Show 1 train');
    await expectOnlyDuronto();

    await card(page, 'Duronto').click();
    await press(page, /^Seat & Fare/);
    await expect(page.getByText(/₹/).first()).toBeVisible();
    await press(page, 'Back');
    await expectOnlyDuronto();

    for (const leaveForm of [
      () => press(page, 'Back'),
      () => page.goBack(),
      () => press(page, 'Find trains'),
    ]) {
      await press(page, 'Change the search');
      await leaveForm();
      await expectOnlyDuronto();
      await expect(page).toHaveURL(/\/trains\?/);
    }
  });
});

test('a failure offers Retry, and a day without trains says what to try', async ({
  page,
  provider,
}) => {
  provider.answer(/between/, 'Bad gateway', 502);
  await page.goto(DELHI_TO_MUMBAI);
  await expect(page.getByText('Nothing loaded yet')).toBeVisible();
  provider.answer(/between/, wireTrainList([]));
  await press(page, 'Retry');
  await expect(page.getByText('No direct trains on this day')).toBeVisible();
});

test('a link with a date that does not exist opens the form, with the cause', async ({ page }) => {
  await page.goto('/trains?from=ndls&to=bct&date=2027-02-30');
  await expect(page.getByRole('alert')).toContainText('date is unclear or does not exist');
  await expect(page.getByRole('button', { name: /Mumbai Central · MMCT/ })).toBeVisible();
});

test('a link that names two places offers their stations', async ({ page }) => {
  await page.goto('/trains?from=delhi&to=mumbai&date=2027-01-08');
  await expect(page.getByText('Which station is “mumbai”?')).toBeVisible();
  await press(page, 'New Delhi');
  await press(page, 'Mumbai Central');
  await press(page, 'Find trains');
  await expect(page).toHaveURL(DELHI_TO_MUMBAI);
  await expect(card(page, '12952')).toContainText('Daily');
});

test('runs that the nationwide list calls cancelled or rescheduled are marked', async ({
  page,
}) => {
  await page.goto('/trains?from=NDLS&to=MMCT');
  await expect(card(page, '19024')).toContainText('Cancelled');
  await page.goto('/trains?from=NDLS&to=HWH');
  await expect(card(page, '13008')).toContainText('Rescheduled');
});

test('two stations of one city with no train between them list none', async ({ page }) => {
  await page.goto('/trains?from=CSMT&to=MMCT');
  await expect(page.getByText('No direct trains on this day')).toBeVisible();
});

test('Home’s search takes two places', async ({ page }) => {
  await page.goto('/');
  const search = page.getByRole('textbox');
  const first = page.getByTestId('route-suggestion').first();
  await search.fill('दिल्ली से मुंबई');
  await expect(first).toContainText(/Delhi.* → Mumbai/);
  await search.fill('Bangalore to Patna');
  await expect(first).toContainText('SBC → PNBE');
  await search.fill('ndls mmct');
  await search.press('Enter');
  await expect(page).toHaveURL('/trains?from=NDLS&to=MMCT');
});

test('a mistyped code is not taken for a day without trains', async ({ page }) => {
  await page.goto('/trains?from=NDLS&to=ZZZZZ');
  await expect(page.getByText('ZZZZZ is not in the station list')).toBeVisible();
});

for (const clock24 of [true, false]) {
  test.describe(`at 320 px with large text and the ${clock24 ? 24 : 12}-hour clock`, () => {
    test.use({ viewport: { width: 320, height: 740 }, settings: { clock24 } });

    test('no time breaks in two', async ({ page }) => {
      await doubleTextSize(page);
      await page.goto(DELHI_TO_MUMBAI);
      const times = card(page, '12904').getByText(/\d+:\d\d/);
      await expect(times).toHaveCount(2);
      const lineCounts = await times.evaluateAll((texts) =>
        texts.map((text) => Math.round(text.clientHeight / parseFloat(text.style.lineHeight))),
      );
      expect(lineCounts).toEqual([1, 1]);
    });
  });
}
