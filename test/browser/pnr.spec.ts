import AxeBuilder from '@axe-core/playwright';
import { aWireTicket } from '../builders/pnr';
import { has, recordedReply } from '../support/needs';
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

const PNR = '4000000001';
const FLUSHED = { success: false, error: { code: 'PRS:PNR_FLUSHED', message: 'Flushed.' } };

const ticket = (page) => page.getByTestId('ticket');
const passengers = (page) => page.getByRole('listitem');
const field = (page) => page.getByRole('textbox', { name: 'PNR number' });

test.use({ startsAt: '2025-10-08T09:00:00+05:30' });

test.describe('the field', () => {
  test('a pasted SMS opens the run of the day before, and leaves no name or link', async ({
    page,
  }) => {
    const urls = [];
    page.on('request', (request) => urls.push(request.url()));
    page.on('framenavigated', (frame) => urls.push(frame.url()));
    await checkPnr(page, TICKET_SMS);
    await page.getByRole('switch').click();
    await expect(passengers(page)).toContainText(['Coach B2 · Berth 17', 'Coach B2 · Berth 20']);
    urls.push(await page.evaluate(() => document.title + JSON.stringify(history.state)));

    await button(page, 'Live Status').click();
    await expectLink(page, '/live/12432', { date: '2025-10-07' });
    expect(urls.join()).not.toMatch(/400\s?000\s?0001/);
    expect(await storedText(page)).not.toContain('TRAVELLER');
  });

  test('takes other spellings of the number', async ({ page }) => {
    await page.goto('/pnr');
    for (const text of ['PNR-4000000001\nTrn:12432\nDt:06-10-26', '400-0000001', '४००००००००१']) {
      await field(page).fill(text);
      await field(page).press('Enter');
      await expect(page.getByRole('heading', { name: 'PNR 4000000001' })).toBeVisible();
      await button(page, 'Check another PNR').click();
    }
  });

  test('refuses eleven digits and a 1 MB paste, and keeps what was typed', async ({
    page,
    provider,
  }) => {
    await checkPnr(page, '40000000012');
    await expect(page.getByRole('alert')).toContainText('This has 11.');
    await field(page).fill('PNR 1 '.repeat(170_000));
    await expect(page.getByRole('alert')).toContainText('too long');
    await expect(field(page)).toHaveValue('40000000012');
    expect(pnrCalls(provider)).toEqual([]);
  });

  test('asks which of two numbers is the PNR', async ({ page, provider }) => {
    await checkPnr(page, 'Ravi 9876543210 4000000001');
    await expect(page.getByText('Which of these is the PNR?')).toBeVisible();
    await button(page, '400 000 0001').click();
    await expect(ticket(page)).toBeVisible();
    expect(pnrCalls(provider)).toEqual([`/v1/pnr/${PNR}`]);
  });
});

