import type { Example } from '@/src/domain/records/search';
import { type Call, Refusal } from './call';

/** The `data` of `GET /pnr/:pnr`. */
export function pnrReply(_call: Call): object {
  throw new Refusal(404, 'PRS:PNR_FLUSHED', 'No such PNR.');
}

export function pnrExamples(_nowMs: number): Example[] {
  return [];
}
