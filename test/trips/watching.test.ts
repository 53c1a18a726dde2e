import { HOUR_MS, istMoment } from '@/src/domain/time';
import { tatkalFallback } from '@/src/domain/trip/reminders';
import { standingOf } from '@/src/domain/trip/standing';
import { MOST_CHECKS } from '@/src/domain/trip/watchPlan';
import { listedAs, october } from '../live/trains';
import { hasBackgroundWork } from '../phone/libraries/expoBackgroundTask';
import { FAMILY_PNR, familyTicket, ONWARD_PNR, phoneOnRailway, refusal, timeline } from './railway';

const CHARTED = familyTicket(['CNF/B2/17', 'CNF/B2/20', 'NOSB'], { chartPrepared: true });
const WAITING = familyTicket(['WL 12', 'WL 13', 'NOSB']);

async function watchingPhone(from, railway, setUp = async (_app) => {}) {
  const phone = phoneOnRailway('android', october(from), railway);
  await phone.visit(async (app) => {
    await app.save(FAMILY_PNR);
    await setUp(app);
    await app.startWatching(FAMILY_PNR);
  });
  phone.requests.length = 0;
  return phone;
}

test.each(['android', 'ios'])(
  'a waitlisted family, from booking to a late connection, on %s',
  async (platform) => {
    const newPlatform = { rows: { BRC: { platform: '4' } } };
    const phone = phoneOnRailway(platform, istMoment('2025-08-01', '12:00'), {
      family: timeline(WAITING, {
        '03T00:00': familyTicket(['RAC 4', 'WL 1', 'NOSB']),
        '08T10:40': CHARTED,
      }),
      run: timeline(
        {},
        {
          '08T17:00': { lateMin: 50 },
          '08T20:30': { lateMin: 50, ...newPlatform },
          '09T02:00': { lateMin: 100, ...newPlatform },
          '09T06:30': { lateMin: 140, ...newPlatform },
        },
      ),
    });
    const booking = {
      trainNumber: '12951',
      fromCode: 'BRC',
      toCode: 'NDLS',
      date: '2025-10-08',
      classCode: '3A',
      quota: 'GN',
    };
    await phone.visit((app) =>
      app.setReminder({ booking, opensAtMs: istMoment('2025-08-09', '08:00') }),
    );
    await phone.reboot();
    await phone.wait(istMoment('2025-09-27', '10:00') - phone.nowMs);
    expect(phone.requests).toEqual([]);

    await phone.visit(async (app) => {
      await app.save(FAMILY_PNR);
      await app.save(ONWARD_PNR);
      await app.startWatching(FAMILY_PNR);
      await app.changeTrip(FAMILY_PNR, () => ({ name: 'Diwali', leaveLeadMin: 60 }));
      await app.setReminder(tatkalFallback(standingOf(app.findTrip(FAMILY_PNR), phone.nowMs)));
    });
    phone.requests.length = 0;
    await phone.until('06T03:00');
    await phone.reboot();
    await phone.until('07T08:00');
    const beforeTheLastTwoDays = phone.requests.length;
    await phone.until('11T12:00');

    expect(phone.titles()).toEqual([
      'Booking opens at 08:00',
      'Ticket now: 1 RAC, 1 waiting',
      'Tatkal opens at 10:00',
      'Chart prepared: Confirmed',
      '12951 is 50 min late',
      'Time to leave for Vadodara Jn',
      'Platform changed to 4',
      'Connection at risk · 18 min to change',
      'Connection likely missed',
    ]);
    const [opens, , tatkal, chart, , leave, , , missed] = phone.told;
    expect(opens.at).toContain('2025-08-09T07:50');
    expect(tatkal.at).toContain('2025-10-07T09:50');
    // An hour before 21:16, put back by all but 20 minutes of the delay.
    expect(leave.at).toContain('2025-10-08T20:46');
    expect(chart.body).toMatch(/^Coach B2 · Berth 17, 20\n.*\nDiwali · 12951/);
    expect(chart.data.link).toBe('/journeys/12951-2025-10-08-BRC-NDLS');
    expect(missed.body).toContain('12951 is expected 10:52 · 12045 leaves 10:30');
    expect(missed.data.link).toBe('/trains?from=NDLS&to=CDG&date=2025-10-09');
    expect(JSON.stringify(phone.told)).not.toMatch(/410.?000.?000/);

    expect(phone.requests.length).toBeLessThanOrEqual(MOST_CHECKS);
    expect(beforeTheLastTwoDays).toBe(2);
    expect(JSON.stringify(phone.requests)).not.toContain(ONWARD_PNR);
    expect([hasBackgroundWork(phone), phone.isAtRest, phone.warnings]).toEqual([false, true, []]);
  },
);

