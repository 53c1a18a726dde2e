import { z } from 'zod';
import { compactCode, plainDate } from './typedText';

/** Each input's rule, declared once for forms, links and the proxy. */
const typed = (clean: (text: string) => string) =>
  z.string().max(64, { abort: true }).overwrite(clean);

export const trainNumberInput = typed(compactCode).regex(
  /^\d{5}$/,
  'A train number has exactly 5 digits.',
);

export const pnrInput = typed(compactCode).regex(/^\d{10}$/, 'A PNR has exactly 10 digits.');

export const stationCodeInput = typed(compactCode).regex(
  /^[A-Z]{1,5}$/,
  'A station code has 1 to 5 letters.',
);

export const classCodeInput = typed(compactCode).regex(
  /^[A-Z0-9]{2}$/,
  'A class code has 2 characters, such as SL or 3A.',
);

const quotaCode = (text: string) =>
  compactCode(text).replace('GENERAL', 'GN').replace('TATKAL', 'TQ');

export const quotaInput = typed(quotaCode).pipe(z.enum(['GN', 'TQ'], 'The quota is GN or TQ.'));
export type Quota = z.infer<typeof quotaInput>;

export const dateInput = typed(plainDate).pipe(
  z.iso.date(
    'The date does not exist, or its day and month could be swapped. Write it as YYYY-MM-DD.',
  ),
);

const SHOWN_MAX_CHARS = 24;

/** The clean value, or else the start of the text, to be shown beside its error. */
export const cleanOrKept = (input: z.ZodType<string>, text: string) =>
  input.safeParse(text).data ?? String(text).slice(0, SHOWN_MAX_CHARS);
