// Devanagari to Malayalam keep their digits at the same place in each 128-character block.
const INDIC_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const OTHER_DIGIT = /[٠-٩۰-۹０-９]/g;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const DASH = /[\u2010-\u2015\u2212]/g;

/** Typed or pasted text with ASCII digits and dashes, and without invisible marks. */
export const plainText = (text: string) =>
  text
    .replace(INDIC_DIGIT, (digit) => String((digit.charCodeAt(0) % 16) - 6))
    .replace(OTHER_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(INVISIBLE, '')
    .replace(DASH, '-')
    .trim();

/** A number or code as people group it (`12 432`, `400-0000001`, `ndls`), closed up. */
export const compactCode = (text: string) => plainText(text).replace(/[\s-]/g, '').toUpperCase();

export const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/**
 * `2027/1/9`, `20270109`, `9 Jan 2027`, `Jan 9, 2027` or `19-01-2027` as `YYYY-MM-DD`. Anything
 * else comes back as it was, `09-01-2027` included: it could be January or September.
 */
export function plainDate(text: string): string {
  const parts = plainText(text)
    .toLowerCase()
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/[\s,./-]+/);
  const [first = '', second = '', third = ''] = parts;
  const monthNumber = (part: string) => MONTHS.indexOf(part.slice(0, 3)) + 1;
  const join = (year: string, month: string, day: string) =>
    `${year}-${String(monthNumber(month) || month).padStart(2, '0')}-${day.padStart(2, '0')}`;

  if (parts.length !== 3) return text;
  if (/^\d{4}$/.test(first)) return join(first, second, third);
  if (monthNumber(first) || Number(second) > 12) return join(third, first, second);
  const isDayFirst = monthNumber(second) || Number(first) > 12 || Number(first) === Number(second);
  return isDayFirst ? join(third, second, first) : text;
}
