import AxeBuilder from '@axe-core/playwright';
import { wireBetweenRow, wireTrainList } from '../builders/wireLists';
import { expect, test } from './fixtures';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const journeys = (page) => page.getByTestId('journey');

test.describe('on the whole timetable', () => {
  test.use({ world: 'timetable', serviceWorkers: 'allow' });

  test('with no network, Mysuru to Gaya gives journeys, and a saved one is on Home after a restart', async ({
    page,
    context,
  }) => {
    await page.goto('/board/MYS');
    await expect(page.getByTestId('timetable-notice')).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);

    await page.goto('/');
    await page.getByRole('textbox').fill('Mysuru to Gaya');
    await page.getByTestId('route-suggestion').first().click();
    await page.getByRole('radio', { name: 'Fri 8 Jan' }).click();
    await expect(page).toHaveURL('/trains?from=MYS&to=GAYA&date=2027-01-08');
    await expect(page.getByRole('heading', { name: 'No direct train' })).toBeVisible();
    const trainNumbers = (await journeys(page).first().getByText('›').textContent()).split(' › ');
    await journeys(page).first().click();
    await expect(page.getByTestId('change')).toHaveText(
      trainNumbers.slice(1).map(() => /If you miss it/),
    );
    await press(page, 'Save on Home');
    await press(page, 'Save');
    await expect(page.getByRole('button', { name: /^Saved/ })).toBeVisible();

    await page.goto('/');
    const saved = page.getByTestId(/^(journey-hero|saved-journey)$/);
    for (const number of trainNumbers)
      await expect(saved.filter({ hasText: number }).first()).toBeVisible();
    await expect(saved.last()).toContainText('Gaya');
  });

  test('five of today’s trains from Delhi to Kanpur fit on the screen', async ({ page }) => {
    await page.goto('/trains?from=NDLS&to=CNB');
    await expect(page.getByTestId('train').nth(4)).toBeInViewport({ ratio: 1 });
  });

  test('Mumbai CSMT to Mumbai Central has no direct train, and is near by road', async ({
    page,
  }) => {
    await page.goto('/trains?from=CSMT&to=MMCT');
    await expect(page.getByText(/^These stations are 3\.\d km apart/)).toBeVisible();
    await expect(page.getByText(/^No direct train/)).toBeVisible();
    await expect(page.getByTestId(/^(train|journey)$/)).toHaveCount(0);
    await expect(page.getByText(/lacks .* Mumbai’s locals/)).toBeVisible();
    await press(page, 'Show a roundabout way from CSMT to MMCT');
    await expect(journeys(page).first()).toContainText('Dadar');
  });
});

test.describe('on a small timetable', () => {
  test.use({ world: 'timetable', feed: 'small' });

  test('a journey tells each change, and each leg opens with its own run and stations', async ({
    page,
  }) => {
    await page.goto('/trains?from=MYS&to=GAYA&date=2027-01-11');
    await journeys(page).click();
    await expect(page.getByRole('dialog')).toContainText('Each train needs its own ticket.');
    await expect(page.getByTestId('change')).toHaveText([
      /^Change trains: 6 h 45 minIf you miss it, .* Thu 14 Jan at 19:00: 12898/,
      /^Change at night: 8 hIf you miss it, .* Thu 14 Jan at 06:30: 13098/,
    ]);
    expect(
      (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations,
    ).toEqual([]);

    for (const [name, link] of [
      ['Schedule, 20698', '/schedule/20698?date=2027-01-11&from=MYS&to=MAS'],
      ['Live Status, 13098', '/live/13098?date=2027-01-13&from=HWH&to=GAYA'],
      ['Seat & Fare, 12898', '/seats?train=12898&from=MAS&to=HWH&date=2027-01-11'],
    ]) {
      await press(page, name);
      await expect(page).toHaveURL(link);
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await page.goBack();
    }
    await expect(page.getByTestId('change')).toHaveCount(2);
  });

  test('the time to change picks the connection, and is kept', async ({ page }) => {
    await page.goto('/trains?from=SBC&to=AJJ&date=2027-01-11');
    const overnight = journeys(page).filter({ hasText: /22:30.*07:50 \+1/ });
    await expect(overnight).toBeVisible();
    await press(page, '2 h to change');
    await page.getByRole('checkbox', { name: '8 h' }).click();
    await expect(journeys(page).first()).toContainText('20698');
    await expect(overnight).toHaveCount(0);
    await page.reload();
    await expect(page.getByRole('button', { name: '8 h to change' })).toBeVisible();
  });

  test('a day with no way names the next that has one', async ({ page }) => {
    await page.goto('/trains?from=VSKP&to=GAYA&date=2027-01-09');
    await expect(page.getByText('The next day that works is Tue 12 Jan.')).toBeVisible();
    await press(page, 'Show Tue 12 Jan');
    await expect(journeys(page)).toHaveText([/12898 › 13098/]);
  });

  test('a station that the timetable lacks offers one nearby', async ({ page }) => {
    await page.goto('/trains?from=MYA&to=MAS&date=2027-01-11');
    await page.getByRole('button', { name: /^From Mysuru/ }).click();
    await expect(page.getByTestId('train')).toHaveText([/^20698/]);
  });
});

test.describe('with a key and a timetable', () => {
  test.use({ world: 'provider', feed: 'small' });
  const LINK = '/trains?from=SBC&to=MAS&date=2027-01-11';

  test('the timetable’s list stays through a failure, and the provider’s takes its very place', async ({
    page,
    provider,
  }) => {
    provider.answer(/between/, 'Bad gateway', 502);
    await page.goto(LINK);
    const mail = page.getByTestId('train').filter({ hasText: '12698' });
    await expect(mail).toContainText('22:30');
    await expect(page.getByTestId('timetable-notice')).toBeVisible();
    const place = await mail.boundingBox();

    const ends = { from: { code: 'SBC', city: 'Bengaluru' }, to: { code: 'MAS', city: 'Chennai' } };
    const rows = [
      {
        number: '20698',
        departs: '07:50',
        durationMin: 240,
        type: 'Vande Bharat',
        runDays: ['mon', 'tue', 'thu', 'fri', 'sat', 'sun'],
      },
      { number: '12698', departs: '22:40', durationMin: 360 },
    ];
    provider.answer(
      /between/,
      wireTrainList(rows.map((row) => wireBetweenRow({ ...row, ...ends }))),
    );
    await press(page, 'Retry');
    await expect(mail).toContainText('22:40');
    await expect(page.getByTestId('timetable-notice')).toHaveCount(0);
    expect(await mail.boundingBox()).toEqual(place);
  });

  test('a journey goes round a cancelled run', async ({ page, provider }) => {
    const cancelled = { trainNumber: '13098', startDate: '2027-01-13', primaryType: 'CANCELLED' };
    provider.answer(/between/, wireTrainList([]));
    provider.answer(/exceptions/, wireTrainList([cancelled]));
    await page.goto('/trains?from=MYS&to=GAYA&date=2027-01-11');
    await expect(journeys(page)).toContainText('13:40 +3');
  });
});
