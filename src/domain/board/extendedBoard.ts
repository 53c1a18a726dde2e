import type { Board } from '../records/board';
import type { Reply } from '../records/reply';
import { isSameRun } from '../run/run';
import { MINUTE_MS } from '../time';
import { byExpectedTime, isLiveBoard, WINDOW_MIN } from './dueTrains';

/**
 * A saved board knows only the two hours after it was fetched. As it ages the timetable supplies
 * the trains beyond those, and once they have passed it takes the board's place.
 */
export function extendedBoard(saved: Reply<Board>, timetabled: Reply<Board>, nowMs: number) {
  const knownUntilMs = Date.parse(saved.fetchedAt) + WINDOW_MIN * MINUTE_MS;
  if (isLiveBoard(saved, nowMs)) return saved;
  if (nowMs > knownUntilMs) return timetabled;
  const { entries, later = [] } = saved;
  const unheardOf = timetabled.entries.filter(
    (entry) =>
      Date.parse(entry.schTime) > knownUntilMs &&
      ![...entries, ...later].some((reported) => isSameRun(reported, entry)),
  );
  return { ...saved, later: [...later, ...unheardOf].sort(byExpectedTime) };
}
