import { isTextKey, type Translate } from '@/constants/i18n';
import type { PnrReading } from '@/src/domain/pnr/readPnr';
import { standingOf, worstPlaced } from '@/src/domain/pnr/standing';
import { isQueued, type Status } from '@/src/domain/pnr/status';
import type { Passenger, PnrRecord } from '@/src/domain/records/pnr';

const SEATED_CLASSES = ['CC', 'EC', '2S', 'EV', 'EA', 'VS', 'VC', 'CH'];

/** Joins the parts that are known. */
export const dotted = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');

export const pnrTitle = (t: Translate, pnr: string) => t('pnr_number', { pnr });

/** Plain words for a quota or berth code. One that Seeti has none for is shown as it came. */
export function codeInWords(t: Translate, kind: 'quota' | 'berth', code: string | null) {
  const key = `pnr_${kind}_${code?.toLowerCase()}`;
  return isTextKey(key) ? t(key) : code;
}

/** For a status that Seeti cannot read. */
export const statusAsItCame = (t: Translate, { currentStatus }: Passenger) =>
  currentStatus || t('pnr_no_status');

/** `WL 12`, `RAC 6` or `Confirmed`. */
export function shortStatus(t: Translate, { kind, wlNumber }: Status) {
  if (!isQueued(kind)) return t(`pnr_kind_${kind}`);
  return [kind === 'rac' ? 'RAC' : 'WL', wlNumber].filter(Boolean).join(' ');
}

/** `Coach B4 · Berth 41`, or the short status of a passenger who has no place yet. */
export function placeOrStatus(t: Translate, status: Status, { classCode }: PnrRecord) {
  const { coach, berth } = status;
  if (!coach) return shortStatus(t, status);
  const berthKey = SEATED_CLASSES.includes(classCode ?? '') ? 'pnr_seat' : 'pnr_berth';
  return dotted(t('pnr_coach', { coach }), berth && t(berthKey, { berth }));
}

/** The ticket in one line: `WL 12`, or `Coach B2 · Berth 17, 20`. */
export function ticketSummary(t: Translate, ticket: PnrRecord) {
  const passenger = worstPlaced(ticket);
  if (!passenger) return '';
  const worst = standingOf(passenger);
  if (worst.kind === 'unknown') return statusAsItCame(t, passenger);

  const placed = ticket.passengers.map(standingOf).filter(({ coach }) => coach);
  // Until the chart, the news is whoever still waits. After it, where everyone sits.
  const coaches = worst.coach || ticket.chartPrepared ? placed.map(({ coach }) => coach) : [];
  const places = [...new Set(coaches)].map((coach) => {
    const berths = placed.flatMap((each) => (each.coach === coach && each.berth) || []);
    return placeOrStatus(t, { ...worst, coach, berth: [...new Set(berths)].join(', ') }, ticket);
  });
  return dotted(...places, (worst.kind !== 'confirmed' || !worst.coach) && shortStatus(t, worst));
}

/** Why a text cannot be checked as it stands. */
export function readingError(t: Translate, reading: PnrReading): string | undefined {
  switch (reading.kind) {
    case 'found':
      return undefined;
    case 'ambiguous':
      return t('pnr_which');
    case 'wrongLength':
      return t('pnr_error_length', { count: reading.digitCount });
    case 'missing':
      return t('pnr_error_missing');
    case 'tooLong':
      return t('pnr_error_too_long');
  }
}
