import type { Search } from './records/search';
import { runOverAtMs } from './run/run';
import { istDate } from './time';

/** A recent search as it is worth asking today: its date, if gone by, gives way to the present. */
export function reopenedSearch({ kind, params }: Search, nowMs: number): Search {
  const { date, ...undated } = params;
  const today = istDate(nowMs);
  if (!date || date >= today) return { kind, params };
  if (kind !== 'live') return { kind, params: { ...params, date: today } };
  return { kind, params: nowMs > runOverAtMs(date) ? undated : params };
}
