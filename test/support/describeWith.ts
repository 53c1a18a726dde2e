import { has } from './needs';

/** `describe`, skipped when the need is missing. Read files inside its tests, not in its body. */
export const describeWith = (need) => (has(need) ? describe : describe.skip);
