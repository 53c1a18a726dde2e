import { standingOf } from '@/src/domain/trip/standing';
import { withRoute } from '@/src/domain/trip/updates';
import { aTrip } from '@/test/builders/trips';
import { october, overnight, scheduleOf } from '@/test/live/trains';
import { familyTicket } from '@/test/trips/railway';
import { leaveNotice } from './tripNotices';
import { wordingFor } from './wording';

test('a notice names the night of a train after midnight, and labels a sample journey', async () => {
  const pinned = { ...(await aTrip(familyTicket(['CNF'], { boardingCode: 'RTM' }))), ticket: null };
  const trip = withRoute(pinned, { ...(await scheduleOf(overnight)), sample: true });
  const nowMs = october('07T12:00');
  const wording = wordingFor({ language: 'en', clock24: true });
  const { body } = leaveNotice(standingOf(trip, nowMs), 60, {
    wording,
    stationName: String,
    nowMs,
  });
  expect(body).toMatch(/^Leaves RTM Wed 8 Oct, 00:23 \(Tuesday night\).*\nSample data · 12951/);
});
