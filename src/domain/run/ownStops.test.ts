import { october, overnight, reported, scheduleOf } from '@/test/live/trains';
import { endsOnRoute, isHoursAway, ownStops } from './ownStops';

const BOTH = { fromCode: 'RTM', toCode: 'NDLS' };
const UNTRACKED = { trackingMode: 'simulated' };

test.each([
  ['before the start', '08T12:00', BOTH, {}, 'RTM', true],
  ['for someone meeting the train', '08T23:00', { ...BOTH, isMeeting: true }, {}, 'NDLS', true],
  ['as the train nears', '08T23:00', BOTH, {}, 'RTM', false],
  ['past its time, but late', '09T01:00', BOTH, { lateMin: 200 }, 'RTM', true],
  ['once it has left', '09T01:00', BOTH, {}, 'NDLS', true],
  [
    'when the first is missed',
    '08T23:00',
    BOTH,
    { rows: { RTM: { status: 'diverted' } } },
    'NDLS',
    true,
  ],
  ['with no destination', '09T01:00', { fromCode: 'RTM' }, {}, undefined, false],
  ['with no destination or report', '09T01:00', { fromCode: 'RTM' }, UNTRACKED, 'RTM', false],
  ['with no stations, hours before the start', '08T12:00', {}, {}, undefined, true],
])(
  '%s, the leading stop and whether it is hours away',
  async (_, now, ends, options, code, isFar) => {
    const status = await reported(overnight, '08', now, options);
    const own = ownStops(status, ends, october(now));
    expect([own.leading?.stationCode, isHoursAway(status, own, october(now))]).toEqual([
      code,
      isFar,
    ]);
  },
);

test.each([
  [BOTH, BOTH],
  [{ fromCode: 'PUNE', toCode: 'KOTA' }, { toCode: 'KOTA' }],
  [{ fromCode: 'BRC', toCode: 'PUNE' }, { fromCode: 'BRC' }],
  [{ fromCode: 'KOTA', toCode: 'BRC' }, {}],
])('of %j the route serves %j', async (asked, served) => {
  expect(endsOnRoute((await scheduleOf(overnight)).stops, asked)).toEqual(served);
});
