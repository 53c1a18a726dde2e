import type { TextKey, Translate } from '@/constants/i18n';
import type { ChoiceProblems, SeatField } from '@/src/domain/seats/choices';
import type { JourneyProblem } from '@/src/domain/seats/journey';
import { MAX_DAYS_AHEAD } from '@/src/domain/travelDate';

const BY_PROBLEM: Record<JourneyProblem, TextKey> = {
  sameStation: 'error_same_station',
  offRoute: 'seats_error_off_route',
  wrongOrder: 'seats_error_wrong_order',
  endsHere: 'seats_error_ends_here',
  dateOutOfRange: 'seats_error_date',
};

const WHEN_UNREADABLE: Record<SeatField, TextKey> = {
  train: 'seats_error_train',
  from: 'seats_error_from',
  to: 'seats_error_to',
  date: 'error_link_date',
  quota: 'seats_error_quota',
  class: 'seats_error_class',
};

export function problemText(t: Translate, problems: ChoiceProblems, field: SeatField) {
  const problem = problems[field];
  if (!problem) return undefined;
  const key = problem === 'unreadable' ? WHEN_UNREADABLE[field] : BY_PROBLEM[problem];
  return t(key, { days: MAX_DAYS_AHEAD });
}
