import { SECOND_MS } from '@/src/domain/time';

const KB = 1024;
const MB = 1024 * KB;

/** The app gives up at 10 s, and a weak signal needs the other two. */
export const ANSWER_WITHIN_MS = 8 * SECOND_MS;

export const REQUEST_BODY_MAX_BYTES = 1 * KB;
export const PROVIDER_REPLY_MAX_BYTES = 4 * MB;
export const REQUEST_HEAD_MAX_BYTES = 16 * KB;
export const REQUEST_ARRIVES_WITHIN_MS = 10 * SECOND_MS;

/** Every cached answer, compressed. */
export const STORED_MAX_BYTES = 12 * MB;
/** The answers in use, as objects, counted by the length of their JSON. */
export const PARSED_MAX_BYTES = 3 * MB;
/** Reply bodies that are ready to send. */
export const BODIES_MAX_BYTES = 4 * MB;
/** What a cache entry costs beyond its content. */
export const ENTRY_OVERHEAD_BYTES = 512;
/** Past this many, the clients that have been quiet the longest are forgotten early. */
export const CLIENTS_COUNTED_MAX = 5000;
