import { istClock, MINUTE_MS } from '@/src/domain/time';
import { expectLink } from './pnrSteps';
import { expect, journey } from './traveller';

const at = (latitude, longitude) => ({ latitude, longitude, accuracy: 15 });
/** 8 km short of Katpadi. */
const LATTERI = at(12.9674, 79.0656);
/** 4 km from Chennai Central. */
const PERAMBUR = at(13.1074, 80.2449);

const NO_KEY = { world: 'timetable', feed: 'small' };

journey(
  'a newcomer with no key finds a train, its board and the metro, and tries the samples',
  { look: '200% text', ...NO_KEY, startsAt: '2027-01-07T21:00:00+05:30' },
  async ({ page, provider, wording: { t, month }, traveller }) => {
    const { step, shown, tap, type, reads, openTab } = traveller;

    await step('open Seeti', async () => {
      await page.goto('/');
      await reads('home_empty');
    });
    await step('find tonight’s train', async () => {
      await type('home_search', 'bangalore to madras');
      await shown('route-suggestion').first().click();
      await expect(shown('train').filter({ hasText: '12698' })).toContainText(/22:30.*04:20/);
      await reads('timetable_notice', { month: month('2026-08') });
    });
    await step('read its stops', async () => {
      await shown('train').filter({ hasText: '12698' }).click();
      await page.getByRole('button', { name: t('title_schedule') }).click();
      await expect(shown('schedule-stop')).toHaveCount(4);
    });
    await step('see it on the board, asked for in Kannada', async () => {
      await tap('back');
      await tap('back');
      await type('home_search', 'ಬೆಂಗಳೂರು');
      await shown('suggestion').filter({ hasText: 'SBC' }).first().click();
      await expect(shown('board-row')).toContainText([/12698/]);
    });
    await step('learn what a PNR needs', async () => {
      await tap('back');
      await tap('title_pnr');
      await reads('needs_provider_pnr');
      expect(provider.calls).toEqual([]);
    });
    await step('try a sample ticket', async () => {
      await page.getByRole('button', { name: t('sample_enter') }).click();
      await type('pnr_field', '2000000001');
      await tap('pnr_check');
      await expect(shown('ticket')).toContainText('B2');
      await reads('sample_data');
    });
    await step('come back to real trains, with nothing of the sample', async () => {
      await tap('back');
      await page.getByRole('button', { name: t('sample_leave') }).click();
      await expect(shown('recent-search').filter({ hasText: '12698' })).toBeVisible();
      await expect(page.getByText('2000000001')).toHaveCount(0);
    });
    await step('go on by metro', async () => {
      await openTab('title_metro');
      await type('metro_search', 'Chennai Central');
      await page.keyboard.press('Enter');
      await page.getByRole('button', { name: new RegExp(`^${t('metro_to')}`) }).click();
      await page.getByRole('dialog').getByRole('textbox').fill('airport');
      await page.keyboard.press('Enter');
      await expect(shown('metro-route')).toContainText(t('metro_no_change'));
    });
  },
);

