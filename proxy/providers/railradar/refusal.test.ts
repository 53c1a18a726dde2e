import fc from 'fast-check';
import { describeWith } from '@/test/support/describeWith';
import { recordedReply } from '@/test/support/needs';
import { refusal } from './refusal';

describeWith('../shared')('recorded refusals', () => {
  it.each([
    ['error-train-not-found', 404, 'NOT_FOUND'],
    ['error-pnr-flushed', 404, 'NOT_FOUND'],
    ['error-class-not-on-train', 404, 'NOT_FOUND'],
    ['error-plan-upgrade', 403, 'PLAN_LACKS_CALL'],
    ['error-validation-date', 400, 'BAD_INPUT'],
  ])('reads %s, with status %i or 200, as %s', (name, status, code) => {
    expect([status, 200].map((each) => refusal(each, recordedReply(name), 0).code)).toEqual([
      code,
      code,
    ]);
  });
});

it('never takes a reply that it does not understand for "not found"', () => {
  const error = fc.record({
    code: fc.jsonValue(),
    message: fc.jsonValue(),
    details: fc.jsonValue(),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(200, 404, 500),
      fc.oneof(fc.jsonValue(), fc.record({ error })),
      (status, body) => {
        expect(refusal(status, body, 0).code).toBe('PROVIDER_FAILED');
      },
    ),
  );
});

it('promises no reopening once a closure has outrun its time', () => {
  const error = { code: 'PRS:MAINTENANCE', details: { retryAfter: '2027-01-08T00:20:00+05:30' } };
  const { code, details } = refusal(503, { error }, Date.parse('2027-01-08T00:25:00+05:30'));
  expect([code, details.reopensAt]).toEqual(['PROVIDER_UNAVAILABLE', undefined]);
});

it('says why a run of long ago is refused', () => {
  expect(refusal(403, { error: { code: 'HISTORICAL_NOT_INCLUDED' } }, 0)).toMatchObject({
    status: 400,
    message: 'date: The run is too old to look up.',
  });
});
