import { z } from 'zod';
import type { Ticket } from '../records/pnr';
import { dateSchema } from '../records/reply';
import { istDate } from '../time';
import { statusOf, worstPlaced } from './party';
import { parseStatus, type Status } from './status';

const QUEUE_KINDS = ['waitlisted', 'rac', 'confirmed'] as const;

const queuePlaceSchema = z.object({ kind: z.enum(QUEUE_KINDS), wlNumber: z.int().nullable() });

/** Where the worst-placed passenger stood at the last check of each day, oldest first. */
export const queueHistorySchema = z.array(queuePlaceSchema.extend({ date: dateSchema }));
type QueueHistory = z.infer<typeof queueHistorySchema>;

function queuePlace({ kind, wlNumber }: Status) {
  const queueKind = QUEUE_KINDS.find((each) => each === kind);
  const isUnnumberedWait = kind === 'waitlisted' && wlNumber === null;
  return queueKind && !isUnnumberedWait ? { kind: queueKind, wlNumber } : null;
}

/** The history ends on the day that everyone is confirmed. */
export function withCheck(history: QueueHistory, ticket: Ticket): QueueHistory {
  const passenger = worstPlaced(ticket);
  const place = passenger && queuePlace(statusOf(passenger));
  if (!place || (place.kind === 'confirmed' && history.at(-1)?.kind === 'confirmed'))
    return history;
  const date = istDate(Date.parse(ticket.fetchedAt));
  return [...history.filter((day) => day.date < date), { ...place, date }];
}

/** RAC is numbered apart from the waiting list, and is ahead of all of it. */
const RAC_SHARE = 0.3;

/** A bar for the booking and for each day checked. `height` is 1 for the furthest from a berth. */
export function queueBars(history: QueueHistory, ticket: Ticket) {
  const booked = queuePlace(parseStatus(worstPlaced(ticket)?.bookingStatus ?? ''));
  const days = [...(booked ? [{ ...booked, date: null }] : []), ...withCheck(history, ticket)];
  const furthest = (kind: Status['kind']) =>
    Math.max(0, ...days.flatMap((day) => (day.kind === kind ? (day.wlNumber ?? 1) : [])));
  const [mostWaiting, mostRac] = [furthest('waitlisted'), furthest('rac')];
  if (mostWaiting + mostRac === 0) return [];

  const racShare = mostWaiting === 0 ? 1 : mostRac === 0 ? 0 : RAC_SHARE;
  const heights = {
    confirmed: () => 0,
    rac: (place: number) => (racShare * place) / mostRac,
    waitlisted: (place: number) => racShare + ((1 - racShare) * place) / mostWaiting,
  };
  return days.map((day) => ({ ...day, height: heights[day.kind](day.wlNumber ?? 1) }));
}