journey(
  'a festival trip with a change is planned, saved, and has an alarm for each train',
  { look: 'dark Hindi', ...NO_KEY, startsAt: '2027-03-17T19:00:00+05:30', geolocation: LATTERI },
  async ({ page, context, clock, alarm, wording: { t, date, duration }, traveller }) => {
    const { step, shown, tap, type, reads, openTab } = traveller;

    await step('find a way home for Holi', async () => {
      await page.goto('/');
      await type('home_search', 'मैसूर से हावड़ा');
      await shown('route-suggestion').first().click();
      await page.getByRole('radio', { name: date('2027-03-18') }).click();
      await reads('journeys_no_direct');
      await expect(shown('journey')).toContainText(['20698 › 12898']);
    });
    await step('read the change', async () => {
      await shown('journey').first().click();
      await reads('journeys_change', { duration: duration(405) });
    });
    await step('name it', async () => {
      await tap('pnr_save');
      await type('trip_name', 'Holi');
    });
    await step('find it on Home after a restart', async () => {
      await tap('trip_save');
      await reads('trip_pinned');
      await page.goto('/');
      await expect(shown('journey-hero')).toContainText(/Holi.*06:00/);
      await expect(shown('saved-journey')).toHaveText([/20698/, /12898/]);
      await reads('trip_margin', { duration: duration(405) });
    });
    await step('set the first train’s alarm on board', async () => {
      await clock.set('2027-03-18T10:25:00+05:30');
      await page.reload();
      await tap('pnr_set_alarm');
      await expect(alarm.estimate).toContainText(/12:[01]\d/);
    });
    await step('be woken for the change', async () => {
      await tap('alarm_save');
      await expect(alarm.active).toContainText('20698');
      await clock.set('2027-03-18T12:08:00+05:30');
      await context.setGeolocation(PERAMBUR);
      await expect(alarm.ringing).toBeVisible();
    });
    await step('be offered the next train’s alarm', async () => {
      await tap('ring_dismiss');
      await openTab('title_home');
      await reads('trip_next_alarm');
    });
    await step('set it', async () => {
      await tap('trip_next_alarm');
      await expectLink(page, '/alarm/new', { train: '12898', date: '2027-03-18', station: 'HWH' });
      await tap('alarm_save');
      await expect(alarm.active).toContainText(/12898.*22:[12]\d/);
    });
  },
);

journey(
  'a waitlisted family pastes its SMS, is told of the chart, and finds its berths',
  { look: 'light English', geolocation: at(18.97, 72.82) },
  async ({ page, clock, alarm, wording: { t }, traveller }) => {
    const { step, shown, tap, type, reads } = traveller;
    const party = (counts) =>
      Object.entries(counts)
        .map(([kind, count]) => t(`pnr_count_${kind}`, { count }))
        .join(', ');

    await step('paste the SMS', async () => {
      await page.goto('/');
      await type('home_search', 'PNR:2000000002,TRN:12951,DOJ:17-01-27,3A,MMCT-NDLS,Fare:9840');
      await reads('home_check_pnr_hint');
    });
    await step('read the ticket', async () => {
      await page.getByRole('button', { name: t('home_check_pnr_hint') }).click();
      await expect(shown('ticket')).toContainText(party({ confirmed: 1, rac: 1, waitlisted: 2 }));
    });
    await step('save and watch it', async () => {
      await tap('trip_save');
      await tap('trip_watch');
      await reads('trip_watch_started_page');
      await tap('back');
      await expect(shown('journey-hero')).toContainText(t('home_estimate_all'));
    });
    await step('be told of the chart', async () => {
      await clock.set('2027-01-17T07:15:00+05:30');
      await clock.forward(20 * MINUTE_MS);
      await expect(shown('toast')).toContainText(
        t('trip_notice_chart', { party: party({ confirmed: 3, rac: 1 }) }),
      );
    });
    await step('find the berths', async () => {
      await tap('trip_open');
      await expect(shown('ticket')).toContainText(/B4.*41.*42.*43.*47/);
      await expect(shown('ticket')).not.toContainText('%');
    });
    await step('find the coach on the platform', async () => {
      await clock.set('2027-01-17T16:20:00+05:30');
      await clock.forward(MINUTE_MS);
      await shown('coach-line').scrollIntoViewIfNeeded();
      await expect(shown('coach-line')).toContainText('B4');
    });
    await step('set the alarm, with nothing typed', async () => {
      await tap('pnr_set_alarm');
      await tap('alarm_save');
      await expect(alarm.active).toContainText(/12951.*08:\d\d/);
    });
  },
);

