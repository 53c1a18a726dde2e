import fc from 'fast-check';
import { disruptionsSchema } from '@/src/domain/records/disruptions';
import { describeWith } from '@/test/support/describeWith';
import { recordedReply } from '@/test/support/needs';
import { fetchDisruptions } from './disruptions';

const adapt = async (trains) =>
  disruptionsSchema.parse(await fetchDisruptions(async (_, schema) => schema.parse({ trains })))
    .runs;

const row = (fields) => ({ trainNumber: '12432', startDate: '2026-12-31', ...fields });

test.each([
  [
    '[Train is Rescheduled, Now it will start from Train Source: KOTA JN(KOTA) at 00:30 01-Jan (05:30 hrs. late) (Tentative)] [Train is Diverted between: NAGDA JN(NAD)  to GODHRA JN(GDA)]',
    {
      kinds: ['diverted', 'rescheduled'],
      rescheduledTo: '2027-01-01T00:30:00+05:30',
      rescheduledByMin: 330,
      diversions: [{ fromCode: 'NAD', toCode: 'GDA' }],
    },
  ],
  [
    '[Train is Partially Cancelled from: DR. AMBEDKAR NAGAR (MHOW)(DADN) to RATLAM JN(RTM). Now it will starts from its New Source: RATLAM JN(RTM)  at 05:40 31-Dec (Tentative)]',
    {
      kinds: ['partlyCancelled'],
      newOriginCode: 'RTM',
      newTerminusCode: null,
      cancelledStretches: [{ fromCode: 'DADN', toCode: 'RTM' }],
      rescheduledTo: null,
    },
  ],
  [
    '[Train is Partially Cancelled from: JHS to NZM. Now it will terminate at its New Destination: JHS]',
    { kinds: ['partlyCancelled'], newTerminusCode: 'VGLJ' },
  ],
  ['08:05 AM Kalyan(F) local from Dadar : Cancelled', { kinds: ['cancelled'] }],
])('reads %s', async (message, expected) => {
  expect(await adapt([row({ primaryType: 'MULTIPLE', message })])).toMatchObject([expected]);
});

test.each([
  'Cancelled until the track is restored',
  'Cancelled as its pairing train is rescheduled',
  'Train is cancelled from 01-Dec to 28-Feb',
])('a cancellation stays one when its notice says: %s', async (message) => {
  expect(await adapt([row({ primaryType: 'CANCELLED', message })])).toMatchObject([
    { kinds: ['cancelled'] },
  ]);
});

test('a row that repeats its exception says it once', async () => {
  const message = '[Train is Diverted between: NAD to GDA]';
  const [run] = await adapt([
    row({ primaryType: 'DIVERTED', message, exceptions: [{ type: 'DIVERTED', message }] }),
  ]);
  expect([run.diversions.length, run.notices]).toEqual([1, [message.slice(1, -1)]]);
});

test('a malformed, unexplained or withdrawn row costs only itself', async () => {
  const runs = await adapt([
    row({ startDate: 'soon', primaryType: 'CANCELLED' }),
    row({ primaryType: 'UNKNOWN' }),
    row({ primaryType: 'CANCELLED', message: 'Cancellation is revoked' }),
    row({ trainNumber: '12951', primaryType: 'CANCELLED' }),
  ]);
  expect(runs).toMatchObject([{ trainNumber: '12951', kinds: ['cancelled'] }]);
});

test('no text or field makes a rescheduled run fail the list, or read as cancelled', () =>
  fc.assert(
    fc.asyncProperty(fc.string(), fc.jsonValue({ maxDepth: 2 }), async (message, junk) => {
      const rescheduled = { originalTime: junk, newTime: junk, delayMinutes: junk };
      const exceptions = [{ type: 'RESCHEDULED', message, rescheduled, diverted: junk }];
      expect(await adapt([row({ exceptions })])).toMatchObject([{ kinds: ['rescheduled'] }]);
    }),
  ));

describeWith('../shared')('the recorded nationwide list', () => {
  test('every notice gives its kind, and its stations or its delay', async () => {
    const rows = recordedReply('exceptions-all-reshaped').flatMap(({ data }) =>
      Object.entries(data.by_train).flatMap(([trainNumber, listed]) =>
        listed.map(({ start_date: startDate, type: primaryType, message }) => ({
          trainNumber,
          startDate,
          primaryType,
          message,
        })),
      ),
    );
    const runs = await adapt(rows);
    const hasDetail = {
      cancelled: (run) => !/partial/i.test(run.notices.join()),
      partlyCancelled: (run) =>
        run.cancelledStretches.length > 0 && (run.newOriginCode ?? run.newTerminusCode),
      diverted: (run) => run.diversions.length > 0,
      rescheduled: (run) => run.rescheduledByMin > 0,
    };
    expect(runs).toHaveLength(rows.length);
    expect(runs.filter((run) => !run.kinds.every((kind) => hasDetail[kind](run)))).toEqual([]);
  });
});
