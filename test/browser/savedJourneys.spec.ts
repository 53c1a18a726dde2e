import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { addDays, HOUR_MS, MINUTE_MS } from '@/src/domain/time';
import { aTicket, aWireTicket } from '../builders/pnr';
import { overnight } from '../live/trains';
import { wireLive, wireSchedule } from '../live/wireTrain';
import { expect, test } from './fixtures';
import { doubleTextSize } from './largeText';
import { button, checkPnr, expectLink, savePnr } from './pnrSteps';

const AFTER_MIDNIGHT = '2000000010';
const CONNECTING = '2000000011';

const hero = (page) => page.getByTestId('journey-hero');
const ticket = (page) => page.getByTestId('ticket');
const rows = (page) => page.getByTestId('saved-journey').filter({ visible: true });

/** Tonight's 12951, as the provider reports it at `clock`. */
function report(provider, clock, running) {
  const at = `2027-01-${clock}:00+05:30`;
  const live = wireLive({ at, train: overnight, startDate: '2027-01-07', ...running });
  provider.answer(/trains\/12951/, { success: true, data: wireSchedule(overnight) });
  provider.answer(/trains\/12951\/live/, { success: true, data: live });
}

const savedTickets = (count) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, at) => {
      const pnr = String(3_000_000_001 + at);
      const record = aTicket(undefined, { pnr, journeyDate: addDays('2027-02-01', at) });
      return [`pnrs/${pnr}`, { ticket: { ...record, fetchedAt: '2027-01-07T09:00:00+05:30' } }];
    }),
  );

async function downloadedBy(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFileSync(await download.path(), 'utf8').replaceAll('\r\n ', '');
}

