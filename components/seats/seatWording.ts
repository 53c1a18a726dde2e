import type { Status } from '@/constants/colors';
import type { TextKey } from '@/constants/i18n';
import type { Quota } from '@/src/domain/inputs';
import type { Availability } from '@/src/domain/records/seats';
import type { TrainSummary } from '@/src/domain/records/train';
import { isOffered } from '@/src/domain/seats/grid';
import type { NoSeatReason } from '@/src/domain/seats/seatStatus';
import { istDate } from '@/src/domain/time';
import type { Wording } from '@/src/wording/wording';

type Look = [tone: Status, word: TextKey, meaning: TextKey];

const LOOKS: Record<Exclude<Availability['status'], 'NA'> | NoSeatReason, Look> = {
  AVAILABLE: ['good', 'seats_word_available', 'seats_means_available'],
  RAC: ['info', 'seats_word_rac', 'seats_means_rac'],
  WL: ['warning', 'seats_word_wl', 'seats_means_wl'],
  REGRET: ['bad', 'seats_word_regret', 'seats_means_regret'],
  cancelled: ['bad', 'seats_word_cancelled', 'seats_means_cancelled'],
  closed: ['neutral', 'seats_word_closed', 'seats_means_closed'],
  charted: ['neutral', 'seats_word_closed', 'seats_means_charted'],
  departed: ['neutral', 'seats_word_departed', 'seats_means_departed'],
  doesNotRun: ['neutral', 'seats_word_no_run', 'does_not_run'],
  notOpen: ['neutral', 'seats_word_opens', 'seats_means_opens_gn'],
  noTatkal: ['neutral', 'seats_word_no_tatkal', 'seats_means_no_tatkal'],
  unlisted: ['neutral', 'seats_word_unlisted', 'seats_means_unlisted'],
  unknown: ['neutral', 'seats_word_unknown', 'seats_means_unknown'],
};

export function seatLook({ status, reason, opensAt, quota }: Availability) {
  const kind = status === 'NA' ? (reason ?? 'closed') : status;
  const [tone, word, meaning] = LOOKS[opensAt ? 'notOpen' : kind];
  return { tone, word, meaning: opensAt && quota === 'TQ' ? 'seats_means_opens_tq' : meaning };
}

/** `MMCT 17:00 → NDLS 08:32` */
export const timesText = ({ clock }: Wording, train: TrainSummary) =>
  `${train.fromCode} ${clock(train.departs)} → ${train.toCode} ${clock(train.arrives)}`;

export const quotaName = ({ t }: Wording, quota: Quota) =>
  t(quota === 'TQ' ? 'seats_quota_tq' : 'seats_quota_gn');

/** `3A Third AC`, or the code alone for a class that has no name. */
export const classTitle = ({ className }: Wording, code: string) =>
  className(code) === code ? code : `${code} ${className(code)}`;

export const openingText = (wording: Wording, opening: { opensAt: string; quota: Quota }) =>
  wording.t(opening.quota === 'TQ' ? 'seats_opens_tq' : 'seats_opens_gn', {
    date: wording.date(istDate(Date.parse(opening.opensAt))),
    time: wording.time(opening.opensAt),
  });

/** As the railway writes it: `AVAILABLE-42`, `WL 12`. */
export function statusText(wording: Wording, cell: Availability) {
  const { opensAt, quota, status, count } = cell;
  if (opensAt) return openingText(wording, { opensAt, quota });
  const word = wording.t(seatLook(cell).word);
  return count === null ? word : [word, count].join(status === 'AVAILABLE' ? '-' : ' ');
}

/** The status and the fare, to be read aloud or sent on. */
export function offerText(wording: Wording, cell: Availability) {
  const status = statusText(wording, cell);
  if (!isOffered(cell)) return status;
  if (cell.fareInr === null) return `${status}, ${wording.t('seats_fare_unknown')}`;
  const fare = wording.rupees(cell.fareInr);
  return `${status}, ${cell.isFareApproximate ? wording.t('seats_fare_about', { fare }) : fare}`;
}

export const fareFigure = (
  { rupees }: Wording,
  { fareInr, isFareApproximate }: Pick<Availability, 'fareInr' | 'isFareApproximate'>,
) => (fareInr === null ? '' : `${isFareApproximate ? '≈' : ''}${rupees(fareInr)}`);