test('a saved ticket is never checked in the background unless it is watched', async () => {
  const phone = await watchingPhone('07T10:00', { family: timeline(WAITING) });
  await phone.visit((app) => app.stopWatching(FAMILY_PNR));
  await phone.until('09T12:00');
  expect([phone.requests, phone.told, hasBackgroundWork(phone)]).toEqual([[], [], false]);
});

test('checks go on after the provider has once not found the PNR', async () => {
  const phone = await watchingPhone('07T08:00', {
    family: timeline(WAITING, { '07T08:30': refusal(404, 'NOT_FOUND'), '08T10:40': CHARTED }),
  });
  await phone.until('08T15:00');
  expect(phone.titles()).toEqual(['Chart prepared: Confirmed']);
});

test('an outage, and a train that gets ever later, spend no more than the limit', async () => {
  const phone = await watchingPhone('04T08:00', {
    family: timeline(WAITING, { '04T08:30': refusal(502, 'PROVIDER_FAILED'), '08T10:40': CHARTED }),
    run: (atMs) => ({ lateMin: Math.max(0, Math.round((atMs - october('08T17:30')) / 70_000)) }),
  });
  await phone.until('10T12:00');
  expect(phone.titles()[0]).toBe('Chart prepared: Confirmed');
  expect(phone.requests.length).toBeLessThanOrEqual(MOST_CHECKS);
});

test('a cancellation in the nationwide list is told once, and ends the reminder to leave', async () => {
  const phone = await watchingPhone(
    '07T10:00',
    {
      family: timeline(familyTicket(['RAC 4'])),
      run: timeline({}, { '08T16:00': { status: 'cancelled' } }),
      listed: timeline([], { '08T08:00': [listedAs('cancelled')] }),
    },
    (app) => app.changeTrip(FAMILY_PNR, () => ({ leaveLeadMin: 60 })),
  );
  await phone.until('09T12:00');
  expect(phone.titles()).toEqual(['Train cancelled']);
  expect(Date.parse(phone.told[0].at)).toBeLessThan(october('08T13:00'));
  expect(phone.told[0].data.link).toBe('/trains?from=BRC&to=NDLS&date=2025-10-08');
  expect(hasBackgroundWork(phone)).toBe(false);
});

test('a waitlist that fails is told, and so is a berth from the second chart', async () => {
  const phone = await watchingPhone('08T08:00', {
    family: timeline(WAITING, {
      '08T10:40': familyTicket(['WL 1', 'WL 2', 'NOSB'], { chartPrepared: true }),
      '08T20:46': CHARTED,
    }),
  });
  await phone.until('08T23:00');
  expect(phone.titles()).toEqual(['Waitlist did not clear', 'Chart prepared: Confirmed']);
});

test('watching only the onward ticket still follows the train that leads to it', async () => {
  const phone = phoneOnRailway('android', october('08T20:00'), {
    family: timeline(CHARTED),
    run: timeline({}, { '09T01:00': { lateMin: 150 } }),
  });
  await phone.visit(async (app) => {
    await app.save(FAMILY_PNR);
    await app.save(ONWARD_PNR);
    await app.startWatching(ONWARD_PNR);
  });
  await phone.until('09T10:00');
  expect(phone.titles()).toEqual(['Connection likely missed']);
});

test('someone meeting a train, with no PNR, hears of its arrival and not its departure', async () => {
  const phone = phoneOnRailway('android', october('08T12:00'), {
    run: timeline({ lateMin: 45, rows: { BRC: { platform: '4' }, NDLS: { platform: '9' } } }),
  });
  const leg = {
    trainNumber: '12951',
    trainName: null,
    startDate: '2025-10-08',
    fromCode: 'BRC',
    fromName: null,
    toCode: 'NDLS',
    toName: null,
    departsAtMs: october('08T21:16'),
    arrivesAtMs: october('09T08:32'),
  };
  const id = '12951-2025-10-08-BRC-NDLS';
  await phone.visit(async (app) => {
    await app.pinJourney([leg], { name: 'Amma', role: 'meeting' });
    await app.changeTrip(id, () => ({ leaveLeadMin: 45 }));
    await app.startWatching(id);
  });
  await phone.until('09T12:00');
  expect(phone.titles()).toEqual([
    '12951 is 45 min late',
    'Platform changed to 9',
    'Time to leave for New Delhi',
  ]);
  expect(phone.told[2]).toMatchObject({
    at: expect.stringContaining('09T08:12'),
    body: expect.stringMatching(/^Reaches New Delhi Thu 9 Oct, 09:17.*\nAmma/),
  });
});

