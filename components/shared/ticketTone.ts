import type { Status } from '@/constants/colors';
import type { StatusKind } from '@/src/domain/pnr/status';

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
