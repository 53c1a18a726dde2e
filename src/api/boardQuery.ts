import { trueNowMs } from '@/src/device/clock';
import { extendedBoard } from '@/src/domain/board/extendedBoard';
import { boardSchema, type Board } from '@/src/domain/records/board';
import { replyOf, type Reply } from '@/src/domain/records/reply';
import { MINUTE_MS } from '@/src/domain/time';
import { timetableBoard } from '@/src/domain/timetable/board';
import { cachedQuery, type RailQuery } from './query';
import { timetableProvenance } from './timetable';

const boardReplySchema = replyOf(boardSchema);

export const boardQuery = (stationCode: string): RailQuery<Reply<Board>> => ({
  ...cachedQuery(boardReplySchema, {
    url: `/v1/stations/${encodeURIComponent(stationCode)}/board`,
  }),
  byTimetable: {
    key: String(Math.floor(trueNowMs() / MINUTE_MS)),
    answer(timetable, saved) {
      const board = timetableBoard(timetable, stationCode, trueNowMs());
      if (!board) return saved;
      const timetabled = { ...board, ...timetableProvenance(timetable) };
      return saved ? extendedBoard(saved, timetabled, trueNowMs()) : timetabled;
    },
  },
});
