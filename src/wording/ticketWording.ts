import { isTextKey, type Translate } from '@/constants/i18n';
import type { PnrReading } from '@/src/domain/pnr/readPnr';
import { berthSeekers, statusOf, worstPlaced } from '@/src/domain/pnr/party';
import { isQueued, type Status } from '@/src/domain/pnr/status';
import type { Passenger, PnrRecord } from '@/src/domain/records/pnr';

const COUNTED_KINDS = ['confirmed', 'released', 'rac', 'waitlisted', 'unknown'] as const;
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
export function shortStatus(t: Translate, { kind, wlNumber }: Pick<Status, 'kind' | 'wlNumber'>) {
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

/** The whole party: `WL 12`, `Confirmed`, `WL 3, 4`, or `1 confirmed, 1 RAC, 2 waiting`. */
export function partyStatus(t: Translate, ticket: PnrRecord) {
  const seekers = berthSeekers(ticket);
  const worst = worstPlaced(ticket);
  if (!worst) return '';
  const status = statusOf(worst);
  if (seekers.every(({ kind }) => kind === status.kind)) {
    if (status.kind === 'unknown') return statusAsItCame(t, worst);
    const places = seekers.flatMap(({ wlNumber }) => wlNumber ?? []).sort((a, b) => a - b);
    if (status.kind === 'waitlisted' && places.length === 0) return t('pnr_kind_waitlisted');
    const listed = places.length > 2 ? `${places[0]}–${places.at(-1)}` : places.join(', ');
    return `${shortStatus(t, { ...status, wlNumber: null })} ${listed}`.trim();
  }
  return COUNTED_KINDS.flatMap((counted) => {
    const count = seekers.filter(({ kind }) => kind === counted).length;
    return count > 0 ? t(`pnr_count_${counted}`, { count }) : [];
  }).join(', ');
}

/** `Coach B2 · Berth 17, 20`. Empty while nobody has a place. */
export function partyPlaces(t: Translate, ticket: PnrRecord) {
  const placed = berthSeekers(ticket).filter(({ coach }) => coach);
  const places = [...new Map(placed.map((status) => [status.coach, status])).values()].map(
    (first) => {
      const berths = placed.flatMap(({ coach, berth }) => (coach === first.coach && berth) || []);
      return placeOrStatus(t, { ...first, berth: [...new Set(berths)].join(', ') }, ticket);
    },
  );
  return dotted(...places);
}

/** The ticket in one line. Berths for everyone need no word that they are confirmed. */
export function ticketSummary(t: Translate, ticket: PnrRecord) {
  const places = partyPlaces(t, ticket);
  const seekers = berthSeekers(ticket);
  const isAllPlaced = places && seekers.every(({ coach }) => coach);
  if (isAllPlaced && seekers.every(({ kind }) => kind === 'confirmed')) return places;
  // Until the chart, the news is whoever still waits.
  return dotted(partyStatus(t, ticket), (isAllPlaced || ticket.chartPrepared) && places);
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
