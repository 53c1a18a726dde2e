import { z } from 'zod';
import { isNegativeAnswer, ProxyError } from '@/proxy/errors';
import type { Disruptions } from '@/src/domain/records/disruptions';
import { dateSchema } from '@/src/domain/records/reply';
import type { RailRadarCall } from './call';
import { readExceptions } from './exceptions';
import { trainRows } from './listFields';
import { exceptionsField, type WireException } from './liveReply';
import { splitNotices } from './notices';
import { optionalText } from './routeFields';

const rowSchema = z.object({
  trainNumber: z.string(),
  startDate: dateSchema,
  primaryType: optionalText,
  message: optionalText,
  exceptions: exceptionsField,
});

const replySchema = z.object({ trains: trainRows(rowSchema) });

/** The row's own type and message stand in for whatever its `exceptions` leave out. */
function exceptionsOf({ primaryType, message, exceptions }: z.infer<typeof rowSchema>) {
  const listed = exceptions.flatMap((exception) => splitNotices(exception.message));
  const unlisted = splitNotices(message).filter((notice) => !listed.includes(notice));
  const summary: WireException = {
    type: primaryType ?? '',
    message: unlisted.map((notice) => `[${notice}]`).join(''),
    diverted: null,
    partiallyCancelled: null,
    rescheduled: null,
  };
  return exceptions.length > 0 && unlisted.length === 0 ? exceptions : [...exceptions, summary];
}

/** The list always exists, so "not found" is a failure to back off from, not an answer to cache. */
function asFailure(error: unknown): never {
  if (!(error instanceof ProxyError && isNegativeAnswer(error))) throw error;
  throw new ProxyError('PROVIDER_FAILED', { note: `${error.code}: run provider:check` });
}

export async function fetchDisruptions(call: RailRadarCall): Promise<Disruptions> {
  const { trains } = await call('/trains/exceptions', replySchema, { type: 'all' }).catch(
    asFailure,
  );
  const runs = trains.map((row) => ({
    trainNumber: row.trainNumber,
    startDate: row.startDate,
    ...readExceptions(exceptionsOf(row), row.startDate),
  }));
  return { runs: runs.filter(({ kinds }) => kinds.length > 0) };
}
