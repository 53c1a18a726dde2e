import { aWireTicket } from '../builders/pnr';
import { expect, test } from '../live/samplePage';
import { overnight } from '../live/trains';
import { wireLive, wireSchedule } from '../live/wireTrain';
import { expectLink, savePnr } from './pnrSteps';

const PNR = '4123456789';

const ticketOn12951 = (journeyDate, from, to) =>
  aWireTicket([['CNF/B2/17', 'CNF/B2/17']], {
    isPrepared: true,
    train: { number: '12951', journeyDate, source: { code: from }, destination: { code: to } },
  });

async function openSchedule(app, train) {
  await app.byId('train').filter({ hasText: train }).click();
  await app.button(/^Schedule/).click();
}

test('Saturday’s train stays Saturday’s, from Trains Between to the alarm', async ({
  app,
  page,
}) => {
  await app.standAt({ lat: 28.6, lng: 77.1 });
  await app.open('10:00', '/trains?from=NDLS&to=MMCT&date=2027-01-09');
  await openSchedule(app, '12952');
  await expect(app.day('9 Jan Upcoming')).toBeChecked();
  await app.button('Live Status').click();
  await expect(app.header).toContainText('From New Delhi, Sat 9 JanYet to start');
  await app.button('Set alarm').click();
  await expectLink(page, '/alarm/new', { station: 'MMCT', train: '12952', date: '2027-01-09' });
  await app.button('Save alarm').click();
  await expect(app.byId('active-alarm')).toContainText(/Mumbai Central/);
  const alarm = await page.evaluate(() => localStorage.getItem('seeti/v1/activeAlarm/current'));
  expect(JSON.parse(alarm).run).toMatchObject({ startDate: '2027-01-09', boardingCode: 'NDLS' });
});

test('from Madgaon, Schedule gives the days that the train leaves Madgaon', async ({
  app,
  page,
}) => {
  await app.open('10:00', '/trains?from=MAO&to=TVC&date=2027-01-11');
  await openSchedule(app, '12432');
  const hero = app.byId('schedule-hero');
  await expect(hero).toContainText('Due to leave Madgaon Mon 11 Jan');
  await expect(hero).toContainText('Leaves Madgaon on');
  await expect(hero.getByRole('img', { name: 'Runs Mon, Wed, Thu' })).toBeVisible();
  await expectLink(page, '/schedule/12432', { date: '2027-01-10', from: 'MAO', to: 'TVC' });
});

test('a ticket from Ratlam, and Ratlam’s board, both open on Ratlam', async ({
  app,
  page,
  provider,
}) => {
  provider.answer(/\/pnr\//, ticketOn12951('2027-01-09', 'RTM', 'NDLS'));
  await savePnr(page, PNR);
  await app.button('Live Status').click();
  await expectLink(page, '/live/12951', { date: '2027-01-08', from: 'RTM', to: 'NDLS' });
  await expect(app.header).toContainText(/Boarding point.*Ratlam Jn00:23.*Platform2/);
  await app.button('Set alarm').click();
  await expectLink(page, '/alarm/new', { station: 'NDLS', from: 'RTM', booked: '1' });

  await app.open('23:30', '/board/RTM');
  await app.byId('board-row').filter({ hasText: '12951' }).click();
  await expectLink(page, '/live/12951', { date: '2027-01-08', from: 'RTM' });
  await expect(app.header).toContainText(/Boarding point.*Ratlam Jn00:2\d.*Platform2/);
});

test('a train due at 08:32 and still running at 15:00 is under way on every screen', async ({
  app,
  page,
  provider,
  clock,
}) => {
  const at = '2027-01-08T15:00:00+05:30';
  const report = wireLive({ at, train: overnight, startDate: '2027-01-07', lateMin: 480 });
  provider.answer(/\/pnr\//, ticketOn12951('2027-01-07', 'BCT', 'NDLS'));
  provider.answer(/12951$/, { success: true, data: wireSchedule(overnight) });
  provider.answer(/12951\/live.*2027-01-07/, { success: true, data: report });
  await clock.set(at);

  await page.goto('/schedule/12951');
  await expect(app.day('Yesterday Running')).toBeChecked();
  await expect(app.byId('schedule-stop').last()).toContainText(/Expected.*8 h late16:32/);

  await savePnr(page, PNR);
  await expect(page.getByRole('main').filter({ visible: true })).toContainText('16:32');
  await page.goto('/');
  await expect(app.byId('journey-hero')).toContainText(/8 h late.*New Delhi.*16:32/);
  await app.button('Set alarm').click();
  await expectLink(page, '/alarm/new', { station: 'NDLS', date: '2027-01-07' });

  await page.goto('/live/12951');
  await expect(app.header).toContainText(/8 h lateMy stop.*New Delhi16:32/);
});

test('a journey pinned from Live Status is on Home, and leads back to its run', async ({
  app,
  page,
}) => {
  await app.open('20:45', '/live/12627?from=SUR&to=BPL');
  await expect(app.header).toContainText('Bhopal Jn21:51');
  await app.button('Save on Home').click();
  await app.button('Save').click();
  await expect(app.byId('toast')).toBeVisible();

  await page.goto('/');
  await expect(app.byId('journey-hero')).toContainText(/Bhopal Jn.*21:51/);
  await page.goto('/live/12627');
  await expect(app.header).toContainText(/My stop.*Bhopal Jn21:51/);
});

test('every link of version 1 shows its result', async ({ app, page }) => {
  test.slow();
  const links = {
    '/live/12951': 'stop-MMCT',
    '/live/12627?date=2027-01-07': 'train-marker',
    '/schedule/12951': 'schedule-stop',
    '/board/BCT': 'board-row',
    '/trains?from=NDLS&to=BCT&date=2027-01-09': 'train',
    '/seats?train=12127&from=CSTM&to=PUNE&date=2027-01-15&quota=GN&class=CC': 'seat-cell',
    '/alarm/new?station=JHS&train=12627&date=2027-01-07': 'alarm-estimate',
    '/': 'tile',
  };
  for (const [link, testId] of Object.entries(links)) {
    await app.open('15:30', link);
    await expect(app.byId(testId).first(), link).toBeVisible();
  }
  const headings = {
    '/pnr': 'PNR',
    '/alarm': 'Alarm',
    '/metro': 'Metro',
    '/metro/mumbai': 'Mumbai',
    '/settings': 'Settings',
  };
  for (const [link, name] of Object.entries(headings)) {
    await page.goto(link);
    await expect(page.getByRole('heading', { name }).first(), link).toBeVisible();
  }
});