test('a family’s ticket is saved, watched, named and put in the calendar', async ({ page }) => {
  await checkPnr(page, '2000000002');
  await expect(page.getByTestId('queue-day')).toHaveText(['WL 78Booked', 'WL 597 Jan']);
  await expect(page.getByTestId('queue')).toContainText('usually made by Sun 17 Jan, 07:00');

  const watching = page.getByRole('switch', { name: 'Watch this journey' });
  await button(page, 'Save').dblclick();
  await expect(watching).not.toBeChecked();
  await button(page, 'Watch').click();
  await expect(watching).toBeChecked();
  for (const name of ['Live Status', 'Set alarm'])
    await expect(button(page, name)).toBeInViewport();

  const tatkal = await downloadedBy(page, button(page, 'Remind me when Tatkal opens'));
  expect(tatkal).toMatch(/DTSTART:20270116T042000Z.*SUMMARY:Tatkal opens at 10:00.*BEGIN:VALARM/s);
  await button(page, 'Reminder to leave').click();
  const leave = await downloadedBy(page, page.getByRole('button', { name: '2 h before' }));
  expect(leave).toMatch(/DTSTART:20270117T093000Z.*SUMMARY:Time to leave for Mumbai Central/s);
  for (const file of [tatkal, leave]) expect(file).toContain('Sample data');
  expect(tatkal + leave).not.toContain('2000000002');

  await page.getByRole('button', { name: 'Whose journey' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('  Diwali   <b>trip ');
  await button(page, 'Save').click();
  await expect(ticket(page)).toContainText('Diwali <b>trip · 12951');
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);

  await page.goto('/');
  for (const place of [hero(page), rows(page)]) {
    await expect(place).toContainText(/Diwali <b>trip.*1\sconfirmed, 1\sRAC, 2\swaiting/s);
  }
  await page.goto(leave.match(/URL[^:]*:(\S+)/)[1]);
  await expect(page.getByRole('heading', { name: 'PNR 2000000002' })).toBeVisible();
});

test('a cancellation that only the live reply has shows everywhere, and leads to other trains', async ({
  page,
  provider,
}) => {
  const [source, destination] = [{ code: 'BRC' }, { code: 'NDLS' }];
  const train = { number: '12951', journeyDate: '2027-01-07', source, destination };
  provider.answer(/pnr/, aWireTicket([['RAC 9', 'RAC 4']], { train }));
  report(provider, '07T13:10', { status: 'cancelled' });
  await savePnr(page, '4000000001');
  await expect(ticket(page)).toContainText(/^Train cancelled.*RAC 4/);
  await expect(ticket(page)).not.toContainText(/%|May board/);
  await expect(button(page, 'Set alarm')).toHaveCount(0);

  await button(page, 'Back').click();
  for (const place of [hero(page), rows(page)])
    await expect(place).toContainText('Train cancelled');
  await expect(hero(page)).not.toContainText('%');
  await button(page, 'Other trains').click();
  await expectLink(page, '/trains', { from: 'BRC', to: 'NDLS', date: '2027-01-07' });
});

test('a night with a connection, from the evening before to the late arrival', async ({
  page,
  provider,
  clock,
}) => {
  report(provider, '07T13:10');
  await savePnr(page, CONNECTING);
  await savePnr(page, AFTER_MIDNIGHT);
  await expect(page.getByTestId('ticket-from')).toContainText(/00:23.*Fri 8 Jan · Thursday night/);
  await button(page, 'Watch').click();
  await button(page, 'Live Status').click();
  await expectLink(page, '/live/12951', { date: '2027-01-07', from: 'RTM', to: 'NDLS' });
  await page.goto('/');
  await expect(hero(page)).toContainText(/Ratlam.*00:23.*Thursday night/);
  await expect(page.getByText('3 h 12 min to change')).toBeVisible();

  report(provider, '07T23:10', { lateMin: 20 });
  await clock.forward(10 * HOUR_MS);
  await expect(rows(page).first()).toContainText('Expected 00:43 · Thursday night');

  report(provider, '08T06:10', { lateMin: 213 });
  await clock.forward(7 * HOUR_MS);
  await expect(rows(page)).toHaveText([/3 h 33 min late.*likely missed/, /likely missed/]);
  await expect(page.getByText('12951 is expected 12:05 · 12925 leaves 11:')).toBeVisible();
  await button(page.getByTestId('toast'), 'Open').click();
  await expectLink(page, '/trains', { from: 'NZM', to: 'ASR', date: '2027-01-08' });
  await button(page, 'Back').click();
  await rows(page).first().click();
  await expect(page.getByTestId('ticket-to')).toContainText(/12:05.*3 h 33 min late/);
  await expect(page.getByRole('button', { name: 'Call 139' })).toBeVisible();

  report(provider, '08T10:00', { lateMin: 80 });
  await clock.forward(230 * MINUTE_MS);
  await expect(button(page, 'Set alarm')).toHaveCount(0);
  await button(page, 'Set the next train’s alarm').click();
  await expectLink(page, '/alarm/new', { station: 'ASR', train: '12925', from: 'NZM' });
});

test('someone meeting a pinned train sees its arrival, and gets an alarm by its reports', async ({
  page,
  seedStorage,
}) => {
  const ends = { fromCode: 'MMCT', fromName: null, toCode: 'KOTA', toName: null };
  await seedStorage({
    'pins/12951-2027-01-07-MMCT-KOTA': {
      name: 'Amma',
      role: 'meeting',
      ride: { trainNumber: '12951', trainName: null, boardingDate: '2027-01-07', ...ends },
    },
  });
  await page.goto('/');
  await expect(hero(page)).toContainText(/Amma.*In 14 h.*Kota Jn.*From Mumbai Central.*Meeting/);
  await expect(rows(page)).toContainText(/^8Jan.*Amma · 12951 · (Arr|Expected) 03:/s);
  await rows(page).click();
  await button(page, 'Set alarm').click();
  await expectLink(page, '/alarm/new', { station: 'KOTA', date: '2027-01-07', meeting: '1' });
});

test('a journey with no ticket yet offers a reminder for booking, and later for Tatkal', async ({
  page,
  seedStorage,
  clock,
}) => {
  const ends = { fromCode: 'RTM', fromName: null, toCode: 'NDLS', toName: null };
  const ride = { trainNumber: '12951', trainName: null, boardingDate: '2027-03-10', ...ends };
  await seedStorage({ 'pins/12951-2027-03-10-RTM-NDLS': { ride } });
  await page.goto('/journeys/12951-2027-03-10-RTM-NDLS');
  // Both count from 9 March, when the train leaves Mumbai.
  const general = await downloadedBy(page, button(page, 'Remind me when booking opens'));
  expect(general).toMatch(/DTSTART:20270108T022000Z.*Booking opens at 08:00/s);
  await clock.forward(24 * HOUR_MS);
  const tatkal = await downloadedBy(page, button(page, 'Remind me when Tatkal opens'));
  expect(tatkal).toMatch(/DTSTART:20270308T042000Z.*AC classes first/s);
});

test('a double tap removes one journey, and Undo brings back all that were removed', async ({
  page,
  seedStorage,
}) => {
  await seedStorage(savedTickets(3));
  await page.goto('/');
  await button(page, 'Remove PNR 3000000002').dblclick({ delay: 50 });
  await expect(rows(page)).toHaveText([/0001/, /0003/]);
  await button(page, 'Remove PNR 3000000001').click();
  await expect(page.getByTestId('toast')).toContainText('2 removed');
  await button(page, 'Undo').click();
  await expect(rows(page)).toHaveCount(3);
});

test('200 journeys are all within reach, with few drawn at once', async ({ page, seedStorage }) => {
  await seedStorage(savedTickets(200));
  await page.goto('/');
  await button(page, 'Show all 200 journeys').click();
  await expect(async () => {
    await page.getByTestId('journey-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    expect(await rows(page).last().textContent()).toContain('3000000200');
  }).toPass({ intervals: [50] });
  await expect.poll(() => rows(page).count()).toBeLessThan(50);
});

test('at 200% text, the coach and berth need no scrolling', async ({ page }) => {
  await doubleTextSize(page);
  await checkPnr(page, '4000000001');
  await expect(page.getByTestId('party-places')).toHaveText('Coach B2 · Berth 17, 20');
  await expect(page.getByTestId('party-places')).toBeInViewport({ ratio: 1 });
});
