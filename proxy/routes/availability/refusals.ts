import { ProxyError } from '@/proxy/errors';
import type { JourneyProblem, JourneyProblems } from '@/src/domain/seats/journey';
import { MAX_DAYS_AHEAD } from '@/src/domain/travelDate';

const MESSAGES: Record<JourneyProblem, string> = {
  sameStation: 'From and to must be different stations.',
  offRoute: 'The train does not halt at this station.',
  wrongOrder: 'The train halts at this station before the boarding station, not after it.',
  endsHere: 'The train runs the other way: it ends at this station.',
  dateOutOfRange: `The date must fall between today and ${MAX_DAYS_AHEAD} days ahead, in India.`,
};

export function refuseAny(problems: JourneyProblems) {
  const messages = Object.entries(problems).map(([field, kind]) => `${field}: ${MESSAGES[kind]}`);
  if (messages.length > 0) throw new ProxyError('BAD_INPUT', { message: messages.join(' ') });
}