journey(
  'a night with no signal: the delay is known, and the alarm outlives a restart and a snooze',
  {
    look: '200% text',
    ...NO_KEY,
    startsAt: '2027-01-07T21:00:00+05:30',
    serviceWorkers: 'allow',
    geolocation: LATTERI,
  },
  async ({ page, context, clock, alarm, wording: { t, delay }, traveller }) => {
    const { step, shown, tap, type, reads } = traveller;
    await page.goto('/');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);

    await step('find the train after midnight', async () => {
      await clock.set('2027-01-08T02:24:00+05:30');
      await page.reload();
      await type('home_search', '१२६९८');
      await shown('suggestion').first().click();
      await expect(shown('live-header')).toContainText(t('live_untracked'));
    });
    await step('learn its delay from the phone', async () => {
      await clock.set('2027-01-08T02:24:00+05:30');
      await tap('live_on_board');
      await expect(shown('live-header')).toContainText(new RegExp(`${delay(29)}|${delay(30)}`));
      await expectLink(page, '/live/12698', { date: '2027-01-07' });
    });
    await step('choose the stop', async () => {
      await shown('stop-MAS').click();
      await tap('live_set_alarm_here');
      await expect(alarm.estimate).toContainText(/04:\d\d/);
    });
    await step('arm it, and restart', async () => {
      await tap('alarm_save');
      await expect(alarm.active).toContainText('12698');
      await expect(page).toHaveURL('/alarm');
      await page.reload();
      await expect(alarm.active).toContainText(t('alarm_state_armed'));
    });
    await step('be woken', async () => {
      // A browser stays silent after a restart until its page is touched.
      await alarm.active.getByText('12698').click();
      await clock.set('2027-01-08T04:10:00+05:30');
      await context.setGeolocation(PERAMBUR);
      await expect(alarm.ringing).toBeVisible();
      await alarm.expectSound();
    });
    await step('snooze', async () => {
      await tap('ring_snooze');
      await alarm.expectSilence();
      await reads('alarm_state_snoozed');
    });
    await step('get up', async () => {
      await clock.forward(2 * MINUTE_MS);
      await tap('ring_dismiss');
      await reads('alarm_empty_title');
    });
  },
);

journey(
  'meeting a parent: Home shows the arrival, and the alarm follows the train’s reports',
  { look: 'dark Hindi', startsAt: '2027-01-08T08:10:00+05:30', permissions: [] },
  async ({ page, clock, alarm, wording: { t }, traveller }) => {
    const { step, shown, tap, type, choose, openTab } = traveller;

    await step('find her train, and mark her stop', async () => {
      await page.goto('/');
      await type('home_search', '12951');
      await shown('suggestion').first().click();
      await shown('stop-NDLS').click();
      await page.getByRole('dialog').getByText(t('live_my_stop_hint')).click();
      await tap('close');
      await expectLink(page, '/live/12951', { date: '2027-01-07', to: 'NDLS' });
    });
    await step('save it as hers', async () => {
      await tap('pnr_save');
      await type('trip_name', 'Amma');
      await choose('trip_role_meeting');
    });
    await step('see it on Home', async () => {
      await tap('trip_save');
      await tap('back');
      await expect(shown('journey-hero')).toContainText(/Amma.*0[89]:\d\d/);
      await expect(shown('journey-hero')).toContainText(t('trip_role_meeting'));
    });
    await step('set an alarm that needs no location', async () => {
      await tap('pnr_set_alarm');
      await expect(alarm.estimate).toContainText(t('alarm_no_location_used'));
    });
    await step('arm it', async () => {
      await tap('alarm_save');
      await expect(alarm.active).toContainText(t('alarm_state_armed'));
    });
    await step('be told as the train nears', async () => {
      await expect(async () => {
        await clock.forward(MINUTE_MS);
        await expect(alarm.ringing).toBeVisible({ timeout: 200 });
      }).toPass({ intervals: [0] });
      expect(istClock(clock.now())).toMatch(/08:[23]\d/);
    });
    await step('find her platform', async () => {
      await tap('ring_dismiss');
      await openTab('title_home');
      await shown('saved-journey').click();
      await expect(shown('ticket-to')).toContainText(t('home_platform', { platform: '' }));
    });
  },
);
