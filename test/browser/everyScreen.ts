import { expect } from './alarmFixtures';

const SEATS = '/seats?train=04002&from=NDLS&to=MMCT&date=2027-01-15&quota=GN&class=3A';

const open = (link, testId) => async (page) => {
  await page.goto(link);
  await expect(
    (testId ? page.getByTestId(testId) : page.getByRole('heading')).first(),
  ).toBeVisible();
};

const openSheet = (opener) => async (page) => {
  await opener(page).click();
  await expect(page.getByRole('dialog')).toBeVisible();
};

/** Each step starts where the one before it ended. They work in either language. */
const TOUR = {
  'empty home': open('/', 'tile'),
  'live form': open('/live'),
  live: open('/live/12627?date=2027-01-06', 'train-marker'),
  'stop sheet': openSheet((page) => page.getByTestId(/^stop-/).last()),
  'pnr form': open('/pnr'),
  async ticket(page) {
    await page.getByRole('textbox').fill('2000000002');
    await page.getByRole('button', { name: /^(Check PNR|PNR जाँचें)$/ }).click();
    await page.getByRole('switch').click();
    await expect(page.getByRole('switch').first()).toBeChecked();
  },
  'seats form': open('/seats'),
  seats: open(SEATS, 'seat-cell'),
  'seat sheet': openSheet((page) => page.getByTestId('seat-cell').first()),
  'trains form': open('/trains'),
  calendar: openSheet((page) => page.getByRole('button', { name: /(Date|तारीख़)$/ })),
  trains: open('/trains?from=NDLS&to=MMCT&date=2027-01-09', 'train'),
  'next trains': open('/trains?from=NDLS&to=MTJ', 'train'),
  'train sheet': openSheet((page) => page.getByTestId('train').first().getByRole('button').last()),
  'seats across trains': open('/trains/seats?from=NDLS&to=MMCT&class=3A', 'seat-cell'),
  board: open('/board/NDLS', 'board-row'),
  schedule: open('/schedule/12951', 'schedule-stop'),
  cities: open('/metro'),
  'metro map': open('/metro/mumbai'),
  settings: open('/settings'),
  'no alarm': open('/alarm'),
  'alarm setup': open('/alarm/new?station=KOTA', 'alarm-estimate'),
  async 'armed alarm'(page, alarm) {
    await page.getByRole('button').last().click();
    await expect(alarm.active).toBeVisible();
  },
  home: open('/', 'journey-hero'),
  async ringing(page, alarm) {
    await alarm.moveTo(4.8);
    await expect(alarm.ringing).toBeVisible();
  },
};

export async function visitEveryScreen({ page, alarm }, inspect) {
  for (const [name, step] of Object.entries(TOUR)) {
    await step(page, alarm);
    await inspect?.(name);
  }
}