test.describe('what a ticket says', () => {
  const cases = {
    'RAC with no coach': {
      reply: aWireTicket([['GNWL 24', 'RAC 9']]),
      says: ['RAC 9', 'May board, shares a berth', 'Booked: Waiting list · GNWL 24', 'High · 84%'],
      never: /Coach/,
    },
    'a remote location waitlist': {
      reply: aWireTicket([['RLWL/13', 'RLWL13/WL10']]),
      says: ['WL 10', 'Up 3 since booking', '(RLWL) clears more slowly'],
      never: /May board/,
    },
    'RAC on a cancelled train': {
      reply: aWireTicket([['RAC 4', 'RAC 4']], { trainCancelStatus: 'Train Cancelled' }),
      says: [/^Train cancelled/, 'RAC 4'],
      never: /%|May board/,
    },
    'a child whose adults have cancelled': {
      reply: aWireTicket([
        ['WL/1', 'CAN'],
        ['WL/2', 'CAN'],
        ['NOSB', 'NOSB'],
      ]),
      says: [/^Ticket cancelled/],
      never: /May board/,
    },
    'a waitlist after the train has left': {
      reply: aWireTicket([['WL/9', 'WL/3']], { train: { source: { code: 'NZM' } } }),
      says: ['WL 3'],
      never: /%|Up \d/,
    },
    'an unknown status': {
      reply: aWireTicket([['GNWL/9', 'Xyz/7 <b>']]),
      says: ['Xyz/7 <b>', 'In the railway’s words'],
      never: /%/,
    },
    'a passenger whose status is left out': {
      reply: aWireTicket([], {
        passengers: [{ booking: null }, { current: { formatted: 'CNF/B2/17' } }],
      }),
      says: ['Status not given', 'Coach B2 · Berth 17'],
      never: /Booked|^Confirmed/,
    },
    'a ticket that may only have been changed': {
      reply: aWireTicket([['CNF/B2/17', 'CAN/MOD']]),
      says: [/^Ticket cancelled or changed/],
      never: /Berth 17/,
    },
    'First AC before the chart': {
      reply: aWireTicket([['CNF', 'CNF']], { train: { journeyClass: '1A' } }),
      says: ['Confirmed', 'First AC cabins and berths are given out only when the chart is made'],
      never: /Coach|%/,
    },
    'a cancelled passenger in AC Economy': {
      reply: aWireTicket([['CNF/M1/5/LB', 'CAN']], { train: { journeyClass: '3E' } }),
      says: [/^Ticket cancelled/, 'Third AC Economy'],
      never: /Berth 5/,
    },
  };
  for (const [name, { reply, says, never }] of Object.entries(cases)) {
    test(name, async ({ page, provider }) => {
      provider.answer(/pnr/, reply);
      await checkPnr(page, PNR);
      for (const text of says) await expect(ticket(page)).toContainText(text);
      await expect(ticket(page)).not.toContainText(never);
      await expect(ticket(page)).not.toContainText(/null|undefined|NaN|[{}]/);
    });
  }

  test('all still waitlisted after the chart cannot board, and refresh still works', async ({
    page,
    provider,
  }) => {
    provider.answer(
      /pnr/,
      aWireTicket(
        [
          ['WL/9', 'WL/1'],
          ['WL/10', 'WL/2'],
        ],
        { isPrepared: true },
      ),
    );
    await checkPnr(page, PNR);
    await expect(passengers(page)).toContainText(['Cannot board', 'Cannot board']);
    await expect(ticket(page)).not.toContainText(/%|Up \d/);
    await expect(button(page, 'Other trains')).toBeInViewport();

    provider.answer(
      /pnr/,
      aWireTicket(
        [
          ['WL/9', 'CNF/B1/7/SL'],
          ['WL/10', 'WL/1'],
        ],
        { isPrepared: true },
      ),
    );
    await button(page, 'Refresh').click();
    await expect(passengers(page)).toContainText(['Side lower', 'Cannot board']);
    await expect(ticket(page)).toContainText(/^1\sconfirmed, 1\swaiting/);
  });

  test('the recorded replies', async ({ page, provider }) => {
    test.skip(!has('../shared'));
    provider.answer(/1000000001/, recordedReply('pnr-cnf-chart-prepared'));
    provider.answer(/1000000004/, recordedReply('pnr-wl-stripped'));
    provider.answer(/1000000009/, recordedReply('error-pnr-flushed'), 404);

    await checkPnr(page, '1000000001');
    await expect(passengers(page)).toContainText([
      /Coach A2 · Berth 16.*Upper berth/,
      /Coach A2 · Berth 18.*Side upper/,
    ]);
    await expect(ticket(page)).toContainText(/Jabalpur.*Raipur.*Chart prepared/);
    await expect(page.getByText('NO REFUND AGAINST CANCELLATION')).toBeVisible();
    await expect(page.getByText('A2 is at place 7 in the train')).toBeVisible();

    await checkPnr(page, '1000000004');
    await expect(passengers(page)).toContainText('Waiting list');
    await expect(ticket(page)).not.toContainText(/%|null/);

    await checkPnr(page, '1000000009');
    await expect(page.getByText('Not found')).toBeVisible();
    await expect(field(page)).toHaveValue('1000000009');
  });

  test.describe('in Hindi on a small dark screen', () => {
    test.use({
      settings: { language: 'hi' },
      colorScheme: 'dark',
      viewport: { width: 320, height: 640 },
    });

    test('six passengers fit, with the coach’s place, and pass an accessibility scan', async ({
      page,
    }) => {
      await checkPnr(page, '2000000002');
      await expect(passengers(page)).toContainText([
        'कोच B4 · बर्थ 41',
        'RAC 6',
        'मध्यम · 56%',
        'कम · 26%',
        'बिना बर्थ',
        'रद्द',
      ]);
      await expect(page.getByText(/इंजन से B4/)).toBeVisible();
      expect(await ticket(page).evaluate((card) => card.scrollWidth - card.clientWidth)).toBe(0);
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa'])
        .analyze();
      expect(violations).toEqual([]);
    });
  });
});