test('getting up from one leg’s alarm offers the next leg’s', async () => {
  const phone = phoneOnRailway('android', october('09T07:00'), {
    family: timeline(CHARTED),
    positionAt: (atMs) => ({ lat: 28.64 - (october('09T08:32') - atMs) / HOUR_MS / 2, lng: 77.22 }),
  });
  await phone.visit(async (app) => {
    await app.save(FAMILY_PNR);
    await app.save(ONWARD_PNR);
  });
  await phone.arm({ stationCode: 'NDLS' });
  expect(await phone.sleep(2 * HOUR_MS)).toBe(true);
  expect(phone.told).toEqual([]);
  await phone.tap('dismiss');

  expect(phone.titles()).toEqual(['Next train: 12045 at 10:30']);
  expect(phone.told[0].data.link).toBe(
    '/alarm/new?station=CDG&train=12045&date=2025-10-09&from=NDLS&booked=1',
  );
});

test('a reminder that a force-stop erased is set again when the app is next opened', async () => {
  const phone = phoneOnRailway('android', october('08T12:00'), { family: timeline(CHARTED) });
  await phone.visit(async (app) => {
    await app.save(FAMILY_PNR);
    await app.changeTrip(FAMILY_PNR, () => ({ leaveLeadMin: 90 }));
  });
  phone.forceStop();
  await phone.visit(async () => {});
  await phone.until('08T20:00');
  await phone.visit(async () => {});
  await phone.until('08T23:00');
  expect(phone.told).toMatchObject([{ at: expect.stringContaining('08T19:46') }]);
});

test('requests that time out count towards the limit', async () => {
  const phone = await watchingPhone('08T06:00', {
    family: (atMs) => (atMs < october('08T06:30') ? WAITING : Promise.reject(new Error('Timeout'))),
  });
  await phone.until('09T12:00');
  expect([phone.requests.length, hasBackgroundWork(phone)]).toEqual([MOST_CHECKS, false]);
});

test('with no connection ahead, nothing wakes the phone of someone on board', async () => {
  const phone = await watchingPhone('08T17:00', { family: timeline(CHARTED) });
  await phone.until('08T22:30');
  expect(hasBackgroundWork(phone)).toBe(false);
});

test('a reminder that fell due while the phone was off comes once it is on, and opens its journey', async () => {
  const phone = phoneOnRailway('android', october('08T19:00'), { family: timeline(CHARTED) });
  await phone.visit(async (app) => {
    await app.save(FAMILY_PNR);
    await app.changeTrip(FAMILY_PNR, () => ({ leaveLeadMin: 90 }));
  });
  await phone.reboot(HOUR_MS);
  await phone.until('08T20:05');
  await phone.visit(async (app) => {
    phone.sendNotifyKitEvent('PRESS', phone.told[0]);
    await phone.wait();
    expect(app.tappedLinkStore.getState().link).toBe('/journeys/12951-2025-10-08-BRC-NDLS');
  });
  await phone.until('08T23:00');
  expect(phone.told).toMatchObject([{ at: expect.stringContaining('08T20:00') }]);
});

test('a train put off for hours after its reminder came gets another', async () => {
  const phone = await watchingPhone(
    '08T19:00',
    { family: timeline(CHARTED), run: timeline({}, { '08T19:50': { lateMin: 300 } }) },
    (app) => app.changeTrip(FAMILY_PNR, () => ({ leaveLeadMin: 120 })),
  );
  await phone.until('09T03:00');
  expect(phone.told.filter(({ title }) => title.startsWith('Time to leave'))).toMatchObject([
    { at: expect.stringContaining('08T19:16') },
    { at: expect.stringContaining('08T23:56') },
  ]);
});
