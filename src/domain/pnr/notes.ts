import type { PnrRecord } from '../records/pnr';
import { chanceOf, isTicketCancelled, mayTravel, standingOf } from './standing';
import { isCancelled, type WaitingList } from './status';

/** Why nobody travels on the ticket. Null while somebody may. */
export function setbackOf(ticket: PnrRecord) {
  if (ticket.trainCancelled) return 'train_cancelled';
  if (!isTicketCancelled(ticket)) return mayTravel(ticket) ? null : 'not_cleared';
  const isCertain = ticket.passengers.every((each) => standingOf(each).kind === 'cancelled');
  return isCertain ? 'ticket_cancelled' : 'ticket_modified';
}

/** Those who need a berth of their own. */
export const berthSeekers = ({ passengers }: PnrRecord) =>
  passengers.map(standingOf).filter(({ kind }) => kind !== 'berthless' && !isCancelled(kind));

type Note =
  'estimate' | 'waiting' | 'left_behind' | 'rac' | 'first_ac' | Exclude<WaitingList, 'general'>;

/** The railway's rules that bear on this ticket, most pressing first. */
export function notesFor(ticket: PnrRecord, nowMs: number): Note[] {
  if (ticket.trainCancelled) return [];
  const { passengers, chartPrepared, classCode } = ticket;
  const standings = passengers.map(standingOf);
  const waiting = standings.filter(({ kind }) => kind === 'waitlisted');
  const awaitsBerth = standings.some(({ kind, berth }) => kind === 'confirmed' && !berth);

  const notes = new Set<Note>();
  if (passengers.some((each) => chanceOf(ticket, each, nowMs) !== null)) notes.add('estimate');
  for (const { list } of waiting) if (list && list !== 'general' && !chartPrepared) notes.add(list);
  if (waiting.length > 0) notes.add(chartPrepared ? 'left_behind' : 'waiting');
  if (standings.some(({ kind }) => kind === 'rac')) notes.add('rac');
  if (classCode === '1A' && awaitsBerth && !chartPrepared) notes.add('first_ac');
  return [...notes];
}
