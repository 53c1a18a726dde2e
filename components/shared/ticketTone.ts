import type { Status } from '@/constants/colors';
import { statusOf, worstPlaced } from '@/src/domain/pnr/party';
import type { StatusKind } from '@/src/domain/pnr/status';
import type { PnrRecord } from '@/src/domain/records/pnr';

export const TONE_BY_KIND: Record<StatusKind, Status> = {
  confirmed: 'good',
  rac: 'info',
  waitlisted: 'warning',
  cancelled: 'bad',
  modified: 'bad',
  berthless: 'neutral',
  released: 'neutral',
  unknown: 'neutral',
};

export const TONE_BY_RISK = { none: 'neutral', atRisk: 'warning', gone: 'bad' } as const;

/** A party is as well off as its worst-placed member. */
export function partyTone(ticket: PnrRecord): Status {
  const worst = worstPlaced(ticket);
  return worst ? TONE_BY_KIND[statusOf(worst).kind] : 'neutral';
}
