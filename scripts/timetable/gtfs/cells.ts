import { dateInput } from '@/src/domain/inputs';
import { dayNumber } from '@/src/domain/timetable/calendar';
import { quoted, type Cell } from './archive';

export const cellError = (cell: Cell, column: string, advice: string) =>
  new Error(`${column} is ${quoted(cell(column))}. ${advice}`);

export function dateIn(cell: Cell, column: string): string {
  const date = dateInput.safeParse(cell(column)).data;
  if (!date || date < '1970') throw cellError(cell, column, 'Write a date as YYYYMMDD.');
  return date;
}

export const dayIn = (cell: Cell, column: string) => dayNumber(dateIn(cell, column));

/** A pilgrims' circuit can take three weeks. Anything longer is a slip. */
const MAX_HOURS = 30 * 24;

/** Whole minutes, rounded down so that nobody is told to come after the train has left. */
export function minutesIn(cell: Cell, column: string): number | null {
  if (cell(column) === '') return null;
  const [, hours, minutes] = /^(\d{1,3}):([0-5]\d)(?::[0-5]\d)?$/.exec(cell(column)) ?? [];
  if (!(Number(hours) < MAX_HOURS)) {
    throw cellError(cell, column, `Write a time as HH:MM:SS, with hours below ${MAX_HOURS}.`);
  }
  return Number(hours) * 60 + Number(minutes);
}

export function decimalIn(cell: Cell, column: string): number | null {
  const text = cell(column);
  if (text === '') return null;
  if (!/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,2})?$/i.test(text)) {
    throw cellError(cell, column, 'Write a plain number, such as 1088 or 12.98.');
  }
  return Number(text);
}

export function choiceIn<Value>(cell: Cell, column: string, choices: Record<string, Value>): Value {
  if (Object.hasOwn(choices, cell(column))) return choices[cell(column)]!;
  throw cellError(cell, column, `Write ${Object.keys(choices).filter(Boolean).join(' or ')}.`);
}

/** The row of another table that a cell names. */
export function referenceIn<Value>(
  cell: Cell,
  column: string,
  rows: Map<string, Value>,
  file: string,
): Value {
  const row = rows.get(cell(column));
  if (row === undefined) throw cellError(cell, column, `It is not in ${file}.`);
  return row;
}
