import { aTrip } from '@/test/builders/trips';
import { october } from '@/test/live/trains';
import { familyTicket } from '@/test/trips/railway';
import { isAlarmDone } from './alarms';
import { standingOf } from './standing';

test.each([
  ['dismissed', 'NDLS', '09T08:20', true],
  ['dismissed', 'NDLS', '09T05:00', false],
  ['dismissed', 'KOTA', '09T08:20', false],
  ['cancelled', 'NDLS', '09T08:20', false],
])(
  'after a %s alarm for %s, at %s, no other is needed: %s',
  async (endReason, destCode, at, isDone) => {
    const standing = standingOf(await aTrip(familyTicket(['CNF'])), october(at));
    const alarm = { endReason, destCode, trainNumber: '12951', run: { startDate: '2025-10-08' } };
    expect(isAlarmDone(standing, [alarm], october(at))).toBe(isDone);
  },
);
