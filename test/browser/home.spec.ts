import AxeBuilder from '@axe-core/playwright';
import { HOUR_MS } from '@/src/domain/time';
import { aTicket } from '../builders/pnr';
import { expect, test } from './fixtures';
import {
  button,
  checkPnr,
  expectLink,
  pnrCalls,
  savePnr,
  storedText,
  TICKET_SMS,
} from './pnrSteps';

const search = (page) => page.getByRole('textbox', { name: 'Train, station or PNR' });
const hero = (page) => page.getByTestId('journey-hero');

test.describe('on the evening of a journey', () => {
  test.use({
    startsAt: '2025-10-08T21:00:00+05:30',
    permissions: ['geolocation', 'notifications', 'clipboard-read', 'clipboard-write'],
    geolocation: { latitude: 9.485, longitude: 76.322 },
  });

  test('three taps lead from the pasted SMS to an alarm armed on the right run', async ({
    page,
  }) => {
    await page.goto('/');
    await page.evaluate((sms) => navigator.clipboard.writeText(sms), TICKET_SMS);
    await button(page, 'Paste').click();
    await expect(search(page)).toHaveValue('4000000001');
    await page.evaluate(() => {
      window.taps = 0;
      addEventListener('pointerdown', () => (window.taps += 1), true);
    });

    await page
      .getByRole('button', { name: /Check PNR.*Sends the number to our rail data provider/ })
      .click();
    await button(page, 'Set alarm').click();
    await expectLink(page, '/alarm/new', { station: 'TVC', train: '12432', date: '2025-10-07' });
    await button(page, 'Save alarm').click();
    for (const text of ['Armed', '12432', 'Thiruvananthapuram'])
      await expect(page.getByTestId('active-alarm')).toContainText(text);
    expect(await page.evaluate(() => window.taps)).toBe(3);
    const alarm = await page.evaluate(() => localStorage.getItem('seeti/v1/activeAlarm/current'));
    expect(JSON.parse(alarm).run.startDate).toBe('2025-10-07');
  });

  test('the hero counts down to boarding, and moves on to the destination with no signal', async ({
    page,
    context,
    clock,
  }) => {
    await savePnr(page, '4000000001');
    await page.goto('/');
    await expect(hero(page)).toContainText(
      /In \d h.*(late|On time).*Alappuzha.*Coach B2 · Berth 17, 20/,
    );
    await context.setOffline(true);
    await clock.forward(4 * HOUR_MS);
    await expect(hero(page)).toContainText(/Thiruvananthapuram.*Expected.*Reported 4 h/);
  });
});

test('each tile opens its screen', async ({ page }) => {
  await page.goto('/');
  for (const [at, path] of [
    '/live',
    '/pnr',
    '/alarm',
    '/trains',
    '/seats',
    '/board',
    '/metro',
  ].entries()) {
    await page.getByTestId('tile').nth(at).click();
    await expectLink(page, path);
    await page.goBack();
  }
});

test('the search box sends a number, a name or a station to the right screen', async ({ page }) => {
  await page.goto('/');
  const pathByText = {
    '१२ ४३२': '/live/12432',
    ndls: '/board/NDLS',
    'नई दिल्ली': '/board/NDLS',
    '200-0000012': '/pnr',
  };
  for (const [text, path] of Object.entries(pathByText)) {
    await search(page).fill(text);
    await search(page).press('Enter');
    await expectLink(page, path);
    await button(page, 'Back').click();
  }

  await search(page).fill('20000000123');
  await search(page).press('Enter');
  await expect(page.getByRole('alert')).toContainText('This has 11.');
  await search(page).fill('karnataka');
  await page.getByRole('button', { name: /Karnataka Express.*12627/ }).click();
  await expectLink(page, '/live/12627');
});

test('a journey under way leads, with live progress and its alarm', async ({ page, context }) => {
  await savePnr(page, '2000000012');
  await savePnr(page, '2000000001');
  await page.goto('/');
  await expect(hero(page)).toContainText(/12627.*New Delhi.*Coach B2.*km to go/);
  await expect(hero(page).getByRole('progressbar')).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);
  await button(hero(page), 'Set alarm').click();
  await expectLink(page, '/alarm/new', { station: 'NDLS', train: '12627', date: '2027-01-06' });

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 19.1, longitude: 74.7 });
  await button(page, 'Save alarm').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(button(hero(page), 'Alarm at 5 km')).toBeVisible();

  await context.clearPermissions();
  await context.grantPermissions([]);
  await expect(hero(page)).toContainText('Alarm may not ring');
});

test('Home draws from storage, sinks finished journeys and rechecks all the others', async ({
  page,
  provider,
  seedStorage,
  clock,
}) => {
  const saved = (pnr, journeyDate) => ({
    [`pnrs/${pnr}`]: {
      ticket: {
        ...aTicket(['WL 12'], { pnr, journeyDate }),
        fetchedAt: '2027-01-07T09:00:00+05:30',
      },
    },
  });
  await seedStorage({
    ...saved('3000000001', '2026-12-02'),
    ...saved('3000000002', '2027-02-03'),
    ...saved('3000000003', '2027-01-17'),
    'pnrs/3000000004': '{"damaged',
  });
  provider.hang(/./);
  await page.goto('/');
  await expect(page.getByTestId('saved-journey')).toContainText(['0003', '0002', 'Finished']);
  await expect(hero(page)).toContainText(/In 10 days.*High · 83%/);
  expect(pnrCalls(provider)).toEqual([]);

  await clock.forward(24 * HOUR_MS);
  await expect(hero(page)).toContainText(/In 9 days.*High · 82%/);
  await expect
    .poll(() => pnrCalls(provider).sort())
    .toEqual(['/v1/pnr/3000000002', '/v1/pnr/3000000003']);
});

test('removing a saved PNR leaves neither its number nor its route, and Undo brings both back with no signal', async ({
  page,
  context,
}) => {
  await savePnr(page, '2000000012');
  await button(page, 'Back').click();
  await context.setOffline(true);
  await button(page, 'Remove PNR 2000000012').click();
  await expect(page.getByText('No saved journeys yet')).toBeVisible();
  await expect(page.getByTestId('recent-search')).toHaveCount(0);
  await expect.poll(() => storedText(page)).not.toMatch(/routes\/12951|pnrs?.2000000012/);
  await button(page, 'Undo').click();
  await expect(hero(page)).toContainText('WL 12');
  await expect.poll(() => storedText(page)).toContain('routes/12951');
});

test('a recent search is listed once, can be removed and restored, and reopens with one tap', async ({
  page,
}) => {
  for (const pnr of ['2000000003', '2000000012', '2000000003']) {
    await checkPnr(page, pnr);
    await expect(page.getByTestId('ticket')).toBeVisible();
  }
  await button(page, 'Back').click();
  const recents = page.getByTestId('recent-search');
  await expect(recents).toHaveText([/0003/, /0012/]);
  await expect(page.getByText('No saved journeys yet')).toBeHidden();
  await button(page, 'Remove PNR 2000000003').click();
  await expect(recents).toHaveText([/0012/]);
  await button(page, 'Undo').click();
  await expect(recents).toHaveText([/0003/, /0012/]);
  await recents.first().click();
  await expect(page.getByRole('listitem')).toContainText('RAC 9');
  await expect(page).toHaveURL('/pnr');
});

test('a tab that was left is out of the keyboard’s reach', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Metro' }).click();
  await expect(page.getByTestId('tile').first()).toBeHidden();
});