test('the longest word in a station’s name stays whole at 320 px', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await checkPnr(page, PNR);
  const lineCount = await ticket(page)
    .getByText('Thiruvananthapuram Central')
    .evaluate(({ firstChild }) => {
      const word = new Range();
      word.setStart(firstChild, 0);
      word.setEnd(firstChild, 'Thiruvananthapuram'.length);
      return word.getClientRects().length;
    });
  expect(lineCount).toBe(1);
});

test('says when the reservation system reopens', async ({ page, provider }) => {
  const error = { code: 'PRS:MAINTENANCE', details: { retryAfter: '2027-01-08T00:20:00+05:30' } };
  provider.answer(/pnr/, { success: false, error }, 503);
  await checkPnr(page, PNR);
  await expect(page.getByText('reservation system reopens at 00:20')).toBeVisible();
});

test('a failed refresh keeps the ticket, and Retry shows the movement since the last check', async ({
  page,
  provider,
}) => {
  provider.answer(/pnr/, aWireTicket([['GNWL/31', 'WL/17']]));
  await savePnr(page, PNR);
  provider.answer(/pnr/, '<h1>Bad gateway</h1>', 502);
  await button(page, 'Refresh').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(passengers(page)).toContainText('WL 17');

  provider.answer(/pnr/, aWireTicket([['GNWL/31', 'WL/12']]));
  await button(page, 'Retry').click();
  await expect(passengers(page)).toContainText(/Up 19 since booking.*Up 5 since 09:0\d/);
});

test('a saved PNR that is no longer found keeps its last copy, marked as such', async ({
  page,
  provider,
}) => {
  await savePnr(page, PNR);
  provider.answer(/pnr/, FLUSHED, 404);
  await button(page, 'Refresh').click();
  await expect(page.getByText('This is your last saved copy.')).toBeVisible();
  await expect(passengers(page)).toHaveCount(2);
  await page.goto('/');
  await expect(page.getByTestId('saved-journey')).toContainText('Last copy');
});

test.describe('when the train’s route will not load', () => {
  const question = (page) => page.getByRole('dialog', { name: 'Which day does your train start?' });
  test.beforeEach(({ provider }) => provider.answer(/trains\/12432/, '<h1>Bad gateway</h1>', 502));

  test('no run is picked, and the right one opens once the route comes', async ({
    page,
    provider,
  }) => {
    await checkPnr(page, PNR);
    await button(page, 'Set alarm').click();
    await expect(button(question(page), 'Load the route again')).toBeEnabled();
    await expect(page).toHaveURL('/pnr');
    provider.restore();
    await button(page, 'Load the route again').click();
    await expectLink(page, '/alarm/new', { station: 'TVC', train: '12432', date: '2025-10-07' });
    await expect(question(page)).toBeHidden();
  });

  test('the traveller can name the run, or set the alarm with no train', async ({ page }) => {
    await checkPnr(page, PNR);
    await page.getByRole('switch').click();
    await button(page, 'Live Status').click();
    await button(question(page), 'Tue 7 Oct').click();
    await expectLink(page, '/live/12432', { date: '2025-10-07' });

    await page.goto('/');
    await button(page, 'Set alarm').click();
    await question(page).getByRole('button', { name: 'I’m not sure' }).click();
    await expect(page).toHaveURL('/alarm/new?station=TVC');
  });

  test('an alarm that would lapse before the journey is not offered', async ({
    page,
    provider,
  }) => {
    provider.answer(/pnr/, aWireTicket([['CNF', 'CNF']], { train: { journeyDate: '2025-10-15' } }));
    await checkPnr(page, PNR);
    await button(page, 'Set alarm').click();
    await expect(question(page)).toContainText('Tue 14 Oct');
    await expect(question(page)).not.toContainText('not sure');
  });
});

test('a ticket leads to seats on other days for its own stretch and class', async ({ page }) => {
  await checkPnr(page, '2000000012');
  await page.getByRole('button', { name: 'Seats on other days' }).click();
  await expectLink(page, '/seats', { train: '12951', from: 'MMCT', to: 'NDLS', class: '3A' });
  await expect(page.getByText(/₹\d/).first()).toBeVisible();
});
