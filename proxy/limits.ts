import { SECOND_MS } from '@/src/domain/time';

const KB = 1024;
const MB = 1024 * KB;

/** The app gives up at 10 s, and a weak signal needs the other two. */
export const ANSWER_WITHIN_MS = 8 * SECOND_MS;

export const REQUEST_BODY_MAX_BYTES = 1 * KB;
export const PROVIDER_REPLY_MAX_BYTES = 4 * MB;
