import type { Example } from '@/src/domain/records/search';
import { pnrExamples } from './pnr';

/** Searches worth trying, each true to its label at `nowMs`. */
export function sampleExamples(nowMs: number): Example[] {
  return pnrExamples(nowMs);
}
