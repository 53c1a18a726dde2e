import { expect, test } from '../live/livePage';
import { has, recordedReply } from '../support/needs';

test.skip(!has('../shared'), 'The recorded replies are missing.');

const LIVE_SCREENS = {
  'live-running': {
    header: /Passed Lokur6 min late.*Salem Jn11:13.*Platform4 expected.*Updated10:42/,
    stops: { MAP: /^10:0709:59.*Arrived 8 min late/, SA: /^11:1311:02.*Expected 11 min late/ },
  },
  'live-not-started': {
    header: /Yet to start, scheduled 13:15Leaves in 1 h 3\d min/,
    stops: { TBM: /^13:40Tambaram.*halts 2 min/ },
  },
  'live-completed': {
    header: /7 min lateArrived at New Delhi/,
    stops: { ASR: /No time reported/ },
  },
  'live-diverted': {
    header: /Left Ujjain.* at 01:1212 min late.*Tajpur01:57.*Speed66 km\/h/,
    stops: { MKSM: /Not calling here/ },
  },
};

for (const [name, screen] of Object.entries(LIVE_SCREENS)) {
  test(`${name} gives its screen`, async ({ live, page, provider, clock }) => {
    const reply = recordedReply(name);
    await clock.set(reply.data.lastUpdatedAt);
    provider.answer(/\/live/, reply);
    await page.goto(`/live/${reply.data.trainNumber}?date=${reply.data.startDate}`);
    await expect(page.getByRole('heading', { name: reply.data.trainName })).toBeVisible();
    await expect(live.header).toContainText(screen.header);
    await expect(live.notice(/^Diverted/)).toHaveCount(name === 'live-diverted' ? 1 : 0);
    for (const [code, text] of Object.entries(screen.stops))
      await expect(live.stop(code)).toContainText(text);
  });
}

// The overnight route has no positions of its own, so they come from the station list.
const RIDES = [
  [
    'schedule-same-day',
    '2025-10-07T08:30+05:30',
    18.9,
    73.325,
    /Passed Karjat8 min late.*Lonavala08:56/,
  ],
  ['schedule-overnight', '2025-10-08T04:30+05:30', 25.242, 86.977, /30 min late.*At Bhagalpur/],
];

for (const [name, now, latitude, longitude, header] of RIDES) {
  test(`${name} alone places a traveller on board`, async ({
    live,
    page,
    context,
    provider,
    clock,
  }) => {
    const reply = recordedReply(name);
    await clock.set(now);
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude, longitude });
    provider.answer(/trains\/\d+$/, reply);
    provider.answer(/\/live/, '<html>Bad gateway</html>', 502);
    await page.goto(`/live/${reply.data.train.number}`);
    await live.button('I’m on board').click();
    await expect(live.header).toContainText(header);
  });
}

for (const name of ['live-running', 'live-not-started']) {
  test(`${name}, sent months later, does not pass for today’s run`, async ({
    live,
    page,
    provider,
    clock,
  }) => {
    const reply = recordedReply(name);
    await clock.set('2027-01-07T13:00+05:30');
    provider.answer(/\/live/, reply);
    await page.goto(`/live/${reply.data.trainNumber}`);
    await expect(live.notice('The last report is 97 days old')).toBeInViewport();
    await expect(live.day(/^2 Oct Fri$/)).toBeChecked();
  });
}
