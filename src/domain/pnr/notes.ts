import type { PnrRecord } from '../records/pnr';
import { statusOf } from './party';
import type { WaitingList } from './status';

type Note =
  'estimate' | 'waiting' | 'second_chart' | 'rac' | 'first_ac' | Exclude<WaitingList, 'general'>;

/** The railway's rules that bear on a ticket before its train leaves, most pressing first. */
export function notesFor({ passengers, chartPrepared, classCode }: PnrRecord): Note[] {
  const statuses = passengers.map(statusOf);
  const waiting = statuses.filter(({ kind }) => kind === 'waitlisted');
  const awaitsBerth = statuses.some(({ kind, berth }) => kind === 'confirmed' && !berth);

  const notes = new Set<Note>();
  if (!chartPrepared && statuses.some(({ wlNumber }) => wlNumber !== null)) notes.add('estimate');
  for (const { list } of waiting) if (list && list !== 'general' && !chartPrepared) notes.add(list);
  if (waiting.length > 0) notes.add(chartPrepared ? 'second_chart' : 'waiting');
  if (statuses.some(({ kind }) => kind === 'rac')) notes.add('rac');
  if (classCode === '1A' && awaitsBerth && !chartPrepared) notes.add('first_ac');
  return [...notes];
}
