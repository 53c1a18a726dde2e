export type StatusKind =
  | 'confirmed'
  | 'rac'
  | 'waitlisted'
  | 'cancelled'
  /** Cancelled or changed: the railway does not say which. */
  | 'modified'
  /** A child booked without a berth. */
  | 'berthless'
  /** Given other accommodation. */
  | 'released'
  | 'unknown';

export type WaitingList = 'general' | 'remote' | 'pooled' | 'tatkal' | 'roadside' | 'request';

export interface Status {
  kind: StatusKind;
  /** Null for a plain `WL`, which names no list. */
  list: WaitingList | null;
  wlNumber: number | null;
  coach: string | null;
  berth: string | null;
  berthType: string | null;
}

const LISTS = new Map<string, WaitingList>([
  ['GNWL', 'general'],
  ['RLWL', 'remote'],
  ['RLGN', 'remote'],
  ['PQWL', 'pooled'],
  ['TQWL', 'tatkal'],
  ['CKWL', 'tatkal'],
  ['TKWL', 'tatkal'],
  ['RSWL', 'roadside'],
  ['RQWL', 'request'],
]);

const KINDS = new Map<string, StatusKind>([
  ['CNF', 'confirmed'],
  ['CONFIRMED', 'confirmed'],
  ['RAC', 'rac'],
  ['WL', 'waitlisted'],
  ...[...LISTS.keys()].map((word) => [word, 'waitlisted'] as const),
  ['CAN', 'cancelled'],
  ['CANCELLED', 'cancelled'],
  ['WEBCAN', 'cancelled'],
  ['WEBCANRF', 'cancelled'],
  ['MOD', 'modified'],
  ['NOSB', 'berthless'],
  ['REL', 'released'],
  ['RELEASED', 'released'],
]);

const BERTH_TYPES = ['LB', 'MB', 'UB', 'SL', 'SU', 'SM', 'WS', 'AS', 'MS', 'MD', 'CB', 'CP'];

const STATUS_MAX_CHARS = 64;
const WORD_THEN_NUMBER = new RegExp(`\\b(${[...KINDS.keys()].join('|')})(?=\\d)`, 'g');
/** `WL 12,RLGN` names its list last. */
const LIST_LAST = new RegExp(`^(.*\\d) (${[...LISTS.keys()].join('|')})$`);
/** With no status word to vouch for it, only a coach name that the railway uses counts. */
const BARE_PLACE = /^(R ?)?((?:[SBAHMCEDFG]E?|HA|HB|AB|DL)\d{1,2} (?:[A-Z] )?0*[1-9].*)$/;
/** What follows the status word: coach, cabin letter, number, then berth type and quota. */
const DETAILS = /^(?: ([A-Z]{1,3}\d{1,2})(?: ([A-Z]))?)?(?: (\d{1,4}))?((?: [A-Z]{2})*)$/;

const UNKNOWN: Status = {
  kind: 'unknown',
  list: null,
  wlNumber: null,
  coach: null,
  berth: null,
  berthType: null,
};

export const isQueued = (kind: StatusKind) => kind === 'waitlisted' || kind === 'rac';
export const isCancelled = (kind: StatusKind) => kind === 'cancelled' || kind === 'modified';
export const canHoldBerth = (kind: StatusKind) =>
  kind === 'confirmed' || kind === 'rac' || kind === 'released';
export const isBerthType = (code: string) => BERTH_TYPES.includes(code);

function toWords(text: string): string[] {
  return text
    .toUpperCase()
    .replace(/\bW\/L/g, 'WL')
    .replace(WORD_THEN_NUMBER, '$1 ')
    .replace(/[\s/,()[\]-]+/g, ' ')
    .trim()
    .replace(BARE_PLACE, (_, oldRac, place) => `${oldRac ? 'RAC' : 'CNF'} ${place}`)
    .replace(LIST_LAST, '$2 $1')
    .split(' ');
}

/** Reads the railway's status text. Text that it cannot wholly account for is `unknown`. */
export function parseStatus(text: string): Status {
  if (text.length > STATUS_MAX_CHARS) return UNKNOWN;
  const words = toWords(text);

  // In `GNWL45/WL12` the last status holds now, and what comes before is its history.
  const statusAt = words.findLastIndex((word) => KINDS.has(word));
  const history = words.slice(0, statusAt + 1);
  const kind = KINDS.get(history.at(-1) ?? '');
  const details = DETAILS.exec(['', ...words.slice(statusAt + 1)].join(' '));
  const isHistorySound = history.every((word) => KINDS.has(word) || /^\d+$/.test(word));
  if (!kind || !details || !isHistorySound) return UNKNOWN;

  const [, coach, cabin, digits, codes = ''] = details;
  const number = Number(digits) || null;
  const list = history.map((word) => LISTS.get(word)).find(Boolean) ?? null;
  const status = { ...UNKNOWN, kind, list };

  if (!coach) return { ...status, wlNumber: isQueued(kind) ? number : null };
  if (!canHoldBerth(kind)) return status;
  if (!number) return { ...status, coach };
  return {
    ...status,
    coach,
    berth: cabin ? `${cabin} ${number}` : String(number),
    berthType: codes.split(' ').find(isBerthType) ?? null,
  };
}
