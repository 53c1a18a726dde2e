import type { z } from 'zod';
import { classCodeInput, cleanOrKept, dateInput, quotaInput, trainNumberInput } from '../inputs';
import type { Reply } from '../records/reply';
import type { Schedule } from '../records/schedule';
import type { SeatJourney } from '../records/seats';
import { currentStationInput } from '../stations/currentStationInput';
import { journeyProblems, type JourneyProblem } from './journey';

export const SEAT_FIELDS = ['train', 'from', 'to', 'date', 'quota', 'class'] as const;
export type SeatField = (typeof SEAT_FIELDS)[number];

/** What the form holds and a link carries. */
export type SeatChoices = Record<SeatField, string>;

export type ChoiceProblems = Partial<Record<SeatField, JourneyProblem | 'unreadable'>>;

const INPUTS: Record<SeatField, z.ZodType<string>> = {
  train: trainNumberInput,
  from: currentStationInput,
  to: currentStationInput,
  date: dateInput,
  quota: quotaInput,
  class: classCodeInput,
};

/** Cleans what can be read. The rest is kept, to be shown beside its error. */
export function readChoices(link: Partial<SeatChoices> | undefined, today: string): SeatChoices {
  const choices: SeatChoices = { train: '', from: '', to: '', date: today, quota: 'GN', class: '' };
  for (const field of SEAT_FIELDS) {
    const text = String(link?.[field] ?? '').trim();
    if (text) choices[field] = cleanOrKept(INPUTS[field], text);
  }
  return choices;
}

/** Only the provider's schedule rules a station out: the bundled one may lack a new halt. */
export function choiceProblems(
  choices: SeatChoices,
  today: string,
  schedule?: Reply<Schedule> | null,
) {
  const stops = schedule?.timetable ? undefined : schedule?.stops;
  const problems: ChoiceProblems = journeyProblems(choices, today, stops);
  for (const field of SEAT_FIELDS) {
    const isOptional = field === 'class' && choices.class === '';
    if (!isOptional && !INPUTS[field].safeParse(choices[field]).success) {
      problems[field] = 'unreadable';
    }
  }
  return problems;
}

/** Null while any choice has a problem. */
export function chosenJourney(
  choices: SeatChoices,
  today: string,
  schedule?: Reply<Schedule> | null,
): SeatJourney | null {
  if (Object.keys(choiceProblems(choices, today, schedule)).length > 0) return null;
  const { train, from, to, date, quota } = choices;
  return { trainNumber: train, from, to, date, quota: quotaInput.parse(quota) };
}
