import { plainText } from '../typedText';

/** A whole e-ticket has about 7,000 characters. Anything past this is refused unread. */
const PASTE_MAX_CHARS = 200_000;
/** A text with more ten-digit numbers than this is a list of something else. */
const MOST_CANDIDATES = 50;
const PNR_DIGITS = 10;
export const TRAIN_DIGITS = 5;

export type PnrReading =
  | { kind: 'found'; pnr: string }
  | { kind: 'ambiguous'; candidates: string[] }
  | { kind: 'wrongLength'; digitCount: number }
  | { kind: 'missing' }
  | { kind: 'tooLong' };

// Ten digits as tickets and people group them, or else a whole run of digits, never part of one.
const NUMBER =
  /(?:\d{3}[ -]{0,3}\d{3}[ -]{0,3}\d{4}|\d{5}[ -]\d{5})(?!\d)|(?:\d{3}-(?!\d{10}))?\d+/g;
const LABEL_MAX_CHARS = 32;
const PNR_LABEL = /(?:P\.?N\.?R|पी\.? ?एन\.? ?आर)(?:[\s:.#=*_"'(-]|no|num|number|is|नंबर|नं|संख्या)*$/i;
const OTHER_LABEL =
  /(?:\+91|\b(?:call|mob|mobile|ph|phone|tel|helpline|id|txn|ref)|मोबाइल|फ़?ोन)(?:[\s:.#-]|no|number|नंबर)*$/i;
/** An e-ticket's table has its headings in one row ("PNR, Train No., Class") and values in the next. */
const PNR_COLUMN = /\bPNR\b\D{0,12}\b(?:train|class|quota)\b\D{0,80}?(\d{10})(?!\d)/gi;
const ONLY_DIGITS = /^[\d\s.,-]*$/;

const digitsOf = (text: string) => text.replace(/\D/g, '');

function numbersIn(text: string) {
  return [...text.matchAll(NUMBER)].map(({ 0: written, index }) => ({
    digits: digitsOf(written),
    label: text.slice(Math.max(0, index - LABEL_MAX_CHARS), index),
  }));
}

/** Digits in any grouping. After a label, enough of them may be a PNR and a train's number. */
function isOneNumber(text: string) {
  const numberAt = text.search(/\d/);
  const isLabelled = PNR_LABEL.test(text.slice(0, numberAt).slice(-LABEL_MAX_CHARS));
  const isShort = digitsOf(text).length < PNR_DIGITS + TRAIN_DIGITS;
  return ONLY_DIGITS.test(isLabelled && isShort ? text.slice(numberAt) : text);
}

function asPnr(digits: string): PnrReading {
  if (digits.length === PNR_DIGITS) return { kind: 'found', pnr: digits };
  return digits ? { kind: 'wrongLength', digitCount: digits.length } : { kind: 'missing' };
}

/** Finds the PNR in a typed number or a pasted message. Nothing else in the text is returned. */
export function readPnr(typed: string): PnrReading {
  if (typed.length > PASTE_MAX_CHARS) return { kind: 'tooLong' };
  const text = plainText(typed).replace(/\s+/g, ' ');
  const numbers = numbersIn(text);
  const labelled = numbers.filter(({ label }) => PNR_LABEL.test(label));
  const inColumn = new Set([...text.matchAll(PNR_COLUMN)].map(([, digits]) => digits));
  const named = [...labelled, ...numbers.filter(({ digits }) => inColumn.has(digits))];
  const fitting = (named.length > 0 ? named : numbers).filter(
    ({ digits }) => digits.length === PNR_DIGITS,
  );

  const candidates = [...new Set(fitting.map(({ digits }) => digits))];
  if (candidates.length > MOST_CANDIDATES) return { kind: 'missing' };
  if (candidates.length > 1) return { kind: 'ambiguous', candidates };
  if (isOneNumber(text)) return asPnr(digitsOf(text));
  // A phone number must not be sent off as a PNR, least of all in place of a mistyped one.
  const best = fitting.find(({ label }) => !OTHER_LABEL.test(label)) ?? labelled[0];
  return asPnr(best?.digits ?? '');
}

export function pnrsIn(reading: PnrReading): string[] {
  if (reading.kind === 'found') return [reading.pnr];
  return reading.kind === 'ambiguous' ? reading.candidates : [];
}

/** What a field keeps of a pasted message: its numbers, and none of its names. */
export function withoutMessage(text: string, reading: PnrReading): string {
  return ONLY_DIGITS.test(plainText(text)) ? text : pnrsIn(reading).join(', ') || text;
}

/** `400 000 0001`, which is easier to read out and compare. It never breaks across lines. */
export const groupPnr = (pnr: string) =>
  [pnr.slice(0, 3), pnr.slice(3, 6), pnr.slice(6)].join('\u00a0');
