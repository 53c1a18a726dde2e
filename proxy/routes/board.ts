import { z } from 'zod';
import { boardAt } from '@/src/domain/board/dueTrains';
import { boardSchema, type Board } from '@/src/domain/records/board';
import { replyOf, type Reply } from '@/src/domain/records/reply';
import { currentStationInput } from '@/src/domain/stations/currentStationInput';
import { MINUTE_MS } from '@/src/domain/time';
import { boardLookup } from '../data/lookups';
import { defineRoute } from './route';

const latestCuts = new WeakMap<Reply<Board>, { minute: number; reply: Reply<Board> }>();

/** The same object all through a minute, which lets its body be made once. */
function cutToWindow(board: Reply<Board>, nowMs: number) {
  const minute = Math.floor(nowMs / MINUTE_MS);
  const latest = latestCuts.get(board);
  if (latest?.minute === minute) return latest.reply;
  const reply = { ...board, ...boardAt(board, nowMs) };
  latestCuts.set(board, { minute, reply });
  return reply;
}

export const boardRoute = defineRoute({
  path: '/v1/stations/:code/board',
  summary: 'Trains due at a station within two hours',
  input: z.object({ code: currentStationInput }),
  reply: replyOf(boardSchema),
  answer: async ({ code }, source) =>
    cutToWindow(await source.get(boardLookup(code)), source.now()),
});
